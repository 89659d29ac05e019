import {
  createEllipse,
  createRectangle,
  drawParts,
  GOLD,
  STEEL,
  strokePath,
  WOOD,
  type Drawing,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawAt } from '../../../parts/placement';

const SCREEN_LIGHT = '#7CF4FF';

const EYES: Record<Expression, string> = {
  calm: 'M-6 -8v9M16 -8v9',
  happy: 'M-12 0l6 -8l6 8M10 0l6 -8l6 8',
  fierce: 'M-12 -9l11 8M22 -9l-11 8',
  sad: 'M-12 2l11 -6M22 2l-11 -6',
  surprised: createEllipse(-6, -3, 6) + createEllipse(16, -3, 6),
};

const BODY: Part[] = [
  { patch: 'M-11 38Q-8 62 0 76Q8 62 11 38Z', color: SCREEN_LIGHT },
  { cord: 'M-4 -32L-10 -52M-10 37h20', width: 4 },
  { cord: 'M-11 -55h.1', width: 10, color: '#E8343C' },
  { shape: createEllipse(0, 0, 38, 35), finish: 'metal' },
  { shape: createRectangle(-21, -19, 52, 32, 14), color: '#22284A' },
];

const BELLOWS: Part[] = [
  {
    shape: 'M-22 -20L-14 -10L-22 0L-14 10L-22 20L26 3L26 -3Z',
    lines: 'M-14 -10L4 -6L22 -2M-14 10L4 6L22 2',
    color: '#C8543C',
  },
  { cord: 'M-38 -27L26 -4M-38 27L26 4', width: 5, color: WOOD },
  { shape: 'M24 -6L52 -2L52 2L24 6Z', color: GOLD },
];

/** The origin is the middle of its body. It lets the bellows hang when `expression` is sad. */
export function drawBellowsRobot(expression: Expression): Drawing {
  const bellows = drawParts(BELLOWS, WOOD);
  return [
    drawParts(BODY, STEEL),
    strokePath(EYES[expression], SCREEN_LIGHT, 4.5),
    expression === 'sad' ? drawAt(36, 84, 84, 1, bellows) : drawAt(54, 46, -24, 0.9, bellows),
    drawParts(
      [
        { cord: 'M-14 24Q0 70 30 78', width: 5 },
        { cord: 'M30 78h.1', width: 11 },
      ],
      STEEL,
    ),
  ];
}
