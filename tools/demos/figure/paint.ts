import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import { Vector3 } from 'three';

import { surfaceOf, type Mesh, type Patch } from './mesh';

/** A vertex added part of the way along an edge. */
export interface Cut {
  from: number;
  to: number;
  share: number;
}

type Triangle = [number, number, number];

/**
 * Paints over a mesh, cutting its triangles along each border. Every triangle then has one colour,
 * so borders are smooth and the rasteriser decides nothing pixel by pixel.
 */
export function paint(
  surface: Mesh,
  coatAt: (point: Vector3) => Partial<Patch>,
): { mesh: Mesh; cuts: Cut[] } {
  const positions = [...surface.positions];
  const normals = [...surface.normals];
  const patches: Patch[] = [];
  const cuts: Cut[] = [];
  const indexOf = memoize(
    (patch: Patch) => patches.push(patch) - 1,
    (patch) => JSON.stringify(patch),
  );
  const coats = times(positions.length / 3, (vertex) => coatAt(read(positions, vertex)));
  const labels = coats.map((coat) => JSON.stringify(coat));

  const cutEdge = memoize(
    (from: number, to: number) => {
      const cut = { from, to, share: 0.5 };
      for (let step = 0.25; step > 0.01; step /= 2) {
        cut.share += JSON.stringify(coatAt(along(positions, cut))) === labels[from] ? step : -step;
      }
      cuts.push(cut);
      normals.push(...along(normals, cut).normalize());
      return positions.push(...along(positions, cut)) / 3 - 1;
    },
    (from, to) => `${Math.min(from, to)} ${Math.max(from, to)}`,
  );

  // Each piece starts at an original vertex, whose coat it takes.
  const split = ([a, b, c]: Triangle): Triangle[] => {
    if (labels[a] === labels[b] && labels[b] === labels[c]) return [[a, b, c]];
    if (labels[a] === labels[b] || labels[a] === labels[c]) return split([b, c, a]);
    const [towardsB, towardsC] = [cutEdge(a, b), cutEdge(a, c)];
    const tip: Triangle = [a, towardsB, towardsC];
    if (labels[b] === labels[c]) return [tip, [b, towardsC, towardsB], [b, c, towardsC]];
    const opposite = cutEdge(b, c);
    return [tip, [b, towardsC, towardsB], [b, opposite, towardsC], [c, towardsC, opposite]];
  };

  const pieces = (chunk(surface.triangles, 3) as Triangle[]).map(split);
  const patchOf = Uint8Array.from(
    pieces.flatMap((parts, triangle) => {
      const under = surface.patches[surface.patchOf[triangle] ?? 0] as Patch;
      return parts.map(([first]) => indexOf({ ...under, ...coats[first] }));
    }),
  );
  return { mesh: { ...surfaceOf(positions, normals, pieces.flat(2)), patches, patchOf }, cuts };
}

function read(values: number[], vertex: number): Vector3 {
  return new Vector3().fromArray(values, vertex * 3);
}

function along(values: number[], { from, to, share }: Cut): Vector3 {
  return read(values, from).lerp(read(values, to), share);
}
