import type { Muscle } from '@tokkun/contract';
import type { Vector3 } from 'three';

import { SIGN } from '../rig/space';
import { findNearestMass, type Mass } from './anatomy';
import type { Patch } from './mesh';

/** Muscles whose blocks are drawn apart when lit. */
const SEGMENTED: Muscle[] = ['abs', 'chest', 'upper-back', 'lower-back', 'glutes'];

export function getMuscleAt(masses: Mass[], { x, y, z }: Vector3): Partial<Patch> {
  const mass = findNearestMass(masses, x, y, z);
  if (!mass.muscle) return {};
  const side = x < 0 ? 'right' : 'left';
  const outline = SEGMENTED.includes(mass.muscle) ? masses.indexOf(mass) * SIGN[side] : 0;
  return { muscle: mass.muscle, side, outline };
}
