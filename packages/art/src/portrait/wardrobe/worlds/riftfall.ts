import { CHARCOAL, GOLD, IVORY, STEEL, type Part } from '../../item';
import { CHEST_JEWEL, PAULDRON, PAULDRONS } from '../armor';
import { HIGH_COLLAR, HOOD, LAPELS, SHIRT_COLLAR, STAND_COLLAR } from '../collars';
import { BELT, LANYARD, OPEN_FRONT, OPEN_VEST, REFLECTIVE_BANDS, SHIRT_FRONT } from '../garments';
import { BILLOWING_CAPE } from '../mantles';
import { TIE } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#5AB8FF';
const NAVY = '#34468E';
const MIDNIGHT = '#2A2F5C';

export const CROWBAR: Part[] = [
  {
    shape:
      'M-8 130L-8 -170C-8 -204 -40 -208 -56 -180L-66 -176C-62 -228 8 -232 8 -170L8 130L16 164L2 166Z',
    shadow: 'M2 -170L8 -170L8 130L2 130Z',
    highlights: 'M-3 -60L-3 -120L-3 -176',
    color: '#DC4A48',
  },
  {
    shape: 'M-58 -200L-46 -192Q-56 -182 -60 -164L-64 -174L-72 -168Q-70 -188 -58 -200Z',
    color: STEEL,
  },
];

const LATCH_HOOK: Part[] = [
  { glow: [-14, -340, 70, 100] },
  { cord: 'M0 220L0 -270', width: 12, color: CHARCOAL },
  {
    shape:
      'M-10 -262L-12 -320C-30 -340 -56 -330 -62 -296C-84 -346 -46 -384 -12 -366L0 -440L14 -360L12 -320L30 -306L12 -292L10 -262Z',
    shadow: 'M0 -440L14 -360L10 -262L1 -262Z',
    trim: 'M-8 -346C-30 -364 -58 -352 -64 -322',
    finish: 'metal',
    color: STEEL,
  },
  { cord: 'M-9 -258L9 -258M-8 -240L8 -240', width: 6 },
];

const THRESHOLD_GLAIVE: Part[] = [
  { glow: [-10, -380, 80, 150] },
  { cord: 'M0 220L0 -260', width: 13, color: MIDNIGHT },
  {
    shape: 'M-14 -270C-60 -310 -62 -420 14 -510C6 -460 14 -420 32 -390L18 -380L28 -340L14 -270Z',
    shadow: 'M14 -510C6 -460 14 -420 32 -390L18 -380L28 -340L14 -270L0 -270Q-22 -400 14 -510Z',
    highlights: 'M-22 -296C-48 -340 -42 -410 -6 -472',
    finish: 'metal',
    color: '#A8DCFF',
  },
  {
    shape: 'M0 -312L22 -290L46 -296L28 -262L10 -228L-10 -228L-28 -262L-46 -296L-22 -290Z',
    finish: 'metal',
    color: GOLD,
  },
  { patch: 'M-4 -268C-16 -286 16 -286 4 -268L8 -248L-8 -248Z', color: MIDNIGHT },
];

export const RIFTFALL: Wardrobe = {
  accent: ACCENT,
  flameColor: '#2F4BF0',
  outfits: [
    {
      name: 'Night-shift hoodie',
      top: { color: '#8490AC', sleeves: 'long', neckline: 'crew' },
      items: [[HOOD, '#8490AC']],
      upgrades: [
        [OPEN_VEST, '#F59A32'],
        [REFLECTIVE_BANDS, '#E8EEF6'],
        [LANYARD, ACCENT],
      ],
      prop: CROWBAR,
      propGesture: 'shoulder',
    },
    {
      name: 'Department suit',
      top: { color: NAVY, sleeves: 'long', neckline: 'crew', cuffColor: IVORY },
      items: [
        [SHIRT_FRONT, IVORY],
        [TIE, ACCENT],
        [SHIRT_COLLAR, IVORY],
        [LAPELS, NAVY],
      ],
      upgrades: [
        [BELT, CHARCOAL, STEEL],
        [PAULDRON, STEEL, ACCENT],
      ],
      prop: LATCH_HOOK,
    },
    {
      name: 'Warden’s longcoat',
      top: { color: MIDNIGHT, sleeves: 'long', neckline: 'crew', cuffColor: ACCENT },
      items: [
        [OPEN_FRONT, '#D5DEF0'],
        [BELT, CHARCOAL, STEEL],
        [STAND_COLLAR, '#D5DEF0'],
        [HIGH_COLLAR, NAVY, ACCENT],
      ],
      upgrades: [
        [BILLOWING_CAPE, '#E4EAF8', GOLD],
        [PAULDRONS, NAVY, GOLD],
        [CHEST_JEWEL, ACCENT],
      ],
      prop: THRESHOLD_GLAIVE,
      propGesture: 'shoulder',
    },
  ],
  halo: [
    {
      stripe:
        'M-160 120L-160 -90C-160 -310 188 -310 188 -90L188 120M-140 120L-140 -90C-140 -284 168 -284 168 -90L168 120M14 -276L30 -246L14 -216L-2 -246ZM-176 -90L-124 -90M152 -90L204 -90M-116 -214L-88 -184M144 -214L116 -184',
      width: 5,
    },
  ],
};
