import { runCommand } from '../../apps/backend/src/commands/process';
import { startStandInApi } from '../stand-in-api';
import { runWithApp } from './runWithApp';

runCommand(() => runWithApp(startStandInApi));
