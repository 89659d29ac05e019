export { LoggerScreen as MissionPlayerScreen } from './LoggerScreen';
