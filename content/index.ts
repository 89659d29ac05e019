export { exercises } from './exercises';
export { missions } from './missions';
export { themes } from './themes';
