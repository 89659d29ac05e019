export type { App } from './app';
export { allowErrors } from './console';
export * from './launch';
export { Region } from './region';
