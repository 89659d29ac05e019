import { Vector3 } from 'three';

import type { Material } from '../render/palette';
import type { Vec } from '../rig/space';
import { blended, ellipsoid, symmetric, taper, type Field } from './fields';
import { plain, type Mesh } from './mesh';
import { surfaceNets } from './surfaceNets';

const NOSE = taper([0, 0.066, 0.095], [0, 0.048, 0.106], 0.002, 0.004);
const EARS = symmetric(ellipsoid([0.087, 0.068, 0], [0.01, 0.023, 0.015], -12));

export function sculptHead(skull: Field): Mesh {
  const surface = surfaceNets(
    blended(0.012, [skull, NOSE, EARS]),
    [-0.13, -0.06, -0.13],
    [0.13, 0.24, 0.15],
    0.008,
  );
  // Lit as if it were tipped up, the face stays one clean tone, as a drawn one does.
  const normal = new Vector3();
  for (let index = 0; index < surface.normals.length; index += 3) {
    normal.fromArray(surface.normals, index);
    normal
      .setY(normal.y * 0.6 + 0.3)
      .normalize()
      .toArray(surface.normals, index);
  }
  return plain(surface, 'face');
}

export type Lock = readonly [root: Vec, bend: Vec, tip: Vec, radius: number];

export function createStrands([root, bend, tip, radius]: Lock): Field[] {
  return [taper(root, bend, radius, radius * 0.62), taper(bend, tip, radius * 0.62, 0.002)];
}

export function sculptHair(shape: Field, material: Material = 'hair'): Mesh {
  return plain(surfaceNets(shape, [-0.17, -0.03, -0.2], [0.17, 0.33, 0.16], 0.0064), material);
}
