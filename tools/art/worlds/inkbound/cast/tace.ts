import {
  createEllipse,
  createRectangle,
  GOLD,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  POINTING_HAND,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { HALF_MOON_GLASSES } from '../../../parts/accessories';
import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { createLimb } from '../../../parts/spines';
import { RIM_COLOR } from '../parts/castParts';

const BLACK = '#545068';
const EMBER = '#FF8A30';

const TALL_BUN: HairStyle = {
  label: 'Tall bun',
  back: [
    {
      kind: 'locks',
      shape: 'M-18 -116C-58 -150 -38 -206 14 -206C68 -206 86 -148 46 -114Z',
      strands:
        'M-4 -124C-28 -150 -20 -186 2 -202M16 -124Q10 -166 16 -204M32 -124C54 -150 50 -184 30 -200',
      highlights: 'M-22 -142Q-30 -162 -20 -180',
    },
    {
      kind: 'piece',
      color: '#4A3848',
      shape: 'M-25 -184C-10 -213 40 -213 54 -184L42 -176L32 -186L18 -172L4 -186L-10 -174Z',
    },
    { kind: 'piece', color: '#7C50C8', shape: 'M-28 -120L-26 -136Q14 -148 56 -134L58 -116Z' },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-79 20C-108 -4 -106 -60 -80 -94C-56 -126 -24 -132 -2 -126C60 -138 108 -96 108 -36Q108 -6 97 10Q86 -4 72 16C66 -30 10 -34 -16 -78C-30 -44 -76 -34 -79 20Z',
      strands:
        'M-16 -78Q-14 -106 -2 -126M-90 -6C-88 -56 -40 -62 -20 -100M-94 -46Q-70 -98 -20 -116M88 -6C76 -58 20 -56 -4 -100M102 -36C86 -88 40 -90 6 -116',
      highlights: 'M-80 -56Q-60 -84 -38 -96M26 -80Q56 -66 76 -44',
      flyaways: 'M92 0C116 30 92 44 108 66',
    },
  ],
};

const EMBERS: FigurePart[] = [
  { glow: [14, -192, 54, 40], color: EMBER },
  {
    stripe:
      'M-25 -184L-10 -174L4 -186L18 -172L32 -186L42 -176L54 -184M72 -176h.1M-42 -204h.1M88 -156h.1',
    width: 4.5,
    color: '#FFC850',
  },
];
const SMOKE: FigurePart = {
  patch:
    'M14 -204C14 -226 34 -236 54 -232C66 -254 98 -254 108 -238C134 -252 160 -228 146 -208C156 -186 124 -174 112 -192C94 -182 76 -194 74 -210C52 -200 36 -226 14 -204Z',
  opacity: 0.7,
  color: '#C8C0DC',
};
const FLAME: FigurePart[] = [
  { glow: [0, -20, 56, 44], color: EMBER },
  {
    patch:
      'M-26 8C-48 -10 -34 -26 -36 -40Q-22 -34 -18 -24C-18 -42 -2 -46 2 -62C18 -48 20 -36 18 -26Q30 -30 36 -44C48 -20 44 0 26 8Q0 16 -26 8Z',
    color: '#FF6A2C',
  },
  {
    patch: 'M-14 8Q-26 -4 -20 -14L-10 -8Q-8 -26 2 -36Q12 -22 10 -8L22 -16Q26 2 14 8Z',
    color: '#FFE070',
  },
];

const DRESS: FigurePart[] = [
  {
    shape: 'M-66 172C-92 132 -150 150 -152 206Q-150 250 -118 276L-70 270Z',
    lines: 'M-84 170Q-112 180 -122 226M-100 160Q-134 176 -138 206',
    depth: 13,
  },
  {
    shape: 'M96 168C122 128 182 146 184 202Q182 246 150 272L100 266Z',
    lines: 'M114 166Q142 176 152 222M130 156Q164 172 168 202',
    depth: 16,
  },
  {
    shape:
      'M-12 150L-78 172C-70 220 -84 260 -78 296L-50 404L-104 580L134 580L80 404L106 294C112 256 100 220 108 168L42 144Z',
    lines: 'M-50 300Q-34 350 -28 400M72 298Q58 350 54 400',
    pattern: [
      {
        shape: 'M-50 160Q-44 250 8 280Q70 246 80 154Z',
        lines: 'M-26 180Q-24 220 -14 256M52 176Q46 220 32 254',
        depth: 5,
        color: '#62568A',
      },
      { cord: 'M8 222h.1M8 250h.1M8 300h.1M9 328h.1M10 356h.1M11 384h.1', width: 7, color: IVORY },
      { cord: 'M-70 404Q14 424 100 402', width: 18, color: '#7C50C8' },
    ],
    depth: 12,
  },
  { cord: `${createEllipse(56, 440, 13)}M52 454L44 500h10M62 454L72 494h9`, width: 4, color: GOLD },
  { shape: 'M-24 116L-10 124L46 106L54 104L50 126L-18 140Z', color: IVORY },
  { shape: 'M-16 132Q12 142 46 118L48 166Q12 190 -18 172Z', depth: 8 },
  { shape: createEllipse(8, 182, 16, 20), finish: 'metal', color: GOLD },
  { shape: createEllipse(8, 182, 10, 14), highlights: 'M4 174Q1 180 3 186', color: '#9868F0' },
];

