import {
  createLayers,
  createRectangle,
  drawParts,
  drawPiece,
  FACE_POSES,
  GOLD,
  LAPELS,
  OPEN_HAND,
  POINTING_HAND,
  PULLED_BACK,
  RAISED_ARMS,
  repeatAlongPath,
  SHIRT_FRONT,
  STEEL,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
  type Piece,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { drawFinEars } from '../parts/finEars';

const SKIN = '#C4DEB0';
const PURPLE = '#7A3CC8';
const BLACK = '#302C48';

const ROLLED_QUIFF: HairStyle = {
  label: 'Rolled quiff',
  front: [
    { ...PULLED_BACK, shineOffset: undefined },
    {
      kind: 'piece',
      color: '#D4D4E4',
      shape: 'M60 -22Q74 -48 98 -62Q88 -46 80 -34L102 -40Q82 -22 66 2Z',
    },
    {
      kind: 'locks',
      shape:
        'M54 -62C20 -74 -20 -56 -70 -54C-130 -50 -168 -84 -156 -128C-142 -174 -70 -176 -10 -156C40 -142 84 -126 94 -84Q74 -80 54 -62Z',
      strands:
        'M60 -76C-10 -100 -60 -62 -110 -76C-146 -92 -132 -136 -100 -130C-80 -124 -88 -98 -106 -104M76 -92C20 -124 -30 -96 -70 -96M70 -112Q0 -140 -64 -132',
      highlights:
        'M-142 -128Q-120 -162 -66 -156M-50 -150Q-10 -146 30 -132M-60 -114Q-20 -120 20 -112',
    },
  ],
};

const SPANGLES = repeatAlongPath(
  'M0 -9L2 -2L9 0L2 2L0 9L-2 2L-9 0L-2 -2Z',
  'M-128 210Q-140 330 -150 460M-98 280Q-80 380 -100 470M-56 400L-44 470M150 200Q180 320 190 460M118 240Q90 350 130 460M64 350L70 470',
  46,
);

const SHOWMAN_SUIT: Item = {
  clothes: [{ patch: SPANGLES, color: '#FFE8A0' }],
  necklace: [
    { cord: 'M-2 250h.1M-5 284h.1M-7 318h.1', width: 8, color: BLACK },
    {
      shape:
        'M2 172C-24 146 -62 130 -84 138Q-96 182 -80 226C-54 226 -20 208 2 192C26 208 66 224 92 220Q106 174 92 130C66 126 28 146 2 172Z',
      shadow:
        'M2 184Q-44 204 -85 206L-80 226C-54 226 -20 208 2 192C26 208 66 224 92 220L97 198Q50 202 2 184Z',
      lines: 'M-10 176Q-36 164 -60 164M16 176Q42 162 68 158',
      highlights: 'M-76 150Q-54 146 -34 156',
      color: '#FFC23D',
    },
    { shape: createRectangle(-13, 162, 32, 40, 10), color: '#F0A020' },
  ],
};

const CURLED_MOUSTACHE: Piece = {
  shape:
    'M-19 64C0 54 18 72 36 66C48 60 42 48 34 52C38 34 64 44 58 66C50 90 4 84 -19 72C-38 84 -78 88 -86 66C-90 46 -70 38 -66 52C-74 50 -76 62 -66 66C-52 70 -36 56 -19 64Z',
  highlights: 'M-6 66Q14 74 34 73M-32 67Q-48 74 -64 73',
};

const MICROPHONE: Part[] = [
  { cord: 'M0 60C0 130 -40 120 -24 240', width: 4, color: BLACK },
  { cord: 'M0 60L0 -70', width: 16, color: BLACK },
  { shape: createRectangle(-31, -160, 62, 92, 28), finish: 'metal' },
  {
    stripe:
      'M-24 -138h18M6 -138h18M-27 -125h21M6 -125h21M-27 -112h21M6 -112h21M-26 -99h20M6 -99h20',
    width: 4.5,
    color: BLACK,
  },
  { cord: 'M-36 -108Q-38 -62 0 -62Q38 -62 36 -108', width: 4, color: GOLD },
];

const HOB_HALLOO: Character = {
  age: 'elder',
  skinColor: SKIN,
  face: 'heavy',
  nose: 'straight',
  eyeShape: 'small',
  eyeColor: '#A060F0',
  hair: ROLLED_QUIFF,
  hairColor: '#38345A',
  browWidth: 9,
  facialHair: { label: 'Curled moustache', shape: 'M-30 66L-8 66L-19 70Z' },
  build: 'stout',
  top: {
    color: PURPLE,
    sleeves: 'long',
    neckline: 'crew',
    gloveColor: '#FAFAFF',
    cuffColor: '#FFC23D',
  },
  headTilt: 5,
  lean: 0,
  gesture: { ...RAISED_ARMS.grip, position: [-150, 290], angle: 4 },
  rimColor: '#FFC23D',
  facePoses: {
    calm: { mouth: 'grin', mouthScale: 1.4, lidDrop: [0.1, 0.1] },
    happy: { mouthScale: 1.7, isFlushed: true },
    fierce: { ...FACE_POSES.shouting, mouthScale: 1.5, tilt: -9 },
    sad: { mouth: 'sigh', hasTears: true, mouthScale: 1.2, tilt: -14 },
    surprised: { lidDrop: [-0.7, -0.7], mouthScale: 2, hasSweat: true, tilt: 4 },
  },
  layers: {
    ...createLayers([
      [SHIRT_FRONT, '#FAFAFF'],
      [LAPELS, BLACK, GOLD],
      [SHOWMAN_SUIT, PURPLE],
    ]),
    face: [drawFinEars(SKIN), drawAt(-3, 10, 0, 0.84, drawPiece(CURLED_MOUSTACHE, BLACK))],
    prop: drawParts(MICROPHONE, STEEL),
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: createArm(OPEN_HAND, [-136, 220], -20) },
  fierce: {
    lean: -3,
    gesture: { ...RAISED_ARMS.grip, position: [-140, 250], angle: 8 },
    nearGesture: createArm(POINTING_HAND, [-150, 170], -12),
  },
  sad: {
    gesture: { ...RAISED_ARMS.grip, position: [-130, 400], angle: 12 },
    nearGesture: createArm(RESTING_HAND, [-50, 320], 40),
  },
  surprised: { nearGesture: createArm(RESTING_HAND, [-84, 150], 14) },
};

export default function drawHobHalloo(expression: Expression): Drawing {
  return drawPosedCharacter(HOB_HALLOO, POSES, expression);
}
