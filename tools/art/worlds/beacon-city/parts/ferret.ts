import { CHARCOAL, createEllipse, type Point } from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { createLimb } from '../../../parts/spines';

const CREAM = '#FAECCE';
const SABLE = '#B08A64';

const OPEN_EYES: FigurePart[] = [
  { stripe: 'M-17 -3h.1M15 -3h.1', width: 12, color: CHARCOAL },
  { stripe: 'M-19 -5h.1M13 -5h.1', width: 4, color: '#FFFFFF' },
];
const OPEN_MOUTH: FigurePart = {
  shape: 'M-10 20Q-2 17 6 20Q4 33 -2 33Q-8 33 -10 20Z',
  color: '#D8566A',
};

const FACES: Record<Expression, FigurePart[]> = {
  calm: OPEN_EYES,
  happy: [
    { stripe: 'M-24 0Q-17 -10 -10 0M8 0Q15 -10 22 0', width: 3.5, color: CHARCOAL },
    OPEN_MOUTH,
  ],
  fierce: [
    ...OPEN_EYES,
    { stripe: 'M-27 -14L-9 -6M25 -14L7 -6', width: 4, color: CHARCOAL },
    OPEN_MOUTH,
  ],
  sad: [{ stripe: 'M-25 2Q-16 2 -10 -5M23 2Q14 2 8 -5', width: 3.5, color: CHARCOAL }],
  surprised: [
    { cord: 'M-17 -4h.1M15 -4h.1', width: 15, color: '#FFFFFF' },
    { stripe: 'M-17 -4h.1M15 -4h.1', width: 6, color: CHARCOAL },
    OPEN_MOUTH,
  ],
};

/** Hangs over the far shoulder. */
export const FERRET_TAIL: FigurePart = {
  shape: createLimb('-44 140 42 -74 160 40 -82 200 26 -72 246 28 -50 284 0'),
  pattern: [{ patch: 'M-110 216L-88 226L-80 212L-72 226L-50 214L-30 300L-110 300Z', color: SABLE }],
  depth: 8,
  color: CREAM,
};

/** Lies behind the neck, and rises to `headPosition`. */
export function createFerretBody([x, y]: Point): FigurePart {
  return {
    shape: createLimb(`-50 142 42 14 126 46 90 146 48 ${x} ${y + 8} 42`),
    depth: 10,
    color: CREAM,
  };
}

export function createFerretHead(
  expression: Expression,
  position: Point,
  angle: number,
): FigurePart[] {
  const head: FigurePart[] = [
    { shape: createEllipse(-31, -25, 14) + createEllipse(31, -25, 14), color: CREAM },
    { stripe: 'M-32 -26h.1M32 -26h.1', width: 14, color: '#F2A8A8' },
    {
      shape:
        'M0 -34C26 -34 40 -16 42 6C34 22 14 32 -2 32C-18 32 -36 22 -42 6C-40 -16 -26 -34 0 -34Z',
      pattern: [
        {
          patch: 'M-36 4C-32 -20 -12 -18 -1 -8C10 -18 30 -20 36 4Q18 14 -1 2Q-18 14 -36 4Z',
          color: SABLE,
        },
      ],
      depth: 5,
      color: CREAM,
    },
    ...FACES[expression],
    {
      stripe: 'M-12 19Q-6 23 -2 16Q2 23 8 19M-28 14L-52 14M-26 19L-46 26M26 14L52 14M24 19L44 26',
      width: 1.6,
      color: '#7A5A48',
    },
    { shape: 'M-8 9L4 9L-2 16Z', color: '#F08A98' },
  ];
  return [
    {
      shape:
        createLimb('98 160 22 98 182 18 92 196 17') +
        createLimb('122 162 22 124 184 18 120 200 17'),
      depth: 4,
      color: SABLE,
    },
    placeParts(head, position, angle, 1.12),
  ];
}
