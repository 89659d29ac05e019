import {
  BELT,
  CHARCOAL,
  CHEVRON,
  clipToPath,
  createEllipse,
  createLayers,
  createStar,
  drawParts,
  FACE_POSES,
  fillPath,
  FIST,
  GOLD,
  INK,
  mixColors,
  outlinePath,
  placePath,
  POINTING_HAND,
  type Character,
  type Drawing,
  type HairStyle,
  type Hand,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { BACK_OF_FIST } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawBellowsRobot } from '../parts/bellowsRobot';

const SCARLET = '#E8343C';
const JACKET = '#F8F4F4';
const FIRE = ['#E8341C', '#FF8A1E', '#FFD447', '#FFFBE0'];
const STARTLED_FIRE = ['#4A4CE8', '#3CA0FF', '#8FF4FF', '#FFFFFF'];

const COMET_TAIL =
  'M-80 0C-104 -30 -112 -70 -100 -112Q-94 -96 -84 -92C-88 -130 -66 -160 -34 -182Q-42 -160 -34 -148C-10 -190 50 -180 84 -210Q84 -188 70 -172C120 -176 170 -170 210 -200C206 -168 184 -146 156 -134Q192 -130 224 -146C210 -104 176 -88 142 -80Q166 -68 194 -72C172 -38 136 -36 116 -28Q126 -16 142 -14Q116 6 94 4Q82 -2 74 14L66 34C66 0 62 -28 52 -50Q46 -38 36 -32Q36 -50 24 -64C16 -44 0 -28 -18 -14Q-12 -38 -22 -60Q-34 -42 -52 -34Q-48 -48 -54 -58Q-74 -34 -80 0Z';
const FLAME_CORE =
  'M-76 -30C-92 -54 -92 -70 -88 -80Q-80 -72 -72 -72C-78 -104 -68 -128 -52 -144Q-52 -126 -40 -120C-24 -160 20 -164 52 -178Q44 -162 34 -150C80 -160 130 -152 172 -168C154 -142 130 -132 108 -120Q148 -112 182 -120C156 -98 128 -94 104 -82Q122 -62 150 -60C120 -46 100 -48 84 -20L40 0Z';

function drawFlameHair([edgeColor = SCARLET, ...coreColors]: string[]): Drawing {
  return [
    outlinePath(COMET_TAIL, edgeColor, mixColors(edgeColor, INK, 0.5)),
    clipToPath(
      COMET_TAIL,
      coreColors.map((color, index) =>
        fillPath(placePath(FLAME_CORE, [-4 * index, -9 * index], 0, 1 - index * 0.27), color),
      ),
    ),
    fillPath(
      'M120 -186Q134 -190 146 -206Q146 -186 120 -186ZM190 -92Q210 -94 224 -108Q220 -84 190 -92ZM-4 -186Q0 -200 14 -208Q14 -192 -4 -186Z',
      edgeColor,
    ),
  ];
}

const BURNT_OUT_HAIR: HairStyle = {
  label: 'Burnt out',
  front: [
    {
      kind: 'locks',
      shape:
        'M-82 20Q-98 0 -96 -24L-110 -14C-108 -90 -60 -130 6 -128C70 -130 116 -90 122 -20L108 -30Q112 -4 104 16Q86 -6 74 14L66 34Q66 -14 52 -50Q48 -34 38 -24Q36 -46 24 -62Q12 -30 -14 -12Q-12 -38 -22 -58Q-34 -36 -52 -26L-54 -54Q-76 -24 -82 20Z',
      strands:
        'M52 -50Q44 -94 18 -120M24 -62Q20 -94 10 -120M-22 -58Q-18 -94 0 -120M-54 -54Q-44 -98 -10 -120',
    },
  ],
};

const SMOULDER: Part[] = [
  {
    patch:
      createLimb('10 -124 6 28 -152 16 14 -180 20 46 -208 0') +
      createLimb('62 -110 4 84 -134 11 80 -156 12 104 -178 0'),
    opacity: 0.7,
  },
  { stripe: 'M10 -120h.1M60 -104h.1M-44 -102h.1', width: 6, color: '#FF8A1E' },
];

