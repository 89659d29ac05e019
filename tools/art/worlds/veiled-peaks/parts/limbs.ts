import {
  createSpike,
  createTube,
  formatPoint,
  getPolarPoint,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawForm, drawLimbs, type Material } from '../../../parts/form';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { createLimbs, listSpineSamples } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { STRAW } from './props';

const PALM = 'M-17 8L-19-14Q-30-36-25-62Q0-72 27-56Q30-30 18-12L17 8Z';
const STRAIGHT_INDEX = '-17 -56 16, -17 -96 14, -14 -132 10';
const CURLED_FINGERS = [
  '23 -60 14, 24 -50 15, 20 -36 12',
  '11 -67 15, 11 -54 16, 8 -36 13',
  '-3 -71 16, -3 -56 17, -4 -38 13',
  '-18 -70 16, -19 -56 17, -17 -40 13',
];
const FOLDED_THUMB = '-16 -16 21, -27 -38 17, -8 -48 12';

/** `extended` fingers merge with the palm, and `folded` ones lie over it. */
const HAND_POSES = {
  open: {
    extended: [
      '-10 -16 24, -38 -38 16, -58 -56 11',
      '-17 -56 16, -28 -92 13, -33 -121 9',
      '-3 -60 16, -4 -100 13, -2 -133 9',
      '11 -56 15, 18 -94 12, 26 -123 9',
      '20 -48 14, 38 -76 11, 53 -95 8',
    ],
    folded: [],
  },
  point: { extended: [STRAIGHT_INDEX], folded: [...CURLED_FINGERS.slice(0, 3), FOLDED_THUMB] },
  seal: {
    extended: [STRAIGHT_INDEX],
    folded: [
      '-2 -60 15, -3 -100 14, -3 -140 10',
      ...CURLED_FINGERS.slice(0, 2),
      '-16 -16 21, -20 -38 17, 4 -48 12',
    ],
  },
  grip: { extended: [], folded: [...CURLED_FINGERS, FOLDED_THUMB] },
};

/** The wrist is at the origin and the fingers point up. A grip closes around the line y = -52. */
export function drawHand(pose: keyof typeof HAND_POSES, skin: Material): Drawing {
  const { extended, folded } = HAND_POSES[pose];
  return [
    drawForm(PALM + createLimbs(...extended), skin, 6),
    drawLines('M-8-14Q-10-36-15-52M1-16L-1-54M9-16Q12-34 13-50', 1.8, skin.line, 0.5),
    drawLimbs(folded, skin, 3),
  ];
}

/** Each finger lists its knuckle, middle joint, last joint and the tip of its nail. */
const HOOKED_FINGERS = [
  '20 -46, 54 -66, 70 -94, 66 -136',
  '12 -56, 32 -96, 34 -126, 16 -168',
  '-3 -60, -4 -106, -10 -136, -34 -174',
  '-17 -56, -36 -94, -48 -118, -80 -146',
  '-14 -18, -46 -30, -68 -50, -78 -94',
];

/** A grasping hand with long nails, placed like `drawHand`. */
export function drawClaw(skin: Material, nail: Material): Drawing {
  const fingers = HOOKED_FINGERS.map(parsePoints).map(
    ([knuckle = [0, 0], middle = [0, 0], last = [0, 0], tip = [0, 0]]) => ({
      bones:
        createTube([
          [...knuckle, 21],
          [...middle, 16],
        ]) +
        createTube([
          [...middle, 19],
          [...last, 13],
        ]),
      tendon: `M0 0L${formatPoint(middle)}`,
      nail: `${createSpike([...last, ...tip, 11, 4])}Z`,
    }),
  );
  return [
    drawForm(PALM + fingers.map(({ bones }) => bones).join(''), skin, 7),
    fingers.map((finger) => [
      drawLines(finger.tendon, 2, skin.light, 0.7),
      drawForm(finger.nail, nail, 3),
    ]),
  ];
}

/** A forearm or shin in crossed bindings. */
export function drawWrappedLimb(spine: string, material: Material): Drawing {
  const points = parseSpine(spine);
  const bindings = listSpineSamples(points, 9).map(({ x, y, width, angle }, index) => {
    const slant = angle + (index % 2 ? 72 : 104);
    const [start, end] = [-0.7, 0.7].map((ratio) =>
      formatPoint(getPolarPoint([x, y], width * ratio, slant)),
    );
    return `M${start}L${end}`;
  });
  return drawForm(createTube(points), material, 12, {
    pattern: drawLines(bindings.join(''), 2.6, material.line, 0.8),
  });
}

/** The ankle is at the origin, and the toes point left. */
export function drawSandalledFoot(sock: Material): Drawing {
  return [
    drawForm('M-74 34Q-30 38 26 34L24 46Q-30 50-72 44Z', STRAW, 3),
    drawForm('M-15-10H15Q16 10 24 26Q24 38 10 38H-62Q-74 34-64 25Q-28 16-15-10Z', sock, 8, {
      lines: 'M-68 32L-46 29',
    }),
    strokePath('M-46 24L-16 37M-46 24L-18 8L18 12M-18 8L4 37', STRAW.base, 4),
  ];
}
