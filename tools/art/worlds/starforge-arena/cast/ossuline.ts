import {
  CHARCOAL,
  createEllipse,
  createLayers,
  createStar,
  drawParts,
  FACE_POSES,
  GOLD,
  OPEN_FRONT,
  placeOnEyes,
  placePath,
  POINTING_HAND,
  RAISED_ARMS,
  STOLE,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { CLASPING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';

const CREAM = '#F4E8CC';
const WINE = '#8E2C54';

const SLEEK_CURTAINS: HairStyle = {
  label: 'Sleek curtains',
  back: [
    {
      kind: 'inner',
      shape: 'M-90 0L-92 110L-50 96L70 92L112 108L102 0Z',
      strands: 'M78 92L78 70L80 50',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-70 172C-100 120 -98 40 -96 -30C-94 -92 -56 -128 2 -127C66 -128 104 -90 106 -30C108 40 116 120 84 178C72 110 76 20 56 -28C40 -58 6 -62 -16 -84C-32 -62 -60 -54 -72 -24C-82 30 -74 110 -70 172Z',
      strands:
        'M-16 -84Q-12 -108 0 -125M90 130C96 20 90 -70 4 -100M-84 100C-92 0 -84 -66 -22 -100M102 40C104 -50 80 -104 14 -116',
      highlights: 'M-80 -50Q-66 -92 -34 -108M30 -82Q66 -62 78 -20',
    },
  ],
};

const COURT_ROBE: Item = {
  clothes: [
    {
      shape:
        'M-22 138C-70 150 -120 160 -150 186Q-186 240 -196 300Q-150 280 -120 300Q-70 280 -4 340Q70 278 140 298Q180 274 240 294Q226 230 188 178C150 152 100 146 56 130Z',
      shadow: 'M188 178Q226 230 240 294Q210 282 190 284Q200 230 188 178Z',
      trim: 'M-184 286Q-150 270 -120 288Q-70 268 -4 326Q70 266 140 286Q180 264 228 280',
      lines: 'M-90 200Q-112 240 -120 296M116 196Q138 240 140 294',
      color: CREAM,
    },
    {
      shape: 'M-19 126Q14 140 52 116L56 200Q14 226 -23 204Z',
      lines: 'M-20 146Q14 164 53 138M-21 166Q14 184 54 158M-22 186Q14 204 55 180',
      finish: 'metal',
      color: GOLD,
    },
    { cord: 'M-60 200Q-4 310 96 194', width: 3, color: GOLD },
    { shape: createStar(2, 262, 32, 17, 8), color: GOLD },
    { shape: createEllipse(2, 262, 12, 10), color: WINE },
  ],
  skin: [{ patch: placeOnEyes('M-22 0Q0 -24 36 -14L26 0Z'), color: '#D89A30', opacity: 0.7 }],
  hat: [
    { cord: 'M54 34C70 90 96 80 90 30', width: 1.5, color: GOLD },
    { shape: createEllipse(32, 20, 29), finish: 'metal', color: GOLD },
    { shape: createEllipse(27, 21, 24), color: CHARCOAL },
    { shape: createEllipse(25, 21, 18), finish: 'metal', color: '#7CE0E8' },
    { stripe: 'M25 14v14', width: 8, color: '#3A2466' },
    { stripe: 'M14 18Q16 10 23 8', width: 3, color: '#FFFFFF' },
  ],
};

const PARASOL_SHAFT: Item = { necklace: [{ cord: 'M128 70L70 400', width: 8, color: '#B8862C' }] };

const RIB_ANGLES = range(0, 360, 30);

const PARASOL_CANOPY: Part[] = [
  { patch: createStar(0, 0, 178, 166, 36), color: GOLD },
  ...RIB_ANGLES.map((angle, index) => ({
    shape: placePath('M0 0L158 -42Q150 0 158 42Z', [0, 0], angle),
    color: index % 2 ? WINE : '#B8446A',
  })),
];

const POCKET_SUN = drawParts(
  [
    { glow: [-14, -64, 62, 62] },
    { patch: createStar(-14, -64, 38, 24, 12), color: '#FF9A3C' },
    { patch: createEllipse(-14, -64, 23) },
    { patch: createEllipse(-18, -68, 13), color: '#FFFBE0' },
  ],
  '#FFD447',
);

const OSSULINE: Character = {
  skinColor: '#F8EEDC',
  face: 'gaunt',
  nose: 'straight',
  eyeShape: 'narrow',
  eyeColor: '#B060D8',
  hair: SLEEK_CURTAINS,
  hairColor: '#D4D8EA',
  browWidth: 3,
  build: 'lanky',
  top: { color: CREAM, sleeves: 'long', neckline: 'scoop', gloveColor: WINE, cuffColor: GOLD },
  headTilt: 6,
  lean: 0,
  gesture: createArm(CLASPING_HAND, [-236, 260], -4),
  nearGesture: { ...RAISED_ARMS.shoulder, position: [-41, 300], angle: -2 },
  facePoses: {
    calm: { mouth: 'smirk', mouthScale: 1.25, lidDrop: [0.24, 0.2] },
    happy: { mouthScale: 1.3, isFlushed: true, tilt: 6 },
    fierce: { ...FACE_POSES.shouting, mouthScale: 1.35, irisScale: 0.6, tilt: -14 },
    sad: { mouthScale: 1.6, hasSweat: true, tilt: -16 },
    surprised: { lidDrop: [-0.7, -0.7], irisScale: 0.6, mouthScale: 1.6, tilt: -4 },
  },
  layers: {
    ...createLayers([
      [OPEN_FRONT, WINE],
      [STOLE, GOLD, WINE],
      [COURT_ROBE, CREAM, GOLD],
      [PARASOL_SHAFT, GOLD],
    ]),
    prop: drawAt(16, 44, 0, 1, POCKET_SUN),
  },
};

const POSES: BodyPoses = {
  happy: { gesture: createArm(RESTING_HAND, [-100, 190], 26), layers: { prop: null } },
  fierce: { gesture: createArm(POINTING_HAND, [-230, 230], -26), layers: { prop: null } },
  sad: { gesture: undefined },
  surprised: { gesture: 'palm', layers: { prop: drawAt(30, -130, 0, 1, POCKET_SUN) } },
};

export default function drawOssuline(expression: Expression): Drawing {
  return [
    drawAt(112, -44, 7, 1, drawParts(PARASOL_CANOPY, WINE)),
    drawPosedCharacter(OSSULINE, POSES, expression),
  ];
}
