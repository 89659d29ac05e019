import {
  BRACES,
  createLayers,
  drawParts,
  FACIAL_HAIR,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { BACK_OF_FIST, RESTING_HAND } from '../../../parts/castHands';

const VEST = '#F4F2EE';
const GREEN = '#3CB86C';

const HELMET_HAIR: HairStyle = {
  label: 'Helmet hair',
  back: [
    {
      kind: 'inner',
      shape:
        'M-86 0Q-92 50 -106 72Q-84 72 -74 62L-70 92L-20 90L60 100Q76 112 96 112L88 90Q104 96 122 90Q104 60 106 -10Z',
      strands: 'M88 90Q80 70 82 54',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 36Q-100 14 -98 -14Q-108 -6 -122 -8Q-104 -30 -102 -58L-120 -62Q-96 -78 -84 -102Q-60 -132 -20 -130Q-24 -146 -38 -154Q-4 -154 14 -132Q40 -146 70 -138L58 -126Q94 -116 106 -86Q116 -74 134 -72Q124 -60 112 -58Q116 -30 132 -14Q116 -10 106 -18L100 12Q86 -4 74 14L64 44Q66 -10 50 -48Q44 -36 34 -30Q34 -58 18 -76Q6 -36 -22 -14Q-14 -44 -20 -70Q-36 -46 -58 -36L-56 -54Q-80 -20 -80 36Z',
      strands:
        'M18 -76Q18 -104 12 -128M-20 -70Q-14 -100 4 -122M-56 -54Q-44 -96 -8 -120M50 -48Q52 -92 26 -122M-98 -14Q-88 -70 -56 -106M106 -18Q94 -74 58 -112M76 6Q84 -30 72 -70',
      highlights: 'M-78 -68Q-64 -98 -40 -112M-36 -72Q-28 -96 -14 -108M34 -78Q36 -98 28 -112',
    },
    {
      kind: 'piece',
      color: '#E4E4EE',
      shape:
        'M10 -124C16 -80 4 -40 -22 -14C-10 -50 -12 -90 10 -124ZM72 -50Q88 -30 86 0L74 14L66 38Q76 0 72 -50Z',
    },
  ],
};

const DARNED_VEST: Item = {
  pattern: [
    {
      stripe: range(-80, 110, 16)
        .map((x) => `M${x} 200V510`)
        .join(''),
      width: 1.4,
      opacity: 0.25,
      color: '#7A7498',
    },
    {
      stripe:
        'M-24 270h40M-26 279h44M-26 288h44M-24 297h40M-17 263v41M-8 261v45M1 261v45M10 263v41M20 400h28M20 408h28M20 416h28M26 394v28M34 394v28M42 394v28',
      width: 3,
      color: GREEN,
    },
  ],
  skin: [
    // Thirty years of light through the helmet's slot have tanned one stripe.
    { patch: 'M-90 2L66 0L66 38L-90 40Z', color: '#9A6A5A', opacity: 0.3 },
    { stripe: 'M52 54Q40 64 38 82', width: 1.8, opacity: 0.6, color: '#4A4058' },
  ],
};

const HAND_WRAP = drawParts(
  [
    {
      shape:
        'M-42 -10L40 -14L40 12C36 30 26 42 26 62L28 86Q0 94 -28 86L-25 62C-25 44 -40 30 -42 6Z',
      shadow: 'M26 -13L40 -14L40 12C36 30 26 42 26 62L28 86L12 90Q12 40 26 -13Z',
      lines: 'M-42 4Q0 20 32 34M40 4Q0 22 -32 36M-26 54Q0 60 26 52M-26 70Q0 78 27 68',
    },
  ],
  '#E8DCC4',
);

const EMMET: Character = {
  age: 'elder',
  skinColor: '#CAC4C6',
  face: 'gaunt',
  nose: 'straight',
  eyeShape: 'hooded',
  eyeColor: '#4CD884',
  hair: HELMET_HAIR,
  hairColor: '#70728A',
  browWidth: 7,
  facialHair: FACIAL_HAIR.stubble,
  build: 'slim',
  top: { color: VEST, sleeves: 'none', neckline: 'scoop' },
  gesture: createArm(BACK_OF_FIST, [-216, 220], 4),
  nearGesture: createArm(BACK_OF_FIST, [-80, 260], 26),
  rimColor: '#7CF4A4',
  facePoses: {
    calm: {
      mouthScale: 1.35,
      irisScale: 1.1,
      lidDrop: [-0.3, -0.1],
      brow: 'M-22 -30C-8 -33 12 -31 30 -22',
    },
    happy: { mouthScale: 1.35, isFlushed: true, tilt: 6 },
    fierce: { mouthScale: 1.3, lidDrop: [0.1, -0.5], tilt: -9 },
    sad: { hasTears: true, mouthScale: 1.3, lidDrop: [-0.2, 0.1], tilt: -12 },
    surprised: { lidDrop: [-0.9, -0.9], mouthScale: 1.3 },
  },
  layers: {
    ...createLayers([
      [DARNED_VEST, VEST],
      [BRACES, '#6A5244'],
    ]),
    prop: HAND_WRAP,
    nearProp: HAND_WRAP,
  },
};

const POSES: BodyPoses = {
  happy: {
    gesture: createArm(BACK_OF_FIST, [-220, 210], -4),
    nearGesture: undefined,
    hasHandOnHip: true,
  },
  fierce: {
    lean: -5,
    gesture: createArm(BACK_OF_FIST, [-166, 206], 8),
    nearGesture: createArm(BACK_OF_FIST, [-70, 226], 18),
  },
  sad: { gesture: undefined, nearGesture: createArm(RESTING_HAND, [-40, 280], 38) },
  surprised: { lean: 2, gesture: 'palm', nearGesture: 'palm' },
};

export default function drawEmmet(expression: Expression): Drawing {
  return drawPosedCharacter(EMMET, POSES, expression);
}
