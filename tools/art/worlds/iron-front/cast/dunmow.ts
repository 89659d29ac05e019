import {
  CHARCOAL,
  createEllipse,
  GLASSES,
  GOLD,
  IVORY,
  KNUCKLE_GRIP,
  LEATHER,
  POINTING_HAND,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import {
  createSparkle,
  placeParts,
  SHOCK_LINES,
  type FigurePart,
} from '../../../parts/figureParts';
import { WHISTLE } from '../parts/castProps';

const OLIVE = '#76804A';
const FACING = '#8E985C';
const NAVY = '#3E4872';
const RED = '#C8403C';

const STEEL_BUN: HairStyle = {
  label: 'Low bun',
  back: [
    {
      kind: 'locks',
      shape: 'M72 30C80 -12 144 -14 152 32C158 76 100 98 76 68Z',
      strands: 'M100 0C136 14 138 54 112 82M96 22C118 32 116 56 96 76M130 4Q150 30 142 62',
      highlights: 'M108 12Q124 22 126 42',
    },
    { kind: 'inner', shape: 'M40 0L46 86Q90 84 100 40L100 -20Z', strands: 'M66 82Q80 66 82 50' },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 30C-104 10 -106 -30 -92 -70L100 -70C112 -40 110 -10 98 10Q84 -4 74 14L66 32Q66 4 60 -16C40 -18 16 -36 4 -58C-10 -36 -44 -22 -68 -20Q-78 0 -80 30Z',
      strands:
        'M-90 4Q-84 -36 -40 -56M-68 -20Q-40 -36 -20 -62M60 -16Q40 -36 30 -62M86 0Q74 -30 50 -56M102 -10Q94 -40 80 -62',
      flyaways: 'M-88 10Q-100 40 -88 62',
    },
  ],
};

const GUARD_CAP: FigurePart[] = [
  {
    shape: 'M-96 -52L-94 -138C-60 -166 60 -158 98 -122L110 -40Q10 -78 -96 -52Z',
    pattern: [
      { shape: 'M-100 -86Q10 -110 112 -72L114 -30L-100 -40Z', depth: 12, color: RED },
      { stripe: 'M-94 -134Q0 -122 98 -120', width: 3.5, color: GOLD },
    ],
    depth: 13,
    color: NAVY,
  },
  {
    shape: 'M-96 -58Q-10 -82 84 -52C50 -36 -60 -34 -126 -32Q-118 -48 -96 -58Z',
    highlights: 'M-106 -42Q-60 -62 -10 -60',
    depth: 6,
    color: '#403E58',
  },
  { cord: 'M-92 -62Q-6 -84 90 -56', width: 3.5, color: GOLD },
  placeParts(
    [
      { shape: 'M-44 -12L44 -12L34 -2L38 0L14 10L-14 10L-38 0L-34 -2Z', color: GOLD },
      {
        shape: createEllipse(0, 0, 15),
        lines: 'M-14 0L0 0L14 0M0 -14L0 0L0 14M-10 -10L0 0L10 10M10 -10L0 0L-10 10',
        color: GOLD,
      },
    ],
    [-22, -104],
    -3,
  ),
];

const GREATCOAT: FigurePart[] = [
  {
    shape:
      'M-24 128Q-70 150 -124 154C-118 200 -126 240 -130 290Q-126 350 -122 400L-140 570L170 570L152 400Q158 340 158 290C154 240 148 200 156 150Q100 146 56 122Z',
    lines: 'M-56 270Q-66 400 -64 560',
    pattern: [
      { cord: 'M-42 312h.1M58 310h.1M-44 366h.1M56 364h.1', width: 15, color: GOLD },
      { shape: 'M-140 396Q10 420 170 392L170 430Q10 458 -140 434Z', depth: 6, color: LEATHER },
      { cord: 'M-16 404L28 404L28 450L-16 450ZM6 427L28 427', width: 5, color: GOLD },
    ],
    shadow: 'M158 230Q140 340 80 396L170 396ZM-130 300Q-110 370 -76 402L-130 400Z',
    depth: 11,
  },
  {
    shape: 'M-28 108Q10 136 60 102L64 150L4 220L-34 156Z',
    lines: 'M-26 144Q10 166 56 138',
    depth: 8,
    color: NAVY,
  },
  { shape: 'M-36 150L14 236L-20 284L-104 214ZM70 146L134 208L-54 290Z', depth: 6, color: FACING },
  {
    shape:
      'M-42 100Q-36 150 -8 190L-84 192Q-82 136 -62 104ZM72 88Q62 150 26 190L116 184Q116 126 96 92Z',
    pattern: [
      { shape: 'M-72 168L-44 166L-36 182L-74 182ZM68 162L102 158L104 174L58 179Z', color: RED },
    ],
    depth: 7,
    color: FACING,
  },
];

