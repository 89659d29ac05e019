import {
  createEllipse,
  createRectangle,
  FACE_POSES,
  FIST,
  GOLD,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  taperLines,
  type Drawing,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { GOLD_EPAULETTES } from '../../../parts/accessories';
import { RESTING_HAND, THUMB_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const FADED_SCARLET = '#D0605A';
const WHISKERS = '#FAF6F2';
const NAVY = '#38426C';

const SIDE_WHISKERS: FigurePart[] = [
  {
    shape:
      'M-78 -16Q-100 -26 -122 -18L-108 -6Q-140 -2 -160 22L-138 24Q-166 46 -174 80L-150 70Q-160 104 -150 134L-132 112Q-126 140 -104 154L-100 130Q-84 142 -62 140C-60 110 -56 90 -56 70Q-82 50 -78 -16Z',
    lines:
      'M-138 24Q-114 20 -94 26M-150 70Q-122 52 -94 54M-132 112Q-114 84 -88 76M-100 130Q-92 106 -76 94',
    depth: 12,
    color: WHISKERS,
  },
  {
    shape:
      'M72 -22Q100 -38 128 -28L114 -16Q150 -12 172 14L148 16Q180 38 188 74L162 64Q174 100 164 132L144 110Q138 140 112 156L108 130Q82 148 44 142C40 116 32 94 30 72Q72 54 72 -22Z',
    lines: 'M148 16Q118 10 92 20M162 64Q130 46 94 50M144 110Q120 80 86 74M108 130Q92 104 66 94',
    depth: 14,
    color: WHISKERS,
  },
  {
    shape:
      'M-20 58C6 50 30 60 52 62Q48 86 22 86Q-4 82 -19 72Q-34 84 -52 86Q-72 84 -76 64C-56 62 -42 52 -20 58Z',
    lines: 'M-4 64Q10 76 28 76M-34 66Q-44 76 -58 76',
    depth: 6,
    color: WHISKERS,
  },
];

const MEDAL: FigurePart[] = [
  {
    shape: 'M-11 0H11V24L0 32L-11 24Z',
    pattern: [{ stripe: 'M0 0V32', width: 7, color: IVORY }],
    depth: 2,
    color: '#4878C8',
  },
  { shape: createEllipse(0, 43, 13), finish: 'metal', color: GOLD },
];

const TUNIC: FigurePart[] = [
  {
    shape:
      'M-36 136L-140 170C-176 250 -176 350 -126 450L-132 600L168 600L160 450C206 350 204 250 174 166L66 130Z',
    shadow: 'M160 170Q180 330 90 420L-130 430L-130 460L130 470L130 600L220 600L220 170Z',
    pattern: [
      { stripe: 'M0 180Q-30 320 -6 600', width: 5, color: IVORY },
      { cord: 'M10 226h.1M3 276h.1M0 326h.1M0 376h.1M3 426h.1', width: 15, color: GOLD },
      { cord: 'M-150 460Q10 490 190 456', width: 34, color: IVORY },
      placeParts(MEDAL, [-112, 250], 4),
      placeParts(MEDAL, [-82, 254], 2),
      placeParts(MEDAL, [-52, 256]),
    ],
    depth: 13,
  },
  {
    shape: 'M-44 126Q10 156 72 118L76 168Q10 206 -48 174Z',
    pattern: [{ stripe: 'M-48 168Q10 200 76 162M2 150V190', width: 6, color: GOLD }],
    depth: 7,
    color: NAVY,
  },
  { transform: 'translate(-8 -14) scale(1.2 1.1)', parts: GOLD_EPAULETTES },
];

const SIEGE_HISTORY: FigurePart[] = [
  {
    shape: 'M-4 -90L2 -146L16 -141L22 -146L36 -142L30 -88Z',
    lines: 'M8 -130L18 -129L28 -128M7 -119L16 -118L26 -117',
    color: '#FFD860',
  },
  {
    shape: 'M-70 -72Q-74 -102 -50 -106L84 -106Q72 -90 84 -84L84 64L62 88Z',
    lines: 'M-54 -84L68 -84L70 72M-50 -95L10 -95L72 -95',
    color: '#F4E6C4',
  },
  {
    shape: createRectangle(-74, -74, 136, 164, 8),
    pattern: [
      { stripe: 'M-54 -74V90', width: 4, color: GOLD },
      {
        patch: 'M-26 10V-46H-14V-36H-2V-46H10V-36H22V-46H34V10H12V-8Q4 -20 -4 -8V10Z',
        color: GOLD,
      },
    ],
    depth: 10,
    color: '#38705C',
  },
];

const PLATT: Figure = {
  head: {
    age: 'elder',
    skinColor: '#F0AE94',
    face: 'massive',
    nose: 'hooked',
    eyeShape: 'stern',
    eyeColor: '#3878C0',
    hair: { label: 'Bald', front: [] },
    hairColor: WHISKERS,
    browWidth: 0,
    rimColor: RIM_COLOR,
  },
  neckWidth: 96,
  shoulders: { far: [-146, 220], near: [182, 216] },
  arms: {
    color: FADED_SCARLET,
    width: 88,
    cuffWidth: 74,
    handScale: 1,
    cuffColor: NAVY,
    gloveColor: '#FFFFFF',
  },
  layers: {
    torso: TUNIC,
    skin: [
      { patch: 'M-54 -84Q-36 -108 -4 -106Q-30 -98 -42 -78Z', opacity: 0.85, color: '#FFFFFF' },
      { glow: [-24, 50, 26, 22], color: '#E84848' },
      { glow: [42, 46, 30, 18], color: '#E84848' },
    ],
    face: SIDE_WHISKERS,
    front: [placeParts(SIEGE_HISTORY, [92, 366], 8)],
  },
  transform: 'translate(-2 -24) scale(0.9)',
};

const BOOK_ARM = poseArm([250, 410], RESTING_HAND, [104, 426], -74);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'grin', mouthScale: 1, lidDrop: [-0.15, 0], irisScale: 1.05, tilt: 4 },
    far: poseArm([-236, 370], KNUCKLE_GRIP, [-142, 480], 84),
    near: BOOK_ARM,
  },
  happy: {
    face: { mouthScale: 1.55, isFlushed: true, tilt: 9 },
    far: poseArm([-232, 400], THUMB_HAND, [-170, 306], -8),
    near: BOOK_ARM,
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.4, lidDrop: [0, -0.4], irisScale: 0.76, tilt: -5 },
    far: poseArm([-232, 330], FIST, [-244, 150], -2),
    near: BOOK_ARM,
    layers: { skin: [{ glow: [0, -30, 150, 130], color: '#EC3C3C' }] },
  },
  sad: {
    face: { mouth: 'sigh', lidDrop: [-0.1, 0.5], mouthScale: 1.3, hasTears: true, tilt: -10 },
    far: poseArm([-196, 410], RESTING_HAND, [-36, 400], 66),
    near: poseArm([230, 404], RESTING_HAND, [76, 362], -58),
    layers: { front: [placeParts(SIEGE_HISTORY, [12, 334], -5)] },
  },
  surprised: {
    face: { lidDrop: [-1.1, -0.8], irisScale: 0.7, mouthScale: 1.6, tilt: 1 },
    lean: 2,
    far: poseArm([-206, 412], OPEN_HAND, [-226, 256], -12),
    near: BOOK_ARM,
    layers: { behindHead: [placeParts(SHOCK_LINES, [-70, -108], -32, 1.2)] },
  },
};

export default function drawPlatt(expression: Expression): Drawing {
  const brows: FigurePart = {
    shape: placeOnEyes(taperLines(FACE_POSES[expression].brow, 19, 0.8)),
    depth: 4,
    color: WHISKERS,
  };
  return drawFigure({ ...PLATT, layers: { ...PLATT.layers, hat: [brows] } }, POSES, expression);
}
