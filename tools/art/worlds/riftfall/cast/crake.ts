import {
  createLayers,
  createRectangle,
  drawParts,
  FIST,
  GOLD,
  IVORY,
  LAPELS,
  OPEN_HAND,
  POINTING_HAND,
  SHIRT_COLLAR,
  SHIRT_FRONT,
  TIE,
  type Character,
  type Drawing,
  type HairLayer,
  type Hand,
  type Item,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { drawFlare } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';

const PLUM = '#74346E';
const MINT = '#56D6B8';

const SLICKED_SIDES: HairLayer = {
  kind: 'locks',
  shape:
    'M-80 -6C-94 -70 -56 -124 4 -124C50 -124 90 -112 134 -104Q122 -84 108 -76L136 -66Q122 -46 106 -38L122 -26Q110 -6 96 6Q84 -4 74 14L64 44C66 0 62 -30 50 -66L-62 -66Q-76 -40 -80 -6Z',
  strands: 'M60 -36Q80 -66 108 -76M68 -6Q84 -30 106 -38',
  shadow: 'M60 -20L140 -56L120 50L60 50Z',
};

const QUIFF: HairLayer = {
  kind: 'locks',
  shape:
    'M-18 -48C-34 -68 -52 -68 -68 -62C-108 -84 -122 -138 -84 -168C-40 -200 40 -166 128 -176Q112 -152 88 -144Q114 -140 140 -144C116 -108 80 -96 52 -64C30 -76 2 -72 -18 -48Z',
  strands:
    'M-18 -48C-50 -120 0 -146 88 -144M-46 -66C-90 -130 -50 -164 40 -160M-68 -62C-104 -110 -96 -150 -64 -168M16 -70C14 -110 60 -122 104 -126M52 -64Q54 -90 80 -106',
  highlights: 'M-90 -110Q-92 -150 -54 -164M-52 -104Q-48 -144 4 -148M-8 -92Q0 -122 40 -130',
};

const FALLEN_QUIFF: HairLayer = {
  kind: 'locks',
  shape:
    'M52 -64C30 -76 10 -72 -4 -64Q-16 -40 -12 -10Q-36 -32 -38 -60Q-66 -40 -72 -4Q-84 -20 -84 -40Q-104 -16 -104 22C-134 -30 -120 -108 -60 -134C0 -156 70 -136 104 -104Q72 -92 52 -64Z',
  strands: 'M-38 -60Q-24 -112 50 -120M-84 -40C-80 -96 -40 -126 10 -134M-4 -64Q20 -100 70 -104',
  highlights: 'M-104 -50Q-94 -102 -54 -122M-58 -76Q-40 -112 0 -122',
};

const PINSTRIPES = range(-110, 150, 20)
  .map((x) => `M${x} 130Q${x - 10} 300 ${x * 0.8} 510`)
  .join('');

const POWER_SUIT: Item = {
  pattern: [{ stripe: PINSTRIPES, width: 1.6, opacity: 0.55, color: '#F0C0E8' }],
  clothes: [
    {
      shape:
        'M-30 144Q-120 166 -196 140C-186 180 -160 220 -156 290M60 134Q160 156 240 128C232 170 204 216 203 290',
      shadow: 'M240 128C232 170 204 216 203 290L180 264Q190 180 240 128Z',
      highlights: 'M-84 164Q-136 166 -182 148',
    },
    {
      stripe:
        'M-164 148L-142 252M-138 156L-126 244M-112 158L-110 236M-88 158L-90 208M208 136L184 254M180 144L164 248M154 148L144 244M128 148L124 238',
      width: 1.6,
      opacity: 0.55,
      color: '#F0C0E8',
    },
  ],
  necklace: [
    { shape: 'M72 300L80 272L90 286L104 268L108 296Z', color: MINT },
    { cord: 'M-18 270L12 270', width: 3, color: GOLD },
  ],
  skin: [
    {
      stripe: 'M52 50Q36 62 34 86M-68 50Q-58 60 -56 76M14 38Q30 44 46 37',
      width: 1.8,
      opacity: 0.6,
      color: '#8E4A56',
    },
  ],
};

const TWO_FINGER_HAND: Hand = {
  palm: {
    ...POINTING_HAND.palm,
    shape: createLimb('2 -30 19 -2 -70 18 -6 -104 15') + POINTING_HAND.palm.shape,
  },
  fingers: POINTING_HAND.fingers,
};

const BUSINESS_CARD = drawParts(
  [
    { shape: createRectangle(-46, -28, 92, 56, 3), color: '#FFFDF6' },
    { patch: 'M-36 16L-36 -8Q-25 -26 -14 -8L-14 16Z', color: GOLD },
    { stripe: 'M-4 -12H36M-4 -1H24', width: 4 },
  ],
  PLUM,
);

const CRAKE: Character = {
  skinColor: '#F6C6BA',
  face: 'gaunt',
  nose: 'hooked',
  eyeShape: 'stern',
  eyeColor: MINT,
  hair: { label: 'Swept quiff', front: [SLICKED_SIDES, QUIFF] },
  hairColor: '#CDD2E2',
  browColor: '#55506E',
  browWidth: 4.5,
  facialHair: {
    label: 'Pencil moustache',
    shape: 'M-17 68Q2 70 22 62Q6 76 -17 72ZM-23 68L-23 72Q-40 75 -50 65Q-36 70 -23 68Z',
  },
  build: 'lanky',
  top: { color: PLUM, sleeves: 'long', neckline: 'crew', cuffColor: IVORY },
  headTilt: 7,
  gesture: createArm(TWO_FINGER_HAND, [-216, 286], -20),
  facePoses: {
    calm: {
      mouth: 'smirk',
      mouthScale: 1.3,
      lidDrop: [0.14, 0.2],
      brow: 'M-22 -20C-8 -24 12 -44 30 -26',
    },
    happy: { mouth: 'grin', mouthScale: 1.6 },
    fierce: { mouth: 'snarl', mouthScale: 1.25, tilt: -13 },
    sad: { tilt: -15, mouthScale: 1.3 },
    surprised: { lidDrop: [-0.7, -0.6], irisScale: 0.6, mouthScale: 1.5, hasSweat: true },
  },
  layers: {
    ...createLayers([
      [POWER_SUIT, PLUM],
      [SHIRT_FRONT, IVORY],
      [TIE, MINT],
      [LAPELS, '#4A2050'],
      [SHIRT_COLLAR, IVORY],
    ]),
    prop: drawAt(4, -112, 12, 1, BUSINESS_CARD),
  },
};

const POSES: BodyPoses = {
  happy: {
    lean: 2,
    nearGesture: createArm(OPEN_HAND, [-190, 300], -38),
    layers: { hat: drawFlare(22, 76, 24, '#FFF0B0') },
  },
  fierce: { lean: -5, nearGesture: createArm(FIST, [-110, 262], 8) },
  sad: {
    lean: -5,
    hair: { label: 'Fallen quiff', front: [SLICKED_SIDES, FALLEN_QUIFF] },
    gesture: createArm(TWO_FINGER_HAND, [-96, 350], 26),
  },
  surprised: {
    lean: 4,
    gesture: 'palm',
    nearGesture: 'palm',
    layers: {
      prop: null,
      hat: [
        drawAt(-190, 60, -30, 0.75, BUSINESS_CARD),
        drawAt(-180, -40, 24, 0.6, BUSINESS_CARD),
        drawAt(172, 10, 40, 0.65, BUSINESS_CARD),
      ],
    },
  },
};

export default function drawCrake(expression: Expression): Drawing {
  return drawPosedCharacter(CRAKE, POSES, expression);
}
