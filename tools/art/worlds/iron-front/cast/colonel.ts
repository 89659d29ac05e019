import {
  GOLD,
  IVORY,
  OPEN_HAND,
  repeatAlongPath,
  STEEL,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawBushyBrows } from '../../../parts/acting';
import { CUPPED_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { createSparkle, placeParts, type FigurePart } from '../../../parts/figureParts';
import { createSeedling } from '../parts/castProps';

const TUNIC = '#B8443E';
const MUFFLER_COLOR = '#6C9CC8';
const WHITE_HAIR = '#F6F4F8';

const WISPY_FRINGE: HairStyle = {
  label: 'Bald crown',
  back: [
    {
      kind: 'locks',
      shape:
        'M-70 -66C-100 -56 -104 -28 -118 -16L-104 -14Q-104 8 -114 24L-100 20Q-100 42 -76 52ZM56 80Q90 90 106 68L98 64Q120 60 128 42L112 42L96 -20Z',
      strands: 'M-104 -14Q-96 -36 -80 -48M-100 20Q-94 -4 -80 -18M98 64Q104 48 100 30',
      flyaways: 'M-86 -56Q-116 -62 -128 -40',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M66 30C66 0 58 -24 64 -48L70 -40L74 -62C110 -62 118 -30 134 -14L120 -12Q122 10 134 24Q110 28 98 8Q84 -4 74 14Z',
      strands: 'M120 -12Q106 -40 82 -50M104 10Q98 -18 76 -34',
      flyaways: 'M4 -112Q-4 -138 -34 -130M14 -112Q20 -144 48 -132',
    },
  ],
};

const MOUSTACHE: FigurePart = {
  shape:
    'M-22 64C6 56 34 72 38 108Q40 130 50 146Q26 140 18 112L14 120Q8 88 -20 80Q-42 88 -46 118L-50 110Q-56 136 -78 142Q-68 124 -68 104C-64 74 -44 60 -22 64Z',
  lines: 'M18 112Q16 82 -6 70M-50 110Q-50 84 -34 72M32 120Q30 90 18 76',
  depth: 5,
  color: WHITE_HAIR,
};

const LIFTED_MOUSTACHE: FigurePart = {
  shape:
    'M-22 64C4 54 28 62 44 76Q56 84 70 78Q62 102 36 92L38 98Q12 78 -20 78Q-42 78 -60 96L-58 90Q-84 102 -94 78Q-80 84 -70 74C-58 62 -42 58 -22 64Z',
  lines: 'M36 92Q18 72 -6 68M-58 90Q-50 74 -34 69',
  depth: 4,
  color: WHITE_HAIR,
};

const MUFFLER_STRIPES: FigurePart = {
  stripe: 'M40 226l90 -8M40 266l90 -8M40 306l90 -8M40 346l90 -8',
  width: 14,
  color: IVORY,
};

const DRESS_TUNIC: FigurePart[] = [
  {
    shape:
      'M-20 132Q-64 146 -88 182C-84 230 -82 270 -80 320Q-86 390 -82 440L-92 570L128 570L118 440Q126 390 120 320C124 270 120 220 124 168Q96 130 50 120Z',
    lines: 'M-4 200Q-12 380 -6 560M-74 400Q-46 424 -20 420M110 396Q70 426 30 420',
    pattern: [
      { cord: 'M4 240h.1M2 286h.1M1 332h.1M1 378h.1M2 424h.1', width: 11, color: GOLD },
      { shape: 'M-68 244L-46 246L-48 272L-68 270Z', color: '#58A87A' },
      { cord: 'M-58 284h.1', width: 20, color: STEEL },
    ],
    depth: 22,
  },
  {
    cord: repeatAlongPath('M0 0L0 30', 'M-116 198L-76 202M112 186L158 182', 9),
    width: 4.5,
    color: GOLD,
  },
  {
    shape: 'M-56 158Q-108 166 -122 196Q-96 212 -70 196ZM86 142Q146 150 162 180Q130 198 104 182Z',
    depth: 6,
    color: GOLD,
  },
  { cord: repeatAlongPath('M0 0L0 22', 'M60 372L116 368', 10), width: 4, color: MUFFLER_COLOR },
  {
    shape: 'M40 170L92 156Q112 260 116 370L56 376Q58 270 40 170Z',
    pattern: [MUFFLER_STRIPES],
    shadow: 'M30 170L110 150L110 196L40 220Z',
    depth: 9,
    color: MUFFLER_COLOR,
  },
  {
    shape:
      'M-40 116Q10 136 66 88Q94 100 92 126Q106 144 98 168C66 208 -20 222 -56 184Q-66 160 -54 146Q-56 126 -40 116Z',
    lines: 'M92 126C56 172 -10 180 -54 146',
    pattern: [
      {
        stripe:
          'M-34 120Q-46 160 -30 210M10 130Q4 170 14 214M52 100Q62 150 54 204M82 90Q98 130 88 184',
        width: 13,
        color: IVORY,
      },
    ],
    shadow: 'M92 126C56 172 -10 180 -54 146C-20 196 60 186 98 140Z',
    depth: 10,
    color: MUFFLER_COLOR,
  },
];

const COLONEL: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F8D8C4',
    face: 'gaunt',
    nose: 'hooked',
    eyeShape: 'hooded',
    eyeColor: '#78B0DC',
    hair: WISPY_FRINGE,
    hairColor: WHITE_HAIR,
    browWidth: 3,
    rimColor: '#DCE6A0',
  },
  neckWidth: 52,
  shoulders: { far: [-82, 212], near: [118, 198] },
  arms: { color: TUNIC, width: 62, cuffWidth: 64, handScale: 0.8, cuffColor: '#3E4872' },
  layers: {
    torso: DRESS_TUNIC,
    skin: [
      { glow: [40, 52, 34, 24], color: '#F4747C' },
      { glow: [-62, 52, 24, 20], color: '#F4747C' },
      { patch: taperLines('M-54 -76Q-40 -100 -10 -102', 16), opacity: 0.8, color: '#FFFFFF' },
    ],
    face: [MOUSTACHE],
  },
  transform: 'translate(10 6)',
};

