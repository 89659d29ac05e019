export { startStandInApi } from './startStandInApi';
