import type { Muscle } from '@tokkun/contract';

import { SCULPTED, bonesOf, type Bone } from './bones';
import { blended, ellipsoid, inFrame, slab, symmetric, taper, type Field } from './fields';
import type { Surface } from './mesh';
import { surfaceNets } from './surfaceNets';

/** One mass of the figure's left half; the right half mirrors it. */
export interface Mass {
  bone: Bone;
  shape: Field;
  muscle?: Muscle;
}

const LEFT_BONES = bonesOf(SCULPTED, 'left');

/** Drawn where it is on the standing figure. */
function trunk(bone: Bone, shape: Field, muscle?: Muscle): Mass {
  return { bone, shape, muscle };
}

/** Drawn in its bone's axes, hanging down from the joint. */
function limb(bone: Bone, shape: Field, muscle?: Muscle): Mass {
  return { bone, shape: inFrame(LEFT_BONES[bone], shape), muscle };
}

export const MASSES: Mass[] = [
  trunk('hips', ellipsoid([0, 0.96, 0], [0.132, 0.108, 0.088])),
  trunk('hips', slab([0.054, 0.928, -0.044], [0.082, 0.086, 0.064], 0, -2.6), 'glutes'),
  trunk('hips', ellipsoid([0.112, 0.918, -0.012], [0.05, 0.105, 0.066], 20), 'abductors'),
  trunk('hips', ellipsoid([0.08, 0.94, 0.046], [0.04, 0.085, 0.042], -10), 'hip-flexors'),
  trunk('lumbar', ellipsoid([0, 1.1, 0], [0.116, 0.16, 0.082])),
  trunk('lumbar', ellipsoid([0.084, 1.11, 0.012], [0.045, 0.125, 0.064]), 'obliques'),
  trunk('lumbar', ellipsoid([0.032, 1.11, -0.052], [0.044, 0.135, 0.04]), 'lower-back'),
  trunk('lumbar', slab([0.028, 1.075, 0.066], [0.032, 0.052, 0.022], 0, 1), 'abs'),
  trunk('lumbar', slab([0.03, 1.158, 0.068], [0.035, 0.038, 0.022], 0, 1), 'abs'),
  trunk('chest', slab([0.031, 1.23, 0.07], [0.037, 0.04, 0.022], 0, 1), 'abs'),
  trunk('chest', ellipsoid([0, 1.32, -0.003], [0.146, 0.168, 0.096])),
  trunk('chest', slab([0.072, 1.36, 0.07], [0.08, 0.064, 0.032], 9, 4.4), 'chest'),
  trunk('chest', ellipsoid([0.094, 1.265, -0.034], [0.064, 0.15, 0.068], -16), 'lats'),
  trunk('collar', taper([0.12, 1.33, -0.03], [0.185, 1.41, -0.02], 0.036, 0.038), 'lats'),
  trunk('chest', slab([0.056, 1.35, -0.074], [0.072, 0.072, 0.032], -4, -2.4), 'upper-back'),
  trunk('chest', ellipsoid([0.015, 1.44, -0.054], [0.07, 0.075, 0.044]), 'traps'),
  trunk('collar', taper([0.03, 1.492, -0.032], [0.14, 1.445, -0.018], 0.033, 0.03), 'traps'),
  trunk('neck', taper([0, 1.47, -0.016], [0, 1.6, -0.005], 0.054, 0.046), 'neck'),
  limb('deltoid', ellipsoid([0.005, -0.032, 0.006], [0.053, 0.09, 0.055]), 'shoulders'),
  limb('deltoid', ellipsoid([0.014, -0.028, -0.017], [0.045, 0.08, 0.044]), 'rear-delts'),
  limb('upperArm', taper([0, -0.05, 0], [0, -0.2, 0], 0.043, 0.036)),
  limb('upperArm', ellipsoid([0.004, -0.168, 0.019], [0.04, 0.095, 0.04]), 'biceps'),
  limb('upperArm', ellipsoid([-0.002, -0.15, -0.019], [0.045, 0.112, 0.04]), 'triceps'),
  limb('elbow', taper([0, -0.22, 0], [0, -0.29, 0], 0.036, 0.035)),
  limb('forearm', taper([0, 0, 0], [0, -0.255, 0], 0.034, 0.024)),
  limb('forearm', ellipsoid([0, -0.095, 0], [0.042, 0.125, 0.042]), 'forearms'),
  limb('thigh', taper([0, -0.02, 0], [0, -0.43, 0], 0.07, 0.049)),
  limb('thigh', ellipsoid([0.01, -0.22, 0.022], [0.072, 0.2, 0.066]), 'quads'),
  limb('thigh', ellipsoid([0.004, -0.21, -0.024], [0.066, 0.195, 0.06]), 'hamstrings'),
  limb('thigh', ellipsoid([-0.034, -0.17, 0.002], [0.044, 0.16, 0.058]), 'adductors'),
  limb('shin', taper([0, 0, 0], [0, -0.41, 0], 0.047, 0.03)),
  limb('shin', ellipsoid([0, -0.145, -0.018], [0.056, 0.135, 0.053]), 'calves'),
  limb('shin', ellipsoid([0.006, -0.19, 0.018], [0.034, 0.16, 0.03]), 'shins'),
];

/** Bare bone yields a little ground, so that muscles meet edge to edge. */
const BONE_HANDICAP = 0.004;

export function nearestMass(x: number, y: number, z: number): Mass {
  const distances = MASSES.map(
    ({ shape, muscle }) => shape(Math.abs(x), y, z) + (muscle ? 0 : BONE_HANDICAP),
  );
  return MASSES[distances.indexOf(Math.min(...distances))] as Mass;
}

/** The masses of both halves as one surface, with vertices about `cell` metres apart. */
export function sculptFlesh(cell: number): Surface {
  const shape = symmetric(
    blended(
      0.022,
      MASSES.map((mass) => mass.shape),
    ),
  );
  return surfaceNets(shape, [-0.775, 0.02, -0.18], [0.775, 1.7, 0.24], cell);
}
