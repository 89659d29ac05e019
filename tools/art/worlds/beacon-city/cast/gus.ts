import {
  createEllipse,
  FIST,
  GOLD,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  POINTING_HAND,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND, THUMB_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';

const MAROON = '#963048';
const SANDY = '#DDAE62';
const SKIN = '#F6C8A8';
const SHIRT = '#DCEAF8';

const SIDE_TUFTS: HairStyle = {
  label: 'Side tufts',
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 14L-94 4L-88 -6L-104 -18L-90 -26Q-94 -56 -70 -78Q-80 -30 -78 14ZM64 40C68 0 56 -40 66 -82Q100 -70 104 -38L118 -28L106 -20L114 -2L96 6Q84 -4 74 14L74 38Z',
      strands: 'M106 -20Q88 -30 78 -56M86 0Q76 -20 72 -44',
      flyaways: 'M-10 -112Q-16 -136 6 -140M8 -112Q12 -130 30 -128',
    },
  ],
};

const NOSE_AND_MOUSTACHE: FigurePart[] = [
  {
    shape:
      'M-20 54C10 46 44 62 52 104L38 96L34 104L20 90L12 94L2 84L-8 88L-18 80L-28 88L-36 84L-46 94L-52 90L-64 104L-68 96L-80 102C-74 64 -48 48 -20 54Z',
    lines:
      'M20 90Q14 72 2 62M38 96Q32 74 18 62M-52 90Q-48 72 -38 62M2 84Q-2 72 -8 64M-36 84Q-34 72 -28 64',
    depth: 6,
    color: SANDY,
  },
  {
    shape: 'M-24 32C-42 38 -46 62 -24 64C-2 66 4 44 -10 36',
    highlights: 'M-32 50Q-30 42 -22 42',
    color: '#F4AC94',
  },
];

const DRIVER_CAP: FigurePart[] = [
  {
    shape:
      'M-88 -78C-126 -90 -130 -124 -96 -146C-50 -176 60 -172 116 -134C146 -112 132 -80 102 -66Z',
    lines: 'M-116 -110Q-20 -150 130 -100',
    highlights: 'M-92 -136Q-50 -160 10 -158',
    depth: 16,
  },
  { shape: 'M-90 -90Q0 -116 106 -78L102 -46Q0 -80 -86 -58Z', depth: 6, color: '#45405A' },
  {
    shape: 'M-86 -64Q-10 -86 76 -56C40 -36 -60 -34 -122 -36Q-112 -54 -86 -64Z',
    highlights: 'M-100 -46Q-60 -66 -10 -64',
    depth: 6,
    color: '#45405A',
  },
  { cord: 'M-84 -68Q-6 -90 84 -60', width: 4, color: GOLD },
  { shape: createEllipse(-22, -116, 23, 20), finish: 'metal', color: GOLD },
  {
    stripe: [-30, -14]
      .map((x) => createEllipse(x, -122, 4.5) + createEllipse(x, -111, 5.5))
      .join(''),
    width: 2.6,
    color: '#6A2434',
  },
];

const UNIFORM: FigurePart[] = [
  {
    shape:
      'M-40 122C-80 134 -116 150 -140 178C-136 220 -144 260 -156 310C-186 380 -192 480 -168 580L196 580C214 480 206 390 184 320C172 270 164 220 170 174C146 146 110 128 72 112Q54 170 4 188Q-34 168 -40 122Z',
    pattern: [
      {
        shape: 'M-56 110L90 104C84 240 70 340 100 590L-124 590C-126 400 -66 280 -56 110Z',
        lines: 'M0 200C-14 300 -36 420 -24 560M-26 440Q-56 432 -80 440M-22 444Q10 434 44 444',
        pattern: [{ cord: 'M-18 442h.1M-18 496h.1', width: 7, color: IVORY }],
        depth: 14,
        color: SHIRT,
      },
      {
        shape:
          'M-52 122C-58 240 -76 320 -100 400Q-122 300 -116 226L-94 214L-106 190ZM84 112C84 220 72 310 76 400Q124 310 136 222L112 212L128 184Z',
        depth: 6,
        color: '#B04660',
      },
      { cord: 'M98 430h.1M104 486h.1', width: 14, color: GOLD },
    ],
    depth: 28,
  },
  {
    shape: 'M-12 204L20 204L14 232C30 280 30 340 22 384L-6 408L-28 376C-26 320 -18 270 -4 232Z',
    lines: 'M-6 232L4 234L16 232',
    pattern: [
      {
        stripe: 'M-30 290L40 254M-30 330L40 294M-30 370L40 334M-30 410L40 374',
        width: 9,
        color: GOLD,
      },
    ],
    depth: 7,
    color: '#38507E',
  },
  {
    shape:
      'M-42 116Q-36 170 2 204L-40 216Q-62 170 -56 130ZM72 106Q56 170 8 204L60 214Q90 166 88 120Z',
    depth: 6,
    color: SHIRT,
  },
];

