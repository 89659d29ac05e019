import { CHARCOAL, GOLD, IVORY, STEEL, WOOD } from '../item';
import { PAULDRON_PARTS } from '../wardrobe/armor';
import { DRAGON_WHELP } from './companions';
import type { Gear } from './gearTypes';

/** In rising grandeur. */
export const VICTORY_GEAR: readonly Gear[] = [
  {
    id: 'cheek-plaster',
    name: 'Cheek plaster',
    slot: 'face',
    color: '#FFF1DC',
    parts: [
      { shape: 'M18 54L48 45Q55 50 52 58L22 67Q15 62 18 54Z', shadow: 'M28 51L39 48L43 61L32 64Z' },
    ],
  },
  {
    id: 'fang-earring',
    name: 'Fang earring',
    slot: 'ear',
    color: IVORY,
    parts: [
      {
        shape: 'M69 62L85 62C88 80 82 94 70 104C74 88 70 76 69 62Z',
        shadow: 'M79 62L85 62C88 80 82 94 70 104Q82 82 79 62Z',
      },
      { cord: 'M77 48h.1M73 61L81 61', width: 8, color: GOLD },
    ],
  },
  {
    id: 'studded-guard',
    name: 'Studded shoulder guard',
    slot: 'shoulder',
    color: '#96603A',
    parts: [
      ...PAULDRON_PARTS,
      {
        cord: 'M136 220h.1M158 223h.1M180 219h.1M200 211h.1M134 196h.1M127 172h.1',
        width: 7,
        color: STEEL,
      },
    ],
  },
  {
    id: 'war-paint',
    name: 'War paint',
    slot: 'face',
    color: '#F0384A',
    parts: [
      { patch: 'M8 45L62 39L60 49ZM-36 45L-78 40L-76 50Z' },
      { patch: 'M20 54L58 53L54 62ZM-44 54L-75 54L-71 63Z', color: '#FFFFFF' },
    ],
  },
  {
    id: 'claw-necklace',
    name: 'Claw necklace',
    slot: 'neck',
    color: IVORY,
    parts: [
      {
        motif: 'M-7 0L7 0Q8 20 -3 34Q-3 16 -7 0Z',
        along: 'M-36 196C-20 236 36 236 62 186',
        spacing: 21,
      },
      { cord: 'M-32 146C-54 250 66 254 68 138', width: 4, color: '#C8443C' },
    ],
  },
  {
    id: 'beast-mask',
    name: 'Beast mask',
    slot: 'head',
    color: IVORY,
    accent: '#E2384A',
    parts: [
      {
        shape:
          'M38 -104L46 -160L76 -124Q92 -122 104 -112L146 -128L130 -74C128 -44 96 -26 62 -16C42 -44 26 -76 38 -104Z',
        shadow: 'M146 -128L130 -74C128 -44 96 -26 62 -16Q118 -50 120 -84Z',
        trim: 'M50 -140L52 -116M130 -114L116 -98M86 -110L80 -92M44 -62L54 -52M108 -46L92 -44',
      },
      {
        patch:
          'M44 -88Q62 -86 68 -68Q50 -70 44 -88ZM116 -68Q98 -76 84 -62Q102 -56 116 -68ZM60 -32L74 -28L64 -20Z',
        color: CHARCOAL,
      },
    ],
  },
  {
    id: 'twin-blades',
    name: 'Twin blades',
    slot: 'back',
    color: '#9A2C44',
    accent: IVORY,
    parts: [
      {
        shape: 'M104 196L232 10L254 26L128 212ZM-72 200L-196 20L-218 36L-96 216Z',
        trim: 'M232 22L234 44L212 52L214 72L194 80M-196 32L-198 54L-177 61L-179 82L-158 89',
      },
      {
        cord: 'M166 84L212 116M-130 94L-176 126M232 10L253 25M-196 20L-217 35',
        width: 9,
        color: GOLD,
      },
    ],
  },
  {
    id: 'battle-visor',
    name: 'Battle visor',
    slot: 'face',
    color: '#4FE0F0',
    isEyewear: true,
    parts: [
      { patch: 'M-88 -2Q-16 -10 72 -4L64 36L6 44L-18 30L-36 44L-82 36Z', opacity: 0.4 },
      {
        stripe: 'M72 -4L64 36L6 44L-18 30L-36 44L-82 36L-88 -2M44 34L58 10',
        width: 2,
        color: '#DFFCFF',
      },
      { cord: 'M-88 -3Q-16 -11 72 -5L86 6', width: 4, color: STEEL },
    ],
  },
  {
    id: 'spiked-pauldron',
    name: 'Spiked pauldron',
    slot: 'shoulder',
    color: '#55506E',
    accent: '#F0485A',
    parts: [
      ...PAULDRON_PARTS,
      {
        shape:
          'M136 166L156 100L164 168Q150 176 136 166ZM170 176L222 128L194 194Q178 192 170 176ZM192 204L250 190L206 224Q194 218 192 204Z',
        shadow: 'M156 100L164 168L152 172ZM222 128L194 194L182 190ZM250 190L206 224L198 216Z',
        color: '#E4E8F4',
      },
    ],
  },
  {
    id: 'victory-banner',
    name: 'Victory banner',
    slot: 'back',
    color: '#6A44C4',
    accent: GOLD,
    parts: [
      { cord: 'M150 240L196 -226M186 -204L272 -196', width: 7, color: WOOD },
      {
        shape: 'M198 -200L268 -194C272 -120 252 -60 258 24L218 -6L176 18Z',
        shadow: 'M248 -196L268 -194C272 -120 252 -60 258 24L238 8C234 -70 254 -120 248 -196Z',
        trim: 'M200 -184L264 -178M184 -6L218 -24L254 2',
      },
      {
        stripe: 'M210 -146L242 -72M250 -142L202 -76M226 -84L246 -94M202 -96L220 -84',
        width: 5,
        color: IVORY,
      },
    ],
  },
  {
    id: 'ember-horns',
    name: 'Ember horns',
    slot: 'head',
    color: '#E2483E',
    parts: [
      {
        shape:
          'M44 -76C84 -96 96 -140 82 -196C136 -150 132 -84 72 -54Q50 -56 44 -76ZM-52 -78C-84 -98 -92 -140 -78 -190C-126 -146 -122 -86 -76 -58Q-58 -60 -52 -78Z',
        shadow: 'M82 -196C136 -150 132 -84 72 -54L60 -58C112 -90 116 -144 82 -196Z',
        lines:
          'M66 -92Q78 -76 98 -74M84 -120Q98 -108 118 -112M-70 -94Q-80 -80 -98 -80M-82 -122Q-96 -112 -112 -116',
        finish: 'metal',
      },
      { cord: 'M44 -76Q50 -56 72 -54M-52 -78Q-58 -60 -76 -58', width: 6, color: GOLD },
    ],
  },
  DRAGON_WHELP,
  {
    id: 'dragon-wings',
    name: 'Dragon wings',
    slot: 'back',
    color: '#B42E52',
    parts: [
      {
        shape:
          'M100 200L166 90L190 -70C250 -30 280 60 280 170Q262 140 246 150Q250 200 236 244Q218 206 196 216L170 270ZM-72 204L-138 94L-162 -66C-222 -26 -262 64 -262 174Q-242 144 -224 154Q-226 204 -212 248Q-192 210 -170 220L-142 274Z',
        shadow:
          'M190 -70Q236 40 246 150L226 120ZM190 -70Q204 90 196 216L170 270L130 180ZM-162 -66Q-212 44 -224 154L-202 124ZM-162 -66Q-176 94 -170 220L-142 274L-102 184Z',
        finish: 'graded',
      },
      {
        cord: 'M104 196L164 90L190 -70C250 -30 280 60 280 170M190 -70Q236 40 246 150M190 -70Q204 90 196 216M190 -70L178 -96M-76 200L-136 94L-162 -66C-222 -26 -262 64 -262 174M-162 -66Q-212 44 -224 154M-162 -66Q-176 94 -170 220M-162 -66L-150 -92',
        width: 6,
        color: '#4A2C5A',
      },
    ],
  },
  {
    id: 'conquerors-crown',
    name: 'Conqueror’s crown',
    slot: 'head',
    color: GOLD,
    isPerched: true,
    parts: [
      { glow: [8, -146, 120, 70] },
      {
        shape:
          'M-60 -108L-78 -172L-44 -146L-36 -188L-14 -150L2 -204L22 -150L50 -188L58 -146L94 -170L76 -106Q4 -88 -60 -108Z',
        shadow: 'M58 -146L94 -170L76 -106L52 -100Z',
        lines: 'M-64 -124Q4 -104 80 -122',
        highlights: 'M-6 -146L-2 -166L1 -188',
        finish: 'metal',
      },
      {
        shape:
          'M2 -146L13 -131L2 -116L-9 -131ZM-38 -140L-31 -131L-37 -122L-44 -131ZM48 -140L55 -131L47 -121L41 -131Z',
        color: '#EE3858',
      },
    ],
  },
];
