import { createEllipse, createStar } from '../../../paths';
import { GOLD, IVORY, LEATHER, STEEL, type Part } from '../../item';
import { PAULDRONS, SHOULDER_SPIKES } from '../armor';
import { HIGH_COLLAR, SHIRT_COLLAR } from '../collars';
import { APRON, BELT, CHAIN, SASH, WAISTCOAT } from '../garments';
import { BILLOWING_CAPE, CAPE, CAPELET } from '../mantles';
import { CRAVAT, NECKERCHIEF, STOLE, TIE } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#B69BFF';
const VIOLET = '#5B3AA8';
const INK_BLUE = '#30285A';

const QUILL: Part[] = [
  {
    shape:
      'M0 -60C-34 -90 -44 -140 -38 -176L-26 -164L-36 -196C-30 -230 -12 -256 14 -274C14 -240 34 -210 32 -166L20 -156L30 -146C26 -110 16 -84 0 -60Z',
    shadow:
      'M14 -274C14 -240 34 -210 32 -166L20 -156L30 -146C26 -110 16 -84 0 -60Q-8 -180 14 -274Z',
    lines: 'M0 -56Q-8 -170 10 -256',
    color: IVORY,
  },
  { shape: 'M-4 -70L4 -70L5 60L0 88L-5 60Z', color: GOLD },
];

const FLOATING_BOOK: Part[] = [
  { glow: [16, -170, 96, 96] },
  { shape: 'M-62 -196L12 -170L98 -170L84 -108L6 -106L-64 -134Z', color: VIOLET },
  {
    shape: 'M-52 -212Q-10 -216 16 -184Q50 -204 90 -186L78 -120Q40 -132 6 -114Q-16 -140 -56 -144Z',
    shadow: 'M16 -184Q26 -190 36 -192L24 -122L6 -114Z',
    lines:
      'M16 -184L11 -150L6 -114M-42 -192Q-16 -192 2 -174M-44 -172Q-18 -172 0 -154M40 -176Q58 -180 76 -174M36 -156Q56 -160 72 -154',
    color: IVORY,
  },
  {
    patch: createStar(0, -246, 18, 5) + createStar(48, -232, 11, 3) + createStar(26, -288, 13, 4),
    color: IVORY,
  },
];

const NIB_STAFF: Part[] = [
  { glow: [0, -390, 80, 130] },
  { cord: 'M0 220L0 -290', width: 13, color: INK_BLUE },
  {
    shape:
      'M-18 -300C-16 -330 -30 -352 -44 -372C-24 -410 -8 -456 0 -504C8 -456 24 -410 44 -372C30 -352 16 -330 18 -300L24 -292L12 -268L-12 -268L-24 -292Z',
    shadow: 'M0 -504C8 -456 24 -410 44 -372C30 -352 16 -330 18 -300L0 -300Z',
    lines: 'M0 -500L0 -440L0 -384M-22 -298L0 -298L22 -298',
    highlights: 'M-32 -372Q-16 -406 -8 -440',
    finish: 'metal',
    color: GOLD,
  },
  { cord: 'M0 -372h.1', width: 22 },
  { stripe: 'M-30 -250C-80 -270 60 -310 56 -336M-24 -190C-60 -214 50 -236 36 -262', width: 4 },
];

export const INKBOUND: Wardrobe = {
  accent: ACCENT,
  flameColor: '#6428E6',
  outfits: [
    {
      name: 'Library shirt',
      top: { color: '#E4DAC8', sleeves: 'long', neckline: 'crew' },
      items: [
        [APRON, '#75628E'],
        [SHIRT_COLLAR, '#E4DAC8'],
      ],
      upgrades: [
        [BELT, LEATHER],
        [NECKERCHIEF, VIOLET],
      ],
      prop: QUILL,
      propGesture: 'shoulder',
    },
    {
      name: 'Binder’s waistcoat',
      top: { color: IVORY, sleeves: 'long', neckline: 'crew', cuffColor: INK_BLUE },
      items: [
        [WAISTCOAT, VIOLET, GOLD],
        [TIE, INK_BLUE],
        [SHIRT_COLLAR, IVORY],
      ],
      upgrades: [
        [CHAIN, STEEL],
        [CAPELET, INK_BLUE, ACCENT],
      ],
      prop: FLOATING_BOOK,
      propGesture: 'palm',
    },
    {
      name: 'Lexicon robes',
      top: {
        color: INK_BLUE,
        sleeves: 'long',
        sleeveColor: VIOLET,
        neckline: 'crew',
        cuffColor: GOLD,
      },
      items: [
        [SASH, VIOLET, GOLD],
        [CAPE, INK_BLUE, ACCENT],
        [HIGH_COLLAR, VIOLET, GOLD],
        [STOLE, IVORY, VIOLET],
        [CRAVAT, ACCENT],
      ],
      upgrades: [
        [BILLOWING_CAPE, INK_BLUE, GOLD],
        [SHOULDER_SPIKES, GOLD],
        [PAULDRONS, INK_BLUE, GOLD],
      ],
      prop: NIB_STAFF,
    },
  ],
  halo: [
    {
      stripe: `${createEllipse(14, -30, 212)}${createEllipse(14, -30, 176)}M14 -206L190 -30L14 146L-162 -30ZM-110 -154L138 -154L138 94L-110 94Z`,
      width: 4,
    },
    {
      motif: 'M-11 -13L11 -13L11 13L-11 13ZM-6 -5L6 -5M-6 3L6 3',
      along: 'M-180 -30C-180 -288 208 -288 208 -30Q208 40 166 92',
      spacing: 56,
    },
  ],
};
