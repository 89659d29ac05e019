import { Matrix4, Vector3 } from 'three';

import { clamp, radians, type Frame, type Vec } from '../rig/space';

/** A shape, as the distance to its surface: negative inside. */
export type Field = (x: number, y: number, z: number) => number;

function length(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** A shape moved to `centre` and leant about Z. */
function placed(shape: Field, [centreX, centreY, centreZ]: Vec, lean: number): Field {
  const cos = Math.cos(radians(lean));
  const sin = Math.sin(radians(lean));
  return (x, y, z) =>
    shape(
      (x - centreX) * cos + (y - centreY) * sin,
      (y - centreY) * cos - (x - centreX) * sin,
      z - centreZ,
    );
}

export function ellipsoid(centre: Vec, [wide, tall, deep]: Vec, lean = 0): Field {
  const shape: Field = (x, y, z) => {
    const scaled = length(x / wide, y / tall, z / deep);
    if (scaled < 1e-6) return -wide;
    return (scaled * (scaled - 1)) / length(x / wide / wide, y / tall / tall, z / deep / deep);
  };
  return placed(shape, centre, lean);
}

/** A flat plate of muscle with rounded edges, which `wrap` curves back around the ribs. */
export function slab(centre: Vec, [wide, tall, deep]: Vec, lean: number, wrap: number): Field {
  const shape: Field = (x, y, z) =>
    length(
      Math.max(Math.abs(x) - wide + deep, 0),
      Math.max(Math.abs(y) - tall + deep, 0),
      z + wrap * (Math.max(x + 0.02, 0) ** 2 + Math.max(y + 0.02, 0) ** 2),
    ) - deep;
  return placed(shape, centre, lean);
}

/** A capsule that tapers from one radius to another. */
export function taper(
  [fromX, fromY, fromZ]: Vec,
  to: Vec,
  fromRadius: number,
  toRadius: number,
): Field {
  const [alongX, alongY, alongZ] = [to[0] - fromX, to[1] - fromY, to[2] - fromZ];
  const squared = length(alongX, alongY, alongZ) ** 2;
  return (x, y, z) => {
    const share = clamp(
      ((x - fromX) * alongX + (y - fromY) * alongY + (z - fromZ) * alongZ) / squared,
      0,
      1,
    );
    const distance = length(
      x - fromX - alongX * share,
      y - fromY - alongY * share,
      z - fromZ - alongZ * share,
    );
    return distance - fromRadius - (toRadius - fromRadius) * share;
  };
}

/** The shapes as one, with creases filled to about `softness` metres. */
export function blended(softness: number, shapes: Field[]): Field {
  return (x, y, z) => {
    let nearest = 9;
    for (const shape of shapes) {
      const distance = shape(x, y, z);
      const overlap = Math.max(softness - Math.abs(nearest - distance), 0) / softness;
      nearest = Math.min(nearest, distance) - (overlap * overlap * softness) / 4;
    }
    return nearest;
  };
}

export function symmetric(shape: Field): Field {
  return (x, y, z) => shape(Math.abs(x), y, z);
}

export function cutBelow(level: number, shape: Field): Field {
  return (x, y, z) => Math.max(shape(x, y, z), level - y);
}

/** A shape drawn in a bone's own axes. */
export function inFrame({ position, rotation }: Frame, shape: Field): Field {
  const inverse = new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position).invert();
  const local = new Vector3();
  return (x, y, z) => {
    local.set(x, y, z).applyMatrix4(inverse);
    return shape(local.x, local.y, local.z);
  };
}