const RING_JACKET: Item = {
  nape: [
    {
      shape: 'M-96 66Q10 96 128 46L96 170L-60 170Z',
      shadow: 'M-96 66Q10 96 128 46L96 170L-60 170Z',
    },
  ],
  clothes: [
    {
      shape:
        'M-100 62Q-70 96 -44 112Q-34 180 -2 228Q-60 206 -78 166Q-80 110 -100 62ZM132 42Q104 82 72 100Q54 176 -2 228Q80 204 108 156Q110 96 132 42Z',
      shadow: 'M132 42Q110 96 108 156Q94 180 66 198Q96 130 100 80Z',
      trim: 'M-50 114Q-42 172 -16 214M78 104Q62 168 20 214',
      color: JACKET,
    },
    { cord: 'M-2 228C-10 300 -8 400 -4 500', width: 4, color: GOLD },
    { patch: 'M48 356Q70 322 112 316L92 334L110 336L84 350L96 358L58 374Z' },
    { shape: createStar(48, 368, 21, 10, 5), color: GOLD },
  ],
  skin: [{ patch: createStar(46, 52, 11, 4), color: '#FFD447' }],
  face: [{ cord: createEllipse(82, 56, 7, 9), width: 2.5, color: GOLD }],
};

const THUMBING_HAND: Hand = {
  palm: {
    ...BACK_OF_FIST.palm,
    shape:
      'M-22 62C-22 44 -38 30 -40 6L-40 -24Q-36 -38 -22 -34Q-14 -46 -2 -38Q10 -46 19 -34Q34 -38 37 -22L39 -8Q60 -12 80 -6C94 -2 92 14 78 14Q58 14 46 26Q24 44 23 62',
    shadow: 'M88 8Q86 14 78 14Q58 14 46 26Q24 44 23 62L8 62Q24 8 88 8Z',
  },
  fingers: [],
};

const DAZZO: Character = {
  skinColor: '#B4744A',
  face: 'sharp',
  eyeShape: 'sharp',
  eyeColor: '#38D0E0',
  hair: { label: 'Alight', front: [] },
  hairColor: '#56505E',
  browColor: '#E8541C',
  browWidth: 9,
  build: 'athletic',
  top: { color: JACKET, sleeves: 'long', neckline: 'v', sleeveColor: SCARLET, cuffColor: JACKET },
  headTilt: 3,
  lean: 0,
  gesture: createArm(THUMBING_HAND, [-130, 260], 4),
  hasHandOnHip: true,
  rimColor: '#FFC23D',
  facePoses: {
    calm: {
      mouth: 'grin',
      mouthScale: 1.15,
      lidDrop: [0.1, 0],
      brow: 'M-24 -20C-10 -26 12 -36 30 -30',
    },
    happy: { mouthScale: 1.5 },
    fierce: { ...FACE_POSES.shouting, mouthScale: 1.25 },
    sad: { hasTears: true, irisScale: 1.15, mouthScale: 1.3, tilt: -11 },
    surprised: { lidDrop: [-0.5, -0.4], irisScale: 0.55, mouthScale: 1.6, hasSweat: true },
  },
  layers: {
    ...createLayers([
      [CHEVRON, SCARLET, GOLD],
      [BELT, CHARCOAL],
      [RING_JACKET, SCARLET, GOLD],
    ]),
    hat: drawFlameHair(FIRE),
  },
};

const POSES: BodyPoses = {
  happy: { gesture: createArm(POINTING_HAND, [-196, 200], -12) },
  fierce: {
    gesture: createArm(FIST, [-170, 210], 0),
    nearGesture: createArm(FIST, [-100, 270], 14),
    hasHandOnHip: false,
  },
  sad: {
    hair: BURNT_OUT_HAIR,
    browColor: '#56505E',
    lean: -3,
    gesture: undefined,
    hasHandOnHip: false,
    layers: { hat: drawParts(SMOULDER, '#C4C0D4') },
  },
  surprised: {
    gesture: 'palm',
    nearGesture: 'palm',
    hasHandOnHip: false,
    layers: { hat: drawFlameHair(STARTLED_FIRE) },
  },
};

export default function drawDazzo(expression: Expression): Drawing {
  return [
    drawPosedCharacter(DAZZO, POSES, expression),
    drawAt(-226, expression === 'sad' ? 30 : -116, 0, 1.12, drawBellowsRobot(expression)),
  ];
}
