import type { Vector3 } from 'three';

import type { Material } from '../../render/palette';
import { toLocal } from '../../rig/space';
import { SCULPTED } from '../bones';

function getLegMaterial(point: Vector3): Material {
  const belowKnee = -toLocal(SCULPTED.legs.left.lower, point).y;
  if (belowKnee < 0.29) return 'trousers';
  return belowKnee < 0.31 ? 'trim' : 'skin';
}

function getArmMaterial(point: Vector3): Material {
  const belowElbow = -toLocal(SCULPTED.arms.left.lower, point).y;
  return belowElbow > 0.205 && belowElbow < 0.24 ? 'trim' : 'skin';
}

/** A sleeveless training top, wristbands and high-waisted leggings. */
export function getMaterialAt(position: Vector3): Material {
  const point = position.clone().setX(Math.abs(position.x));
  const { x, y, z } = point;
  if (y < 1.02) return getLegMaterial(point);
  if (y < 1.04) return 'trim';
  if (x > 0.23) return getArmMaterial(point);
  const isInArmhole = Math.hypot((x - 0.21) / 0.1, (y - 1.44) / 0.16) < 1;
  const isAboveNeckline = y + z * 0.55 - x * 0.3 > 1.452 && x < 0.07;
  return isInArmhole || isAboveNeckline ? 'skin' : 'shirt';
}
