import {
  createEllipse,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { createWrapCollars, RIM_COLOR } from '../parts/castParts';

const FAWN = '#D0A888';
const WAX_RED = '#D4343C';
const LACQUER = '#46405E';

const LONG_HAIR: HairStyle = {
  label: 'Long court hair',
  back: [
    {
      kind: 'inner',
      shape: 'M-88 -30C-104 60 -108 140 -120 220L150 220C132 140 122 60 108 -30Z',
      strands: 'M-70 200L-66 140L-62 80M90 200L86 130L82 60',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-14 -76C-50 -66 -74 -30 -76 20C-76 90 -58 160 -70 230Q-74 262 -90 290L-90 252L-106 272C-96 200 -110 110 -104 20C-106 -70 -66 -122 4 -122C76 -122 114 -76 112 -10C112 80 136 170 124 262L112 240Q112 274 98 300C96 220 62 150 66 60C66 -10 44 -62 -14 -76Z',
      strands:
        'M-90 252C-76 170 -96 90 -90 10Q-84 -60 -30 -88M112 240C112 160 84 110 86 30Q80 -60 10 -88M104 120Q96 40 98 -30',
      highlights: 'M-94 -10Q-88 -50 -64 -74M56 -60Q78 -34 80 4M94 130Q104 170 106 206',
      flyaways: 'M-16 -76C-40 -50 -40 -20 -30 4',
    },
  ],
};

const COURT_CAP: FigurePart[] = [
  {
    cord: 'M92 -84C140 -90 150 -30 176 -14M92 -84C150 -116 170 -70 196 -66',
    width: 5,
    color: WAX_RED,
  },
  {
    shape:
      'M-78 -76C-78 -140 -50 -204 6 -232C50 -250 104 -240 122 -214C96 -180 104 -120 102 -62C50 -96 -30 -100 -78 -76Z',
    lines: 'M-24 -192Q16 -170 42 -216M-50 -134Q20 -154 90 -128',
    highlights: 'M-62 -116Q-50 -180 -4 -214',
    pattern: [{ stripe: 'M-80 -86C-30 -110 50 -106 104 -72', width: 9, color: WAX_RED }],
    depth: 18,
    color: LACQUER,
  },
];

const CREST: FigurePart[] = [
  {
    stripe: `${createEllipse(0, 0, 24)}M0 -16Q14 0 0 16Q-14 0 0 -16M-16 0Q0 14 16 0Q0 -14 -16 0`,
    width: 3,
    color: '#F6E2C0',
  },
];

const SILKS: FigurePart[] = [
  {
    shape:
      'M-18 136C-50 156 -90 172 -118 200C-112 280 -108 340 -110 400L-124 600L160 600L142 400C142 340 146 280 150 196C120 168 80 152 48 130L6 204Z',
    shadow: 'M150 190Q104 280 112 360L50 410L116 400L120 600L170 600Z',
    lines: 'M116 350Q90 390 44 410M-96 360Q-86 390 -70 404',
    pattern: [placeParts(CREST, [96, 386])],
    depth: 13,
  },
  {
    transform: 'translate(0 -10) scale(1 1.12)',
    parts: createWrapCollars([IVORY, WAX_RED, '#F0CC60', '#96705C']),
  },
  {
    shape: 'M-112 420Q16 440 146 418L162 600L-126 600Z',
    lines:
      'M-112 454Q16 476 148 452M-60 470L-66 520L-70 580M20 474L20 520L20 580M94 468L100 520L104 580',
    depth: 12,
    color: LACQUER,
  },
];

const TRAILING_SLEEVES: FigurePart[] = [
  {
    shape: 'M-116 206C-180 250 -206 400 -232 600L270 600C242 400 214 246 148 202Z',
    shadow: 'M-150 330L-170 600L210 600L180 330Z',
    pattern: [
      { cord: 'M-240 486Q20 540 280 486', width: 26, color: WAX_RED },
      { stripe: 'M-240 462Q20 516 280 462', width: 6, color: '#F0CC60' },
    ],
    depth: 18,
  },
];

const FAN_PLEAT_ANGLE = 13;

function createFan(pleatCount: number): FigurePart[] {
  const pleat: FigurePart[] = [
    { cord: 'M0 10L0 -70', width: 4, color: LACQUER },
    { shape: 'M-7 -60L-21 -176L0 -182L21 -176L7 -60Z', color: '#F8E2A4' },
    { patch: 'M-17 -148L-20 -175L0 -181L20 -175L17 -148L0 -153Z', color: WAX_RED },
    { patch: 'M0 -60L0 -181L20 -175L7 -60Z', opacity: 0.2, color: '#6A2830' },
  ];
  return range(pleatCount).map((index) =>
    placeParts(pleat, [0, -20], (index - (pleatCount - 1) / 2) * FAN_PLEAT_ANGLE),
  );
}

const TIRED_EYES: FigurePart[] = [
  { patch: placeOnEyes('M-18 12Q4 30 26 10Q4 18 -18 12Z'), opacity: 0.4, color: '#8A6490' },
  { patch: placeOnEyes('M12 -8Q28 -8 38 -2Q30 10 16 13Z'), opacity: 0.7, color: WAX_RED },
];

const RENJAKU: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F8E2D4',
    face: 'square',
    nose: 'straight',
    eyeShape: 'narrow',
    eyeColor: '#8C3830',
    hair: LONG_HAIR,
    hairColor: '#B4AEB8',
    browWidth: 5,
    browColor: '#8E8898',
    facialHair: {
      label: 'Court whiskers',
      shape:
        'M-15 66Q14 62 24 94Q8 72 -15 71ZM-24 66L-24 71Q-42 74 -50 94Q-48 64 -24 66ZM-26 101Q-14 97 -2 101Q-4 122 -16 138Q-26 120 -26 101Z',
    },
    rimColor: RIM_COLOR,
  },
  neckWidth: 60,
  shoulders: { far: [-108, 236], near: [140, 232] },
  arms: { color: FAWN, width: 86, cuffWidth: 116, handScale: 0.88, cuffColor: WAX_RED },
  layers: { back: TRAILING_SLEEVES, torso: SILKS, skin: TIRED_EYES, hat: COURT_CAP },
  transform: 'translate(0 -8) scale(0.87)',
};

