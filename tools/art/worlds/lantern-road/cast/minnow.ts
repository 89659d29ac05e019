import {
  addMirror,
  createEllipse,
  createLayers,
  createSkinTones,
  drawGlow,
  drawParts,
  drawSkinPiece,
  placePath,
  repeatAlongPath,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
  type Piece,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { drawFlame } from '../../../parts/flames';
import { drawFlare } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';

const SKIN = '#E2AC7E';
const TEAL = '#2A9C9C';
const FOAM = '#D4F4EA';
const FISH = 'M-20 0Q-4 -15 12 -2L23 -10L20 0L23 10L12 2Q-4 15 -20 0Z';

const SPRIG_BOB: HairStyle = {
  label: 'Sprig bob',
  back: [
    {
      kind: 'inner',
      shape: 'M-98 0L-90 84Q10 104 108 82L110 0Z',
      strands: 'M-56 90L-60 80L-60 66',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M0 -130C-10 -156 -32 -166 -56 -160C-42 -188 -12 -184 2 -166C0 -192 14 -210 36 -214Q26 -192 26 -172C42 -188 66 -184 78 -164C50 -168 30 -156 22 -130Z',
      strands: 'M2 -166Q8 -150 10 -134M26 -172Q18 -154 14 -134',
    },
    {
      kind: 'locks',
      shape:
        'M-72 84Q-104 86 -120 66L-110 62C-122 -40 -84 -132 6 -132C96 -132 130 -44 122 56L134 62Q112 88 60 84C66 40 68 -10 60 -46L30 -44L26 -60L18 -44L-30 -44L-34 -56L-40 -43L-70 -38C-84 0 -84 50 -72 84Z',
      strands:
        'M26 -60Q24 -96 12 -126M-34 -56Q-26 -98 2 -126M60 -46Q56 -96 24 -126M-70 -38Q-60 -96 -10 -126M98 80Q112 -10 80 -84M-94 78Q-106 0 -84 -64',
      shineOffset: [2, -4],
    },
    { kind: 'piece', color: '#F0544C', shape: 'M-6 -144Q10 -150 28 -144L28 -128Q10 -122 -6 -128Z' },
  ],
};

const OVERSIZED_JACKET: Item = {
  clothes: [
    {
      shape:
        'M-40 132C-120 150 -160 180 -172 290L-176 420L-206 610L246 610L222 420L214 290C200 180 160 146 70 124L4 200Z',
      shadow: 'M150 160Q204 196 214 290L222 420L246 610L140 610Q150 400 150 160Z',
      lines: 'M-90 470Q-104 540 -108 600M90 470Q100 540 104 600',
      finish: 'graded',
    },
    {
      patch: repeatAlongPath(
        FISH,
        'M-108 226L-100 222M140 216L150 220M-150 500L-40 510M64 510L190 500M-90 556L-80 556M110 556L120 556',
        104,
        1.3,
      ),
      color: FOAM,
    },
    { cord: 'M-40 134Q-34 190 6 226M70 126Q56 190 0 232L-8 610', width: 22, color: '#F4E4C0' },
  ],
};

const SLEEVE: Part[] = [
  {
    shape: 'M46 -6Q90 -8 118 -44C156 0 156 84 122 116C84 128 46 100 36 50Z',
    shadow: 'M40 64Q100 104 146 50Q142 98 122 116C84 128 50 102 40 64Z',
    lines: 'M72 14Q100 10 122 -12',
  },
  { patch: placePath(FISH, [104, 48], -20, 1.1), color: FOAM },
  { shape: 'M46 -10Q64 -10 66 6Q68 50 50 82Q30 70 30 40Z', color: '#F4E4C0' },
];

const SMALL_HAND: Piece = {
  shape: 'M1 36C-1 24 8 20 18 18Q34 12 42 -4C48 -12 58 -6 56 4C54 28 34 46 10 44Z',
  lines: 'M10 30Q26 30 38 20M14 38Q32 36 44 26',
};

const CLAM_SHELL: Part[] = [
  {
    shape: 'M-56 -12C-48 18 -20 30 0 30C20 30 48 18 56 -12Z',
    lines: 'M-38 -4Q-28 16 -10 28M-14 0Q-10 16 -4 28M14 0Q10 16 4 28M38 -4Q28 16 10 28',
  },
  {
    shape: 'M-56 -12Q0 -34 56 -12Q50 0 38 -3Q28 6 14 1Q0 8 -14 1Q-28 6 -38 -3Q-50 0 -56 -12Z',
    color: '#FFE4E0',
  },
  { patch: createEllipse(0, -11, 34, 7), color: '#F0B040' },
];

const MINNOW: Character = {
  age: 'child',
  skinColor: SKIN,
  face: 'round',
  eyeShape: 'round',
  eyeColor: '#7A4630',
  hair: SPRIG_BOB,
  hairColor: '#38324C',
  browWidth: 12,
  build: 'small',
  top: { color: TEAL, sleeves: 'none', neckline: 'v' },
  lean: 0,
  rimColor: '#FF7A8A',
  facePoses: {
    calm: { mouthScale: 1.25, irisScale: 1.16, lidDrop: [-0.08, -0.08], tilt: 3 },
    happy: { isFlushed: true, mouthScale: 1.15, tilt: 7 },
    fierce: {
      mouth: 'frown',
      mouthScale: 1.3,
      isFlushed: true,
      irisScale: 1.05,
      lidDrop: [0.36, 0.04],
    },
    sad: { irisScale: 1.18, hasTears: true, mouth: 'sigh', tilt: -13 },
    surprised: { irisScale: 0.9, mouthScale: 1.2, tilt: -5 },
  },
  layers: {
    ...createLayers([[OVERSIZED_JACKET, TEAL]]),
    skin: drawGlow(-10, 104, 90, 50, '#FFD890', 0.6),
  },
};

const POSES: BodyPoses = {
  surprised: {
    layers: { face: [drawFlare(31, 20, 13, '#FFD890'), drawFlare(-48, 20, 11, '#FFD890')] },
  },
};

const LAMPS: Record<Expression, { y: number; flameScale: number }> = {
  calm: { y: 290, flameScale: 0.7 },
  happy: { y: 262, flameScale: 0.85 },
  fierce: { y: 276, flameScale: 1 },
  sad: { y: 312, flameScale: 0.4 },
  surprised: { y: 268, flameScale: 0.9 },
};

export default function drawMinnow(expression: Expression): Drawing {
  const { y, flameScale } = LAMPS[expression];
  return [
    drawAt(0, -62, 0, 1, drawPosedCharacter(MINNOW, POSES, expression)),
    drawAt(14, y, 0, 1, [
      addMirror(drawParts(SLEEVE, TEAL)),
      drawGlow(0, -36, 130 * flameScale, 130 * flameScale, '#FFC466'),
      drawParts(CLAM_SHELL, '#EAD8E4'),
      drawAt(0, -12, 0, flameScale, drawFlame('#FF9A3C')),
      addMirror(drawSkinPiece(SMALL_HAND, createSkinTones(SKIN))),
    ]),
  ];
}
