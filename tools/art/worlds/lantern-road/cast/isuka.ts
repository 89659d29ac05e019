import {
  createLayers,
  createRectangle,
  drawParts,
  GOLD,
  JACKET_BANDS,
  OPEN_HAND,
  RAISED_ARMS,
  repeatAlongPath,
  SASH,
  STEEL,
  WRAP_COLLAR,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { BACK_OF_FIST, RESTING_HAND } from '../../../parts/castHands';
import { drawFlare } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';

const INDIGO = '#3C4494';
const STRAW = '#DDB768';
const SNOW = '#F4F4FC';
const CORD = '#D8404C';

const LOW_TAIL: HairStyle = {
  label: 'Low tail',
  back: [
    {
      kind: 'piece',
      color: '#94703E',
      shape: 'M-200 -42Q10 -120 222 -46C170 14 -140 18 -200 -42Z',
      lines:
        'M-90 -50L-130 -36L-168 -22M-90 -30L-106 -18L-122 -8M110 -50L150 -38L188 -26M108 -30L126 -20L142 -10',
    },
    {
      kind: 'locks',
      shape:
        'M-88 -40L-78 110L60 120Q90 116 112 104C150 150 200 140 240 176C236 146 220 130 204 120Q226 122 246 134C224 80 160 96 122 76C116 40 112 0 104 -50Z',
      strands: 'M204 120Q160 108 124 88M112 96Q90 60 90 10',
      highlights: 'M140 94Q180 98 212 110M140 116Q170 130 204 138',
    },
    { kind: 'piece', color: CORD, shape: 'M118 72L130 78L120 112L106 106Z' },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-74 92L-98 86C-104 30 -102 -30 -90 -80L100 -80Q108 -30 98 8L88 4L86 88L62 94Q68 30 58 -22L54 -6L30 -8L26 -36L18 -8L-4 -8Q-10 10 -22 24Q-20 -6 -26 -38L-34 -8L-56 -6L-60 -30L-72 -4Q-80 40 -74 92Z',
      strands:
        'M26 -36L24 -56L22 -76M-26 -38L-24 -56L-20 -76M-60 -30L-58 -52L-52 -74M58 -22L56 -50L50 -76M74 90Q80 20 74 -50M-86 88Q-92 20 -82 -50',
      shadow: 'M-110 -90L110 -90L110 -30Q0 -56 -110 -30Z',
      highlights: 'M-92 0Q-94 30 -90 60M78 0Q80 30 78 60',
    },
  ],
};

const TRAVELLING_CLOTHES: Item = {
  back: [
    {
      shape:
        'M-30 130C-90 96 -130 136 -176 108Q-220 78 -272 96L-254 108L-278 122L-252 126L-266 146C-220 126 -196 160 -150 164Q-90 160 -40 170Z',
      shadow: 'M-40 150Q-130 156 -176 134Q-220 114 -266 146C-220 126 -196 160 -150 164L-40 170Z',
      color: SNOW,
    },
  ],
  clothes: [{ stripe: 'M154 214v40M137 224l34 20M137 244l34 -20', width: 3.5, color: SNOW }],
  necklace: [
    {
      shape: 'M-44 106Q4 136 72 96Q96 120 92 152C70 190 20 214 -14 214Q-56 190 -62 146Z',
      shadow:
        'M72 96Q96 120 92 152C70 190 20 214 -14 214Q60 176 66 134Q10 164 -50 130Q20 146 72 96Z',
      lines: 'M-56 142Q0 180 80 128M-40 180Q0 196 50 170',
      color: SNOW,
    },
  ],
  skin: [{ stripe: 'M34 62L54 46', width: 2.4, color: '#C87880' }],
  hat: [
    {
      shape: 'M-202 -42Q-90 -104 12 -178Q116 -106 224 -46Q70 -72 -96 -59L-94 -88L-128 -55Z',
      shadow: 'M12 -178Q116 -106 224 -46Q170 -55 112 -59Z',
      lines:
        'M12 -176Q-60 -110 -156 -51M12 -176Q-20 -116 -56 -62M12 -176Q6 -120 0 -64M12 -176Q34 -116 58 -63M12 -176Q80 -108 166 -55M-74 -118Q12 -130 98 -120M-80 -90Q20 -100 146 -89',
      highlights: 'M-14 -150Q-80 -100 -160 -58',
      color: STRAW,
    },
    { shape: 'M-14 -159L12 -184L38 -160Q12 -154 -14 -159Z', color: CORD },
    { cord: 'M176 -50L176 -8', width: 1.5, color: CORD },
    { shape: 'M176 -10L184 28L168 28Z', color: CORD },
    { cord: 'M176 -10h.1', width: 11, color: GOLD },
  ],
};

