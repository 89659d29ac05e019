import { createEllipse, createStar } from '../../paths';
import { CHARCOAL, GOLD, IVORY, STEEL } from '../item';
import { NECKLACE_CORD } from '../wardrobe/neckwear';
import type { Gear } from './gearTypes';

/** Each world's reward for finishing its story, by world id. */
export const KEEPSAKES: ReadonlyMap<string, Gear> = new Map(
  Object.entries<Gear>({
    'beacon-city': {
      id: 'night-desk-headset',
      name: 'Night desk headset',
      slot: 'ear',
      color: '#F8CE3E',
      accent: CHARCOAL,
      parts: [
        { cord: 'M82 40Q70 84 26 88M92 6L102 -44', width: 3.5, color: STEEL },
        {
          shape: createEllipse(84, 26, 19, 27),
          trim: createEllipse(87, 26, 8, 13),
          finish: 'metal',
        },
        { cord: 'M22 88L30 87', width: 10, color: CHARCOAL },
      ],
    },
    inkbound: {
      id: 'small-grey-book',
      name: 'Small grey book',
      slot: 'companion',
      color: '#9494AC',
      accent: GOLD,
      parts: [
        { glow: [28, -86, 74, 84], color: '#B69BFF' },
        { shape: 'M20 -44L16 -10L26 -18L32 -6L36 -42Z', color: '#E2485A' },
        { shape: 'M4 -128L66 -120L72 -110L58 -36L-2 -44L-10 -52Z', color: IVORY },
        {
          shape: 'M2 -134L64 -122L50 -44L-12 -54Z',
          shadow: 'M2 -134L12 -132L-2 -52L-12 -54Z',
          trim: 'M22 -104C26 -120 50 -112 42 -98Q30 -92 29 -82M27 -70L27 -69',
        },
      ],
    },
    'iron-front': {
      id: 'guards-whistle',
      name: 'Guard’s whistle',
      slot: 'neck',
      color: '#D4DCEC',
      parts: [
        { cord: NECKLACE_CORD, width: 4, color: '#BE3A3A' },
        {
          shape: 'M-4 250C22 246 30 280 8 290L6 322L-16 322L-18 268Q-16 254 -4 250Z',
          shadow: 'M-12 290L2 290L2 300L-12 300Z',
          highlights: 'M-8 258Q-14 268 -11 284',
          finish: 'metal',
        },
      ],
    },
    'lantern-road': {
      id: 'red-paper-lantern',
      name: 'Red paper lantern',
      slot: 'companion',
      color: '#EE4444',
      parts: [
        { glow: [30, -88, 84, 90], color: '#FF9A4A' },
        {
          shape: createEllipse(30, -88, 36, 42),
          lines: 'M0 -110Q30 -102 60 -110M-6 -90Q30 -80 66 -90M-1 -70Q30 -60 61 -70',
        },
        { glow: [28, -86, 30, 36], color: '#FFF0A0' },
        {
          cord: 'M16 -130L44 -130M16 -46L44 -46M30 -44L30 -18M22 -134Q30 -156 38 -134',
          width: 5,
          color: GOLD,
        },
      ],
    },
    riftfall: {
      id: 'muttering-hinge',
      name: 'Muttering hinge',
      slot: 'neck',
      color: '#C4703E',
      parts: [
        { glow: [-2, 288, 64, 68], color: '#5AB8FF' },
        { cord: NECKLACE_CORD, width: 2.5, color: STEEL },
        {
          shape:
            'M-30 264L-8 264L-8 250L4 250L4 264L26 264L26 312L4 312L4 322L-8 322L-8 312L-30 312Z',
          shadow: [-19, 15]
            .map((x) => createEllipse(x, 276, 4) + createEllipse(x, 300, 4))
            .join(''),
          lines: 'M-8 262L-8 288L-8 314M4 262L4 288L4 314M-9 280L-2 281L5 280M-9 296L-2 297L5 296',
          finish: 'metal',
        },
      ],
    },
    'starforge-arena': {
      id: 'little-green-sun',
      name: 'Little green sun',
      slot: 'companion',
      color: '#8CF07A',
      parts: [
        { glow: [28, -86, 88, 88] },
        { patch: createStar(28, -86, 56, 32, 12), color: '#DFFFB8' },
        { shape: createEllipse(28, -86, 30), highlights: 'M6 -88Q8 -108 28 -109', finish: 'metal' },
      ],
    },
    'thousand-tides': {
      id: 'enormous-hat',
      name: 'Enormous hat',
      slot: 'head',
      color: '#2A4C6E',
      accent: GOLD,
      parts: [
        {
          shape:
            'M60 -150C80 -220 150 -236 204 -204L182 -200L206 -178L178 -180L190 -154L164 -162L162 -134Q110 -150 84 -120Z',
          lines: 'M80 -144Q120 -206 182 -200',
          color: '#F26A5E',
        },
        {
          shape:
            'M-160 -70C-130 -96 -112 -150 -70 -166Q-36 -176 -10 -200Q24 -176 70 -168C120 -154 140 -96 178 -62C140 -40 100 -52 60 -58Q16 -62 -12 -46Q-40 -62 -76 -60C-110 -56 -136 -52 -160 -70Z',
          shadow:
            'M-10 -200Q24 -176 70 -168C120 -154 140 -96 178 -62C140 -40 100 -52 60 -58Q16 -62 -12 -46Q90 -84 60 -140Z',
          trim: 'M-150 -70C-124 -96 -106 -146 -68 -159Q-36 -168 -10 -191Q24 -169 68 -161C114 -148 134 -94 167 -63',
          finish: 'graded',
        },
        {
          stripe:
            'M-10 -142V-86M-26 -128H6M-38 -108Q-32 -86 -10 -84Q14 -86 20 -108M-10 -144a6 6 0 1 1 .1 0',
          width: 5,
          color: IVORY,
        },
      ],
    },
    'uncharted-wilds': {
      id: 'hillock-hatchling',
      name: 'Hillock hatchling',
      slot: 'companion',
      color: '#62B850',
      parts: [
        {
          shape:
            'M-22 -20L-24 4L-6 4L-2 -10L26 -10L28 8L46 8L46 -20ZM-20 -40C-34 -66 -66 -52 -60 -30C-56 -14 -34 -14 -18 -18Z',
          lines: 'M-56 -28Q-48 -22 -40 -27',
          color: '#C9AE86',
        },
        {
          shape:
            'M-30 -16C-32 -84 54 -90 58 -14L46 -8L36 -16L24 -6L12 -15L0 -6L-12 -15ZM12 -68L12 -84C-8 -82 -12 -98 -8 -104Q10 -104 13 -88Q20 -108 38 -104C38 -90 26 -84 15 -84L15 -68Z',
          shadow: 'M36 -62Q56 -46 58 -14L46 -8L36 -16L24 -6Q44 -34 36 -62Z',
        },
        { stripe: 'M-4 -48h.1M18 -38h.1M-14 -30h.1M24 -56h.1', width: 6, color: '#FFF0A0' },
        { patch: createEllipse(-44, -40, 3.5, 4.5), color: CHARCOAL },
      ],
    },
    'veiled-peaks': {
      id: 'persimmon-sprig',
      name: 'Persimmon sprig',
      slot: 'ear',
      color: '#F8842E',
      parts: [
        {
          shape:
            'M86 0C80 -26 92 -46 110 -54C116 -32 106 -12 86 0ZM90 2C106 -16 128 -18 142 -10C128 6 108 10 90 2Z',
          lines: 'M88 -2Q98 -26 108 -48M94 1Q116 -6 136 -9',
          color: '#58A454',
        },
        { shape: createEllipse(94, 20, 20, 17), highlights: 'M80 24Q78 14 86 10', finish: 'metal' },
        { shape: createStar(94, 5, 11, 5), color: '#3E7A44' },
      ],
    },
  }),
);
