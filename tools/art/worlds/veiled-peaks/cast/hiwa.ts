import {
  createEllipse,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  type Drawing,
  type HairStyle,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import type { ArmPose } from '../../../parts/jointedArm';
import { createLimb } from '../../../parts/spines';
import { createWrapCollars, RIM_COLOR, SEALED_LETTER } from '../parts/castParts';

const MOSS = '#B4A83E';
const WHISKERS = '#F8F5F0';
const INK_BLACK = '#24203A';

const TONSURE: HairStyle = {
  label: 'Tonsure',
  back: [
    {
      kind: 'locks',
      shape:
        'M-74 -66Q-98 -60 -114 -38L-100 -40Q-112 -22 -112 -2L-80 -10L60 70Q90 84 112 76L102 66Q122 60 132 40L118 42Q132 18 130 -6L120 2Q118 -44 84 -70Z',
      strands: 'M102 66Q108 30 98 0M118 42Q116 0 100 -36M-100 -40Q-92 -52 -80 -56',
    },
  ],
  front: [],
};

/** The arguments are the y of each brow's inner end, middle and outer bend. */
function createWhiskers(innerY: number, middleY: number, outerY: number): FigurePart[] {
  const spines = [
    `6 ${innerY} 10 34 ${middleY} 19 64 ${outerY} 18 82 ${outerY + 36} 12 82 ${outerY + 88} 0`,
    `-34 ${innerY} 9 -56 ${middleY} 17 -82 ${outerY} 17 -100 ${outerY + 36} 12 -102 ${outerY + 84} 0`,
    '-14 70 6 8 72 10 24 92 9 26 136 0',
    '-28 70 6 -44 74 9 -54 94 8 -54 132 0',
  ];
  return [
    {
      shape:
        'M-34 114Q-18 108 0 114C8 150 -8 180 -4 204Q-2 222 10 234C-20 226 -28 200 -28 180L-36 192C-42 160 -40 136 -34 114Z',
      lines: 'M-22 122Q-28 150 -28 180M-10 126Q-16 170 -14 200',
      depth: 7,
      color: WHISKERS,
    },
    ...spines.map((spine) => ({ shape: createLimb(spine), depth: 4, color: WHISKERS })),
  ];
}

/** A siskin that stands on the origin. `wingAngle` raises its wing. */
function createSiskin(wingAngle: number): FigurePart[] {
  return [
    { cord: 'M-6 -10L-8 2M8 -10L8 2', width: 2, color: '#D89060' },
    { shape: 'M20 -30L60 -46L54 -36L62 -30L24 -14Z', color: '#4A5230' },
    { shape: 'M-30 -50L-46 -42L-30 -37Z', color: '#F09A48' },
    {
      shape: 'M-32 -44C-32 -72 6 -74 10 -48Q34 -40 32 -24C24 0 -38 2 -32 -44Z',
      pattern: [{ patch: 'M-36 -52Q-10 -60 12 -46L10 -76L-36 -76Z', color: '#4A5230' }],
      depth: 6,
      color: '#F4DC48',
    },
    placeParts(
      [
        {
          shape: 'M0 -6Q24 -12 40 8Q14 22 0 8Q-4 0 0 -6Z',
          highlights: 'M12 -4Q18 4 14 12',
          color: '#6A7A34',
        },
      ],
      [-4, -34],
      -wingAngle,
    ),
    { stripe: 'M-19 -47h.1', width: 6.5, color: INK_BLACK },
  ];
}

const ROBE: FigurePart[] = [
  {
    shape:
      'M-16 126C-50 126 -84 144 -100 176C-96 240 -88 320 -86 390L-104 560L146 560L126 390C136 320 150 240 144 166C126 120 86 100 46 108L6 204Z',
    shadow: 'M110 110Q130 220 96 320L50 380L100 366L104 560L160 560L160 110Z',
    lines: 'M104 300Q84 350 44 378M-76 320Q-70 350 -58 370',
    depth: 13,
  },
  ...createWrapCollars([IVORY, '#7C7A2C']),
  { shape: 'M-88 386Q20 404 128 384L132 424Q20 444 -92 426Z', depth: 7, color: '#7A4A30' },
  placeParts(SEALED_LETTER, [34, 322], 24, 0.8),
  ...[
    'M-52 130Q-92 140 -112 176C-96 260 -104 400 -122 560L-66 560C-52 400 -62 260 -52 130Z',
    'M84 104Q140 112 160 168C134 260 146 400 164 560L70 560C50 400 40 330 84 104Z',
  ].map((shape): FigurePart => ({
    shape,
    pattern: [
      {
        stripe: `${createEllipse(108, 226, 17)}M99 220h18v13h-18Zl9 7l9 -7`,
        width: 2.6,
        color: IVORY,
      },
    ],
    depth: 12,
    color: '#4C5E38',
  })),
];

const WRITING_BRUSH: FigurePart[] = [
  { cord: 'M0 84L0 -140', width: 14, color: '#D8B068' },
  { cord: 'M0 -128L0 -148', width: 20, color: '#7A3028' },
  {
    shape: 'M-12 -154C-34 -190 -6 -216 6 -254C14 -220 34 -188 12 -154Z',
    pattern: [
      { patch: 'M-30 -196L-12 -182L-6 -194L2 -178L10 -194L30 -184L10 -260Z', color: '#3C3860' },
    ],
    depth: 6,
    color: WHISKERS,
  },
];

const INK_STAIN: FigurePart[] = [
  {
    patch: 'M-26 62C-34 40 -12 44 -8 32C4 24 8 44 18 44C34 48 24 66 12 70Q-10 80 -26 62Z',
    color: INK_BLACK,
  },
  { stripe: 'M-22 26h.1M20 24h.1', width: 7, color: INK_BLACK },
];

function poseBrushArm(elbow: Point, position: Point, angle: number): ArmPose {
  return {
    ...poseArm(elbow, GRIPPING_HAND, position, angle, WRITING_BRUSH),
    forearmParts: INK_STAIN,
  };
}

const HIWA: Figure = {
  head: {
    age: 'elder',
    skinColor: '#EED4AC',
    face: 'gaunt',
    nose: 'broad',
    eyeShape: 'hooded',
    eyeColor: '#5E4628',
    hair: TONSURE,
    hairColor: WHISKERS,
    browWidth: 0,
    rimColor: RIM_COLOR,
  },
  neckWidth: 52,
  shoulders: { far: [-92, 204], near: [136, 194] },
  arms: { color: MOSS, width: 68, cuffWidth: 86, handScale: 0.8, cuffColor: '#E8E0B4' },
  layers: {
    nape: [{ shape: 'M-50 140C-30 70 90 56 132 130Z', depth: 12, color: '#4C5E38' }],
    torso: ROBE,
    skin: [
      { patch: 'M-56 -84Q-40 -106 -10 -106Q-34 -98 -46 -80Z', opacity: 0.8, color: '#FFFFFF' },
      { stripe: 'M44 -78h.1M56 -62h.1M34 -66h.1', width: 6, opacity: 0.5, color: '#B08858' },
    ],
    face: createWhiskers(-9, -15, -10),
    hat: [placeParts(createSiskin(0), [10, -114])],
  },
  transform: 'translate(14 8) scale(0.96)',
};

const POSES: FigurePoses = {
  calm: {
    face: { lidDrop: [0.1, 0.1], tilt: 6 },
    lean: -5,
    far: poseBrushArm([-124, 390], [-192, 262], 2),
  },
  happy: {
    face: { mouthScale: 1.05, isFlushed: true, tilt: 12 },
    lean: -3,
    far: poseBrushArm([-130, 380], [-198, 246], -2),
    near: poseArm([186, 380], PINCHING_HAND, [210, 240], 12, [
      placeParts(SEALED_LETTER, [0, -84], 0, 1.3),
    ]),
    layers: {
      face: createWhiskers(-14, -21, -12),
      hat: [placeParts(createSiskin(60), [0, -114], -8)],
    },
  },
  fierce: {
    face: { mouth: 'snarl', lidDrop: [0, -0.7], irisScale: 0.76, tilt: -2 },
    lean: -5,
    far: poseBrushArm([-160, 330], [-190, 170], 4),
    near: poseArm([190, 372], OPEN_HAND, [122, 244], -12),
    layers: {
      face: createWhiskers(5, -10, -22),
      hat: [placeParts(createSiskin(36), [10, -112], -22)],
    },
  },
  sad: {
    face: { closedEyes: 'resting', mouthScale: 1.15, tilt: -8 },
    lean: -7,
    far: {
      ...poseArm([-134, 380], KNUCKLE_GRIP, [-10, 420], 72, WRITING_BRUSH),
      forearmParts: INK_STAIN,
    },
    near: poseArm([180, 366], RESTING_HAND, [50, 286], -54),
    layers: {
      face: createWhiskers(-18, -9, 0),
      hat: [placeParts(createSiskin(-14), [22, -106], -16)],
    },
  },
  surprised: {
    face: { lidDrop: [-0.9, -0.9], irisScale: 0.66, mouthScale: 1.3, hasSweat: true, tilt: 4 },
    lean: -1,
    far: poseBrushArm([-130, 384], [-196, 256], -12),
    near: poseArm([184, 380], OPEN_HAND, [212, 236], 14),
    layers: {
      face: createWhiskers(-19, -28, -22),
      hat: [
        placeParts(createSiskin(84), [70, -156], 20),
        placeParts(SHOCK_LINES, [-50, -116], -24),
      ],
    },
  },
};

export default function drawHiwa(expression: Expression): Drawing {
  return drawFigure(HIWA, POSES, expression);
}
