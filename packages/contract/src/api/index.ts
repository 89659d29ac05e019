export * from './auth';
export * from './catalog';
export * from './config';
export * from './emailCode';
export * from './entitlement';
export * from './error';
export * from './social';
export * from './video';
