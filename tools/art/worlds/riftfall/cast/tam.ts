import {
  createEllipse,
  createLayers,
  drawParts,
  FIST,
  IVORY,
  OPEN_HAND,
  RAISED_ARMS,
  STEEL,
  WOOD,
  WRAP_COLLAR,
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
import { CUPPED_HAND } from '../../../parts/castHands';

const SKIN = '#E0A878';
const RED = '#D8403C';
const INDIGO = '#34508E';
const WHISKERS = '#F7F4F0';

const HEAD_CLOTH: Item = {
  hat: [
    {
      shape:
        'M96 -56C106 -98 136 -116 168 -112C164 -82 140 -58 108 -48C140 -50 164 -30 170 -2C138 -2 110 -18 98 -40Z',
      shadow:
        'M104 -52Q140 -72 168 -112C164 -82 140 -58 108 -48ZM100 -44Q130 -16 170 -2C138 -2 110 -18 98 -40Z',
      lines: 'M108 -58Q124 -82 146 -96M112 -42Q134 -34 150 -18',
    },
    {
      shape:
        'M-84 -46Q-84 -66 -72 -82C-20 -100 50 -94 90 -72Q100 -52 98 -30C50 -62 -30 -70 -84 -46Z',
      shadow: 'M56 -86L90 -72Q100 -52 98 -30L62 -49Z',
      lines: 'M-76 -62Q-20 -84 40 -72M10 -82Q60 -74 94 -50',
    },
    {
      stripe: 'M-58 -76h.1M-36 -66h.1M-18 -84h.1M6 -68h.1M32 -83h.1M48 -62h.1M72 -70h.1',
      width: 6,
      color: IVORY,
    },
    { shape: createEllipse(100, -50, 14, 17), lines: 'M94 -62Q104 -52 98 -38' },
  ],
  skin: [
    { patch: 'M-44 -98Q-24 -112 2 -108Q-20 -104 -34 -95Z', color: '#FFFFFF', opacity: 0.8 },
    { glow: [44, 52, 30, 20], color: '#F0705A' },
    { glow: [-68, 52, 22, 18], color: '#F0705A' },
    { stripe: 'M-40 108Q-10 120 28 106', width: 2, color: '#8A4E36' },
  ],
};

const WALRUS_MOUSTACHE: Part[] = [
  { shape: 'M70 -22Q88 -34 104 -26L98 -20L112 -10L102 -6L108 6Q84 -6 72 14Z' },
  {
    shape:
      'M-20 56C4 48 26 58 36 74Q44 84 56 82C46 96 26 94 14 84L12 88Q-6 84 -19 72Q-30 84 -44 87L-45 83C-56 94 -72 94 -80 80Q-70 82 -64 72C-56 56 -38 50 -20 56Z',
    shadow: 'M-19 66Q10 80 52 86Q34 98 14 84L12 88Q-6 84 -19 72Z',
    lines: 'M-6 62Q10 68 16 84M-32 62Q-42 68 -46 82M14 62Q26 70 32 82',
  },
  {
    shape: 'M-26 34C-42 42 -40 60 -22 61C-4 62 2 48 -10 38',
    highlights: 'M-30 44Q-26 40 -20 42',
    color: '#DE9468',
  },
];

const SHOP_APRON: Part[] = [
  {
    shape:
      'M-70 246Q0 258 68 244C72 320 110 380 152 404L160 510L-146 510L-138 404C-96 380 -74 320 -70 246Z',
    shadow: 'M44 250L68 244C72 320 110 380 152 404L160 510L90 510Q96 400 44 250Z',
    finish: 'graded',
  },
  { cord: 'M-60 250L-38 146M58 248L70 138', width: 10 },
  { cord: 'M-138 408Q0 452 152 408', width: 9, color: RED },
  { patch: 'M-42 340L34 340Q32 372 8 382L10 390L-18 390L-16 382Q-40 372 -42 340Z', color: IVORY },
  {
    stripe: 'M-22 328q-9 -12 0 -22t0 -20M-4 328q-9 -12 0 -22t0 -26M14 328q-9 -12 0 -22t0 -20',
    width: 4.5,
    color: IVORY,
  },
];

const LADLE: Part[] = [
  { cord: 'M0 -50L0 -160Q0 -184 16 -196', width: 8 },
  { cord: 'M0 66L0 -70', width: 17, color: WOOD },
  {
    shape: 'M22 -190C-34 -170 -70 -246 -18 -282Z',
    highlights: 'M-28 -258Q-42 -232 -24 -206',
    finish: 'metal',
  },
  { shape: 'M22 -190C-4 -190 -36 -266 -18 -282C8 -286 44 -206 22 -190Z', color: '#76809E' },
  { cord: 'M4 -236Q14 -204 30 -198Q42 -186 36 -166T40 -136', width: 3.5, color: '#F8D878' },
];

const NOODLE_BOWL: Part[] = [
  {
    stripe: 'M-34 -84q-14 -18 0 -34t0 -34M0 -92q-14 -18 0 -34t0 -40',
    width: 7,
    opacity: 0.55,
    color: '#FFFFFF',
  },
  { cord: 'M-20 -60L-76 -112M-12 -62L-62 -120', width: 4, color: WOOD },
  {
    shape: 'M-70 -54C-56 -88 40 -90 56 -54Z',
    lines: 'M-52 -54Q-30 -82 4 -72M-34 -52Q-16 -72 10 -62',
    color: '#F8D878',
  },
  { shape: createEllipse(26, -64, 18, 13), color: IVORY },
  { patch: createEllipse(26, -64, 9, 7), color: '#F59A2A' },
  {
    shape: 'M-78 -58Q-8 -42 64 -58C60 -24 42 -4 20 2L20 12L-34 12L-34 2C-58 -4 -74 -24 -78 -58Z',
    shadow: 'M40 -53L64 -58C60 -24 42 -4 20 2L-10 2Q34 -14 40 -53Z',
    trim: 'M-72 -44Q-8 -28 58 -44',
  },
];

const TAM: Character = {
  age: 'elder',
  skinColor: SKIN,
  face: 'heavy',
  eyeShape: 'small',
  eyeColor: '#7A4A2A',
  hair: { label: 'Bald', front: [] },
  hairColor: WHISKERS,
  facialHair: { label: 'Chin tuft', shape: 'M-24 102L-4 102L-14 116Z' },
  browWidth: 1,
  build: 'stout',
  top: { color: IVORY, sleeves: 'short', neckline: 'v' },
  gesture: { ...RAISED_ARMS.grip, position: [-156, 300], angle: -7 },
  rimColor: '#5AB8FF',
  facePoses: {
    calm: { mouth: 'grin', mouthScale: 1.1, lidDrop: [0.1, 0.2] },
    happy: { mouthScale: 1.5, tilt: 5 },
    fierce: { mouth: 'shout', mouthScale: 1.3, isFlushed: true, tilt: -8 },
    sad: { hasTears: true, tilt: -11 },
    surprised: { mouthScale: 1.7, lidDrop: [-0.5, -0.5], hasSweat: true },
  },
  layers: {
    ...createLayers([[HEAD_CLOTH, RED]]),
    clothes: [drawThickNeck(SKIN, [WRAP_COLLAR, IVORY, INDIGO]), drawParts(SHOP_APRON, INDIGO)],
    prop: drawParts(LADLE, STEEL),
  },
};

const POSES: BodyPoses = {
  happy: {
    nearGesture: createArm(CUPPED_HAND, [-128, 320], -3),
    layers: { nearProp: drawParts(NOODLE_BOWL, RED, IVORY) },
  },
  fierce: {
    gesture: { ...RAISED_ARMS.grip, position: [-166, 200], angle: -1 },
    nearGesture: createArm(FIST, [-110, 262], 8),
  },
  sad: { gesture: { ...RAISED_ARMS.shoulder, position: [-60, 380], angle: -32 } },
  surprised: { lean: 2, nearGesture: createArm(OPEN_HAND, [-140, 256], -14) },
};

export default function drawTam(expression: Expression): Drawing {
  return drawPosedCharacter(TAM, POSES, expression, {
    face: [drawParts(WALRUS_MOUSTACHE, WHISKERS), drawBushyBrows(expression, WHISKERS, 17)],
  });
}
