export * from './exercise';
export * from './mission';
export * from './theme';
export * from './vocabulary';
