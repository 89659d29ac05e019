import {
  createCastShadow,
  createRectangle,
  GLASSES,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  LEATHER,
  OPEN_HAND,
  placeOnEyes,
  repeatAlongPath,
  taperLines,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { DATE_STAMP, LETTER } from '../parts/castProps';

const MAROON = '#92384A';
const SHADE_GREEN = '#38B87C';

const NEAT_PARTING: HairStyle = {
  label: 'Neat parting',
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 8C-98 -20 -104 -60 -90 -90C-76 -136 0 -152 44 -122C84 -126 108 -80 104 -36Q104 -12 96 8Q84 -4 74 14L72 30L64 30C66 -10 58 -44 42 -72C10 -56 -30 -56 -62 -58Q-76 -30 -80 8Z',
      strands:
        'M42 -72Q48 -98 44 -122M-84 -70Q-40 -120 38 -114M-50 -76Q0 -100 38 -100M86 -4Q92 -70 54 -108',
      highlights: 'M-60 -108Q-20 -134 22 -126M64 -108Q82 -96 88 -76',
      flyaways: 'M44 -120Q54 -146 76 -144',
    },
  ],
};

const EYESHADE: FigurePart[] = [
  { cord: 'M-88 -70Q0 -96 99 -40', width: 10, color: LEATHER },
  {
    shape: 'M-90 -74Q-10 -94 76 -62Q70 -44 48 -34C-10 -48 -80 -40 -134 -22Q-120 -54 -90 -74Z',
    highlights: 'M-112 -40Q-96 -60 -76 -68M-80 -48Q-68 -62 -52 -72',
    depth: 6,
    color: SHADE_GREEN,
  },
];

const CARDIGAN: FigurePart[] = [
  {
    shape:
      'M-14 138C-40 148 -66 164 -82 186C-78 230 -80 270 -78 320Q-78 390 -84 440L-84 570L116 570L114 440Q106 390 110 320C112 270 108 230 114 180C96 158 70 144 44 132Z',
    lines: 'M0 316Q-4 440 -2 560',
    pattern: [
      {
        stripe: repeatAlongPath('M-22 0L0 -15L22 0L0 15Z', 'M-52 250L-46 520M72 246L58 520', 44),
        width: 3,
        color: '#C87478',
      },
      {
        shape: 'M-30 130L62 124Q50 240 0 312Q-34 240 -30 130Z',
        lines: 'M6 190L3 250L0 310',
        color: IVORY,
      },
      { cord: 'M-34 140Q-38 240 0 316Q54 240 66 134', width: 11, color: '#AE5060' },
      { cord: 'M8 342h.1M7 384h.1M7 426h.1', width: 9, color: '#E8C898' },
    ],
    depth: 12,
  },
  {
    shape: 'M-16 124Q-8 150 6 158L-22 182L-28 142ZM46 116Q32 148 6 158L44 180L58 136Z',
    color: '#FFFFFF',
  },
  {
    shape: 'M6 170L-32 152Q-40 174 -32 196ZM6 170L46 150Q54 172 46 194Z',
    pattern: [
      {
        stripe: 'M-26 166h.1M-24 182h.1M-12 172h.1M38 164h.1M40 181h.1M26 172h.1',
        width: 5,
        color: IVORY,
      },
    ],
    depth: 5,
    color: '#3E62A8',
  },
  { shape: createRectangle(-2, 161, 17, 20, 5), color: '#3E62A8' },
];

const ABERY: Figure = {
  head: {
    skinColor: '#B67C52',
    face: 'sharp',
    nose: 'straight',
    eyeShape: 'small',
    eyeColor: '#7A4A28',
    hair: NEAT_PARTING,
    hairColor: '#484260',
    browWidth: 5,
    glasses: { ...GLASSES.round, color: '#E8E4DC', frameWidth: 3.2 },
    facialHair: {
      label: 'Small moustache',
      shape: 'M-18 64C-6 60 4 66 10 72Q-6 76 -18 69Q-28 76 -40 72C-36 65 -28 61 -18 64Z',
    },
    rimColor: '#DCE6A0',
  },
  neckWidth: 54,
  shoulders: { far: [-72, 210], near: [104, 204] },
  arms: { color: MAROON, width: 58, cuffWidth: 50, handScale: 0.78, cuffColor: IVORY },
  layers: {
    torso: CARDIGAN,
    skin: [
      createCastShadow('M-90 -70L70 -70L56 -34Q-20 -46 -90 -26Z'),
      {
        patch: taperLines(
          `${placeOnEyes('M-12 16Q2 22 16 15')}M4 58Q20 66 22 84M-38 60Q-48 68 -46 82`,
          2.6,
        ),
        color: '#6A3C2C',
      },
    ],
    face: [
      {
        patch: taperLines('M66 22Q70 -6 86 -22M64 -4Q68 -26 84 -40M60 -24Q66 -40 76 -48', 6),
        color: '#B8B6C8',
      },
    ],
    hat: [placeParts(EYESHADE, [0, -12])],
  },
  transform: 'translate(6 6)',
};

const POSES: FigurePoses = {
  calm: {
    face: {
      irisScale: 1.3,
      lidDrop: [-0.2, -0.1],
      brow: 'M-22 -32C-8 -35 12 -33 28 -24',
      mouthScale: 1.5,
      tilt: 5,
    },
    near: poseArm([160, 380], RESTING_HAND, [34, 396], -88),
    lean: -3,
    far: poseArm([-116, 390], PINCHING_HAND, [-160, 292], -10, LETTER),
  },
  happy: {
    face: { mouthScale: 1.05, tilt: 10 },
    far: poseArm([-134, 372], PINCHING_HAND, [-170, 226], -8, LETTER),
    near: poseArm([166, 352], KNUCKLE_GRIP, [72, 200], -6),
  },
  fierce: {
    face: { mouth: 'snarl', irisScale: 1.1, tilt: -5 },
    lean: -3,
    far: poseArm([-120, 390], PINCHING_HAND, [-10, 410], 24, LETTER),
    near: poseArm([214, 316], GRIPPING_HAND, [226, 160], -10, DATE_STAMP),
  },
  sad: {
    face: { irisScale: 1.3, lidDrop: [0.06, 0.36], tilt: -13 },
    lean: -4,
    far: poseArm([-118, 386], RESTING_HAND, [-30, 330], 52),
    near: poseArm([150, 384], RESTING_HAND, [56, 340], -56),
    layers: { front: [placeParts(LETTER, [28, 346], -6, 0.8)] },
  },
  surprised: {
    face: { lidDrop: [-0.6, -0.6], irisScale: 0.9, mouthScale: 1.15, hasSweat: true, tilt: 2 },
    lean: 3,
    far: poseArm([-126, 380], OPEN_HAND, [-168, 256], -20),
    near: poseArm([154, 378], OPEN_HAND, [196, 252], 20),
    layers: {
      front: [placeParts(LETTER, [-176, 140], -24, 0.66), placeParts(LETTER, [184, 110], 28, 0.56)],
    },
  },
};

export default function drawAbery(expression: Expression): Drawing {
  return drawFigure(ABERY, POSES, expression);
}
