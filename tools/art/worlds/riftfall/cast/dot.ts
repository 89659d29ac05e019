import {
  applyTransform,
  createLayers,
  CROWBAR,
  drawParts,
  FIST,
  OPEN_HAND,
  POCKETS,
  RAISED_ARMS,
  SCARF,
  STEEL,
  type Character,
  type Drawing,
  type HairStyle,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';

const NAVY = '#38466E';

const BLUNT_BOB: HairStyle = {
  label: 'Blunt bob',
  back: [
    {
      kind: 'inner',
      shape: 'M-96 0L-96 90Q10 112 112 88L110 0Z',
      strands: 'M-56 98L-60 84L-60 70',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-70 90L-92 88L-96 70L-100 86L-110 82C-116 40 -112 0 -106 -34C-96 -108 -40 -146 32 -126C84 -130 118 -84 120 -26C122 14 128 50 124 84L108 90L104 68L100 92L64 94C74 44 68 -24 34 -74C24 -52 0 -38 -26 -34Q-12 -44 -6 -56C-24 -38 -50 -24 -74 -18C-82 20 -80 60 -70 90Z',
      strands:
        'M34 -74Q36 -102 32 -126M-6 -56Q16 -74 26 -100M-74 -18C-64 -66 -20 -102 24 -108M-96 70C-104 -20 -76 -100 0 -120M104 68C108 0 96 -82 48 -110M82 92C90 30 82 -44 44 -92',
      shadow:
        'M62 10L78 50L86 14L100 50L112 8L140 30L140 100L60 100ZM-120 40L-102 54L-96 28L-86 50L-76 20L-60 100L-120 100Z',
      highlights:
        'M-88 -44Q-74 -88 -36 -106M-52 -52Q-30 -80 0 -90M-64 -60Q-46 -88 -20 -100M56 -90Q76 -70 84 -40',
      flyaways: 'M30 -126Q14 -148 -12 -146M100 -84Q128 -56 130 -14',
    },
  ],
};

const THERMOS: Part[] = [
  {
    shape: 'M-27 -84Q0 -92 25 -84L25 76Q0 86 -27 76L-27 -48L-21 -58L-27 -68Z',
    shadow: 'M-27 -84L-12 -87L-10 -58L-12 80L-27 76Z',
    highlights: 'M15 -80L15 -60L15 -40',
    lines: 'M-22 -58L-12 -60L-6 -68',
    color: '#4E9478',
  },
  {
    shape: 'M-22 -122Q0 -128 20 -122L26 -84Q0 -76 -28 -84Z',
    lines: 'M-26 -94Q0 -86 24 -94',
    finish: 'metal',
    color: STEEL,
  },
];

const DOT: Character = {
  age: 'elder',
  skinColor: '#F6D8C2',
  face: 'round',
  nose: 'straight',
  eyeShape: 'narrow',
  eyeColor: '#7FA892',
  hair: BLUNT_BOB,
  hairColor: '#B9BCCB',
  browWidth: 5,
  build: 'sturdy',
  top: { color: NAVY, sleeves: 'long', neckline: 'crew' },
  headTilt: -2,
  gesture: 'shoulder',
  nearGesture: 'grip',
  rimColor: '#5AB8FF',
  facePoses: {
    calm: { mouth: 'smirk', lidDrop: [0.12, 0.16], irisScale: 0.86 },
    happy: { mouth: 'grin', mouthScale: 1.25, tilt: 7 },
    fierce: { mouth: 'snarl', mouthScale: 1.15 },
    sad: { lidDrop: [0.24, 0.44] },
    surprised: { lidDrop: [-0.45, -0.45], mouthScale: 1.2, tilt: 5 },
  },
  layers: {
    ...createLayers([
      [POCKETS, NAVY, STEEL],
      [SCARF, '#DDA63A'],
    ]),
    prop: applyTransform('translate(0 -60) scale(1.1)', drawParts(CROWBAR, STEEL)),
    nearProp: drawParts(THERMOS, STEEL),
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: { ...RAISED_ARMS.grip, position: [-156, 230], angle: -2 } },
  fierce: {
    lean: -4,
    nearGesture: createArm(FIST, [-110, 262], 8),
    gesture: { ...RAISED_ARMS.shoulder, position: [-92, 250], angle: -10 },
    layers: { nearProp: null },
  },
  sad: { nearGesture: { ...RAISED_ARMS.grip, position: [-140, 370], angle: 4 } },
  surprised: { nearGesture: createArm(OPEN_HAND, [-140, 290], -14), layers: { nearProp: null } },
};

export default function drawDot(expression: Expression): Drawing {
  return drawPosedCharacter(DOT, POSES, expression);
}
