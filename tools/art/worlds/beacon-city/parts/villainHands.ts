import { fillPath, type Drawing } from '@tokkun/art';

import { drawForm, drawLimbs, type Material } from '../../../parts/form';
import { createLimbs } from '../../../parts/spines';

interface HandPose {
  /** Spines of the fingers that continue the palm's outline. */
  extended: string[];
  /** Spines of the fingers that lie in front of the palm. */
  curled: string[];
  creases: string;
}

const PALM = 'M-23 12L-27-18Q-44-50-39-88Q0-106 42-82Q50-44 26-14L23 12Z';
const CURLED_FINGERS = [
  '40 -82 21, 39 -62 21, 33 -46 16',
  '22 -94 24, 21 -70 24, 16 -48 18',
  '-1 -100 25, -1 -74 25, -3 -50 19',
];
const CURLED_THUMB = '-22 -22 32, -42 -46 27, -28 -60 22, -2 -60 16';

const HAND_POSES = {
  reach: {
    extended: [
      '-20 -26 36, -54 -46 28, -72 -70 22, -98 -82 13',
      '-27 -84 24, -43 -126 21, -50 -152 17, -50 -178 11',
      '-4 -90 24, -4 -138 21, 0 -168 17, 8 -194 11',
      '17 -86 23, 24 -130 20, 30 -158 16, 38 -180 10',
      '33 -72 21, 58 -102 18, 72 -120 14, 88 -132 9',
    ],
    curled: [],
    creases: 'M-52-122L-34-128M-14-136L6-137M15-132L33-128M52-108L64-96M-76-58L-62-72',
  },
  clutch: {
    extended: [
      '-20 -26 38, -60 -38 30, -90 -62 25',
      '-28 -82 26, -46 -116 23, -58 -146 25',
      '-4 -90 26, -8 -130 23, -10 -166 26',
      '18 -86 25, 30 -122 22, 40 -154 25',
      '34 -70 23, 58 -92 20, 78 -116 22',
    ],
    curled: [
      '-90 -62 25, -88 -82 22, -74 -98 12',
      '-58 -146 25, -46 -146 23, -32 -122 13',
      '-10 -166 26, -2 -160 24, 2 -130 13',
      '40 -154 25, 42 -146 23, 34 -118 13',
      '78 -116 22, 78 -106 20, 64 -86 11',
    ],
    creases: 'M-38-90L-18-96M-14-100L6-100M12-96L32-90',
  },
  point: {
    extended: ['-26 -80 26, -29 -124 22, -29 -152 18, -27 -180 13'],
    curled: [...CURLED_FINGERS, CURLED_THUMB],
    creases: 'M-39-122L-19-124M-37-150L-21-151',
  },
  pinch: {
    extended: [
      '-20 -26 36, -54 -48 27, -76 -72 20, -94 -94 13',
      '-26 -82 24, -48 -124 21, -78 -126 17, -96 -108 12',
      '-4 -90 24, -14 -138 20, -32 -162 16, -52 -174 11',
      '17 -86 23, 18 -134 19, 8 -162 15, -4 -182 10',
      '33 -72 21, 50 -110 17, 56 -134 14, 56 -156 9',
    ],
    curled: [],
    creases: 'M-54-114L-44-132M-23-134L-6-142M9-132L27-135',
  },
  fist: {
    extended: [],
    curled: [...CURLED_FINGERS, '-26 -96 26, -25 -74 25, -22 -56 19', CURLED_THUMB],
    creases: 'M-18-8Q0-2 20-8',
  },
} satisfies Record<string, HandPose>;

/** The wrist is at the origin, the fingers point up and the thumb is on the left. */
export function drawPosedHand(pose: keyof typeof HAND_POSES, skin: Material): Drawing {
  const { extended, curled, creases }: HandPose = HAND_POSES[pose];
  return [
    drawForm(PALM + createLimbs(...extended), skin, 8, {
      pattern: fillPath('M-24-62Q4-78 32-62Q24-36 6-18Q0-48-24-62Z', skin.shadow, 0.6),
      lines: `M-34-62Q-4-50 0-12M-30-76Q4-82 38-66${creases}`,
    }),
    drawLimbs(curled, skin, 5),
  ];
}