const GUS: Figure = {
  head: {
    skinColor: SKIN,
    face: 'heavy',
    eyeShape: 'small',
    eyeColor: '#5A9AD0',
    hair: SIDE_TUFTS,
    hairColor: SANDY,
    browWidth: 11,
    rimColor: '#FF9BE4',
  },
  neckWidth: 112,
  shoulders: { far: [-130, 222], near: [162, 218] },
  arms: { color: MAROON, width: 96, cuffWidth: 74, handScale: 1.02, cuffColor: '#B04660' },
  layers: {
    torso: UNIFORM,
    skin: [
      { glow: [42, 52, 38, 26], color: '#F0605C' },
      { glow: [-66, 52, 28, 24], color: '#F0605C' },
      {
        patch: taperLines(placeOnEyes('M-12 16Q2 22 16 15M26 2L32 2L38 0M25 7L31 10L36 14'), 2.4),
        color: '#A8645C',
      },
    ],
    face: NOSE_AND_MOUSTACHE,
    hat: DRIVER_CAP,
  },
  transform: 'translate(4 4) scale(0.92)',
};

const POSES: FigurePoses = {
  calm: {
    face: { irisScale: 1.15, brow: 'M-20 -22C-8 -30 12 -30 28 -20', tilt: -2 },
    far: poseArm([-240, 220], POINTING_HAND, [-184, 22], 32),
    near: poseArm([246, 396], KNUCKLE_GRIP, [112, 330], -14),
    layers: {
      face: [
        ...NOSE_AND_MOUSTACHE,
        { patch: taperLines('M-32 98Q-14 108 6 97', 4), color: '#8A4444' },
      ],
    },
  },
  happy: {
    face: { mouthScale: 1.6, brow: 'M-20 -24C-8 -34 12 -34 28 -22', tilt: 8 },
    far: poseArm([-226, 384], THUMB_HAND, [-170, 260], -12),
    near: poseArm([242, 390], RESTING_HAND, [96, 440], -100),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.2, irisScale: 1, tilt: -6 },
    lean: -2,
    far: poseArm([-218, 390], FIST, [-170, 216], 12),
    near: poseArm([262, 372], KNUCKLE_GRIP, [186, 486], -108),
  },
  sad: {
    face: { irisScale: 1.15, lidDrop: [0.1, 0.4], tilt: -11 },
    far: poseArm([-200, 410], KNUCKLE_GRIP, [-92, 356], 16),
    near: poseArm([232, 406], KNUCKLE_GRIP, [112, 350], -16),
    layers: {
      hat: [{ patch: taperLines('M-30 104Q-16 94 0 104', 4), color: '#8A4444' }],
      front: [placeParts(DRIVER_CAP, [4, 440], -4, 0.96)],
    },
  },
  surprised: {
    face: { lidDrop: [-0.5, -0.5], irisScale: 0.8, mouthScale: 1.8, tilt: 2 },
    lean: 1,
    far: poseArm([-192, 400], OPEN_HAND, [-220, 240], -14),
    layers: { hat: [placeParts(DRIVER_CAP, [0, -52], 14)] },
  },
};

export default function drawGus(expression: Expression): Drawing {
  return drawFigure(GUS, POSES, expression);
}
