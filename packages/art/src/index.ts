export * from './color';
export * from './curves';
export * from './drawing';
export * from './paths';
export * from './portrait';
export * from './shading';
export * from './svg';
