import {
  createCelTones,
  createEllipse,
  createLayers,
  createSkinTones,
  drawParts,
  drawSkinPiece,
  FACIAL_HAIR,
  fillPath,
  FIST,
  IVORY,
  OPEN_HAND,
  outlinePath,
  placePath,
  RAISED_ARMS,
  RIBBED_NECK,
  SHAVED_SIDES,
  type Character,
  type Drawing,
  type Item,
  type Part,
  type Piece,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import {
  createArm,
  drawPosedCharacter,
  drawThickNeck,
  type BodyPoses,
} from '../../../parts/acting';
import { RESTING_HAND } from '../../../parts/castHands';
import { sampleCurve } from '../../../parts/curves';
import { drawAt } from '../../../parts/placement';

const SKIN = '#D09868';
const HAIR = '#3A3040';

const BIG_EAR: Piece = {
  shape: 'M72 14C80 -10 108 -14 108 12C108 36 94 62 70 58',
  shadow: 'M80 18C86 0 101 -2 100 14C99 32 90 48 78 48Q88 32 80 18Z',
  lines: 'M80 18C86 -2 104 -4 99 22M82 22Q92 30 80 44',
};

const RIVER_FACE: Item = {
  skin: [
    { glow: [-24, 44, 60, 18], color: '#E0604A' },
    {
      stripe: 'M58 22l9 -3M58 28l8 4M14 38Q30 44 46 37M4 60Q18 68 20 86M-36 36l20 -6',
      width: 1.8,
      opacity: 0.7,
      color: '#6A3420',
    },
  ],
  hat: [
    {
      shape: 'M-62 -72Q-104 -84 -112 -126Q-72 -118 -58 -82Q-62 -122 -36 -146Q-24 -106 -50 -72Z',
      lines: 'M-64 -82Q-80 -102 -96 -112M-52 -84Q-48 -108 -40 -126',
    },
    { cord: 'M-80 -56Q0 -88 94 -48', width: 17 },
    {
      motif: 'M-16 9C-16 -6 0 -14 16 -10C16 6 0 14 -16 9Z',
      along: 'M-74 -58Q0 -88 96 -47',
      spacing: 21,
    },
    { shape: createEllipse(-56, -72, 14) },
  ],
};

/** Each tier hangs from its curve, from the bottom tier to the top one. */
const STRAW_TIERS = [
  { curve: 'M-166 320Q10 440 196 314', count: 13, length: 130, color: '#A8803C' },
  { curve: 'M-152 226C-110 330 140 330 186 218', count: 14, length: 96, color: '#C8A050' },
  { curve: 'M-104 168C-90 264 120 262 138 160', count: 14, length: 96, color: '#DDB862' },
  { curve: 'M-44 138C-44 214 76 210 80 128', count: 12, length: 84, color: '#EED084' },
];

const STRAW_BUNDLE = 'M-18 -14L-30 82L-14 68L-4 102L10 72L30 86L18 -14Z';

const STRAW_CAPE = STRAW_TIERS.map(({ curve, count, length, color }): Drawing => {
  const repeatOnTier = (path: string): string =>
    sampleCurve(curve, count)
      .map(({ point, angle }, index) =>
        placePath(path, point, angle * 0.62, (length / 100) * (1 + 0.1 * Math.cos(index * 2.4))),
      )
      .join('');
  const tier = repeatOnTier(STRAW_BUNDLE);
  const { shadow, line } = createCelTones(color);
  return [
    outlinePath(tier, line, line, 4),
    fillPath(tier, color),
    fillPath(repeatOnTier('M4 -4L10 72L0 92Z'), shadow),
  ];
});

const CAPE_CORD: Part[] = [
  { cord: 'M-44 134C-40 204 72 200 80 124M10 184l-18 50M10 184l22 46', width: 8 },
];

const OAR: Part[] = [
  {
    shape:
      'M-10 240L-10 -210C-14 -240 -36 -250 -36 -290L-32 -470Q0 -492 32 -470L36 -290C36 -250 14 -240 10 -210L10 240Z',
    shadow: 'M2 -480Q20 -478 32 -470L36 -290C36 -250 14 -240 10 -210L10 240L2 240Z',
    lines: 'M-18 -380Q-22 -330 -16 -280M16 -476L15 -450L12 -436',
  },
  { stripe: 'M-30 -420q15 -14 30 0t30 0M-31 -400q15 -14 31 0t31 0', width: 7, color: '#D4F4EA' },
];

const FERRYMAN: Character = {
  skinColor: SKIN,
  face: 'square',
  nose: 'hooked',
  eyeShape: 'small',
  eyeColor: '#7A4630',
  hair: {
    label: 'Cropped',
    back: [
      {
        kind: 'piece',
        color: SKIN,
        shape: 'M-72 12C-80 -10 -99 -10 -99 12C-99 36 -88 58 -70 56Z',
        shadow: 'M-78 16C-84 0 -93 0 -92 16Q-90 38 -76 46Z',
      },
    ],
    front: [{ ...SHAVED_SIDES, highlights: 'M-40 -100Q10 -116 60 -94' }],
  },
  hairColor: HAIR,
  browWidth: 10,
  facialHair: FACIAL_HAIR.stubble,
  build: 'sturdy',
  top: { color: '#3C5C8C', sleeves: 'long', neckline: 'crew' },
  headTilt: -3,
  lean: -1,
  gesture: { ...RAISED_ARMS.grip, position: [-170, 270], angle: -3 },
  facePoses: {
    calm: { mouth: 'smirk', mouthScale: 1.3, lidDrop: [0.1, 0.2] },
    happy: { mouthScale: 1.45, tilt: 10 },
    fierce: { mouth: 'shout', mouthScale: 1.25 },
    sad: { hasTears: true, mouthScale: 1.4 },
    surprised: { lidDrop: [-0.5, -0.5], mouthScale: 1.4, tilt: 6 },
  },
  layers: {
    ...createLayers([[RIVER_FACE, IVORY]]),
    clothes: [
      drawThickNeck(SKIN, [RIBBED_NECK, '#3C5C8C']),
      STRAW_CAPE,
      drawParts(CAPE_CORD, '#C8443C'),
    ],
    face: drawSkinPiece(BIG_EAR, createSkinTones(SKIN)),
    prop: drawParts(OAR, '#A06A40'),
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: createArm(OPEN_HAND, [-130, 220], -12) },
  fierce: { nearGesture: createArm(FIST, [-120, 230], 4) },
  sad: { nearGesture: createArm(RESTING_HAND, [-30, 310], 44) },
};

export default function drawFerryman(expression: Expression): Drawing {
  return drawAt(0, 10, 0, 0.95, drawPosedCharacter(FERRYMAN, POSES, expression));
}
