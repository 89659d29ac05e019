import type { View } from '../render/camera';
import type { Inset } from '../render/inset';

/** Pick the one that shows both the movement's plane and its main muscle. */
export const VIEW = {
  front: [20, 7],
  threeQuarter: [48, 8],
  side: [75, 8],
  rearQuarter: [122, 9],
  rear: [155, 8],
  floor: [55, 18],
  floorSide: [78, 14],
  above: [55, 36],
} as const satisfies Record<string, View>;

/** For a muscle that faces the floor, or that no view shows together with the technique. */
export const INSET = {
  abdomen: { around: 14, height: 1.2, span: 0.68 },
  chest: { around: 14, height: 1.42, span: 0.9 },
  upperBack: { around: 168, height: 1.42, span: 0.9 },
  lowerBack: { around: 168, height: 1.14, span: 0.74 },
  frontOfHips: { around: 0, height: 1.08, span: 1 },
  outerHip: { around: 108, height: 1.04, span: 1.1, pose: { arms: { forward: 40, elbow: 80 } } },
  frontOfThighs: { around: 16, height: 0.56, span: 1.3 },
  backOfThighs: { around: 160, height: 0.6, span: 1.36 },
  innerThighs: { around: 0, height: 0.56, span: 1.4, pose: { legs: { out: 14, turn: 50 } } },
  shins: { around: 16, height: 0.34, span: 0.8 },
} as const satisfies Record<string, Inset>;
