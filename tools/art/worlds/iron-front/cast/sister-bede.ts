import {
  createCastShadow,
  FIST,
  GOLD,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  LEATHER,
  placeOnEyes,
  repeatAlongPath,
  taperLines,
  type Drawing,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { RESTING_HAND, THUMB_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { SPANNER } from '../parts/castProps';

const HABIT = '#545072';
const LINEN = '#FBF8F4';
const APRON_COLOR = '#D6A868';

const VEIL: FigurePart = {
  shape:
    'M-104 -70C-90 -156 96 -164 120 -66C134 10 160 90 196 170Q150 200 100 190L-90 190Q-130 196 -158 176C-128 90 -114 10 -104 -70Z',
  shadow: 'M-96 -40L-122 190L150 190L108 -40Z',
  lines: 'M122 10Q140 110 166 180M-110 40Q-120 120 -136 180',
  depth: 16,
};

/** The second subpath runs anticlockwise, so it is the opening for the face. */
const WIMPLE: FigurePart[] = [
  {
    shape:
      'M-92 -76Q0 -130 104 -74C112 0 108 60 86 104C60 144 -40 152 -72 108C-98 70 -98 0 -92 -76ZM-76 -46C-80 -10 -80 20 -76 42C-72 70 -46 93 -23 105Q-14 110 -4 107C20 100 45 87 59 66C74 40 72 -10 66 -46Q-8 -64 -76 -46Z',
    lines: 'M66 -46L86 -42L104 -36M88 0Q90 70 40 116',
    depth: 7,
    color: LINEN,
  },
  {
    shape:
      'M-108 30C-112 -20 -112 -60 -102 -90C-70 -150 84 -154 116 -86C126 -40 130 10 136 60L106 40Q106 -30 96 -72Q0 -108 -88 -76Q-96 -30 -94 20Z',
    highlights: 'M-84 -100Q-40 -130 20 -126',
    depth: 8,
  },
];

const APRON_AND_HABIT: FigurePart[] = [
  {
    shape:
      'M-30 140Q-80 160 -138 168C-126 210 -130 250 -130 290C-122 340 -104 390 -104 440L-120 590L150 590L134 440C136 390 156 340 160 290C158 240 158 206 170 164Q110 156 62 134Z',
    pattern: [
      { cord: 'M-72 280L-84 160M84 278L110 156', width: 18, color: LEATHER },
      {
        shape:
          'M-88 270Q4 284 100 268C100 350 110 420 150 460L150 600L-130 600L-120 460C-90 420 -86 350 -88 270Z',
        pattern: [
          {
            stripe: repeatAlongPath('M0 0L7 0', 'M-78 284Q4 298 92 282', 14),
            width: 2,
            color: LEATHER,
          },
          { cord: 'M-70 300h.1M82 298h.1', width: 10, color: GOLD },
          { shape: 'M-44 430L56 430L52 500L-40 500Z', depth: 5 },
        ],
        depth: 16,
        color: APRON_COLOR,
      },
    ],
    depth: 24,
  },
  {
    shape: 'M-50 110L84 104Q110 136 114 168C90 246 -60 254 -88 172Q-80 136 -50 110Z',
    shadow: 'M-70 130Q0 210 104 124L80 90Z',
    lines: 'M-60 182Q10 232 88 176',
    depth: 9,
    color: LINEN,
  },
  { cord: 'M6 232L6 278M-9 247L21 247', width: 7, color: GOLD },
];

const SISTER_BEDE: Figure = {
  head: {
    skinColor: '#8C583A',
    face: 'oval',
    nose: 'broad',
    eyeShape: 'upturned',
    eyeColor: '#A8682A',
    hair: { label: 'Veiled', front: [] },
    hairColor: '#2E2434',
    browWidth: 5,
    rimColor: '#DCE6A0',
  },
  neckWidth: 70,
  shoulders: { far: [-134, 214], near: [166, 210] },
  arms: {
    color: HABIT,
    width: 96,
    cuffWidth: 98,
    handScale: 1.02,
    sleeveRatio: 0.28,
    cuffColor: LINEN,
  },
  layers: {
    behindHead: [VEIL],
    torso: APRON_AND_HABIT,
    skin: [
      createCastShadow('M-90 -70L80 -70L80 -32Q-8 -52 -90 -32Z'),
      {
        patch: taperLines(`${placeOnEyes('M-8 22Q4 26 16 21')}M6 60Q16 66 18 76`, 2.4),
        color: '#522A22',
      },
    ],
    hat: WIMPLE,
  },
  transform: 'translate(-2 -22) scale(0.92)',
};

const SHOULDERED_SPANNER = poseArm([244, 416], KNUCKLE_GRIP, [136, 310], 17, SPANNER);

const POSES: FigurePoses = {
  calm: {
    face: { mouthScale: 1.45, lidDrop: [0.24, 0.26], irisScale: 0.9, tilt: 3 },
    far: poseArm([-222, 372], KNUCKLE_GRIP, [-76, 456], 62),
    near: poseArm([226, 446], KNUCKLE_GRIP, [92, 350], 24),
    layers: { front: [placeParts(SPANNER, [-76, 456], 58, 1)] },
  },
  happy: {
    face: { mouthScale: 1.2, tilt: 8 },
    far: poseArm([-220, 390], THUMB_HAND, [-156, 250], -14),
    near: SHOULDERED_SPANNER,
  },
  fierce: {
    face: { mouth: 'shout', lidDrop: [0.36, 0], irisScale: 0.76, tilt: -6 },
    lean: -2,
    far: poseArm([-216, 390], FIST, [-60, 310], 58),
    near: poseArm([250, 366], GRIPPING_HAND, [262, 196], -8, SPANNER),
  },
  sad: {
    face: { closedEyes: 'resting', mouthScale: 1.2, tilt: -11 },
    far: poseArm([-176, 420], KNUCKLE_GRIP, [-8, 312], -4),
    near: poseArm([206, 416], KNUCKLE_GRIP, [30, 318], 4),
    layers: { front: [placeParts(SPANNER, [150, 490], 14)] },
  },
  surprised: {
    face: { irisScale: 0.76, mouthScale: 1.2, tilt: 0 },
    lean: 2,
    far: poseArm([-190, 400], RESTING_HAND, [-50, 256], 42),
    near: SHOULDERED_SPANNER,
    layers: { front: [placeParts(SHOCK_LINES, [-144, -60], -58, 1.1)] },
  },
};

export default function drawSisterBede(expression: Expression): Drawing {
  return drawFigure(SISTER_BEDE, POSES, expression);
}
