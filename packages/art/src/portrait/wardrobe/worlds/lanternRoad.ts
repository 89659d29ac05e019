import { createEllipse } from '../../../paths';
import { CHARCOAL, GOLD, IVORY, type Item, type Part } from '../../item';
import { LAMELLAR, LAMELLAR_SHOULDERS } from '../armor';
import { WRAP_COLLAR } from '../collars';
import { OPEN_FRONT, SASH } from '../garments';
import { BILLOWING_CAPE, CAPELET, JACKET_BANDS, WINGED_SURCOAT } from '../mantles';
import type { Wardrobe } from '../wardrobeTypes';

const CRIMSON = '#C42E48';
const INDIGO = '#3A3C68';

const BROOM: Part[] = [
  { cord: 'M0 220L0 -200', width: 11, color: '#B8B060' },
  {
    shape:
      'M-11 -180C-18 -220 -44 -270 -52 -326L-34 -308L-30 -340L-14 -316L-2 -346L10 -316L28 -338L30 -306L48 -322C42 -270 18 -220 11 -180Z',
    shadow: 'M28 -338L30 -306L48 -322C42 -270 18 -220 11 -180L2 -180Z',
    lines: 'M-6 -210Q-16 -260 -32 -306M0 -220Q-4 -270 -13 -314M4 -214Q10 -266 10 -314',
    color: '#DDB468',
  },
  { cord: 'M-13 -192L13 -192M-16 -206L16 -206', width: 5, color: CRIMSON },
];

const SWORD_HILT: Part[] = [
  { shape: 'M-11 -58L11 -58L11 88Q0 96 -11 88Z', trim: 'M-7 44L7 56L-7 68L7 80', color: CHARCOAL },
  {
    shape: 'M-32 -64Q0 -78 32 -64Q0 -48 -32 -64ZM-11 -68L-11 -86L11 -86L11 -68Z',
    finish: 'metal',
    color: GOLD,
  },
];

const WAYSIDE_SWORD: Part[] = [
  {
    shape: 'M-11 -80C-14 -200 -10 -320 10 -410L28 -440C14 -320 8 -200 10 -80Z',
    shadow: 'M2 -80C0 -200 6 -320 28 -440C14 -320 8 -200 10 -80Z',
    finish: 'metal',
    color: '#DCE4F2',
  },
  ...SWORD_HILT,
];

const DAYBREAK_SWORD: Part[] = [
  { glow: [-4, -290, 76, 230], color: '#FF9A4A' },
  {
    patch:
      'M-14 -90C-50 -130 -26 -170 -48 -214Q-32 -206 -28 -194C-44 -260 -20 -290 -40 -344Q-24 -334 -20 -322C-24 -400 0 -450 34 -514C24 -450 44 -420 30 -370L44 -384C46 -330 22 -300 32 -250L42 -262C44 -200 24 -150 14 -90Z',
    color: '#FFB04A',
    opacity: 0.85,
  },
  {
    shape: 'M-13 -80C-18 -220 -12 -350 8 -450L30 -486C18 -350 10 -220 12 -80Z',
    trim: 'M6 -90C4 -220 10 -340 22 -450',
    color: '#FFF8DC',
  },
  ...SWORD_HILT,
];

const BLOSSOM_PRINT: Item = {
  pattern: [
    {
      motif: 'M0 0Q-12 -16 0 -15Q12 -16 0 0Q20 -8 15 4Q12 16 0 0Q4 20 -7 14Q-20 6 0 0Z',
      along: 'M-88 214L-92 290L-78 380M122 200L102 290L96 380',
      spacing: 52,
    },
  ],
};

export const LANTERN_ROAD: Wardrobe = {
  accent: '#FF8E86',
  flameColor: '#D81E4C',
  outfits: [
    {
      name: 'Sweeper’s wrap',
      top: { color: '#74809E', sleeves: 'short', neckline: 'v' },
      items: [[WRAP_COLLAR, '#D8D4CC']],
      upgrades: [
        [SASH, CRIMSON],
        [CAPELET, '#C9A662'],
      ],
      prop: BROOM,
    },
    {
      name: 'Wayfarer’s jacket',
      top: { color: CRIMSON, sleeves: 'long', neckline: 'v', cuffColor: INDIGO },
      items: [
        [BLOSSOM_PRINT, '#FFD2D2'],
        [OPEN_FRONT, INDIGO],
        [WRAP_COLLAR, IVORY],
        [JACKET_BANDS, CHARCOAL],
      ],
      upgrades: [[LAMELLAR_SHOULDERS, INDIGO, IVORY]],
      prop: WAYSIDE_SWORD,
      propGesture: 'shoulder',
    },
    {
      name: 'Daybreak armour',
      top: { color: INDIGO, sleeves: 'long', neckline: 'v', cuffColor: CRIMSON },
      items: [
        [WRAP_COLLAR, IVORY, CRIMSON],
        [LAMELLAR, CRIMSON, GOLD],
        [SASH, IVORY, CRIMSON],
        [LAMELLAR_SHOULDERS, CRIMSON, GOLD],
      ],
      upgrades: [
        [BILLOWING_CAPE, INDIGO, GOLD],
        [WINGED_SURCOAT, IVORY, GOLD],
      ],
      prop: DAYBREAK_SWORD,
      propGesture: 'shoulder',
    },
  ],
  halo: [
    { glow: [14, -44, 260, 240], color: '#FFB04A' },
    { patch: createEllipse(14, -44, 176), color: '#FFE2A0' },
    { stripe: createEllipse(14, -44, 194), width: 4, color: '#FFE2A0' },
  ],
};
