import {
  CHARCOAL,
  FIST,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  NAPE,
  OPEN_HAND,
  repeatAlongPath,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { CARROT, NOTEBOOK } from '../parts/castProps';

const RED = '#D8403C';
const WOOL = '#F3E4C4';
const BLUE = '#3D8FB8';
const YELLOW = '#F5BE3E';

const SHAGGY_FRINGE: HairStyle = {
  label: 'Shaggy fringe',
  back: [NAPE],
  front: [
    {
      kind: 'locks',
      shape:
        'M-78 46C-104 -20 -90 -110 4 -116C90 -116 104 -40 80 10L64 48Q66 20 60 -4L54 8Q44 -8 42 -26Q36 -10 22 -2Q26 -16 22 -30Q12 -6 -4 6Q0 -8 -4 -20Q-10 0 -24 12Q-22 -8 -28 -28Q-36 -12 -50 -4Q-46 -16 -50 -28Q-58 -8 -72 2Q-78 20 -78 46Z',
      strands:
        'M-50 -28Q-46 -48 -38 -64M-28 -28Q-24 -48 -18 -66M-4 -20Q0 -44 0 -66M22 -30Q22 -48 18 -66M42 -26Q42 -46 36 -64M60 -4Q62 -30 54 -56',
      highlights: 'M-62 -22Q-60 -34 -54 -44M-16 -18Q-12 -30 -12 -44M10 -20Q12 -32 10 -44',
    },
  ],
};

const TASSEL: FigurePart[] = [
  { cord: 'M0 0Q4 24 0 48', width: 5, color: WOOL },
  { shape: 'M-6 48Q0 42 6 48L13 80L4 76L0 82L-5 76L-13 80Z', depth: 4, color: YELLOW },
];

/** `tasselAngle` swings the ear flaps' tassels outwards, in degrees. */
function createCap(tasselAngle: number): FigurePart[] {
  return [
    placeParts(TASSEL, [-94, 72], tasselAngle),
    placeParts(TASSEL, [94, 80], -tasselAngle),
    placeParts(TASSEL, [44, -178], -60 - tasselAngle * 0.7),
    {
      shape:
        'M-94 78C-114 50 -112 0 -106 -40C-102 -110 -40 -150 8 -164Q30 -172 46 -184Q52 -160 68 -142C104 -112 120 -70 120 -30C124 10 122 56 94 86C72 64 66 20 68 -30C30 -54 -40 -56 -78 -34C-82 0 -78 50 -94 78Z',
      pattern: [
        { stripe: 'M-112 -58C-50 -102 60 -100 126 -50', width: 34, color: WOOL },
        {
          stripe: repeatAlongPath('M-12 7L0 -7L12 7', 'M-112 -58C-50 -102 60 -100 126 -50', 24),
          width: 5,
          color: RED,
        },
        {
          stripe: repeatAlongPath('M0 0L1 0', 'M-70 -112Q10 -140 96 -104', 20),
          width: 8,
          color: YELLOW,
        },
        {
          stripe: 'M94 86C72 64 66 20 68 -30C30 -54 -40 -56 -78 -34C-82 0 -78 50 -94 78',
          width: 14,
          color: YELLOW,
        },
        { patch: 'M98 -2L110 18L98 38L86 18Z', color: WOOL },
      ],
      shadow: 'M60 -150Q110 -70 100 90L140 90L140 -150Z',
      depth: 14,
      color: BLUE,
    },
  ];
}

const PONCHO_HEM = 'M-160 326Q-80 372 -4 452Q90 372 186 320';

const PONCHO: FigurePart[] = [
  {
    shape: 'M-70 300L-78 560L104 560L96 300Z',
    shadow: 'M-90 300L110 300L110 410L0 490L-90 420Z',
    depth: 16,
    color: '#8A6A48',
  },
  { motif: 'M-12 -4L12 -4L0 22Z', along: PONCHO_HEM, spacing: 24, color: YELLOW },
  {
    shape: `${PONCHO_HEM}C168 270 146 200 112 170Q80 148 48 132L-20 136Q-56 152 -84 174C-120 206 -142 272 -160 326Z`,
    pattern: [
      { stripe: 'M-170 294Q-80 340 -4 418Q90 340 196 288', width: 14, color: WOOL },
      {
        stripe: 'M-170 272Q-80 316 -4 392Q90 316 196 266M-150 176Q-70 216 0 272Q80 216 176 170',
        width: 8,
        color: CHARCOAL,
      },
      { stripe: 'M-160 222Q-76 266 -2 332Q86 266 186 216', width: 30, color: YELLOW },
      {
        patch: repeatAlongPath(
          'M-10 0L0 -10L10 0L0 10Z',
          'M-160 222Q-76 266 -2 332Q86 266 186 216',
          24,
        ),
        color: BLUE,
      },
    ],
    shadow:
      'M-70 200Q-100 280 -104 360L-80 380Q-84 290 -70 200ZM90 190Q126 270 130 360L100 380Q108 280 90 190ZM-50 160Q10 226 84 156Z',
    lines: 'M-70 200Q-100 280 -104 358M90 190Q126 270 130 350',
    depth: 20,
    color: RED,
  },
  {
    shape: 'M-32 116Q8 140 58 106Q78 124 74 148C50 182 -16 190 -46 156Q-46 132 -32 116Z',
    lines: 'M-36 140Q8 168 62 130',
    depth: 9,
    color: RED,
  },
];

const PIM: Figure = {
  head: {
    skinColor: '#DDA678',
    face: 'round',
    eyeShape: 'bold',
    eyeColor: '#7A4A30',
    hair: SHAGGY_FRINGE,
    hairColor: '#3A3450',
    browWidth: 4.5,
    rimColor: '#B4F0A0',
  },
  neckWidth: 50,
  shoulders: { far: [-60, 200], near: [88, 196] },
  arms: { color: WOOL, width: 52, cuffWidth: 46, handScale: 0.66 },
  layers: {
    torso: PONCHO,
    skin: [
      { glow: [38, 54, 30, 18], color: '#F0705C' },
      { glow: [-60, 54, 22, 16], color: '#F0705C' },
    ],
    hat: createCap(0),
  },
  transform: 'translate(0 20) scale(0.94)',
};

const POSES: FigurePoses = {
  calm: {
    face: { irisScale: 1.12, lidDrop: [-0.14, -0.1], mouthScale: 0.8, tilt: 6 },
    far: poseArm([-128, 380], KNUCKLE_GRIP, [-8, 310], -8, [placeParts(CARROT, [0, 20], 0, 1.2)]),
    near: poseArm([140, 384], KNUCKLE_GRIP, [4, 358], -18),
  },
  happy: {
    face: { mouthScale: 1.25, isFlushed: true, tilt: 9 },
    lean: 2,
    far: poseArm([-140, 352], GRIPPING_HAND, [-200, 246], -12, CARROT),
    near: poseArm([166, 350], PINCHING_HAND, [210, 250], 10, NOTEBOOK),
    layers: { hat: createCap(22) },
  },
  fierce: {
    face: { mouth: 'snarl', lidDrop: [0.3, -0.1], irisScale: 1, isFlushed: true, tilt: -5 },
    lean: -4,
    far: poseArm([-146, 340], GRIPPING_HAND, [-186, 226], -18, [placeParts(CARROT, [0, -44], 180)]),
    near: poseArm([164, 360], FIST, [96, 272], -30),
    layers: { hat: createCap(12) },
  },
  sad: {
    face: { irisScale: 1.12, hasTears: true, tilt: -13 },
    lean: -2,
    far: poseArm([-126, 366], KNUCKLE_GRIP, [-24, 396], -22, CARROT),
    near: poseArm([160, 340], KNUCKLE_GRIP, [62, 204], 6),
  },
  surprised: {
    face: { lidDrop: [-0.3, -0.3], irisScale: 0.82, mouthScale: 1.35, tilt: 0 },
    lean: 4,
    far: poseArm([-140, 356], OPEN_HAND, [-196, 256], -26),
    near: poseArm([166, 350], OPEN_HAND, [218, 246], 24),
    layers: { hat: createCap(56), front: [placeParts(CARROT, [-224, 10], 14, 0.66)] },
  },
};

export default function drawPim(expression: Expression): Drawing {
  return drawFigure(PIM, POSES, expression);
}