const CATALOGUE_CARD: FigurePart[] = [
  { shape: createRectangle(-72, -122, 132, 90, 4), depth: 5, color: '#FBF0D4' },
  { stripe: 'M-70 -100H58M-48 -120V-34', width: 2.4, color: '#D8404C' },
  { stripe: 'M-40 -110h46M-40 -86h30m8 0h46M-40 -72h56m8 0h16M-40 -58h26', width: 4, color: BLACK },
];

const TACE: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F6E0D6',
    face: 'sharp',
    nose: 'hooked',
    eyeShape: 'gentle',
    eyeColor: '#7850C8',
    hair: TALL_BUN,
    hairColor: '#A4A2B8',
    browWidth: 4,
    glasses: { ...HALF_MOON_GLASSES, color: '#8A5A28' },
    rimColor: RIM_COLOR,
  },
  neckWidth: 46,
  shoulders: { far: [-96, 214], near: [126, 210] },
  arms: { color: BLACK, width: 52, cuffWidth: 46, handScale: 0.78, cuffColor: IVORY },
  layers: {
    torso: DRESS,
    face: [
      {
        stripe: 'M60 38C84 110 80 176 48 150M-82 38C-92 120 -50 190 -18 152',
        width: 1.8,
        color: GOLD,
      },
    ],
    hat: [SMOKE, ...EMBERS],
  },
  transform: 'translate(0 14) scale(0.92)',
};

const HAND_AT_WAIST = poseArm([166, 384], RESTING_HAND, [36, 396], -84);

const POSES: FigurePoses = {
  calm: {
    face: {
      mouth: 'smirk',
      mouthScale: 0.9,
      lidDrop: [0.36, 0.24],
      irisScale: 0.82,
      brow: 'M-22 -24C-8 -32 12 -44 30 -30',
      tilt: 2,
    },
    far: poseArm([-134, 390], PINCHING_HAND, [-186, 236], -6, CATALOGUE_CARD),
    near: HAND_AT_WAIST,
  },
  happy: {
    face: { mouth: 'grin', tilt: 8 },
    far: poseArm([-134, 384], PINCHING_HAND, [-176, 216], 4, [
      ...CATALOGUE_CARD,
      { stripe: 'M4 -76L20 -58L50 -108', width: 9, color: '#D8404C' },
    ]),
    near: poseArm([172, 378], RESTING_HAND, [58, 284], -48),
  },
  fierce: {
    face: { mouth: 'snarl', mouthScale: 0.9, lidDrop: [0.56, 0], irisScale: 0.64, tilt: -5 },
    lean: -2,
    far: poseArm([-164, 360], POINTING_HAND, [-188, 196], -8),
    near: poseArm([216, 330], KNUCKLE_GRIP, [104, 430], -84),
    layers: { hat: [...EMBERS, placeParts(FLAME, [14, -178], 0, 1.3)] },
  },
  sad: {
    face: { lidDrop: [0.34, 0.56], irisScale: 0.92, tilt: -11 },
    far: poseArm([-136, 396], PINCHING_HAND, [-26, 366], 30, CATALOGUE_CARD),
    layers: {
      hat: [
        {
          ...SMOKE,
          patch: createLimb('12 -200 4 -10 -214 10 -46 -200 14 -70 -176 10 -100 -170 0'),
        },
        ...EMBERS.slice(1),
      ],
    },
  },
  surprised: {
    face: { lidDrop: [-0.24, -0.34], irisScale: 0.56, mouthScale: 1.1, tilt: 3 },
    lean: 3,
    far: poseArm([-144, 386], OPEN_HAND, [-200, 250], -20),
    near: poseArm([170, 368], RESTING_HAND, [60, 236], -38),
    layers: {
      hat: [...EMBERS, placeParts(FLAME, [14, -198], 0, 0.6)],
      front: [
        placeParts(CATALOGUE_CARD, [-190, 130], -24, 0.66),
        placeParts(CATALOGUE_CARD, [-210, 0], 20, 0.56),
        placeParts(CATALOGUE_CARD, [180, 50], 30, 0.56),
      ],
    },
  },
};

export default function drawTace(expression: Expression): Drawing {
  return drawFigure(TACE, POSES, expression);
}
