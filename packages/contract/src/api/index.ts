export * from './auth';
export * from './entitlement';
export * from './error';
export * from './video';
