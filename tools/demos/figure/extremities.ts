import type { Vec } from '../rig/space';
import { blended, cutBelow, ellipsoid, taper, type Field } from './fields';
import { plain, type Mesh } from './mesh';
import { paint } from './paint';
import { surfaceNets } from './surfaceNets';

const PALM = [
  taper([0, 0.005, 0], [0, -0.02, 0], 0.024, 0.022),
  ellipsoid([0, -0.052, 0], [0.043, 0.052, 0.019]),
];
const FINGERS = [
  { x: -0.029, reach: 0.145 },
  { x: -0.01, reach: 0.163 },
  { x: 0.01, reach: 0.17 },
  { x: 0.029, reach: 0.162 },
];

function leftHand(digits: Field[]): Mesh {
  return plain(
    surfaceNets(
      blended(0.006, [...PALM, ...digits]),
      [-0.07, -0.2, -0.05],
      [0.1, 0.05, 0.1],
      0.006,
    ),
    'skin',
  );
}

export function sculptOpenHand(): Mesh {
  return leftHand([
    ...FINGERS.map(({ x, reach }) => taper([x, -0.08, 0], [x * 1.2, -reach, 0.01], 0.0115, 0.0085)),
    taper([0.022, -0.025, 0.004], [0.068, -0.088, 0.01], 0.016, 0.0095),
  ]);
}

export function sculptFist(): Mesh {
  return leftHand([
    ...FINGERS.flatMap(({ x }) => [
      taper([x, -0.08, 0], [x, -0.106, 0.022], 0.012, 0.011),
      taper([x, -0.106, 0.022], [x, -0.095, 0.05], 0.011, 0.01),
      taper([x, -0.095, 0.05], [x, -0.068, 0.05], 0.01, 0.009),
    ]),
    taper([0.025, -0.025, 0.008], [0.045, -0.052, 0.04], 0.017, 0.012),
    taper([0.045, -0.052, 0.04], [0.025, -0.072, 0.06], 0.012, 0.01),
  ]);
}

function soled(shape: Field, level: number, high: Vec): Mesh {
  const surface = surfaceNets(cutBelow(level, shape), [-0.08, level - 0.02, -0.1], high, 0.008);
  return paint(plain(surface, 'shoe'), ({ y }) => ({
    material: y < level + 0.016 ? 'trim' : 'shoe',
  })).mesh;
}

/** About the ankle. */
export function sculptShoe(): Mesh {
  const shape = blended(0.025, [
    taper([0, 0, -0.003], [0, -0.055, -0.016], 0.036, 0.04),
    taper([0, -0.025, 0.02], [0, -0.064, 0.115], 0.038, 0.032),
    ellipsoid([0, -0.07, 0.075], [0.047, 0.03, 0.075]),
  ]);
  return soled(shape, -0.08, [0.08, 0.07, 0.2]);
}

/** About the ball of the foot. */
export function sculptToeCap(): Mesh {
  return soled(ellipsoid([0, -0.01, 0.012], [0.048, 0.036, 0.066]), -0.022, [0.08, 0.05, 0.11]);
}
