import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  GOLD,
  IVORY,
  LEATHER,
  STEEL,
  WOOD,
} from '@tokkun/art';

import { placeParts, type FigurePart } from '../../../parts/figureParts';

export const UMBRELLA: FigurePart[] = [
  { cord: 'M0 -430L0 -474', width: 6, color: GOLD },
  { cord: 'M0 -70L0 72C0 116 -54 116 -54 76', width: 14, color: WOOD },
  {
    shape:
      'M-8 -62L-40 -88Q-30 -108 -31 -136C-34 -240 -16 -360 -5 -440L5 -440C18 -360 36 -240 32 -136Q32 -106 44 -86L22 -84L8 -62Z',
    lines: 'M-14 -72C-20 -160 20 -240 18 -330M22 -84Q10 -120 26 -190M-28 -190Q0 -290 4 -410',
    highlights: 'M-22 -220Q-16 -310 -4 -390',
    pattern: [{ cord: 'M-40 -152L40 -172', width: 11, color: '#E9D9A4' }],
    depth: 12,
    color: '#3FA562',
  },
];

export const MOTH: FigurePart[] = [
  { glow: [0, 0, 62, 56], color: '#FFE9A0' },
  { shape: 'M0 0C-34 -4 -38 24 -22 40Q-6 30 0 8Q6 30 22 40C38 24 34 -4 0 0Z', color: '#F7C9A8' },
  {
    shape: 'M0 -6C-14 -26 -36 -32 -50 -26C-48 0 -26 12 0 4C26 12 48 0 50 -26C36 -32 14 -26 0 -6Z',
    color: '#FFF2BC',
  },
  { stripe: 'M-28 -12h.1M28 -12h.1', width: 11, color: '#E8809A' },
  { cord: 'M-2 -14Q-4 -26 -12 -32M2 -14Q4 -26 12 -32', width: 1.5, color: IVORY },
  { shape: createEllipse(0, 2, 7, 18), color: IVORY },
];

export const HARPOON: FigurePart[] = [
  { cord: 'M0 -400L0 76', width: 17, color: WOOD },
  { stripe: 'M5 -400L5 76', width: 5, color: LEATHER },
  {
    shape:
      'M-8 -390L-5 -462L-36 -436C-32 -480 -16 -520 0 -552C16 -520 32 -480 36 -436L5 -462L8 -390Z',
    shadow: 'M0 -552C16 -520 32 -480 36 -436L5 -462L8 -390L0 -390Z',
    finish: 'metal',
    color: STEEL,
  },
  { cord: 'M-11 -394L11 -398M-11 -383L11 -387M-11 -372L11 -376', width: 7, color: '#E2C68C' },
];

export const LEDGER: FigurePart[] = [
  { shape: 'M-58 -84L-48 -96L72 -96L72 72L60 84Z', lines: 'M-46 -90L66 -90L66 72', color: IVORY },
  {
    shape: createRectangle(-64, -84, 124, 170, 6),
    pattern: [
      { shape: 'M-70 -90L-44 -90L-44 90L-70 90Z', color: '#7A2436' },
      { shape: 'M32 -86L62 -86L62 -56ZM32 88L62 88L62 58Z', color: GOLD },
      { stripe: createEllipse(8, -34, 24), width: 3, color: GOLD },
      { patch: 'M8 -52C24 -32 20 -20 8 -20C-4 -20 -8 -32 8 -52Z', color: GOLD },
    ],
    depth: 9,
    color: '#2F5C50',
  },
];

export const FRYING_PAN: FigurePart[] = [
  { cord: 'M0 -170L0 -40', width: 17, color: '#5B5F78' },
  { cord: 'M0 -66L0 58', width: 24, color: WOOD },
  { shape: createEllipse(0, -236, 84, 88), finish: 'metal', color: '#72778F' },
  {
    shape: createEllipse(0, -236, 72, 76),
    highlights: 'M18 -288Q48 -276 54 -244M-30 -206L0 -238L22 -262',
    pattern: [{ stripe: createEllipse(-3, -233, 56, 60), width: 2, color: CHARCOAL }],
    depth: 12,
    color: '#51546E',
  },
];

export const PIE: FigurePart[] = [
  {
    stripe: 'M-36 -84C-52 -104 -22 -116 -36 -140M4 -88C-12 -112 22 -124 6 -154',
    width: 6,
    opacity: 0.6,
    color: IVORY,
  },
  { shape: 'M-84 -30L56 -30L40 8L-68 8Z', finish: 'metal', color: STEEL },
  {
    shape: 'M-82 -32C-66 -86 38 -86 54 -32Z',
    lines: 'M-36 -62L-42 -54L-46 -46M-14 -66L-14 -56L-14 -46M8 -62L14 -54L18 -46',
    depth: 8,
    color: '#EDB25C',
  },
  {
    motif: 'M-10 0C-10 -12 10 -12 10 0C10 10 -10 10 -10 0Z',
    along: 'M-82 -30Q-14 -22 60 -30',
    spacing: 17,
    color: '#F3C878',
  },
];

const CARROT_LEAF =
  'M0 0L-4 -30L-20 -42L-8 -46L-22 -66L-8 -66L-12 -88L0 -82L6 -104L12 -80L24 -84L16 -62L28 -62L12 -44L22 -40L4 -30Z';

export const CARROT: FigurePart[] = [
  ...[-34, 30, -2].map((angle) =>
    placeParts([{ shape: CARROT_LEAF, depth: 5, color: '#62C455' }], [0, -100], angle),
  ),
  {
    shape: 'M-28 -88C-26 -114 26 -114 28 -88C28 -20 14 70 0 124C-14 70 -28 -20 -28 -88Z',
    lines: 'M-28 -78Q-14 -72 -2 -76M26 -62Q14 -56 4 -60M-14 58Q-6 62 2 60M10 80Q4 84 -2 82',
    depth: 9,
    color: '#FF922E',
  },
];

export const NOTEBOOK: FigurePart[] = [
  { shape: createRectangle(-84, -150, 168, 128, 6), color: LEATHER },
  {
    shape: 'M0 -144Q-36 -160 -76 -148L-76 -32Q-36 -42 0 -28Q36 -42 76 -32L76 -148Q36 -160 0 -144Z',
    lines:
      'M0 -146L0 -90L0 -28M14 -124L40 -128L64 -124M14 -106L40 -110L64 -106M14 -88L34 -92L52 -89',
    color: IVORY,
  },
  {
    shape:
      'M-64 -76Q-66 -96 -58 -102C-62 -120 -42 -120 -44 -106L-34 -106C-36 -120 -16 -120 -20 -102Q-12 -96 -14 -76Z',
    lines: 'M-52 -94Q-39 -84 -26 -94',
    color: '#7BCB62',
  },
];
