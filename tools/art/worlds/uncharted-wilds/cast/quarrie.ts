import {
  CHARCOAL,
  createEllipse,
  GLASSES,
  GOLD,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  LEATHER,
  POINTING_HAND,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { MOTH, UMBRELLA } from '../parts/castProps';

const KHAKI = '#C2A66C';
const STRAW = '#EBD193';

const WISPS: HairStyle = {
  label: 'Wisps',
  back: [
    {
      kind: 'locks',
      shape:
        'M-84 0Q-104 50 -92 72L-84 62Q-80 84 -60 92L60 96Q84 100 100 84L92 80Q116 70 122 48L110 52L108 0Z',
      strands: 'M92 80Q98 60 96 40M70 94Q82 76 80 56M-84 62Q-88 46 -84 30',
      shadow: 'M-110 0L130 0L100 56L60 110L-70 100Z',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 44Q-92 40 -96 26Q-110 36 -128 26Q-108 20 -106 4C-112 -70 -60 -118 6 -118C70 -118 120 -70 116 4Q122 18 140 20Q126 34 108 24Q106 36 98 42Q100 14 86 2Q80 20 66 30Q72 4 62 -26Q58 -20 50 -18Q52 -34 42 -46Q18 -48 6 -68Q4 -46 -14 -34Q-10 -52 -16 -66Q-30 -44 -56 -38Q-50 -44 -50 -50C-72 -34 -82 0 -78 44Z',
      strands:
        'M-50 -50Q-36 -64 -28 -86M-16 -66L-10 -80L-6 -94M42 -46Q30 -62 22 -86M62 -26Q60 -56 44 -80M86 2Q88 -36 70 -66M-96 26Q-94 -30 -66 -66M108 24Q106 -10 96 -36',
      flyaways: 'M-98 20Q-106 52 -126 54M108 20Q122 48 142 44',
    },
  ],
};

const VEIL: FigurePart = {
  shape:
    'M-140 -40C-132 20 -140 64 -124 100C-110 130 -84 140 -60 184L96 184C120 150 150 150 176 132C200 116 206 92 226 84C180 70 172 20 168 -40Z',
  pattern: [
    {
      patch:
        'M-124 -40C-120 60 -100 120 -44 184L76 184C140 120 150 50 146 -40ZM152 0Q160 80 200 110Q160 100 150 60Z',
      color: '#B4CDBE',
    },
    { patch: 'M-104 -40C-100 60 -70 130 -20 184L50 184C110 120 128 50 126 -40Z', color: '#8FAEA4' },
  ],
  depth: 6,
  color: '#E2F0E2',
};

const HAT: FigurePart[] = [
  {
    shape: 'M-78 -110C-80 -206 88 -212 94 -108Z',
    lines: 'M-50 -164Q6 -186 62 -164',
    depth: 16,
    color: STRAW,
  },
  {
    shape:
      'M-116 -108C-112 -138 -84 -146 -62 -144C-30 -162 40 -162 72 -144C100 -146 126 -130 130 -102Z',
    lines: 'M-62 -144Q-30 -134 10 -134M72 -144Q50 -134 30 -132M-20 -150Q10 -142 44 -148',
    depth: 6,
    color: '#F0F6EC',
  },
  {
    shape:
      'M-100 0C-150 -2 -196 -22 -190 -56C-180 -104 -90 -130 6 -130C110 -130 196 -98 204 -52C208 -18 160 2 112 2C116 -56 70 -88 6 -88C-60 -88 -106 -56 -100 0Z',
    shadow: 'M-132 4C-150 -70 -70 -104 6 -104C90 -104 170 -70 150 10Z',
    pattern: [
      {
        stripe:
          createEllipse(7, -54, 180, 66) +
          createEllipse(7, -50, 156, 60) +
          createEllipse(7, -44, 132, 56),
        width: 1.6,
        color: '#B98F4C',
      },
    ],
    depth: 8,
    color: STRAW,
  },
  placeParts(
    [
      {
        stripe: 'M-20 -8L20 8M-20 8L20 -8M-22 0L22 0M-3 -20L-9 -32M3 -20L9 -32',
        width: 2.4,
        color: CHARCOAL,
      },
      { cord: 'M0 -16h.1', width: 11, color: CHARCOAL },
      {
        shape: createEllipse(0, 2, 14, 17),
        lines: 'M0 -15L0 2L0 19',
        finish: 'metal',
        color: '#22B5A6',
      },
    ],
    [150, -66],
    -30,
  ),
];

const FIELD_COAT: FigurePart[] = [
  {
    shape:
      'M-14 142C-36 156 -64 160 -82 170C-78 210 -88 250 -86 290C-82 330 -72 360 -70 400L-98 560L128 560L98 400C100 350 108 310 106 270Q102 214 116 166C96 156 66 152 44 136Q30 168 8 172Q-8 166 -14 142Z',
    shadow: 'M-90 310Q-60 340 -24 338L-62 350L-40 396L-90 400ZM108 230Q98 340 60 392L110 396Z',
    lines: 'M0 280Q-4 400 0 520M-44 432L-52 456L-56 490M60 432L70 456L74 490',
    pattern: [
      { shape: 'M-30 130L60 126L40 230L0 284L-26 230Z', lines: 'M6 176L3 220L0 270', color: IVORY },
      { cord: 'M56 290L54 254', width: 6, color: '#E2564A' },
      { cord: 'M76 290L80 262', width: 12, color: '#A8E6DC' },
      {
        shape: 'M34 286L92 282L90 342Q62 352 36 344ZM-76 284L-30 288L-30 344Q-52 350 -72 340Z',
        lines: 'M34 302L63 314L92 298M-76 300L-52 314L-30 304',
        depth: 5,
      },
      { shape: 'M-90 392Q6 412 110 388L112 416Q6 440 -90 420Z', depth: 4, color: LEATHER },
      { cord: 'M-14 400L16 400L16 432L-14 432Z', width: 4, color: GOLD },
      { cord: 'M63 304h.1M-52 304h.1M9 310h.1M8 360h.1', width: 8, color: LEATHER },
    ],
    depth: 10,
  },
  {
    shape:
      'M-16 136Q-26 210 0 284L-56 214L-38 200L-56 184ZM48 128Q44 210 0 284L80 210L60 198L84 176Z',
    depth: 5,
    color: '#D6BE88',
  },
  {
    shape: 'M6 178L-16 168L-14 194ZM6 178L30 166L28 194ZM6 178L-6 216L6 210L18 216Z',
    color: '#3FA562',
  },
  { cord: 'M6 180h.1', width: 11, color: GOLD },
];

const CHEEK_LINES: FigurePart = {
  patch: taperLines('M50 58Q38 66 34 82M-68 58Q-60 62 -56 74M63 30L68 34L71 40', 3),
  color: '#96583E',
};

const QUARRIE: Figure = {
  head: {
    age: 'elder',
    skinColor: '#E0AC7E',
    face: 'oval',
    nose: 'straight',
    eyeShape: 'bold',
    eyeColor: '#5FAE7A',
    hair: WISPS,
    hairColor: '#F1EEF4',
    browWidth: 4.5,
    glasses: { ...GLASSES.round, color: '#6A3E26', frameWidth: 4 },
    rimColor: '#B4F0A0',
  },
  neckWidth: 50,
  shoulders: { far: [-78, 197], near: [112, 193] },
  arms: {
    color: KHAKI,
    width: 58,
    cuffWidth: 56,
    handScale: 0.74,
    sleeveRatio: 0.6,
    cuffColor: '#D6BE88',
  },
  layers: { behindHead: [VEIL], torso: FIELD_COAT, skin: [CHEEK_LINES], hat: HAT },
  transform: 'translate(0 10) scale(0.97)',
};

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', lidDrop: [0.16, 0.2], irisScale: 0.86, tilt: 4 },
    far: poseArm([-140, 346], GRIPPING_HAND, [-200, 216], -5, UMBRELLA),
    near: poseArm([204, 320], KNUCKLE_GRIP, [124, 414], -98),
  },
  happy: {
    face: { mouthScale: 1.3, isFlushed: true, tilt: 9 },
    far: poseArm([-176, 300], GRIPPING_HAND, [-212, 150], -4, UMBRELLA),
    near: poseArm([160, 366], POINTING_HAND, [214, 240], 16, [
      placeParts(MOTH, [24, -132], 10, 1.2),
    ]),
  },
  fierce: {
    face: { mouth: 'shout', lidDrop: [0.42, 0.06], irisScale: 0.76, tilt: -6 },
    lean: -3,
    far: poseArm([-146, 344], POINTING_HAND, [-186, 204], -16),
    near: poseArm([214, 296], GRIPPING_HAND, [238, 140], -14, UMBRELLA),
  },
  sad: {
    face: { lidDrop: [0.3, 0.5], irisScale: 0.92, tilt: -12 },
    lean: -2,
    far: poseArm([-122, 362], KNUCKLE_GRIP, [-4, 396], 22),
    near: poseArm([156, 356], KNUCKLE_GRIP, [14, 338], -24),
    layers: { front: [placeParts(UMBRELLA, [4, 356], 180, 0.78)] },
  },
  surprised: {
    face: { irisScale: 0.6, mouthScale: 1.35, tilt: 2 },
    lean: 3,
    far: poseArm([-134, 364], GRIPPING_HAND, [-186, 256], -12, UMBRELLA),
    near: poseArm([164, 320], RESTING_HAND, [56, 230], -46),
    layers: {
      hat: [
        ...HAT,
        placeParts(MOTH, [-30, -84], -16, 0.9),
        placeParts(MOTH, [-140, -168], -24, 0.6),
        placeParts(MOTH, [150, -172], 20, 0.5),
      ],
    },
  },
};

export default function drawQuarrie(expression: Expression): Drawing {
  return drawFigure(QUARRIE, POSES, expression);
}
