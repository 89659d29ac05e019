import {
  CHARCOAL,
  FIST,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  repeatAlongPath,
  taperLines,
  type Drawing,
  type HairStyle,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import type { ArmPose } from '../../../parts/jointedArm';
import { PHONE_YELLOW, RECEIVER } from '../parts/castProps';

const GREY = '#8A8EA4';

const DAMP_HAIR: HairStyle = {
  label: 'Long and damp',
  back: [
    {
      kind: 'inner',
      shape: 'M-96 -20Q-112 80 -104 170L-88 140L-76 180L90 170L104 140L120 166Q124 60 108 -30Z',
      strands: 'M-88 140Q-92 100 -88 60M104 140Q106 100 100 60',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-88 190C-96 150 -104 120 -102 84L-114 116C-116 50 -108 0 -104 -40C-96 -108 -46 -136 14 -130C74 -134 112 -90 112 -34C114 20 122 70 116 120L104 84Q104 140 86 186C86 130 70 90 68 40C66 0 56 -40 36 -68C34 -48 28 -30 18 -16Q20 -36 16 -52C8 -10 -2 30 -2 66C-14 40 -16 14 -14 -10C-22 20 -34 44 -42 78Q-48 54 -44 30Q-60 60 -62 104Q-70 84 -70 62C-80 100 -76 150 -88 190Z',
      strands:
        'M36 -68Q30 -104 14 -130M16 -52Q18 -80 14 -108M-14 -10C-10 -50 -4 -84 8 -112M-44 30C-40 -30 -26 -84 0 -116M-70 62C-72 -10 -56 -84 -14 -120M-102 84C-98 0 -88 -80 -36 -118M104 84C100 0 92 -80 40 -118M84 100C84 20 72 -60 36 -100',
      shadow:
        'M-130 50L-90 20L-80 50L-60 0L-50 30L-30 -10L0 10L0 200L-130 200ZM60 0L80 30L90 -10L130 30L130 200L60 200Z',
      highlights:
        'M-84 -30Q-76 -76 -50 -100M-54 -26Q-48 -66 -28 -94M-26 -34Q-20 -66 -8 -90M62 -84Q82 -58 86 -24',
      flyaways: 'M10 -128Q-20 -152 -52 -134M96 -90Q130 -50 128 10M-98 -60Q-126 -10 -122 50',
    },
  ],
};

const DROP = 'M0 -10C8 2 7 8 0 8C-7 8 -8 2 0 -10Z';
const DRIP_POSITIONS: Point[] = [
  [-116, 136],
  [-124, 70],
  [130, 30],
];
const DRIPS = DRIP_POSITIONS.map((position) =>
  placeParts([{ shape: DROP, color: '#B4E4FA' }], position),
);

const JUMPER: FigurePart[] = [
  {
    shape: 'M-16 140L-70 150L-50 230L80 230L96 140L44 134Q40 176 8 180Q-14 172 -16 140Z',
    color: '#3E3C56',
  },
  {
    shape:
      'M-44 140Q-76 140 -100 160C-98 220 -102 280 -94 340Q-104 400 -98 430Q-116 470 -108 570L138 570Q146 470 128 430Q136 390 124 340C130 280 124 210 132 146Q104 126 72 130C70 184 36 208 4 208C-26 208 -44 180 -44 140Z',
    shadow: 'M-70 240Q-50 330 20 380Q-60 360 -70 240ZM-100 410Q0 460 130 400Q40 490 -100 430Z',
    lines: 'M-70 240Q-60 340 20 380M-96 412Q-20 452 70 428M100 250Q96 320 60 360',
    pattern: [
      {
        patch: 'M-120 452Q-80 432 -40 456T50 456T150 446L150 580L-120 580Z',
        opacity: 0.4,
        color: '#2E4A78',
      },
      placeParts(
        [
          { shape: 'M-26 -20L26 -20L26 20L0 28L-26 20Z', color: '#F8C8D8' },
          {
            stripe: 'M-19 -6Q-12 -14 -9 -5L-19 10L-8 10M0 -10L0 10M8 -6Q15 -14 18 -5L8 10L19 10',
            width: 2.6,
            color: CHARCOAL,
          },
        ],
        [-36, 280],
        -10,
      ),
    ],
    depth: 24,
  },
  {
    shape:
      'M-44 136C-44 180 -26 204 4 204C36 204 70 184 72 126L92 128C92 196 46 228 4 228C-40 228 -64 190 -62 140Z',
    pattern: [
      {
        stripe: repeatAlongPath(
          'M0 -12L0 12',
          'M-53 140C-54 190 -30 216 4 216C44 216 82 190 82 128',
          12,
        ),
        width: 1.8,
        color: '#4C4C68',
      },
    ],
    depth: 5,
  },
];

function createCoil(line: string): FigurePart {
  return {
    cord: repeatAlongPath('M-6 -5C10 -8 8 9 0 9C-8 9 -6 -5 6 -5', line, 12),
    width: 2.6,
    color: PHONE_YELLOW,
  };
}

const HOLDUP: Figure = {
  head: {
    skinColor: '#EEE2E0',
    face: 'sharp',
    eyeShape: 'bold',
    eyeColor: '#D8B83A',
    hair: DAMP_HAIR,
    hairColor: '#46506E',
    browWidth: 4,
    rimColor: '#FF9BE4',
  },
  neckWidth: 52,
  shoulders: { far: [-92, 194], near: [126, 180] },
  arms: { color: GREY, width: 72, cuffWidth: 70, handScale: 0.82, sleeveRatio: 1.16 },
  layers: {
    torso: JUMPER,
    skin: [
      { patch: placeOnEyes('M-24 4C-20 36 26 34 30 0Z'), opacity: 0.3, color: '#6A5490' },
      { patch: taperLines(placeOnEyes('M-14 24Q4 32 22 20'), 2.2), color: '#6A5490' },
    ],
    hat: DRIPS,
  },
  transform: 'translate(14 10)',
};

/** The cord winds round the forearm of `arm`, and hangs from its elbow. */
function addCord(arm: ArmPose): ArmPose {
  const coil = createCoil(
    'M32 174Q0 146 -34 138M32 112Q0 84 -34 76M32 50Q0 24 -36 16C-56 -30 20 -90 44 -170',
  );
  return { ...arm, forearmParts: [coil] };
}

const LISTENING_ARM = addCord(poseArm([176, 330], KNUCKLE_GRIP, [108, 92], 30, RECEIVER));

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'flat', lidDrop: [0.4, 0.42], irisScale: 0.86, tilt: 5 },
    lean: -5,
    near: LISTENING_ARM,
  },
  happy: {
    face: { mouthScale: 0.85, isFlushed: true, brow: 'M-22 -35C-10 -35 12 -32 30 -24', tilt: 10 },
    lean: -3,
    far: poseArm([-140, 378], OPEN_HAND, [-180, 236], -14),
    near: LISTENING_ARM,
  },
  fierce: {
    face: { mouth: 'snarl', mouthScale: 1.2, lidDrop: [0.24, -0.14], irisScale: 0.52, tilt: -3 },
    lean: -8,
    far: poseArm([-146, 372], FIST, [-60, 256], 34),
    near: LISTENING_ARM,
  },
  sad: {
    face: { lidDrop: [0.22, 0.46], hasTears: true, tilt: -9 },
    lean: -6,
    far: poseArm([-134, 380], RESTING_HAND, [-14, 344], 66),
    near: addCord(poseArm([168, 384], KNUCKLE_GRIP, [56, 262], -12, RECEIVER)),
  },
  surprised: {
    face: { lidDrop: [-0.3, -0.3], irisScale: 0.7, mouthScale: 1.25, tilt: -2 },
    lean: -1,
    far: poseArm([-140, 372], RESTING_HAND, [-30, 262], 44),
    near: addCord(poseArm([184, 350], KNUCKLE_GRIP, [184, 130], 22, RECEIVER)),
  },
};

export default function drawHoldup(expression: Expression): Drawing {
  return drawFigure(HOLDUP, POSES, expression);
}