function cradleSeedling(leafAngle: number): FigurePart[] {
  return [placeParts(createSeedling(leafAngle), [-14, -46], 0, 1.15)];
}

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'grin', mouthScale: 0.9, irisScale: 1.1, lidDrop: [-0.4, 0], tilt: 7 },
    lean: -5,
    far: poseArm([-126, 410], CUPPED_HAND, [-140, 330], 4, cradleSeedling(58)),
    near: poseArm([158, 384], RESTING_HAND, [-34, 346], -72),
  },
  happy: {
    face: { mouthScale: 1.25, tilt: 8 },
    layers: { face: [LIFTED_MOUSTACHE] },
    lean: -2,
    far: poseArm([-136, 386], CUPPED_HAND, [-172, 236], 0, [
      ...cradleSeedling(36),
      createSparkle(-74, -250, 22),
      createSparkle(36, -270, 15),
    ]),
    near: poseArm([168, 378], OPEN_HAND, [206, 256], 18),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 0.95, lidDrop: [0.1, -0.5], tilt: -2 },
    far: poseArm([-126, 410], CUPPED_HAND, [-140, 330], 0, cradleSeedling(22)),
    near: poseArm([244, 160], RESTING_HAND, [138, 6], -48),
  },
  sad: {
    face: { irisScale: 1.1, lidDrop: [-0.1, 0.3], tilt: -10 },
    lean: -6,
    far: poseArm([-128, 390], RESTING_HAND, [-38, 410], 78),
    near: poseArm([162, 380], RESTING_HAND, [44, 416], -84),
    layers: { front: [placeParts(createSeedling(128), [0, 388], 0, 0.92)] },
  },
  surprised: {
    face: { lidDrop: [-0.9, -0.9], irisScale: 0.86, mouthScale: 1.45, isFlushed: true, tilt: 3 },
    lean: 2,
    far: poseArm([-130, 400], CUPPED_HAND, [-164, 290], -8, cradleSeedling(80)),
    near: poseArm([170, 368], RESTING_HAND, [46, 276], -52),
  },
};

export default function drawColonel(expression: Expression): Drawing {
  return drawFigure(COLONEL, POSES, expression, drawBushyBrows(expression, WHITE_HAIR, 15));
}
