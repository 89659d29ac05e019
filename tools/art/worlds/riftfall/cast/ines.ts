import {
  BELT,
  createEllipse,
  createLayers,
  drawParts,
  HIGH_COLLAR,
  OPEN_FRONT,
  STEEL,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { CLASPING_HAND, RESTING_HAND } from '../../../parts/castHands';

const COAT = '#F3F2FA';
const BLUE = '#3C8CF0';
const BLACK = '#2C2A42';

const WHIP_PONYTAIL: HairStyle = {
  label: 'Whip ponytail',
  back: [
    {
      kind: 'locks',
      shape:
        'M48 -126C50 -186 110 -208 158 -182C210 -152 202 -70 200 -10C198 40 210 76 238 100C216 100 200 90 188 70C190 116 202 146 222 172C174 156 150 110 146 60Q140 90 148 122C112 76 122 10 124 -40C126 -84 116 -112 90 -106Z',
      strands:
        'M188 70C170 0 206 -150 100 -160M146 60C140 -10 176 -136 90 -134M170 120C146 40 176 -40 162 -100M70 -140Q84 -184 130 -184',
      shadow: 'M90 -106C130 -150 156 -90 146 -20L150 130L100 130Z',
      highlights:
        'M80 -166Q110 -194 150 -172M160 -156Q186 -124 186 -70M130 -150Q156 -134 162 -104M184 -30Q182 20 194 54',
      flyaways: 'M170 -172C226 -140 222 -60 218 -10',
    },
    {
      kind: 'piece',
      color: STEEL,
      finish: 'metal',
      shape: 'M44 -122L58 -152Q90 -150 106 -122L84 -98Z',
      lines: 'M52 -138Q82 -134 96 -110',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-66 118C-98 80 -106 20 -101 -30C-98 -96 -56 -136 4 -134C66 -134 106 -94 106 -36Q106 -12 97 8Q88 -2 76 8C78 50 74 96 54 134C64 80 66 10 54 -34Q48 -56 34 -72C28 -44 6 -16 -24 2Q-8 -18 -4 -38C-20 -18 -46 -6 -76 0C-82 44 -78 84 -66 118Z',
      strands:
        'M34 -72Q40 -100 36 -130M-4 -38Q16 -64 26 -104M-76 0C-70 -60 -24 -104 24 -114M-88 60C-100 -30 -70 -104 0 -124M76 8C80 -40 68 -76 44 -100M94 -8Q100 -60 70 -106',
      highlights: 'M-86 -36Q-74 -82 -36 -106M-62 -60Q-46 -88 -18 -102M56 -100Q78 -82 86 -52',
    },
    {
      kind: 'piece',
      color: '#8FD0FF',
      shape: 'M30 -108C14 -62 -20 -22 -62 -2C-30 -34 -4 -70 30 -108Z',
    },
  ],
};

const TAILORING: Item = {
  nape: [{ patch: 'M-76 84Q10 60 112 62L84 160L-52 160Z', color: '#2A56A8' }],
  clothes: [
    {
      shape: 'M-22 116Q10 132 54 102L58 150Q34 180 4 180Q-18 176 -26 152Z',
      lines: 'M-22 146Q14 164 54 130',
      color: BLACK,
    },
    { cord: 'M-24 196Q-4 268 40 190', width: 2, color: STEEL },
    { shape: 'M2 228L12 244L1 262L-9 244Z', finish: 'metal' },
  ],
  skin: [{ stripe: 'M44 50h.1', width: 4.5, color: '#4A2A28' }],
  face: [{ shape: 'M81 50L89 74L81 94L74 74Z', finish: 'metal', color: '#8FD0FF' }],
};

const STOPWATCH: Part[] = [
  { cord: 'M3 -58L4 -66M28 -50L33 -56', width: 9 },
  { shape: createEllipse(2, -18, 42), finish: 'metal' },
  { shape: createEllipse(2, -18, 33), color: '#FFFFFF' },
  { patch: 'M2 -18L2 -48A30 30 0 0 1 28 -33Z', color: '#8FD0FF' },
  {
    stripe: 'M2 -48v6M2 12v-6M32 -18h-6M-28 -18h6M23 3l-3 -3M-19 3l3 -3M-19 -39l3 3',
    width: 2.4,
    color: BLACK,
  },
  { stripe: 'M-4 -14L26 -32', width: 3, color: '#E5484D' },
  { cord: 'M2 -18h.1', width: 4 },
];

const INES: Character = {
  skinColor: '#DDB088',
  face: 'oval',
  eyeShape: 'upturned',
  eyeColor: '#E0A030',
  hair: WHIP_PONYTAIL,
  hairColor: '#39355A',
  browWidth: 4,
  build: 'slim',
  top: { color: COAT, sleeves: 'long', neckline: 'crew', gloveColor: '#45446A', cuffColor: BLUE },
  headTilt: 7,
  lean: 1,
  gesture: createArm(CLASPING_HAND, [-214, 228], -8),
  hasHandOnHip: true,
  rimColor: '#5AB8FF',
  facePoses: {
    calm: {
      mouth: 'smirk',
      lidDrop: [0.26, 0.2],
      irisScale: 0.88,
      brow: 'M-24 -22C-10 -28 12 -38 30 -32',
    },
    happy: { isFlushed: true, mouthScale: 1.1 },
    fierce: { mouth: 'shout', lidDrop: [0.34, 0], irisScale: 0.78, tilt: -12 },
    sad: { lidDrop: [0.14, 0.42], isFlushed: true, tilt: -15 },
    surprised: { irisScale: 0.6, hasSweat: true, mouthScale: 1.2, tilt: -4 },
  },
  layers: {
    ...createLayers([
      [OPEN_FRONT, BLACK],
      [BELT, BLUE, STEEL],
      [HIGH_COLLAR, COAT, BLUE],
      [TAILORING, BLUE],
    ]),
    prop: drawParts(STOPWATCH, STEEL),
  },
};

const POSES: BodyPoses = {
  happy: { hasHandOnHip: false, nearGesture: createArm(RESTING_HAND, [-30, 290], 48) },
  fierce: { lean: -4, gesture: createArm(CLASPING_HAND, [-130, 250], 12) },
  sad: { lean: -3, gesture: 'crossed', hasHandOnHip: false },
  surprised: { lean: 4, hasHandOnHip: false, nearGesture: 'palm' },
};

export default function drawInes(expression: Expression): Drawing {
  return drawPosedCharacter(INES, POSES, expression);
}
