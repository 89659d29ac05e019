import {
  CHARCOAL,
  createCastShadow,
  createEllipse,
  createLayers,
  drawParts,
  FACIAL_HAIR,
  FIST,
  GOLD,
  INK,
  OPEN_HAND,
  SHAVED_SIDES,
  SHIRT_COLLAR,
  STEEL,
  type Character,
  type Drawing,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import {
  createArm,
  drawBushyBrows,
  drawPosedCharacter,
  drawThickNeck,
  type BodyPoses,
} from '../../../parts/acting';
import { BACK_OF_FIST, RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';

const SKIN = '#7C4E33';
const ORANGE = '#F07E2A';
const TWEED = '#77806A';

const FLAT_CAP: Item = {
  skin: [createCastShadow('M-90 -70L100 -70L100 -30Q0 -50 -90 -26Z')],
  hat: [
    {
      shape:
        'M-104 -70C-112 -100 -50 -134 20 -136C80 -138 122 -104 116 -62Q112 -40 98 -30C50 -64 -40 -72 -104 -70Z',
      shadow:
        'M80 -122Q122 -100 116 -62Q112 -40 98 -30C50 -64 -40 -72 -104 -70Q0 -92 76 -68Q98 -90 80 -122Z',
      lines: 'M-92 -80Q0 -104 100 -58M14 -134Q-30 -120 -50 -90M20 -134Q44 -112 44 -82',
      highlights: 'M-84 -96Q-54 -120 -14 -126',
    },
    {
      shape: 'M-102 -74C-50 -88 30 -78 72 -50C10 -60 -60 -46 -122 -46Q-122 -64 -102 -74Z',
      shadow: 'M-121 -53Q-20 -66 72 -50C10 -60 -60 -46 -122 -46Z',
    },
    { cord: 'M12 -137h12', width: 6 },
    { cord: 'M84 0L128 -26', width: 7, color: '#F6CC48' },
  ],
};

const OVERALLS: Item = {
  pattern: [
    { shape: 'M-78 160L-52 150L-44 256L-68 256ZM78 140L106 152L72 254L46 254Z' },
    {
      shape:
        'M-74 246Q0 258 78 244C76 330 84 380 170 396L170 510L-160 510L-160 400C-84 384 -76 330 -74 246Z',
      finish: 'graded',
    },
    { cord: 'M-56 262h.1M58 260h.1', width: 13, color: STEEL },
  ],
  clothes: [
    {
      shape: 'M18 330L21 268C4 258 6 232 18 224L21 246L33 247L38 225C50 236 48 260 34 269L32 330Z',
      finish: 'metal',
      color: STEEL,
    },
    { shape: 'M-40 300L48 298L46 356Q2 372 -38 356Z', lines: 'M-38 310L4 311L46 308' },
  ],
};

const WRISTWATCH: Part[] = [
  { shape: 'M-27 58Q0 62 27 58L29 82Q0 88 -29 82Z', color: CHARCOAL },
  { shape: createEllipse(0, 72, 24), finish: 'metal' },
  { shape: createEllipse(0, 72, 17), color: '#FFFFFF' },
  { stripe: 'M-12 70L0 72L-4 82', width: 2.6, color: INK },
];

const WEN: Character = {
  skinColor: SKIN,
  browWidth: 1,
  face: 'massive',
  nose: 'broad',
  eyeShape: 'small',
  eyeColor: '#B07434',
  hair: { label: 'Cropped', front: [SHAVED_SIDES] },
  hairColor: '#8E8C9C',
  browColor: '#B4B2C0',
  facialHair: FACIAL_HAIR.beard,
  build: 'giant',
  top: { color: '#5E6E92', sleeves: 'short', neckline: 'crew' },
  lean: 0,
  gesture: createArm(BACK_OF_FIST, [-44, 300], 36),
  rimColor: '#5AB8FF',
  facePoses: {
    calm: { lidDrop: [0.05, 0.2], mouthScale: 1.7, tilt: 2 },
    happy: { mouthScale: 1.35, tilt: 5 },
    fierce: { mouth: 'snarl', mouthScale: 1.3, tilt: -7 },
    sad: { mouthScale: 1.3, tilt: -12 },
    surprised: { lidDrop: [-0.5, -0.5], mouthScale: 1.4 },
  },
  layers: {
    ...createLayers([
      [OVERALLS, ORANGE],
      [FLAT_CAP, TWEED],
    ]),
    necklace: drawThickNeck(SKIN, [SHIRT_COLLAR, '#7888AC']),
    prop: drawParts(WRISTWATCH, GOLD),
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: createArm(OPEN_HAND, [-122, 250], -12) },
  fierce: {
    gesture: createArm(FIST, [-104, 262], 10),
    nearGesture: createArm(FIST, [-110, 262], 8),
  },
  sad: { gesture: createArm(RESTING_HAND, [-44, 320], 38) },
  surprised: {
    gesture: createArm(BACK_OF_FIST, [-76, 226], 22),
    layers: { hat: drawAt(4, -26, 9, 1, WEN.layers?.hat) },
  },
};

export default function drawWen(expression: Expression): Drawing {
  const face = drawBushyBrows(expression, '#B4B2C0', 11);
  return drawAt(-8, -8, 0, 0.97, drawPosedCharacter(WEN, POSES, expression, { face }));
}
