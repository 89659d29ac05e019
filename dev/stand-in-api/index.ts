export { startStandInApi, type StandInApiOptions } from './startStandInApi';