const POSES: FigurePoses = {
  calm: {
    face: {
      lidDrop: [0.16, 0.42],
      brow: 'M-22 -31C-8 -32 12 -30 30 -22',
      mouthScale: 1.1,
      tilt: 5,
    },
    far: poseArm([-166, 440], PINCHING_HAND, [-14, 386], 34, createFan(5)),
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.1, tilt: 11 },
    far: poseArm([-164, 446], PINCHING_HAND, [-140, 286], -6, createFan(8)),
    near: poseArm([186, 440], OPEN_HAND, [252, 322], 40),
  },
  fierce: {
    face: { mouth: 'snarl', lidDrop: [0.2, -0.2], irisScale: 0.56, tilt: -5 },
    lean: -2,
    far: poseArm([-186, 400], GRIPPING_HAND, [-212, 226], -12, [placeParts(createFan(2), [0, 36])]),
    layers: {
      skin: [
        ...TIRED_EYES,
        { patch: 'M-90 -90L90 -90L90 40Q0 54 -90 40Z', opacity: 0.4, color: '#3A1C5C' },
      ],
    },
  },
  sad: {
    face: { lidDrop: [0.4, 0.62], hasTears: true, tilt: -10 },
    lean: -2,
    far: poseArm([-164, 420], KNUCKLE_GRIP, [-30, 466], 78, createFan(2)),
    near: poseArm([196, 420], RESTING_HAND, [50, 310], -50),
  },
  surprised: {
    face: { lidDrop: [-0.6, -0.55], irisScale: 0.6, mouthScale: 1.25, hasSweat: true, tilt: 2 },
    lean: 3,
    far: poseArm([-170, 446], PINCHING_HAND, [-70, 304], 8, createFan(10)),
    near: poseArm([206, 430], OPEN_HAND, [238, 266], 14),
    layers: { hat: [...COURT_CAP, placeParts(SHOCK_LINES, [-116, -70], -56, 1.1)] },
  },
};

export default function drawRenjaku(expression: Expression): Drawing {
  return drawFigure(RENJAKU, POSES, expression);
}
