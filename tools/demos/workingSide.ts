import type { Muscle } from '@tokkun/contract';
import mapValues from 'lodash/mapValues';

import { OTHER, type Side } from './rig/space';

/** The side that works or is stretched. In a record, an omitted muscle works on both sides. */
export type WorkingSide = Side | 'both' | Partial<Record<Muscle, Side>>;

export function isSideWorking(workingSide: WorkingSide, muscle: Muscle, side: Side): boolean {
  // The abs brace as one muscle, whichever limb moves.
  if (workingSide === 'both' || muscle === 'abs') return true;
  if (typeof workingSide === 'string') return workingSide === side;
  return workingSide[muscle] !== OTHER[side];
}

export function mirrorWorkingSide(workingSide: WorkingSide): WorkingSide {
  if (workingSide === 'both') return workingSide;
  if (typeof workingSide === 'string') return OTHER[workingSide];
  return mapValues(workingSide, (side) => side && OTHER[side]);
}
