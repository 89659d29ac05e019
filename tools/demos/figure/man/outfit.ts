import type { Vector3 } from 'three';

import type { Material } from '../../render/palette';
import { toLocal } from '../../rig/space';
import { SCULPTED } from '../bones';

/** A training shirt with short sleeves, wristbands and track trousers. */
export function getMaterialAt(anywhere: Vector3): Material {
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
