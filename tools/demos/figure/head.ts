import { Vector3 } from 'three';

import type { Vec } from '../rig/space';
import { blended, ellipsoid, symmetric, taper, type Field } from './fields';
import { plain, type Mesh } from './mesh';
import { surfaceNets } from './surfaceNets';

export const SKULL: Field = blended(0.04, [
  ellipsoid([0, 0.103, 0.004], [0.086, 0.098, 0.096]),
  taper([0, 0.062, 0.022], [0, 0.012, 0.064], 0.069, 0.023),
]);

const NOSE = taper([0, 0.066, 0.095], [0, 0.048, 0.106], 0.002, 0.004);
const EARS = symmetric(ellipsoid([0.087, 0.068, 0], [0.01, 0.023, 0.015], -12));

export function sculptHead(): Mesh {
  const surface = surfaceNets(
    blended(0.012, [SKULL, NOSE, EARS]),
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

type Lock = readonly [root: Vec, bend: Vec, tip: Vec, radius: number];

const CROWN: Lock[] = [
  [[0, 0.18, 0.04], [0.008, 0.225, 0.05], [0.025, 0.272, 0.03], 0.036],
  [[-0.03, 0.18, 0], [-0.045, 0.225, -0.012], [-0.055, 0.268, -0.055], 0.038],
  [[0.03, 0.18, -0.02], [0.04, 0.22, -0.05], [0.04, 0.255, -0.105], 0.038],
  [[0, 0.16, -0.06], [-0.008, 0.185, -0.11], [-0.015, 0.2, -0.168], 0.038],
  [[0, 0.08, -0.07], [0, 0.045, -0.088], [0, 0.005, -0.094], 0.034],
  [[0.005, 0.185, 0.06], [0.004, 0.158, 0.106], [-0.006, 0.094, 0.113], 0.028],
  [[0.035, 0.18, 0.055], [0.048, 0.16, 0.096], [0.058, 0.116, 0.104], 0.028],
  [[-0.03, 0.18, 0.055], [-0.044, 0.162, 0.098], [-0.064, 0.12, 0.104], 0.028],
];

const SIDES_OF_HEAD: Lock[] = [
  [[0.05, 0.17, 0.025], [0.086, 0.195, 0.025], [0.128, 0.222, 0], 0.034],
  [[0.06, 0.145, -0.015], [0.098, 0.15, -0.035], [0.14, 0.152, -0.07], 0.033],
  [[0.04, 0.125, -0.06], [0.06, 0.118, -0.102], [0.078, 0.108, -0.152], 0.034],
  [[0.048, 0.09, -0.05], [0.064, 0.06, -0.068], [0.08, 0.025, -0.088], 0.028],
  [[0.066, 0.16, 0.04], [0.087, 0.125, 0.046], [0.086, 0.058, 0.04], 0.024],
];

function strands([root, bend, tip, radius]: Lock): Field[] {
  return [taper(root, bend, radius, radius * 0.62), taper(bend, tip, radius * 0.62, 0.002)];
}

export function sculptHair(): Mesh {
  const hair = blended(0.004, [
    ellipsoid([0, 0.142, -0.01], [0.094, 0.076, 0.103]),
    ellipsoid([0, 0.088, -0.034], [0.09, 0.078, 0.074]),
    ...CROWN.flatMap(strands),
    ...SIDES_OF_HEAD.flatMap(strands).map(symmetric),
  ]);
  return plain(surfaceNets(hair, [-0.17, -0.03, -0.2], [0.17, 0.3, 0.16], 0.0064), 'hair');
}
