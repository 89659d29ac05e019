import {
  createStar,
  FIST,
  KNUCKLE_GRIP,
  OPEN_HAND,
  repeatAlongPath,
  SHAVED_SIDES,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND, THUMB_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { createSparkle, type FigurePart } from '../../../parts/figureParts';

const SUIT = '#FBF6F8';
const TRIM = '#F8C860';
const ROSE = '#EC5C9C';
const CAPE_LINING = '#C22E72';

const GRAND_QUIFF: HairStyle = {
  label: 'Grand quiff',
  front: [
    SHAVED_SIDES,
    {
      kind: 'locks',
      shape:
        'M-78 -30C-92 -44 -96 -60 -92 -72C-130 -84 -156 -120 -144 -166Q-134 -146 -118 -142C-118 -176 -96 -200 -62 -208Q-74 -192 -70 -178C-40 -202 10 -200 44 -182Q26 -180 20 -174C66 -170 100 -144 122 -112Q106 -118 98 -116Q116 -94 122 -62Q110 -72 102 -72Q108 -50 102 -26Q84 -52 52 -54C26 -70 0 -68 -18 -62C-34 -52 -30 -34 -18 -34Q-10 -36 -10 -44C0 -26 -18 -16 -32 -24C-46 -32 -46 -48 -42 -62Q-68 -56 -78 -30Z',
      strands:
        'M-42 -62C-80 -80 -112 -104 -118 -142M-34 -66C-70 -100 -84 -140 -70 -178M-18 -62C-44 -110 -30 -160 20 -174M10 -68C6 -110 44 -132 98 -116M52 -54Q66 -84 102 -72M-92 -72Q-80 -68 -66 -60',
      shadow:
        'M-130 -96L-84 -92L-80 -104L-54 -84L-48 -104L-26 -84L-10 -102L6 -82L36 -96L44 -78L130 -96L110 -20L-90 -20Z',
      highlights:
        'M-84 -112Q-104 -142 -94 -174M-52 -112Q-62 -150 -40 -176M-16 -116Q-12 -150 20 -158M18 -116Q40 -142 74 -138M-112 -104Q-132 -118 -136 -138',
    },
  ],
};

const COLLAR_EDGE =
  'M-84 166C-110 120 -146 80 -164 14Q-120 14 -84 -10L110 -14Q150 10 194 6C178 76 142 116 116 162';
const CAPE_EDGES = 'M-166 196C-214 270 -236 400 -246 570M198 192C246 266 266 400 274 570';
const BULB_LINES = `M-164 14C-146 80 -110 120 -92 152M194 6C178 76 142 116 122 150${CAPE_EDGES}`;

function createCape(isLit: boolean): FigurePart[] {
  const bulbs = repeatAlongPath('M0 0L0.1 0', BULB_LINES, 42);
  return [
    {
      shape:
        'M-166 196C-214 270 -236 400 -246 570L274 570C266 400 246 266 198 192Q14 120 -166 196Z',
      shadow:
        'M-130 220Q-190 380 -196 570L-160 570L-140 400L-120 570L150 570L170 400L190 570L226 570Q220 380 160 220Z',
      depth: 12,
      color: CAPE_LINING,
    },
    {
      shape: `${COLLAR_EDGE}Z`,
      shadow: 'M-50 170L-110 0L140 0L80 170Z',
      lines: 'M-64 160Q-90 90 -124 16M96 156Q124 84 152 10',
      depth: 8,
      color: CAPE_LINING,
    },
    { cord: COLLAR_EDGE + CAPE_EDGES, width: 12, color: TRIM },
    { stripe: bulbs, width: 27, color: isLit ? '#FFD86A' : '#4A4258' },
    { stripe: bulbs, width: 19, color: isLit ? '#FFFCE4' : '#8C8298' },
  ];
}

const HERO_SUIT: FigurePart[] = [
  {
    shape:
      'M-26 146C-60 162 -100 164 -130 172C-118 210 -122 244 -124 280C-116 330 -84 380 -76 440L-84 570L112 570L102 440C112 384 146 330 150 280C148 240 146 206 162 168C130 160 90 158 58 138Q44 180 8 186Q-20 178 -26 146Z',
    shadow: 'M-124 300Q-70 338 -4 316Q70 342 148 296L136 330Q70 362 -2 334Q-60 358 -110 332Z',
    lines:
      'M-108 312Q-60 336 -6 318M-2 318Q70 340 130 308M-4 320Q-4 390 0 440M-44 380Q-22 388 -6 382M2 382Q26 390 52 380',
    pattern: [
      {
        shape: 'M-140 150L170 140L160 206L0 274L-130 210Z',
        highlights: 'M-108 188Q-70 184 -40 172',
        depth: 8,
        color: ROSE,
      },
      { cord: 'M160 206L0 274L-130 210', width: 8, color: TRIM },
      { shape: 'M-130 330Q-60 370 -52 450L-100 450ZM156 324Q84 370 76 450L130 450Z', color: ROSE },
      { shape: 'M-100 440L0 456L120 438L120 472L0 492L-100 474Z', depth: 6, color: CAPE_LINING },
      { shape: createStar(0, 266, 56, 25, 5), depth: 6, color: '#FFD45E' },
    ],
    depth: 22,
  },
  {
    shape: 'M-26 132Q-14 162 6 170Q40 160 56 122L66 146Q48 190 6 198Q-24 186 -34 152Z',
    depth: 6,
    color: SUIT,
  },
  {
    shape:
      'M-88 160C-130 150 -176 170 -184 214Q-130 214 -98 186ZM120 156C162 146 208 166 216 210Q162 210 130 182Z',
    highlights: 'M-168 198Q-152 170 -118 168M140 164Q176 164 196 190',
    depth: 8,
    color: TRIM,
  },
];

const MARQUEE: Figure = {
  head: {
    skinColor: '#E4AE74',
    face: 'square',
    nose: 'straight',
    eyeShape: 'sharp',
    eyeColor: '#4AA8F0',
    hair: GRAND_QUIFF,
    hairColor: '#F776AC',
    browWidth: 7,
    rimColor: '#FFE9A0',
  },
  neckWidth: 80,
  shoulders: { far: [-126, 212], near: [158, 208] },
  arms: {
    color: SUIT,
    width: 82,
    cuffWidth: 62,
    handScale: 0.96,
    cuffColor: TRIM,
    gloveColor: ROSE,
  },
  layers: {
    back: createCape(true),
    torso: HERO_SUIT,
    skin: [
      { patch: taperLines('M-17 103Q-15 109 -17 116M-30 98Q-16 93 0 98', 4), color: '#8A4E38' },
    ],
  },
  transform: 'translate(0 2) scale(0.92)',
};

const HAND_ON_HIP = poseArm([254, 352], KNUCKLE_GRIP, [134, 456], -94);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', mouthScale: 1.35, brow: 'M-24 -20C-10 -28 12 -38 30 -30', tilt: 6 },
    far: poseArm([-226, 362], THUMB_HAND, [-92, 330], 44),
    near: HAND_ON_HIP,
  },
  happy: {
    face: { mouth: 'grin', mouthScale: 1.55, tilt: 10 },
    far: poseArm([-214, 372], THUMB_HAND, [-152, 246], -10),
    near: HAND_ON_HIP,
    layers: {
      hat: [
        createSparkle(24, 74, 17),
        createSparkle(-190, -50, 28),
        createSparkle(160, -130, 24),
        createSparkle(196, -88, 13),
      ],
    },
  },
  fierce: {
    face: { mouthScale: 1.35, lidDrop: [0.3, -0.1], irisScale: 0.8, tilt: -6 },
    far: poseArm([-214, 376], FIST, [-84, 300], 56),
    near: poseArm([262, 330], FIST, [236, 170], -14),
  },
  sad: {
    face: { mouthScale: 1.3, lidDrop: [0.1, 0.42], irisScale: 1.06, tilt: -14 },
    near: poseArm([170, 396], RESTING_HAND, [-20, 330], -66),
    layers: { back: createCape(false) },
  },
  surprised: {
    face: { lidDrop: [-0.4, -0.4], irisScale: 0.62, mouthScale: 1.2, hasSweat: true, tilt: 2 },
    far: poseArm([-184, 396], OPEN_HAND, [-216, 250], -20),
    near: poseArm([214, 392], OPEN_HAND, [244, 246], 20),
  },
};

export default function drawMarquee(expression: Expression): Drawing {
  return drawFigure(MARQUEE, POSES, expression);
}
