import { ORIGIN, frameAt } from '../../rig/space';
import { createOval, createStroke, sculptFace, type Feature } from '../face';
import { blended, ellipsoid, inFrame, symmetric, taper } from '../fields';
import { createStrands, sculptHair, sculptHead, type Lock } from '../head';
import type { Mesh } from '../mesh';

const SKULL = blended(0.04, [
  ellipsoid([0, 0.103, 0.004], [0.084, 0.096, 0.095]),
  taper([0, 0.064, 0.024], [0, 0.012, 0.066], 0.065, 0.015),
]);

const FRINGE: Lock[] = [
  [[-0.03, 0.188, 0.058], [0.006, 0.162, 0.098], [0.03, 0.108, 0.106], 0.028],
  [[0.005, 0.188, 0.055], [0.048, 0.16, 0.088], [0.076, 0.108, 0.078], 0.03],
  [[-0.036, 0.184, 0.054], [-0.056, 0.158, 0.084], [-0.074, 0.112, 0.08], 0.026],
];
const SIDE_LOCK: Lock = [[0.07, 0.155, 0.036], [0.09, 0.085, 0.042], [0.072, -0.018, 0.056], 0.026];

/** Hair is rigid, so the bun sits on the crown, where it clears floors and benches. */
const BUN = ellipsoid([0, 0.222, -0.062], [0.064, 0.054, 0.056]);
const HAIR_TIE = inFrame(
  frameAt([0, 0.206, -0.052], -28),
  ellipsoid(ORIGIN, [0.074, 0.016, 0.068]),
);

const HAIR = blended(0.004, [
  ellipsoid([0, 0.14, -0.006], [0.1, 0.078, 0.105]),
  ellipsoid([0, 0.08, -0.03], [0.096, 0.09, 0.076]),
  BUN,
  ...FRINGE.flatMap(createStrands),
  ...createStrands(SIDE_LOCK).map(symmetric),
]);

const upperLid = (across: number): number => 0.076 + 0.003 * across + 0.014 * (1 - across ** 4);
const lowerLid = (across: number): number => 0.073 + 0.003 * across - 0.016 * (1 - across ** 4);

/** In the order they are painted. */
const FEATURES: Feature[] = [
  {
    material: 'white',
    span: [0.016, 0.063],
    edges: (across) => [lowerLid(across), upperLid(across)],
  },
  createOval('iris', 0.038, 0.074, 0.014, 0.0172),
  createOval('ink', 0.038, 0.077, 0.007, 0.0105),
  createOval('white', 0.044, 0.081, 0.004, 0.004),
  createStroke('ink', [0.014, 0.065], (across) => upperLid(across) - 0.001, [0.004, 0.009]),
  createStroke('ink', [0.06, 0.072], (across) => 0.086 + 0.006 * across, [0.008, 0.001]),
  createStroke(
    'brow',
    [0.018, 0.06],
    (across) => 0.109 + 0.002 * across - 0.004 * across ** 2,
    [0.0034, 0.0018],
  ),
  createStroke(
    'lips',
    [0, 0.015],
    (across) => 0.022 + 0.0014 * (across + 1) ** 2,
    [0.0055, 0.0016],
  ),
];

export function sculptHeadMeshes(): Mesh[] {
  return [
    sculptHead(SKULL),
    sculptHair(HAIR),
    sculptHair(HAIR_TIE, 'trim'),
    ...sculptFace(SKULL, FEATURES),
  ];
}