const HANGING_GLASSES: FigurePart[] = [
  { stripe: 'M-20 176Q-40 230 -34 274M42 172Q60 230 50 274', width: 2.4, color: CHARCOAL },
  {
    shape: createEllipse(-14, 282, 19, 15) + createEllipse(30, 282, 19, 15),
    highlights: 'M-22 288L-14 282L-6 274M22 288L30 282L38 274',
    color: '#B4D0D4',
  },
  {
    stripe: `${createEllipse(-14, 282, 19, 15)}${createEllipse(30, 282, 19, 15)}M4 278Q8 273 12 278`,
    width: 4,
    color: '#5A3224',
  },
];

const DUNMOW: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F0C8AC',
    face: 'square',
    nose: 'straight',
    eyeShape: 'sharp',
    eyeColor: '#6E9CC4',
    hair: STEEL_BUN,
    hairColor: '#A4AABC',
    browWidth: 5.5,
    rimColor: '#DCE6A0',
  },
  neckWidth: 72,
  shoulders: { far: [-120, 194], near: [152, 190] },
  arms: {
    color: OLIVE,
    width: 84,
    cuffWidth: 76,
    handScale: 0.86,
    cuffColor: FACING,
    badge: [
      {
        cord: 'M-26 34L0 52L26 34M-26 52L0 70L26 52M-26 70L0 88L26 70',
        width: 7,
        color: '#F6E2A0',
      },
    ],
  },
  layers: {
    nape: [{ shape: 'M-60 106L94 92L100 160L-64 160Z', color: '#4A5234' }],
    torso: GREATCOAT,
    skin: [
      { glow: [40, 54, 30, 18], color: '#EC8474' },
      { glow: [-62, 54, 20, 16], color: '#EC8474' },
    ],
    face: [{ cord: 'M78 50h.1', width: 8, color: IVORY }],
    hat: GUARD_CAP,
    front: HANGING_GLASSES,
  },
  transform: 'translate(0 12) scale(0.97)',
};

const HAND_ON_HIP = poseArm([240, 330], KNUCKLE_GRIP, [156, 428], -100);

const POSES: FigurePoses = {
  calm: {
    face: { lidDrop: [0.1, 0.2], irisScale: 0.94, mouthScale: 1.25, tilt: 2 },
    near: poseArm([216, 372], KNUCKLE_GRIP, [104, 276], -6),
    far: poseArm([-174, 374], PINCHING_HAND, [-196, 226], -8, WHISTLE),
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.3, tilt: 8 },
    far: poseArm([-196, 352], PINCHING_HAND, [-200, 186], -12, [
      ...WHISTLE,
      createSparkle(-34, -108, 24),
    ]),
    near: HAND_ON_HIP,
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.15, lidDrop: [0.3, -0.1], irisScale: 0.74, tilt: -5 },
    lean: -3,
    far: poseArm([-190, 336], PINCHING_HAND, [-160, 186], 4, WHISTLE),
    near: poseArm([222, 350], POINTING_HAND, [236, 186], 10),
  },
  sad: {
    face: { lidDrop: [0.24, 0.54], mouthScale: 1.15, tilt: -12 },
    near: poseArm([200, 372], PINCHING_HAND, [56, 330], -58, WHISTLE),
  },
  surprised: {
    face: { lidDrop: [-0.36, -0.3], irisScale: 0.7, mouthScale: 1.2, tilt: 3 },
    head: { glasses: { ...GLASSES.round, color: '#5A3224', frameWidth: 4 } },
    lean: 2,
    far: poseArm([-174, 380], PINCHING_HAND, [-196, 256], -20, WHISTLE),
    near: poseArm([226, 270], PINCHING_HAND, [126, 72], -34),
    layers: {
      hat: [placeParts(GUARD_CAP, [2, -12], 3), placeParts(SHOCK_LINES, [-136, -80], -54)],
      front: [],
    },
  },
};

export default function drawDunmow(expression: Expression): Drawing {
  return drawFigure(DUNMOW, POSES, expression);
}
