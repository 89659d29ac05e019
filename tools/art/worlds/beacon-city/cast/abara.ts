import {
  createEllipse,
  createStar,
  GLASSES,
  GOLD,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  OPEN_HAND,
  POINTING_HAND,
  repeatAlongPath,
  taperLines,
  type Drawing,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { TELESCOPE } from '../parts/castProps';

const ORANGE = '#F47C26';
const INDIGO = '#4846A4';
const CORAL = '#E8503E';

const PLEATED_FAN: FigurePart = {
  shape:
    'M-80 -40L-140 -96L-126 -112L-136 -146L-108 -154L-102 -190L-68 -186L-48 -218L-16 -204L16 -228L42 -206L82 -220L96 -190L136 -190L136 -156L170 -142L154 -112L172 -84L100 -20Z',
  shadow:
    'M0 -50L-126 -112L-136 -146ZM0 -50L-108 -154L-102 -190ZM0 -50L-68 -186L-48 -218ZM0 -50L-16 -204L16 -228ZM0 -50L42 -206L82 -220ZM0 -50L96 -190L136 -190ZM0 -50L136 -156L170 -142ZM0 -50L154 -112L172 -84Z',
  pattern: [{ stripe: 'M-116 -84C-120 -220 150 -236 146 -72', width: 7, color: '#FFD45E' }],
  depth: 6,
  color: ORANGE,
};

const HEAD_WRAP: FigurePart[] = [
  {
    shape:
      'M-82 -10C-104 -50 -96 -100 -60 -124C-20 -148 50 -146 84 -116C114 -88 114 -30 96 10Q84 -2 76 8C68 -32 30 -56 -16 -66C-50 -58 -74 -40 -82 -10Z',
    lines:
      'M-90 -44Q-66 -74 -16 -84M-90 -70Q-60 -96 -14 -102M-76 -102Q-50 -116 -10 -120M-16 -84C40 -76 84 -44 92 -4M-14 -102C50 -96 94 -64 102 -24M-10 -120C50 -118 96 -90 106 -54M-16 -66L-14 -102L-8 -140',
    highlights: 'M-76 -46Q-56 -68 -26 -74M-74 -72Q-52 -88 -24 -93',
    depth: 13,
    color: ORANGE,
  },
  { cord: 'M80 54L81 68', width: 2, color: GOLD },
  { shape: createEllipse(81, 78, 8, 12), depth: 4, color: CORAL },
];

const SHAWL_HEM = 'M-128 356Q-60 400 -10 470Q70 400 158 350';
const DYED_RINGS = 'M-9 0C-9 -12 9 -12 9 0C9 12 -9 12 -9 0ZM0 0L0.5 0';

const SHAWL: FigurePart[] = [
  {
    shape: 'M-14 158L-70 200L-70 400L-84 570L112 570L98 400L100 196L44 154Q14 184 -14 158Z',
    depth: 20,
    color: '#F2DDB4',
  },
  { motif: 'M-11 -4C-12 22 12 22 11 -4Z', along: SHAWL_HEM, spacing: 22, color: '#B8BCF4' },
  {
    shape: `${SHAWL_HEM}C152 290 146 220 122 190Q90 170 52 152C54 210 30 260 0 292C-22 256 -30 206 -22 158Q-60 176 -90 194C-114 224 -122 296 -128 356Z`,
    lines:
      'M0 292Q-12 380 -10 468M-4 296Q-60 280 -96 222M6 296Q80 276 124 216M4 304Q70 330 140 306',
    shadow: 'M0 292Q80 276 124 216Q96 296 0 304Q70 330 150 304Q80 352 0 320L-10 470L-26 440Z',
    pattern: [
      {
        stripe: repeatAlongPath(
          DYED_RINGS,
          'M-116 332Q-60 366 -26 414M16 410Q80 358 150 326M-56 198Q-50 236 -32 262M84 192Q72 232 44 260',
          30,
        ),
        width: 3,
        color: '#D4D8FA',
      },
    ],
    depth: 20,
    color: INDIGO,
  },
  {
    motif: 'M-7 0C-7 -9 7 -9 7 0C7 9 -7 9 -7 0Z',
    along: 'M-14 158Q12 190 46 152M-16 176Q8 232 46 172',
    spacing: 13,
    color: CORAL,
  },
  { shape: createStar(0, 294, 21, 15, 10), finish: 'metal', color: GOLD },
  { cord: 'M0 294h.1', width: 12, color: '#58C2D0' },
];

const ABARA: Figure = {
  head: {
    age: 'elder',
    skinColor: '#966040',
    face: 'sharp',
    nose: 'broad',
    eyeShape: 'narrow',
    eyeColor: '#9A6430',
    hair: {
      label: 'White temples',
      front: [
        {
          kind: 'curls',
          outline: 'M-84 -40L-60 -50L-74 -14L-82 8ZM48 -50L84 -30L78 10L68 20L62 -16L48 -50',
          curlSize: 10,
          highlights: '',
          strands: 'M62 -30L72 10',
        },
      ],
    },
    hairColor: '#ECE8F0',
    browColor: '#5A5260',
    browWidth: 4,
    glasses: { ...GLASSES.round, color: '#F6CC5A', frameWidth: 3.4 },
    rimColor: '#FF9BE4',
  },
  neckWidth: 48,
  shoulders: { far: [-74, 224], near: [106, 220] },
  arms: { color: '#F2DDB4', width: 54, cuffWidth: 44, handScale: 0.76, cuffColor: GOLD },
  layers: {
    behindHead: [PLEATED_FAN],
    torso: SHAWL,
    skin: [
      {
        patch: taperLines('M52 56Q40 66 36 82M-68 56Q-60 62 -56 76M-26 98Q-14 95 -2 98', 2.6),
        color: '#4A2420',
      },
    ],
    hat: HEAD_WRAP,
  },
  transform: 'translate(0 -2) scale(0.94)',
};

const SCEPTRE_ARM = poseArm([-130, 404], GRIPPING_HAND, [-180, 296], -3, TELESCOPE);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', brow: 'M-22 -30C-8 -40 12 -44 30 -32', tilt: 3 },
    far: SCEPTRE_ARM,
    near: poseArm([156, 396], RESTING_HAND, [16, 424], -94),
  },
  happy: {
    face: { mouthScale: 1.15, tilt: 9 },
    far: SCEPTRE_ARM,
    near: poseArm([164, 392], OPEN_HAND, [212, 258], 18),
  },
  fierce: {
    face: { mouth: 'snarl', mouthScale: 1.1, lidDrop: [0.3, -0.2], irisScale: 0.8, tilt: -5 },
    lean: -2,
    far: poseArm([-136, 392], GRIPPING_HAND, [-166, 256], -17, TELESCOPE),
    near: poseArm([178, 372], POINTING_HAND, [196, 214], 6),
  },
  sad: {
    face: { lidDrop: [0.1, 0.4], mouthScale: 1.25, tilt: -11 },
    far: poseArm([-128, 404], KNUCKLE_GRIP, [-52, 380], -26, TELESCOPE),
    near: poseArm([164, 390], RESTING_HAND, [60, 266], -36),
  },
  surprised: {
    face: { lidDrop: [-0.5, -0.5], irisScale: 0.78, mouthScale: 1.2, tilt: 2 },
    lean: 3,
    far: poseArm([-130, 404], GRIPPING_HAND, [-180, 306], -16, TELESCOPE),
    near: poseArm([166, 340], RESTING_HAND, [62, 158], -24),
    layers: { front: [placeParts(SHOCK_LINES, [146, 30], 84)] },
  },
};

export default function drawAbara(expression: Expression): Drawing {
  return drawFigure(ABARA, POSES, expression);
}
