import type { View } from '../render/camera';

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
