import type { Demos } from '../../language';
import { benchPresses } from './benchPresses';
import { dips } from './dips';
import { handstands } from './handstands';
import { overheadPresses } from './overheadPresses';
import { pressMachines } from './pressMachines';
import { pushUps } from './pushUps';
import { raises } from './raises';
import { triceps } from './triceps';

export const push: Demos[] = [
  benchPresses,
  dips,
  handstands,
  overheadPresses,
  pressMachines,
  pushUps,
  raises,
  triceps,
];
