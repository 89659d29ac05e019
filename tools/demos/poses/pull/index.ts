import type { Demos } from '../../language';
import { bentOverRows } from './bentOverRows';
import { bodyweightRows } from './bodyweightRows';
import { bracedCurls } from './bracedCurls';
import { curls } from './curls';
import { pronePulls } from './pronePulls';
import { pulldowns } from './pulldowns';
import { pullUps } from './pullUps';
import { rowMachines } from './rowMachines';
import { seatedRows } from './seatedRows';
import { wristCurls } from './wristCurls';

export const pull: Demos[] = [
  bentOverRows,
  bodyweightRows,
  bracedCurls,
  curls,
  pronePulls,
  pulldowns,
  pullUps,
  rowMachines,
  seatedRows,
  wristCurls,
];
