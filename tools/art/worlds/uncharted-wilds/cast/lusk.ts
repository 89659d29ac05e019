import {
  createEllipse,
  GOLD,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  POINTING_HAND,
  taperLines,
  type Drawing,
  type HairStyle,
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
import { LEDGER } from '../parts/castProps';

const CREAM = '#F0E2BE';
const CRIMSON = '#C42A48';
const SILK = '#403C5A';

const SLEEK_HAIR: HairStyle = {
  label: 'Sleek',
  back: [
    {
      kind: 'inner',
      shape: 'M40 0L46 88Q80 92 104 70Q94 66 96 50L104 -20Z',
      strands: 'M76 84Q84 66 84 50',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 6C-100 -64 -66 -126 2 -128C62 -130 104 -92 104 -36Q104 -12 96 8Q84 -4 74 14L66 14C68 -12 56 -30 56 -62Q30 -80 -16 -50Q-40 -74 -62 -66Q-76 -34 -80 6Z',
      strands:
        'M-16 -50Q-12 -96 16 -122M-42 -68Q-34 -100 -10 -120M20 -70Q32 -98 52 -112M56 -62Q70 -80 78 -92M66 -14Q88 -30 96 -58',
      shineOffset: [0, -6],
    },
  ],
};

const WHISKERS: FigurePart = {
  shape:
    'M64 4L76 6C76 30 84 50 96 66L84 66Q88 80 94 90L78 88Q76 100 78 110L62 100L52 110Q46 96 34 92Q40 84 32 76C54 64 64 36 64 4ZM-79 22C-78 48 -70 64 -58 78L-54 100L-66 96L-74 104L-78 88L-92 88L-86 72L-98 66Q-84 48 -79 22Z',
  lines: 'M84 68Q74 56 70 40M78 90Q66 78 62 62M62 102Q54 92 52 78M-78 90Q-74 80 -76 66',
  depth: 6,
  color: '#C6C6D4',
};

const MONOCLE: FigurePart[] = [
  { patch: createEllipse(0, 0, 26), opacity: 0.25, color: '#DCF4FF' },
  { cord: createEllipse(0, 0, 26), width: 2, color: GOLD },
  { stripe: 'M8 18L18 6', width: 3, opacity: 0.8, color: '#FFFFFF' },
];

const TOP_HAT: FigurePart[] = [
  {
    shape: 'M-76 -70C-72 -120 -76 -170 -90 -216C-50 -240 66 -240 106 -214C92 -170 88 -120 92 -68Z',
    lines: 'M-88 -214Q8 -196 104 -212',
    pattern: [
      {
        patch:
          'M-58 -206L-34 -203Q-26 -150 -28 -90L-48 -90Q-46 -150 -58 -206ZM-24 -202L-18 -202L-14 -90L-20 -90Z',
        color: '#8480A8',
      },
      { shape: 'M-90 -116Q8 -100 100 -114L100 -60L-90 -60Z', depth: 12, color: CRIMSON },
      {
        shape: 'M46 -120C64 -98 58 -84 46 -84C34 -84 28 -98 46 -120Z',
        finish: 'metal',
        color: GOLD,
      },
    ],
    depth: 22,
    color: SILK,
  },
  {
    shape:
      'M-126 -84C-104 -92 -80 -76 4 -78C80 -78 116 -96 142 -84C146 -58 112 -46 96 -46C50 -58 -40 -56 -84 -48C-110 -50 -130 -64 -126 -84Z',
    highlights: 'M-116 -80Q-70 -66 0 -70',
    depth: 8,
    color: SILK,
  },
];

const FROCK_COAT: FigurePart[] = [
  {
    shape:
      'M-14 160C-40 176 -72 184 -100 184C-84 230 -90 270 -84 320Q-70 400 -62 450L-80 580L112 580L90 450Q98 390 110 320C114 270 112 230 132 180C100 178 70 170 46 150Z',
    pattern: [
      {
        shape: 'M-30 150L64 146C60 280 36 380 50 580L-40 580C-26 400 -46 280 -30 150Z',
        lines: 'M0 320L0 440L2 560',
        color: '#B98A3E',
      },
      { cord: 'M7 350h.1M7 386h.1M7 422h.1M7 458h.1', width: 7, color: GOLD },
    ],
    depth: 12,
  },
  { shape: 'M-22 122L-34 146L-16 178L48 170L62 108L14 146Z', depth: 6, color: '#FFFFFF' },
  {
    shape: 'M-8 180C-40 206 -40 250 -22 276L0 322L26 272C48 240 46 204 20 178Z',
    lines: 'M-2 194Q-18 226 -12 262M14 194Q26 226 16 262',
    highlights: 'M-16 200Q-30 222 -26 248',
    depth: 10,
    color: CRIMSON,
  },
  {
    shape: 'M-20 156Q8 172 52 144L52 166Q34 182 20 184Q6 200 -8 186L-20 176Z',
    depth: 5,
    color: CRIMSON,
  },
  { cord: 'M2 232h.1', width: 11, color: '#FFF6DA' },
  {
    shape:
      'M-24 150C-44 220 -36 320 -26 410Q-64 320 -80 244L-56 234L-72 212ZM58 136C60 230 44 320 34 410Q84 320 104 238L78 230L98 204Z',
    depth: 6,
    color: '#FAF2DA',
  },
];

const LUSK: Figure = {
  head: {
    skinColor: '#F6E0D2',
    face: 'gaunt',
    nose: 'hooked',
    eyeShape: 'stern',
    eyeColor: '#D2A032',
    hair: SLEEK_HAIR,
    hairColor: '#35324C',
    browWidth: 4.5,
    rimColor: '#B4F0A0',
  },
  neckWidth: 56,
  shoulders: { far: [-94, 213], near: [126, 209] },
  arms: {
    color: CREAM,
    width: 60,
    cuffWidth: 50,
    handScale: 0.88,
    cuffColor: CRIMSON,
    gloveColor: '#FFFFFF',
  },
  layers: {
    torso: FROCK_COAT,
    skin: [
      { patch: 'M60 44Q36 56 28 88L56 80ZM-76 44Q-60 54 -54 76L-70 76Z', color: '#E4B6B0' },
      {
        patch: taperLines(`${placeOnEyes('M-14 16Q0 24 16 17')}M-2 62Q12 70 14 88`, 2.6),
        color: '#A87478',
      },
    ],
    face: [
      WHISKERS,
      { stripe: 'M54 32C70 90 76 150 56 196', width: 1.8, color: GOLD },
      placeParts(MONOCLE, [31, 21]),
    ],
    hat: [placeParts(TOP_HAT, [0, 4], 3)],
    front: [placeParts(LEDGER, [62, 352], 10)],
  },
  transform: 'translate(0 2) scale(0.93)',
};

const LEDGER_ARM = poseArm([186, 420], RESTING_HAND, [66, 388], -68);
const COIN: FigurePart[] = [
  { shape: createEllipse(-6, -72, 32), finish: 'metal', color: GOLD },
  { patch: 'M-22 -62L-25 -84L-14 -75L-6 -90L2 -75L13 -84L10 -62Z', color: '#A8701E' },
  createSparkle(-34, -104, 26),
];

const POSES: FigurePoses = {
  calm: {
    face: {
      mouth: 'smirk',
      mouthScale: 1.15,
      lidDrop: [0.16, 0.2],
      brow: 'M-22 -18C-8 -24 12 -40 30 -24',
      tilt: 3,
    },
    far: poseArm([-146, 404], KNUCKLE_GRIP, [-62, 276], -6),
    near: LEDGER_ARM,
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.5, brow: 'M-22 -24C-8 -34 12 -44 30 -28', tilt: 7 },
    far: poseArm([-146, 396], PINCHING_HAND, [-190, 212], -10, COIN),
    near: LEDGER_ARM,
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.15, lidDrop: [0.2, -0.2], irisScale: 0.72, tilt: -5 },
    lean: -4,
    far: poseArm([-196, 340], POINTING_HAND, [-196, 150], -4),
    near: LEDGER_ARM,
  },
  sad: {
    face: { lidDrop: [0.2, 0.5], mouthScale: 1.15, tilt: -13 },
    lean: -2,
    near: poseArm([176, 410], RESTING_HAND, [74, 372], -62),
    layers: { hat: [], front: [placeParts(TOP_HAT, [10, 452], -8, 0.86)] },
  },
  surprised: {
    face: { lidDrop: [-0.6, -0.6], irisScale: 0.6, mouthScale: 1.5, tilt: 3 },
    lean: 4,
    far: poseArm([-156, 400], OPEN_HAND, [-200, 240], -18),
    near: LEDGER_ARM,
    layers: {
      face: [
        WHISKERS,
        { stripe: 'M150 76C150 130 90 130 56 196', width: 1.8, color: GOLD },
        placeParts(MONOCLE, [152, 50]),
      ],
      hat: [placeParts(TOP_HAT, [14, -12], 26, 0.94), placeParts(SHOCK_LINES, [-104, -96], -44)],
    },
  },
};

export default function drawLusk(expression: Expression): Drawing {
  return drawFigure(LUSK, POSES, expression);
}
