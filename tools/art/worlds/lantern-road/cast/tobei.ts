import {
  createEllipse,
  createLayers,
  drawParts,
  drawPiece,
  FACE_POSES,
  fillPath,
  INK,
  IVORY,
  OPEN_HAND,
  placeOnEyes,
  POINTING_HAND,
  RAISED_ARMS,
  taperLines,
  WRAP_COLLAR,
  type Character,
  type Drawing,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLantern } from '../parts/props';

const OCHRE = '#CE9438';
const SHAWL = '#7C8A6C';
const WHISKERS = '#F7F4F0';

const PILGRIM_ROBE: Item = {
  nape: [
    {
      shape: 'M-160 230C-150 120 -60 80 60 80C150 80 196 130 204 220Z',
      shadow: 'M-76 150Q-30 84 84 100L100 170Z',
      lines: 'M120 100Q150 120 156 170',
      color: SHAWL,
    },
  ],
  clothes: [
    {
      shape:
        'M-44 130C-110 140 -160 170 -172 290L-150 276L-142 304L-120 280L-104 298L-88 262L-70 270Q-48 200 -44 130ZM82 118C130 96 176 110 192 160Q216 220 222 290L196 274L184 306L158 278L138 300L118 264L92 274Q76 200 82 118Z',
      shadow: 'M170 122Q212 190 222 290L196 274L184 306Q192 200 170 122Z',
      lines: 'M-96 176Q-116 220 -120 280M128 150Q152 210 158 278',
      color: SHAWL,
    },
    { shape: 'M22 352L90 346L94 404L26 410Z', color: '#5C7C9A' },
    { shape: 'M-78 318L-36 324L-42 362L-82 356Z', color: '#B0543C' },
    {
      stripe:
        'M36 344v12M56 343v12M76 341v12M40 402v12M60 401v12M80 399v12M15 370h16M16 390h16M-66 314v11M-50 316v11M-70 352v11M-54 355v11',
      width: 2.4,
      color: IVORY,
    },
    {
      motif: 'M-11 0C-11 -14 11 -14 11 0C11 14 -11 14 -11 0Z',
      along: 'M-44 160C-60 330 70 340 80 150',
      spacing: 22,
      color: '#8A3E2C',
    },
  ],
  skin: [
    { glow: [70, -84, 70, 60], color: '#FFB060' },
    { patch: 'M20 -102Q52 -100 70 -76Q48 -92 20 -96Z', color: '#FFF0D0', opacity: 0.85 },
    {
      stripe: 'M-46 -78h2M-32 -90h.1M-54 -64h.1M52 -56h1',
      width: 6,
      opacity: 0.3,
      color: '#5A2E1C',
    },
    {
      stripe: 'M52 52Q38 64 38 84M-68 52Q-58 60 -57 76M-30 -63Q-8 -69 14 -64',
      width: 1.8,
      opacity: 0.6,
      color: '#5A2E1C',
    },
  ],
};

const BAMBOO_POLE: Part[] = [
  { shape: createLimb('0 230 18 0 0 18 2 -250 16 52 -440 13 190 -538 10 372 -520 6') },
  {
    cord: 'M-9 110h18M-10 -90h18M-9 -180h17M-4 -272l16 2M13 -360l14 4M46 -443l12 7M110 -503l7 9M189 -543l2 10M280 -541v8',
    width: 2.5,
    color: '#DCD890',
  },
];

const TOBEI: Character = {
  age: 'elder',
  skinColor: '#B98056',
  face: 'gaunt',
  nose: 'broad',
  eyeShape: 'hooded',
  eyeColor: INK,
  hair: { label: 'Bald', front: [] },
  hairColor: WHISKERS,
  browWidth: 1,
  facialHair: {
    label: 'Wisp',
    shape:
      'M-36 102Q-18 108 2 101C6 130 -14 150 -12 172Q-10 190 -30 206Q-24 186 -32 170L-38 180C-48 150 -42 126 -36 102Z',
    lines: 'M-26 112Q-32 140 -30 168M-12 112Q-16 136 -22 156',
  },
  build: 'lanky',
  top: { color: OCHRE, sleeves: 'long', neckline: 'v' },
  headTilt: -7,
  lean: 0,
  gesture: { ...RAISED_ARMS.grip, position: [-228, 290], angle: 5 },
  facePoses: {
    calm: { closedEyes: 'resting', mouthScale: 1.7, tilt: 2 },
    happy: { mouthScale: 1.3, tilt: 14, isFlushed: true },
    fierce: { closedEyes: 'resting', mouth: 'shout', tilt: 5 },
    sad: { closedEyes: 'resting', mouthScale: 1.4, tilt: -6 },
    surprised: { closedEyes: 'resting', mouthScale: 1.4, hasSweat: true, tilt: 10 },
  },
  layers: {
    ...createLayers([
      [WRAP_COLLAR, '#EAD8AE'],
      [PILGRIM_ROBE, OCHRE],
    ]),
    prop: [
      [96, 76].map((radius) => fillPath(createEllipse(372, -421, radius), '#FFA050', 0.16)),
      drawParts(BAMBOO_POLE, '#A8B058'),
      drawAt(372, -498, 0, 1.6, drawLantern()),
    ],
  },
};

const POSES: BodyPoses = {
  happy: { nearGesture: createArm(POINTING_HAND, [-190, 270], -12) },
  fierce: { nearGesture: createArm(OPEN_HAND, [-170, 240], -6) },
  sad: { nearGesture: createArm(RESTING_HAND, [-20, 310], 46) },
  surprised: { nearGesture: createArm(OPEN_HAND, [-170, 200], -10) },
};

export default function drawTobei(expression: Expression): Drawing {
  const trailingBrows = placeOnEyes(
    taperLines(`${FACE_POSES[expression].brow}Q58 -22 66 46`, 13, 0.7),
  );
  return drawPosedCharacter(TOBEI, POSES, expression, {
    face: drawPiece({ shape: trailingBrows }, WHISKERS),
  });
}
