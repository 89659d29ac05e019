import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { findNearestMass, type Mass } from './anatomy';
import { BONES } from './bones';
import type { Surface } from './mesh';
import type { Cut } from './paint';

export const BONES_PER_VERTEX = 4;

/** For each vertex, the bones that move it, strongest first. */
export interface Weights {
  bones: Uint8Array;
  shares: Float32Array;
}

const BONE_COUNT = BONES.length * 2;
const SMOOTHING_ROUNDS = 29;

/** Gives each vertex to its nearest mass's bone, and lets that spread over the surface. */
export function calculateWeights(
  masses: Mass[],
  { positions, triangles }: Surface,
  cuts: Cut[],
): Weights {
  let rows: Float32Array[] = Array.from({ length: positions.length / 3 }, (_, vertex) => {
    const [x = 0, y = 0, z = 0] = positions.subarray(vertex * 3);
    const bone = BONES.indexOf(findNearestMass(masses, x, y, z).bone);
    const isRightLimb = x < 0 && bone >= BONES.indexOf('collar');
    return new Float32Array(BONE_COUNT).with(bone + (isRightLimb ? BONES.length : 0), 1);
  });
  const neighbours = rows.map((_, vertex) => [vertex]);
  triangles.forEach((vertex, corner) => {
    neighbours[vertex]?.push(triangles[corner % 3 === 2 ? corner - 2 : corner + 1] ?? 0);
  });
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    rows = neighbours.map((around) => mixRows(rows, around, () => 1 / around.length));
  }
  for (const { from, to, share } of cuts) {
    rows.push(mixRows(rows, [from, to], (vertex) => (vertex === to ? share : 1 - share)));
  }
  const influences = rows.flatMap(strongest);
  return {
    bones: Uint8Array.from(influences, ({ bone }) => bone),
    shares: Float32Array.from(influences, ({ share }) => share),
  };
}

function mixRows(
  rows: Float32Array[],
  vertices: number[],
  shareOf: (vertex: number) => number,
): Float32Array {
  const mixed = new Float32Array(BONE_COUNT);
  for (const vertex of vertices) {
    const [row, share] = [rows[vertex], shareOf(vertex)];
    for (let bone = 0; bone < BONE_COUNT; bone++)
      mixed[bone] = (mixed[bone] ?? 0) + (row?.[bone] ?? 0) * share;
  }
  return mixed;
}

function strongest(row: Float32Array): { bone: number; share: number }[] {
  const all = Array.from(row, (share, bone) => ({ bone, share: share < 0.002 ? 0 : share }));
  const kept = sortBy(all, ({ share }) => -share).slice(0, BONES_PER_VERTEX);
  const total = sumBy(kept, 'share');
  return kept.map(({ bone, share }) => ({ bone, share: share / total }));
}
