export * from './goals';
export * from './input';
export * from './measurements';
export * from './trend';
