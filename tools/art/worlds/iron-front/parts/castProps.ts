import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  createStar,
  GOLD,
  IVORY,
  repeatAlongPath,
  STEEL,
  WOOD,
} from '@tokkun/art';
import times from 'lodash/times';

import { createSparkle, placeParts, type FigurePart } from '../../../parts/figureParts';

export const WHISTLE: FigurePart[] = [
  { cord: 'M-36 -66C-72 -30 -76 50 -58 54C-44 50 -58 -20 -36 -66', width: 3, color: '#C8403C' },
  {
    shape: 'M-8 -104L66 -104L66 -86L22 -82C30 -36 -40 -30 -40 -74Q-38 -102 -8 -104Z',
    highlights: 'M-30 -72Q-28 -94 -8 -96M24 -97L42 -97L62 -97',
    finish: 'metal',
    color: '#D4DEF0',
  },
  { patch: 'M2 -104L18 -104L18 -93L6 -93Z', color: CHARCOAL },
  { stripe: createEllipse(-8, -72, 15), width: 2, color: '#6A6A94' },
];

export const SHOVEL: FigurePart[] = [
  { cord: 'M0 -220L0 84', width: 18, color: WOOD },
  { cord: 'M0 78C-30 90 -28 110 -26 126L26 126C28 110 30 90 0 78Z', width: 9, color: STEEL },
  {
    shape:
      'M-12 -170L-16 -216Q-60 -220 -62 -250L-68 -372Q0 -384 68 -372L62 -250Q60 -220 16 -216L12 -170Z',
    lines:
      'M-16 -216Q-12 -270 0 -296M16 -216Q12 -270 0 -296M-50 -240L-54 -310L-56 -372M50 -240L54 -310L56 -372',
    pattern: [
      {
        patch: 'M-70 -290L20 -384L50 -384L-70 -258ZM-70 -246L62 -384L72 -384L-70 -236Z',
        color: '#FFFFFF',
      },
    ],
    depth: 13,
    color: STEEL,
  },
  createSparkle(50, -368, 28),
];

export const LETTER: FigurePart[] = [
  {
    shape: createRectangle(-100, -132, 166, 108, 3),
    lines: 'M-80 -84L-44 -86L-6 -84M-80 -68L-50 -70L-20 -68M-80 -52L-60 -53L-40 -52',
    depth: 5,
    color: '#FBF2DC',
  },
  { shape: createRectangle(22, -122, 32, 38), color: '#D8483E' },
  {
    stripe: `${createEllipse(16, -100, 16)}M-42 -110q10 -6 20 0t20 0M-42 -100q10 -6 20 0t20 0`,
    width: 2.2,
    color: '#4A4A8A',
  },
];

export const SPANNER: FigurePart[] = [
  {
    shape:
      'M-19 -270C-66 -286 -78 -352 -32 -396L-26 -336L0 -320L26 -336L32 -396C78 -352 66 -286 19 -270L17 56C50 76 40 130 0 130C-40 130 -50 76 -17 56Z',
    highlights: 'M-32 -296Q-58 -326 -42 -368',
    pattern: [
      { shape: createRectangle(-7, -250, 14, 280, 7), color: '#C8483E' },
      { shape: createStar(0, 94, 18, 18, 3), color: CHARCOAL },
    ],
    depth: 8,
    color: STEEL,
  },
];

const LEAF: FigurePart = {
  shape: 'M0 0C-26 -16 -22 -50 0 -66C22 -50 26 -16 0 0Z',
  lines: 'M0 0L0 -26L0 -54',
  depth: 7,
  color: '#86D858',
};

/** The origin is the middle of the pot. Each leaf leans `leafAngle` degrees from upright. */
export function createSeedling(leafAngle: number): FigurePart[] {
  return [
    {
      shape: 'M-48 -30L48 -30L36 52Q0 62 -36 52Z',
      shadow: 'M-50 -30L50 -30L50 -10Q0 4 -50 -10Z',
      depth: 13,
      color: '#D8764A',
    },
    { shape: 'M-56 -50L56 -50L54 -22Q0 -8 -54 -22Z', depth: 7, color: '#E48C5A' },
    { shape: createEllipse(0, -50, 56, 11), color: '#5A3A2E' },
    { cord: 'M0 -50Q-8 -80 0 -106', width: 6, color: '#86D858' },
    placeParts([LEAF], [0, -104], -leafAngle),
    placeParts([LEAF], [0, -104], leafAngle, 0.88),
  ];
}

const ACCORDION_GREEN = '#389466';
const PLEAT_COUNT = 6;

/** The origin is the middle of the bellows, which are `width` wide. */
export function createAccordion(width: number): FigurePart[] {
  const pleatWidth = width / PLEAT_COUNT;
  const pleats = times(PLEAT_COUNT, (index): FigurePart => {
    const left = index * pleatWidth - width / 2;
    const ridge = left + pleatWidth / 2;
    const shadedSide = `M${ridge} 92L${left + pleatWidth} 80L${left + pleatWidth} -80L${ridge} -92`;
    return {
      shape: `${shadedSide}L${left} -80L${left} 80Z`,
      shadow: `${shadedSide}Z`,
      color: '#F0DEB8',
    };
  });
  const createEnd = (left: number, pattern: FigurePart[]): FigurePart =>
    placeParts(
      [{ shape: createRectangle(0, -98, 66, 196, 12), pattern, depth: 9, color: ACCORDION_GREEN }],
      [left, 0],
    );
  return [
    ...pleats,
    createEnd(-width / 2 - 66, [
      {
        cord: repeatAlongPath('M0 0L0.1 0', 'M16 -72L16 80M36 -60L36 70', 24),
        width: 11,
        color: IVORY,
      },
      { cord: 'M58 -98L58 98', width: 4, color: GOLD },
    ]),
    createEnd(width / 2, [
      { cord: 'M8 -98L8 98', width: 4, color: GOLD },
      { cord: 'M24 -78L52 -52M52 -78L24 -52', width: 9, color: '#E8C898' },
      { stripe: 'M26 60l18 -10M30 70l20 -11', width: 2.4, color: '#B8E4C4' },
    ]),
  ];
}

export const DATE_STAMP: FigurePart[] = [
  { cord: 'M0 40L0 -80', width: 20, color: WOOD },
  { shape: createRectangle(-46, -126, 92, 20, 3), color: '#D8483E' },
  { shape: createRectangle(-52, -112, 104, 36, 6), depth: 8, color: WOOD },
  { shape: createEllipse(0, 52, 21), depth: 7, color: WOOD },
];
