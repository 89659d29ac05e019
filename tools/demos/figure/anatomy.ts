import type { Muscle } from '@tokkun/contract';

import { SCULPTED, bonesOf, type Bone } from './bones';
import { blended, inFrame, symmetric, type Field } from './fields';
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
export function createTrunkMass(bone: Bone, shape: Field, muscle?: Muscle): Mass {
  return { bone, shape, muscle };
}

/** Drawn in its bone's axes, hanging down from the joint. */
export function createLimbMass(bone: Bone, shape: Field, muscle?: Muscle): Mass {
  return { bone, shape: inFrame(LEFT_BONES[bone], shape), muscle };
}

/** Bare bone yields a little ground, so that muscles meet edge to edge. */
const BONE_HANDICAP = 0.004;

export function findNearestMass(masses: Mass[], x: number, y: number, z: number): Mass {
  const distances = masses.map(
    ({ shape, muscle }) => shape(Math.abs(x), y, z) + (muscle ? 0 : BONE_HANDICAP),
  );
  return masses[distances.indexOf(Math.min(...distances))] as Mass;
}

/** The masses of both halves as one surface, with vertices about `cell` metres apart. */
export function sculptFlesh(masses: Mass[], cell: number): Surface {
  const shape = symmetric(
    blended(
      0.022,
      masses.map((mass) => mass.shape),
    ),
  );
  return surfaceNets(shape, [-0.775, 0.02, -0.18], [0.775, 1.7, 0.24], cell);
}
