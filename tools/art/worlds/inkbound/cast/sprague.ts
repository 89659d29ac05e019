import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  FIST,
  GOLD,
  KNUCKLE_GRIP,
  OPEN_HAND,
  POINTING_HAND,
  type Drawing,
  type HairStyle,
  type Hand,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import {
  createSparkle,
  placeParts,
  SHOCK_LINES,
  type FigurePart,
} from '../../../parts/figureParts';
import type { ArmPose } from '../../../parts/jointedArm';
import { RIM_COLOR } from '../parts/castParts';

const PEACOCK = '#14A08C';
const LINEN = '#FAF6F2';
const GOWN = '#54408C';

const GLOSSY_CURLS: HairStyle = {
  label: 'Glossy curls',
  back: [
    {
      kind: 'curls',
      outline: 'M-100 -30L116 -30C136 10 120 66 76 78L-60 66C-106 60 -120 10 -102 -26',
      curlSize: 28,
      highlights: 'M112 10Q110 40 96 56',
      strands: '',
    },
  ],
  front: [
    {
      kind: 'curls',
      outline:
        'M-96 16C-140 -20 -128 -100 -60 -126C0 -148 90 -130 114 -70Q126 -30 106 0Q86 -6 76 2C72 -30 62 -58 36 -70C10 -66 -10 -56 -30 -50C-56 -44 -76 -36 -84 -8L-88 12',
      curlSize: 32,
      highlights: 'M-106 -40C-90 -110 20 -130 90 -66M-70 -62Q-30 -96 20 -90',
      strands: 'M-50 -116Q30 -136 84 -100M70 -56Q96 -46 100 -16',
    },
    {
      kind: 'piece',
      shape:
        'M-2 -68C-36 -60 -44 -28 -22 -18C-6 -12 4 -28 -8 -34C-6 -26 -16 -24 -20 -32C-22 -44 -4 -48 14 -62',
      highlights: 'M-14 -56Q-30 -46 -29 -34',
    },
  ],
};

const SMALL_TOP_HAT: FigurePart[] = [
  { cord: 'M34 -16Q58 -36 66 -60', width: 3, color: '#B8D060' },
  {
    shape: 'M62 -46C36 -62 56 -98 82 -106C98 -80 92 -50 62 -46Z',
    pattern: [
      { patch: createEllipse(70, -70, 12, 15), color: GOLD },
      { patch: createEllipse(69, -68, 7, 9), color: '#2848C0' },
    ],
    depth: 4,
    color: PEACOCK,
  },
  { shape: 'M-68 -10Q-50 0 0 -10Q50 0 68 -10C66 22 -66 22 -68 -10Z', depth: 5, color: GOWN },
  {
    shape: 'M-38 -2Q-36 -44 -46 -76Q0 -92 46 -76Q36 -44 38 -2Q0 10 -38 -2Z',
    highlights: 'M-28 -70Q-22 -50 -23 -30',
    lines: 'M-44 -75Q0 -64 44 -75',
    pattern: [{ stripe: 'M-40 -14Q0 -2 40 -14', width: 17, color: GOLD }],
    depth: 12,
    color: GOWN,
  },
];

const ACADEMIC_GOWN: FigurePart[] = [
  {
    shape:
      'M-40 136C-90 144 -124 156 -134 200C-146 300 -160 420 -184 560L226 560C196 420 180 300 166 196C154 152 116 140 70 128Z',
    pattern: [{ patch: 'M-90 220L-136 560L176 560L120 220Z', color: '#A03C78' }],
    depth: 16,
    color: GOWN,
  },
];

const FEATHER_EYES =
  'M-52 250h.1M-44 320h.1M-28 372h.1M-52 410h.1M78 244h.1M50 306h.1M78 350h.1M48 408h.1';

const WAISTCOAT_AND_CRAVAT: FigurePart[] = [
  {
    shape:
      'M-14 144L-88 170C-82 240 -78 320 -62 400L-74 560L106 560L92 400C106 320 112 240 120 166L44 138Z',
    pattern: [
      { shape: 'M-90 420H120V570H-90Z', color: '#484060' },
      {
        shape:
          'M-40 146Q-40 240 4 290Q56 236 70 140L104 152Q92 240 122 290L102 436L34 462L8 432L-18 462L-76 436L-94 290Q-66 240 -74 158Z',
        lines: 'M4 290Q6 370 8 432',
        pattern: [
          { stripe: FEATHER_EYES, width: 19, color: '#8CD878' },
          { stripe: FEATHER_EYES, width: 10, color: '#2050B0' },
        ],
        depth: 12,
        color: PEACOCK,
      },
      { cord: 'M14 316h.1M15 350h.1M16 384h.1', width: 9, color: GOLD },
      { cord: 'M16 384Q48 412 80 376', width: 2.4, color: GOLD },
    ],
    depth: 12,
  },
  { shape: 'M-26 108L4 140L56 98L52 150Q10 178 -20 156Z', depth: 6 },
  {
    shape: 'M-6 168C-36 190 -30 230 4 262C40 228 46 190 18 166Z',
    lines: 'M0 182Q-10 206 -4 232M14 182Q22 204 14 230',
    depth: 8,
    color: '#F0B848',
  },
  {
    shape: 'M-20 142Q10 156 52 132L52 152Q34 166 20 168Q8 184 -6 170L-20 160Z',
    depth: 5,
    color: '#F0B848',
  },
  { cord: 'M6 204h.1', width: 10, color: '#D8407C' },
];

