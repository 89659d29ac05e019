import {
  FIST,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  NAPE,
  OPEN_HAND,
  taperLines,
  type Drawing,
  type HairLayer,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { CUPPED_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import type { ArmPose } from '../../../parts/jointedArm';
import { CHAIN_WEIGHT, createChain, RIM_COLOR } from '../parts/castParts';

const SLATE = '#8490A8';
const MIDNIGHT = '#343A5C';
const JAY_BLUE = '#48A8F8';

const CHOPPY_FRINGE: HairLayer = {
  kind: 'locks',
  shape:
    'M-74 92C-94 60 -100 24 -98 -8L-114 6Q-112 -30 -100 -56L-116 -54C-96 -108 -50 -136 4 -134C66 -134 108 -92 106 -36Q106 -10 97 8Q88 -2 80 4C82 36 76 70 60 96C68 56 68 10 60 -40Q56 -32 48 -28Q46 -56 32 -80Q26 -54 8 -40Q10 -56 4 -70C0 -40 -8 -12 -22 8Q-22 -30 -30 -64Q-42 -42 -62 -32Q-56 -44 -56 -56C-78 -28 -84 30 -74 92Z',
  strands:
    'M-56 -56Q-40 -100 10 -124M-30 -64Q-18 -100 20 -124M4 -70Q10 -100 28 -122M32 -80Q38 -102 38 -124M60 -40Q68 -84 50 -120M80 4Q96 -60 62 -114M-98 -8Q-90 -70 -50 -108',
  shineOffset: [-2, -6],
};

const BRISTLING_PONYTAIL = {
  shape:
    'M30 -122C22 -166 48 -200 92 -206Q80 -196 78 -186C112 -206 156 -202 186 -176Q162 -180 148 -172C192 -160 218 -124 222 -82Q208 -104 192 -110C214 -70 216 -20 200 20Q196 -10 184 -30C188 14 178 56 150 86Q158 44 150 12Q142 32 124 42C138 -10 132 -80 78 -100Z',
  strands:
    'M78 -186Q54 -164 54 -128M148 -172Q90 -176 62 -126M192 -110C160 -156 100 -160 68 -122M184 -30C174 -100 130 -146 74 -118M150 12C154 -60 130 -116 80 -112',
  shadow: 'M78 -110C140 -130 166 -60 166 90L100 90Z',
  highlights: 'M92 -180Q120 -192 146 -184M120 -160Q164 -158 190 -128M150 -120Q182 -94 192 -52',
};

const PONYTAIL: HairStyle = {
  label: 'Bristling ponytail',
  back: [{ kind: 'locks', ...BRISTLING_PONYTAIL }, NAPE],
  front: [CHOPPY_FRINGE],
};

const LIMP_PONYTAIL: HairLayer = {
  kind: 'locks',
  shape:
    'M32 -122C36 -176 110 -186 150 -144Q176 -120 180 -84L166 -98C180 -40 172 20 156 64L152 34C146 80 130 116 104 140Q116 96 112 60L100 80C116 0 120 -80 78 -100Z',
  strands:
    'M166 -98C140 -160 84 -164 58 -126M152 34C164 -60 140 -150 70 -122M112 60C140 -40 132 -116 80 -112',
  highlights: 'M76 -158Q110 -168 138 -142M144 -100Q160 -60 156 -14',
};

const JAY_FEATHER: FigurePart[] = [
  {
    shape: 'M0 0C-26 -30 -26 -90 4 -128C26 -96 28 -60 18 -44L10 -40L16 -32Q12 -14 0 0Z',
    pattern: [
      {
        stripe:
          'M-24 -44L0 -32L24 -46M-24 -68L0 -56L26 -70M-24 -92L0 -80L26 -94M-20 -114L2 -104L24 -116',
        width: 8,
        color: '#1C2456',
      },
      {
        stripe: 'M-24 -51L0 -39L24 -53M-24 -75L0 -63L26 -77M-24 -99L0 -87L26 -101M0 0L2 -116',
        width: 3,
        color: '#E4F6FF',
      },
    ],
    depth: 5,
    color: JAY_BLUE,
  },
];

function createHairTie(featherAngle: number): FigurePart[] {
  return [
    placeParts(JAY_FEATHER, [46, -124], featherAngle, 0.92),
    { cord: 'M34 -132Q64 -130 84 -106M40 -141Q72 -138 91 -114', width: 7, color: '#E8563C' },
  ];
}

const TUNIC: FigurePart[] = [
  {
    shape:
      'M-16 138C-44 154 -78 158 -112 168L-104 204Q-88 230 -92 270C-96 310 -72 350 -68 396L-96 540L124 540L94 396C98 350 114 310 112 270Q112 230 136 200L144 162C110 154 76 150 46 132Z',
    shadow:
      'M-96 300Q-60 336 -20 326L-60 352L-40 396L-96 400ZM146 160Q90 220 92 290Q70 326 24 330L76 342L56 396L90 540L140 540Z',
    lines: 'M100 310Q80 330 48 334M-40 452L-46 470L-52 500M60 452L68 470L72 500',
    pattern: [
      { shape: 'M-40 140L76 130L4 280Z', color: MIDNIGHT },
      { cord: 'M-42 150Q-30 220 2 270M78 142C60 220 0 280 -44 396', width: 13, color: '#C4CEE0' },
      {
        shape: 'M-90 386Q10 406 110 382L116 436Q10 458 -96 440Z',
        lines: 'M-70 410Q10 430 80 404M-30 436Q40 438 96 418',
        depth: 8,
        color: '#2F74C8',
      },
    ],
    depth: 13,
    color: SLATE,
  },
  createChain('M96 154C90 250 10 350 -80 378'),
  createChain('M122 160C126 280 50 392 -76 410'),
  {
    shape:
      'M-34 100C-10 124 40 118 62 88Q80 104 76 122Q90 136 84 152C62 180 26 196 -2 212C-24 196 -48 180 -56 158Q-54 142 -44 136Q-48 114 -34 100Z',
    lines: 'M76 122C50 156 -10 166 -44 136M66 158Q20 190 -24 176',
    highlights: 'M-38 124Q-22 142 4 142',
    depth: 12,
    color: '#46507C',
  },
];

const RICE_BALL: FigurePart[] = [
  {
    shape: 'M-34 -84Q-14 -108 6 -84L34 -34Q44 -4 12 -2L-42 -2Q-72 -4 -62 -34Z',
    lines: 'M-26 -72L-22 -76L-18 -76M6 -52L10 -50L12 -46M-46 -38L-44 -42L-40 -44',
    depth: 9,
    color: '#FFFDF6',
  },
  { shape: 'M-34 -46L6 -46L8 -2L-36 -2Z', color: '#27463E' },
];

const ARM_GUARD: FigurePart[] = [
  {
    shape: 'M-22 22L0 6L22 22L18 92L-18 92Z',
    lines: 'M-7 16L-7 50L-6 90M7 16L7 50L6 90',
    finish: 'metal',
    color: '#94A2BE',
  },
  { cord: 'M-26 38L26 38M-23 76L23 76', width: 3.5, color: '#E8563C' },
];

function poseGuardedArm(...pose: Parameters<typeof poseArm>): ArmPose {
  return { ...poseArm(...pose), forearmParts: ARM_GUARD };
}

const KAKESU: Figure = {
  head: {
    skinColor: '#E8C398',
    face: 'oval',
    eyeShape: 'upturned',
    eyeColor: JAY_BLUE,
    hair: PONYTAIL,
    hairColor: '#3C3C58',
    browWidth: 11,
    rimColor: RIM_COLOR,
  },
  neckWidth: 56,
  shoulders: { far: [-94, 200], near: [124, 196] },
  arms: { color: '#46507C', width: 60, cuffWidth: 46, handScale: 0.8 },
  layers: {
    torso: TUNIC,
    skin: [{ patch: taperLines('M30 66Q42 60 52 48', 5), color: '#B8705E' }],
    hat: createHairTie(-48),
  },
  transform: 'translate(0 6) scale(0.96)',
};

const HAND_ON_HIP = poseGuardedArm([222, 326], KNUCKLE_GRIP, [112, 440], -84);

const POSES: FigurePoses = {
  calm: {
    face: {
      mouth: 'smirk',
      lidDrop: [0.14, 0.02],
      irisScale: 0.94,
      brow: 'M-23 -24C-12 -29 4 -36 24 -37',
      tilt: 5,
    },
    far: poseGuardedArm([-130, 366], GRIPPING_HAND, [-204, 222], -6),
    near: HAND_ON_HIP,
    layers: {
      front: [createChain('M-206 190L-208 340'), placeParts(CHAIN_WEIGHT, [-208, 340])],
      back: [createChain('M-204 196Q-170 150 -96 180')],
    },
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.35, isFlushed: true, tilt: 9 },
    lean: 1,
    far: poseGuardedArm([-128, 390], CUPPED_HAND, [-184, 246], -4, RICE_BALL),
    near: HAND_ON_HIP,
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.05, lidDrop: [0.38, -0.06], irisScale: 0.74, tilt: -4 },
    lean: -3,
    far: poseGuardedArm([-190, 290], FIST, [-180, 112], 4),
    near: poseGuardedArm([196, 366], KNUCKLE_GRIP, [44, 300], -20),
    layers: {
      back: [
        {
          patch: 'M-222 -84C-160 -190 -40 -220 40 -196C-50 -196 -140 -160 -190 -66Z',
          opacity: 0.5,
          color: '#CFE8FF',
        },
        createChain('M-180 100L-204 -50'),
        placeParts(CHAIN_WEIGHT, [-203, -46], 168),
      ],
      front: [createChain('M-176 130C-150 330 -40 380 40 300')],
    },
  },
  sad: {
    head: { hair: { ...PONYTAIL, back: [LIMP_PONYTAIL, NAPE] } },
    face: { lidDrop: [0.22, 0.44], tilt: -13 },
    lean: -2,
    near: poseGuardedArm([104, 388], RESTING_HAND, [-82, 318], -62),
    layers: { hat: createHairTie(-82) },
  },
  surprised: {
    face: {
      lidDrop: [-0.24, -0.24],
      irisScale: 0.58,
      mouthScale: 1.25,
      hasSweat: true,
      isFlushed: true,
      tilt: 0,
    },
    lean: 3,
    far: poseGuardedArm([-150, 376], OPEN_HAND, [-192, 212], -20),
    near: poseGuardedArm([186, 372], FIST, [92, 236], -30),
    layers: { hat: [...createHairTie(-28), placeParts(SHOCK_LINES, [-120, -90], -52)] },
  },
};

export default function drawKakesu(expression: Expression): Drawing {
  return drawFigure(KAKESU, POSES, expression);
}