const SCABBARD: Part[] = [
  {
    shape: 'M-13 -56L13 -56Q14 120 28 300L2 300Q-12 120 -13 -56Z',
    highlights: 'M-4 50Q-2 120 4 190',
    color: '#7A2438',
  },
];

const BLADE_AND_HILT: Part[] = [
  { shape: 'M-10 -60L10 -60L10 20L-10 20Z', highlights: 'M-4 -58L-4 -20L-4 18', color: '#DCE8FA' },
  { shape: createRectangle(-12, -184, 24, 122, 6), color: '#2C2A4A' },
  { patch: repeatAlongPath('M-8 0L0 -7L8 0L0 7Z', 'M0 -80L0 -170', 20), color: SNOW },
  { cord: 'M-7 -183h14M-28 -62h56', width: 9, color: GOLD },
];

function drawSword(exposedLength: number): Drawing {
  return [
    drawAt(0, -exposedLength, 0, 1, drawParts(BLADE_AND_HILT, STEEL)),
    drawParts(SCABBARD, CORD),
  ];
}

const ISUKA: Character = {
  skinColor: '#FBE6DC',
  face: 'oval',
  eyeShape: 'sharp',
  eyeColor: '#9CAAC8',
  hair: LOW_TAIL,
  hairColor: '#3C3C5E',
  browWidth: 4,
  browColor: '#8C8CB4',
  build: 'slim',
  top: { color: INDIGO, sleeves: 'long', neckline: 'v', cuffColor: '#C8CCE4' },
  headTilt: 0,
  lean: 0,
  gesture: { ...RAISED_ARMS.grip, position: [-176, 372], angle: -8 },
  rimColor: '#FF7A8A',
  facePoses: {
    calm: { mouth: 'flat', lidDrop: [0.12, 0.1], brow: 'M-24 -20C-10 -23 12 -26 30 -24' },
    happy: { mouthScale: 0.8, isFlushed: true, tilt: 7 },
    fierce: { mouth: 'snarl', irisScale: 0.74, tilt: -6 },
    sad: { lidDrop: [0.1, 0.46], tilt: -9, brow: 'M-23 -28C-12 -21 10 -18 30 -14' },
    surprised: { lidDrop: [-0.4, -0.36], isFlushed: true, tilt: 4 },
  },
  layers: {
    ...createLayers([
      [WRAP_COLLAR, '#272C64', SNOW],
      [SASH, '#8A90B0', CORD],
      [JACKET_BANDS, '#272C64', '#9CB4E8'],
      [TRAVELLING_CLOTHES, INDIGO],
    ]),
    prop: drawSword(0),
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: createArm(BACK_OF_FIST, [-14, 214], 26) },
  fierce: {
    lean: -3,
    gesture: { ...RAISED_ARMS.grip, position: [-190, 300], angle: -2 },
    layers: { prop: [drawSword(64), drawFlare(-6, -90, 48, '#BFE2FF')] },
  },
  sad: { nearGesture: createArm(RESTING_HAND, [-20, 270], 40) },
  surprised: { lean: 3, nearGesture: createArm(OPEN_HAND, [-170, 290], -16) },
};

export default function drawIsuka(expression: Expression): Drawing {
  return drawPosedCharacter(ISUKA, POSES, expression);
}
