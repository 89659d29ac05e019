import { createOval, createStroke, sculptFace, type Feature } from '../face';
import { blended, ellipsoid, symmetric, taper } from '../fields';
import { createStrands, sculptHair, sculptHead, type Lock } from '../head';
import type { Mesh } from '../mesh';

const SKULL = blended(0.04, [
  ellipsoid([0, 0.103, 0.004], [0.086, 0.098, 0.096]),
  taper([0, 0.062, 0.022], [0, 0.012, 0.064], 0.069, 0.023),
]);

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

const HAIR = blended(0.004, [
  ellipsoid([0, 0.142, -0.01], [0.094, 0.076, 0.103]),
  ellipsoid([0, 0.088, -0.034], [0.09, 0.078, 0.074]),
  ...CROWN.flatMap(createStrands),
  ...SIDES_OF_HEAD.flatMap(createStrands).map(symmetric),
]);

const upperLid = (across: number): number => 0.077 + 0.003 * across + 0.011 * (1 - across ** 4);
const lowerLid = (across: number): number => 0.074 + 0.003 * across - 0.013 * (1 - across ** 4);

/** In the order they are painted. */
const FEATURES: Feature[] = [
  {
    material: 'white',
    span: [0.017, 0.064],
    edges: (across) => [lowerLid(across), upperLid(across)],
  },
  createOval('iris', 0.038, 0.0755, 0.0125, 0.0145),
  createOval('ink', 0.038, 0.078, 0.006, 0.009),
  createOval('white', 0.043, 0.081, 0.0032, 0.0032),
  createStroke('ink', [0.015, 0.067], (across) => upperLid(across) - 0.001, [0.0035, 0.0065]),
  createStroke(
    'brow',
    [0.014, 0.064],
    (across) => 0.103 + 0.006 * across - 0.002 * across ** 2,
    [0.0055, 0.0025],
  ),
  createStroke('lips', [0, 0.018], (across) => 0.023 + 0.0011 * (across + 1) ** 2, [0.0032, 0.002]),
];

export function sculptHeadMeshes(): Mesh[] {
  return [sculptHead(SKULL), sculptHair(HAIR), ...sculptFace(SKULL, FEATURES)];
}
