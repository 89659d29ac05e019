import type { Muscle } from '@tokkun/contract';
import type { Vector3 } from 'three';

import type { Material } from '../render/palette';
import { toLocal } from '../rig/space';
import { MASSES, nearestMass } from './anatomy';
import { SCULPTED } from './bones';
import type { Patch } from './mesh';

/** Muscles whose blocks are drawn apart when lit. */
const SEGMENTED: (Muscle | undefined)[] = ['abs', 'chest', 'upper-back', 'lower-back', 'glutes'];

/** A training shirt with short sleeves, wristbands and track trousers. */
export function clothAt(anywhere: Vector3): Material {
  const point = anywhere.clone().setX(Math.abs(anywhere.x));
  const { x, y, z } = point;
  if (y < 1.003) return toLocal(SCULPTED.legs.left.lower, point).y < -0.355 ? 'trim' : 'trousers';
  if (y < 1.022) return 'trim';
  const { upper, lower } = SCULPTED.arms.left;
  if (x > 0.23) {
    const downForearm = -toLocal(lower, point).y;
    if (downForearm > 0.195) return downForearm < 0.24 ? 'trim' : 'skin';
    return toLocal(upper, point).y > -0.135 ? 'shirt' : 'skin';
  }
  const neckline = y + z * 0.45 - x * 0.3;
  if (neckline < 1.474) return 'shirt';
  return neckline < 1.487 ? 'trim' : 'skin';
}

export function muscleAt({ x, y, z }: Vector3): Partial<Patch> {
  const mass = nearestMass(x, y, z);
  const outline = SEGMENTED.includes(mass.muscle) ? MASSES.indexOf(mass) * (x < 0 ? -1 : 1) : 0;
  return { muscle: mass.muscle, outline };
}