const PENCIL: FigurePart[] = [
  { shape: 'M-7 -108L0 -134L7 -108Z', color: '#F0D0A0' },
  { shape: createRectangle(-7, -108, 14, 130), depth: 4, color: '#E04848' },
  { stripe: 'M0 -133v6', width: 4, color: CHARCOAL },
];

function poseScoredArm(elbow: Point, hand: Hand, position: Point, angle: number): ArmPose {
  const score: FigurePart = {
    stripe: 'M-14 66v24M-5 66v24M4 66v24M13 66v24M-20 86L19 70',
    width: 2.8,
    color: CHARCOAL,
  };
  return { ...poseArm(elbow, hand, position, angle), forearmParts: [score] };
}

const SPRAGUE: Figure = {
  head: {
    skinColor: '#B87C50',
    face: 'oval',
    nose: 'small',
    eyeShape: 'bold',
    eyeColor: '#B06C24',
    hair: GLOSSY_CURLS,
    hairColor: '#443C58',
    browWidth: 6,
    rimColor: RIM_COLOR,
  },
  neckWidth: 52,
  shoulders: { far: [-86, 200], near: [118, 196] },
  arms: {
    color: LINEN,
    width: 58,
    cuffWidth: 58,
    handScale: 0.78,
    badge: [{ cord: 'M-32 76Q0 84 32 76', width: 8, color: '#A03C78' }],
  },
  layers: {
    back: ACADEMIC_GOWN,
    torso: WAISTCOAT_AND_CRAVAT,
    hat: [placeParts(SMALL_TOP_HAT, [44, -126], 17)],
  },
  transform: 'translate(0 6) scale(0.97)',
};

const POSES: FigurePoses = {
  calm: {
    face: {
      mouth: 'smirk',
      mouthScale: 1.1,
      lidDrop: [0.32, 0.34],
      irisScale: 0.92,
      brow: 'M-22 -26C-8 -34 12 -44 30 -32',
      tilt: 9,
    },
    lean: 1,
    far: poseScoredArm([-150, 372], FIST, [-146, 220], 4),
    near: poseArm([150, 376], PINCHING_HAND, [-24, 322], -76, PENCIL),
  },
  happy: {
    face: { mouthScale: 1.25, isFlushed: true, tilt: 11 },
    lean: 1,
    far: poseScoredArm([-130, 378], OPEN_HAND, [-198, 244], -30),
    near: poseArm([190, 356], RESTING_HAND, [66, 270], -52),
    layers: { front: [createSparkle(-170, -70, 24), createSparkle(-200, -16, 13)] },
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.1, lidDrop: [0.36, -0.04], irisScale: 0.76, tilt: -5 },
    lean: -3,
    far: poseScoredArm([-170, 322], POINTING_HAND, [-200, 164], -20),
    near: poseArm([212, 326], KNUCKLE_GRIP, [112, 436], -84),
  },
  sad: {
    face: { lidDrop: [0.12, 0.44], irisScale: 1.06, mouthScale: 1.15, tilt: -13 },
    lean: -2,
    far: poseScoredArm([-140, 372], KNUCKLE_GRIP, [-42, 356], 20),
    near: poseArm([170, 368], KNUCKLE_GRIP, [66, 352], -20),
    layers: { hat: [], front: [placeParts(SMALL_TOP_HAT, [12, 326], -4, 1.1)] },
  },
  surprised: {
    face: { lidDrop: [-0.3, -0.26], irisScale: 0.56, mouthScale: 1.4, hasSweat: true, tilt: -1 },
    lean: 4,
    far: poseScoredArm([-144, 366], OPEN_HAND, [-186, 214], -18),
    near: poseArm([178, 366], OPEN_HAND, [206, 220], 16),
    layers: {
      hat: [placeParts(SMALL_TOP_HAT, [92, -138], 36), placeParts(SHOCK_LINES, [-112, -118], -42)],
      front: [placeParts(PENCIL, [-196, 90], -24, 0.78)],
    },
  },
};

export default function drawSprague(expression: Expression): Drawing {
  return drawFigure(SPRAGUE, POSES, expression);
}
