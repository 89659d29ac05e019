import {
  createTube,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
  type SpinePoint,
} from '@tokkun/art';
import range from 'lodash/range';

import { BRASS, drawForm, type Material } from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';

/** The wrist is at the origin and the hand points up. Each finger lists its joints as "x y width". */
export interface HandPose {
  palm: string;
  fingers: string[];
  creases: string;
}

export const CLAWING_HAND: HandPose = {
  palm: 'M-15 14L-18-14Q-34-30-34-50L-28-82Q4-98 38-70Q38-36 17-12L15 14Z',
  fingers: [
    '-18 -28 26, -54 -46 18, -76 -72 13',
    '-21 -78 18, -42 -122 15, -44 -152 12, -36 -170 9',
    '-2 -84 18, -4 -136 15, 6 -166 12, 18 -182 9',
    '16 -80 17, 32 -126 14, 50 -148 11, 66 -156 9',
    '31 -68 15, 60 -94 12, 80 -102 10, 94 -100 8',
  ],
  creases:
    'M-26-52Q-4-42-2-12M-22-68Q6-76 32-58M-50-122L-34-126M-12-136L4-138M25-130L39-123M56-100L64-88',
};

export const BECKONING_HAND: HandPose = {
  palm: 'M-13 14L-15-14Q-28-34-24-52L-20-84Q4-94 30-72Q30-36 14-12L13 14Z',
  fingers: [
    '-12 -28 23, -40 -54 15, -48 -84 10',
    '-13 -80 15, -20 -126 12, -30 -164 8',
    '2 -84 15, 6 -134 12, -2 -176 8',
    '14 -80 14, 24 -126 12, 22 -164 8',
    '24 -70 13, 46 -102 10, 58 -132 7',
  ],
  creases: 'M-20-54Q-2-42 0-14M-14-70Q6-72 26-58M8-84L14-118',
};

/** The thumb and the index finger meet at (-52, -116). */
export const PINCHING_HAND: HandPose = {
  palm: 'M-13 14L-15-14Q-28-34-20-54L-12-84Q12-92 32-68Q30-36 14-12L13 14Z',
  fingers: [
    '-12 -28 24, -42 -62 16, -52 -98 11',
    '-5 -80 16, -16 -126 13, -42 -130 9',
    '8 -82 15, 6 -136 12, -18 -160 8',
    '18 -78 14, 30 -126 12, 20 -160 8',
    '26 -66 13, 52 -98 10, 60 -128 7',
  ],
  creases: 'M-16-54Q0-42 0-14M2-80L-2-108M14-82L17-106',
};

function createFinger(joints: SpinePoint[]): string {
  return range(1, joints.length)
    .map((index) => createTube(joints.slice(index - 1, index + 1)))
    .join('');
}

function drawNail(joints: SpinePoint[], material: Material): Drawing {
  const { x, y, angle, width } = sampleSpine(joints, 1);
  const nib = outlinePath('M-6-4L4-6Q14-2 28 1Q14 3 4 6L-6 4Z', material.base, material.line, 1.8);
  return drawAt(x, y, angle, width / 9, [nib, strokePath('M4 0L20 1', material.line, 1)]);
}

/** A long-fingered hand with pen nibs for nails. */
export function drawCurseHand(pose: HandPose, skin: Material, nails = BRASS): Drawing {
  const fingers = pose.fingers.map(parseSpine);
  return [
    drawForm(pose.palm + fingers.map(createFinger).join(''), skin, 5, { lines: pose.creases }),
    fingers.map((joints) => drawNail(joints, nails)),
  ];
}
