import {
  createEllipse,
  createLayers,
  drawParts,
  FACIAL_HAIR,
  FIST,
  GLASSES,
  GOLD,
  INK,
  IVORY,
  placeOnEyes,
  POINTING_HAND,
  SHAVED_SIDES,
  type Character,
  type Drawing,
  type HairStyle,
  type Item,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { createArm, drawPosedCharacter, type BodyPoses } from '../../../parts/acting';
import { RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';

const TEAL = '#23908E';
const YELLOW = '#FFD650';
const BABY_SKIN = '#A06A46';

const SLEPT_ON_TWISTS: HairStyle = {
  label: 'Slept-on twists',
  front: [
    SHAVED_SIDES,
    {
      kind: 'locs',
      isShaded: true,
      width: 21,
      lines:
        'M-60 -80Q-84 -86 -100 -76M-44 -100Q-66 -118 -84 -120M-14 -108Q-24 -136 -38 -148M20 -110Q24 -136 18 -156M50 -102Q66 -128 82 -136M74 -80Q100 -92 116 -86M-50 -96L70 -96',
    },
    {
      kind: 'locs',
      width: 20,
      lines:
        'M-52 -86Q-74 -102 -94 -100M-28 -94Q-42 -124 -62 -136M0 -98Q0 -130 -10 -150M28 -98Q40 -126 52 -148M54 -90Q78 -110 102 -114M78 -62Q98 -68 114 -58',
    },
  ],
};

const NIGHTWEAR: Item = {
  pattern: [
    {
      stripe: 'M-80 150V510M70 150V510M112 150V510M-130 230H160M-130 300H160M-130 370H160',
      width: 9,
      opacity: 0.25,
      color: '#BFF5EA',
    },
    { shape: 'M-44 120L76 110L50 260L-6 370L-40 270Z', color: '#E4E8F8' },
    { stripe: 'M-22 170V310M0 170V340M22 170V300M44 150V260', width: 6, color: '#8EA4E0' },
  ],
  clothes: [
    {
      shape: 'M-26 120C-70 136 -92 190 -78 240Q-56 320 -4 384L14 350C-26 290 -40 200 -26 120Z',
      highlights: 'M-52 156Q-74 196 -62 244',
      color: '#9CDCD0',
    },
    {
      shape: 'M58 106C106 122 124 176 106 226C80 300 10 380 -40 430L-52 402C10 320 62 220 58 106Z',
      shadow: 'M84 120Q128 166 106 226C80 300 10 380 -40 430C40 330 112 220 84 120Z',
      color: '#9CDCD0',
    },
    { cord: 'M-88 424Q0 446 102 420', width: 16, color: '#9CDCD0' },
  ],
  skin: [
    {
      patch: placeOnEyes('M-16 12Q2 16 22 10Q16 26 0 24Q-12 22 -16 12Z'),
      color: '#3A1E40',
      opacity: 0.22,
    },
  ],
  hat: [
    { cord: 'M52 -76Q80 -68 97 -44', width: 8, color: '#B49CF0' },
    {
      shape:
        'M-80 -62C-88 -92 -56 -104 -16 -103C30 -106 66 -96 62 -70C58 -46 18 -46 -2 -58Q-16 -66 -28 -58C-46 -46 -74 -44 -80 -62Z',
      shadow: 'M48 -96Q66 -86 62 -70C58 -46 18 -46 -2 -58Q54 -54 48 -96Z',
      color: '#B49CF0',
    },
    {
      stripe:
        'M-66 -78Q-52 -66 -38 -80M8 -82Q26 -68 44 -80M-60 -73l-3 6M-51 -72v7M-43 -75l3 6M16 -77l-3 6M26 -75v7M36 -76l3 6',
      width: 2.6,
      color: '#3A2870',
    },
  ],
};

const BABY: Part[] = [
  { shape: createLimb('10 150 40 22 190 32 12 214 28') },
  {
    shape: 'M-44 20C-72 60 -72 130 -48 166C-20 194 36 184 50 146C62 100 56 50 36 16Z',
    shadow: 'M36 16C56 50 62 100 50 146Q34 184 -14 181C30 150 40 90 14 50L-52 40L-44 20Z',
  },
  { shape: createEllipse(-84, 62, 13), color: BABY_SKIN },
  { shape: createLimb('-22 58 32 -48 76 28 -70 68 24') },
  { shape: createEllipse(-40, -66, 18) + createEllipse(38, -74, 18) },
  { patch: createEllipse(-41, -68, 9) + createEllipse(39, -76, 9), color: '#F09A3C' },
  {
    shape: createEllipse(2, -18, 63, 59),
    shadow: 'M46 -60C82 -20 62 40 2 41C50 24 64 -16 46 -60Z',
  },
  {
    shape: 'M-46 -14C-46 -60 40 -66 44 -18C52 14 26 32 -2 32C-30 34 -52 16 -46 -14Z',
    color: BABY_SKIN,
  },
  { glow: [-30, 10, 15, 11], color: '#FF7A70' },
  { glow: [28, 6, 15, 11], color: '#FF7A70' },
  { stripe: 'M-4 -49C-16 -36 2 -28 4 -38', width: 4, color: INK },
  { shape: createEllipse(-1, 16, 13, 9), color: '#8FD0FF' },
  { cord: createEllipse(-1, 23, 6), width: 1.5, color: IVORY },
];

const SLEEPING_EYES: Part[] = [
  { stripe: 'M-33 -8Q-23 2 -13 -8M9 -10Q20 -1 30 -12', width: 3.4, color: INK },
  { stripe: 'M46 -126h16l-16 18h16M72 -168h22l-22 25h22', width: 4.5, color: '#BFE2FF' },
];

const WAKING_EYES: Part[] = [
  { shape: createEllipse(-22, -9, 11, 12) + createEllipse(19, -11, 11, 12), color: '#FFFFFF' },
  { stripe: 'M-23 -9v1M18 -11v1', width: 15, color: INK },
  { stripe: 'M-26 -12h.1M15 -14h.1', width: 5, color: '#FFFFFF' },
];

const OYELARAN: Character = {
  skinColor: '#855538',
  face: 'sharp',
  nose: 'broad',
  eyeShape: 'hooded',
  eyeColor: '#A8682E',
  hair: SLEPT_ON_TWISTS,
  hairColor: '#453850',
  glasses: { ...GLASSES.round, color: GOLD },
  facialHair: FACIAL_HAIR.stubble,
  build: 'slim',
  top: { color: TEAL, sleeves: 'long', neckline: 'crew', cuffColor: '#9CDCD0' },
  gesture: 'point',
  nearGesture: createArm(RESTING_HAND, [-146, 330], 22),
  rimColor: '#5AB8FF',
  facePoses: {
    calm: { lidDrop: [0.04, 0.04], mouthScale: 1.4, tilt: 3 },
    happy: { mouthScale: 1.25, tilt: 6 },
    fierce: { mouth: 'snarl', lidDrop: [0.1, -0.4], tilt: -6 },
    sad: { mouth: 'sigh', lidDrop: [0, 0.3], hasSweat: true, tilt: -13 },
    surprised: { lidDrop: [-0.9, -0.9], mouthScale: 1.3, tilt: -4 },
  },
  layers: createLayers([[NIGHTWEAR, TEAL]]),
};

const POSES: BodyPoses = {
  happy: { gesture: createArm(FIST, [-200, 226], -4) },
  fierce: { gesture: createArm(POINTING_HAND, [-76, 176], 16) },
  sad: { gesture: undefined, lean: -4 },
  surprised: { gesture: 'palm', lean: 1 },
};

export default function drawOyelaran(expression: Expression): Drawing {
  const babyEyes = expression === 'surprised' ? WAKING_EYES : SLEEPING_EYES;
  return drawPosedCharacter(OYELARAN, POSES, expression, {
    companion: drawAt(4, -6, -4, 1, drawParts([...BABY, ...babyEyes], YELLOW)),
  });
}
