import { createEllipse, createStar } from '../../paths';
import { CHARCOAL, GOLD, IVORY, LEATHER, STEEL } from '../item';
import { mapPath } from '../pathData';
import { NECKLACE_CORD } from '../wardrobe/neckwear';
import { DOJO_CAT, EARLY_BIRD } from './companions';
import type { Gear } from './gearTypes';

const SUNGLASS_LENSES =
  'M0 0L64 -1C68 30 54 46 32 46C10 46 0 28 0 0ZM-83 0L-28 0C-28 28 -38 46 -56 46C-76 46 -85 28 -83 0Z';
const SPINE_X = 12;

function addReflection(path: string): string {
  return path + mapPath(path, ([x, y]) => [2 * SPINE_X - x, y]);
}

/** For completed plan weeks, in rising grandeur. */
export const WEEK_GEAR: readonly Gear[] = [
  {
    id: 'training-headband',
    name: 'Training headband',
    slot: 'head',
    color: '#E8444E',
    accent: IVORY,
    parts: [
      {
        shape:
          'M108 -48C136 -70 160 -44 192 -62C176 -26 142 -44 116 -36C146 -26 150 6 178 16C140 24 130 -14 108 -30Z',
        shadow: 'M108 -44L136 -40L116 -36L134 -24L126 -8L108 -30Z',
      },
      {
        shape: 'M-98 -66Q-10 -90 110 -60L114 -32Q-10 -64 -102 -40Z',
        shadow: 'M74 -68L110 -60L114 -32L78 -41Z',
        trim: 'M-97 -54Q-10 -77 109 -47',
      },
    ],
  },
  {
    id: 'gold-hoop',
    name: 'Gold hoop',
    slot: 'ear',
    color: GOLD,
    parts: [{ cord: 'M78 48C96 54 94 86 77 86C62 86 60 62 70 54', width: 4 }],
  },
  {
    id: 'bronze-medal',
    name: 'Bronze medal',
    slot: 'neck',
    color: '#D88A4E',
    parts: [
      { cord: 'M-30 150Q-26 210 -2 256Q48 204 64 142', width: 10, color: '#3E7AE0' },
      { shape: createEllipse(-2, 278, 26), shadow: createStar(-2, 279, 18, 8, 5), finish: 'metal' },
    ],
  },
  {
    id: 'star-stickers',
    name: 'Star stickers',
    slot: 'face',
    color: '#FFD84A',
    parts: [
      { shape: createStar(38, 55, 12, 6, 5) },
      { patch: createStar(18, 52, 6, 2) + createStar(-54, 54, 8, 3), color: '#4FD0F5' },
    ],
  },
  EARLY_BIRD,
  {
    id: 'goggles',
    name: 'Trail goggles',
    slot: 'head',
    color: LEATHER,
    parts: [
      { shape: 'M-94 -80Q-10 -102 106 -72L112 -52Q-10 -82 -100 -60Z' },
      {
        shape:
          'M-78 -98Q-52 -110 -26 -100L-22 -88L-8 -88L-4 -100Q28 -108 56 -94Q66 -72 52 -56Q22 -50 -2 -60L-8 -74L-22 -74L-28 -60Q-54 -52 -78 -60Q-88 -80 -78 -98Z',
        finish: 'metal',
        color: STEEL,
      },
      {
        shape:
          'M-72 -92Q-52 -101 -33 -94Q-28 -80 -34 -67Q-54 -61 -72 -66Q-78 -80 -72 -92ZM3 -94Q28 -100 50 -88Q55 -74 47 -63Q24 -58 4 -66Q-2 -80 3 -94Z',
        highlights: 'M-66 -70L-58 -82L-50 -94M12 -68L20 -80L30 -94',
        finish: 'metal',
        color: '#F89A3A',
      },
    ],
  },
  {
    id: 'headphones',
    name: 'Headphones',
    slot: 'neck',
    color: '#F2F0F8',
    accent: '#F0486A',
    parts: [
      { cord: 'M-40 166Q-58 140 -42 122M68 160Q96 134 76 108', width: 10, color: CHARCOAL },
      { shape: createEllipse(-26, 182, 25, 32) + createEllipse(44, 180, 32, 34), color: CHARCOAL },
      {
        shape: createEllipse(-32, 184, 20, 28) + createEllipse(50, 182, 26, 29),
        trim: createEllipse(-34, 185, 9, 14) + createEllipse(52, 183, 13, 15),
        finish: 'metal',
      },
    ],
  },
  {
    id: 'sunglasses',
    name: 'Sunglasses',
    slot: 'face',
    color: '#3A1E5A',
    isEyewear: true,
    parts: [
      { patch: SUNGLASS_LENSES, opacity: 0.72 },
      { stripe: 'M36 38L54 10M-52 38L-38 14', width: 4, color: '#FFFFFF', opacity: 0.5 },
      { stripe: `${SUNGLASS_LENSES}M-28 6L0 6M64 6L82 6`, width: 3, color: GOLD },
    ],
  },
  {
    id: 'feather-earring',
    name: 'Feather earring',
    slot: 'ear',
    color: '#34CFC0',
    parts: [
      {
        shape: 'M78 62C98 78 100 108 88 134C70 114 64 84 78 62Z',
        shadow: 'M72 104L84 98L97 104Q95 120 88 134Q77 120 72 104Z',
        lines: 'M78 62Q84 96 88 130',
      },
      { cord: 'M77 48h.1M78 60h.1', width: 8, color: GOLD },
    ],
  },
  {
    id: 'captains-mantle',
    name: 'Captain’s half-cape',
    slot: 'shoulder',
    color: '#F2EEF8',
    accent: GOLD,
    parts: [
      {
        shape:
          'M88 142C130 140 186 146 208 186C234 236 250 310 262 380Q228 376 208 398Q176 384 146 398C138 310 124 220 88 172Z',
        shadow:
          'M150 190Q196 280 208 398L186 391Q182 280 150 190ZM196 170C232 220 250 310 262 380L240 381Q230 260 196 170Z',
        lines: 'M150 190Q196 280 208 396M124 190Q156 260 164 340',
        trim: 'M94 172C130 222 144 310 151 390Q178 378 207 391Q228 370 255 373',
        finish: 'graded',
      },
      {
        cord: 'M98 170C70 230 92 280 128 270M98 170C88 214 100 240 120 238',
        width: 4,
        color: GOLD,
      },
      { shape: createStar(100, 166, 24, 13, 8), finish: 'metal', color: GOLD },
    ],
  },
  DOJO_CAT,
  {
    id: 'starlight-pendant',
    name: 'Starlight pendant',
    slot: 'neck',
    color: '#7ADCFF',
    parts: [
      { glow: [-2, 276, 64, 64] },
      { cord: NECKLACE_CORD, width: 2.5, color: GOLD },
      { shape: createStar(-2, 278, 38, 15), finish: 'metal', color: GOLD },
      { shape: createStar(-2, 278, 20, 11), finish: 'metal' },
    ],
  },
  {
    id: 'golden-laurel',
    name: 'Golden laurel',
    slot: 'head',
    color: GOLD,
    parts: [
      { cord: 'M112 -50Q60 -84 0 -70M-100 -56Q-70 -80 -32 -70', width: 3 },
      {
        motif: 'M0 0Q4 -20 28 -20Q22 -2 0 0ZM2 2Q24 0 30 17Q8 20 2 2Z',
        along: 'M114 -49Q60 -84 6 -71M-102 -55Q-74 -78 -46 -73',
        spacing: 23,
      },
      { shape: 'M-12 -86L-2 -70L-12 -54L-22 -70Z', finish: 'metal', color: '#3ED89A' },
    ],
  },
  {
    id: 'ring-of-stars',
    name: 'Ring of stars',
    slot: 'head',
    color: '#FFE08A',
    isPerched: true,
    parts: [
      { glow: [8, -166, 140, 56] },
      { stripe: createEllipse(8, -166, 92, 20), width: 5 },
      {
        patch:
          createStar(-6, -147, 26, 7) +
          createStar(-82, -166, 18, 5) +
          createStar(90, -160, 20, 6) +
          createStar(40, -186, 14, 4),
        color: '#FFFFFF',
      },
    ],
  },
  {
    id: 'dawn-wings',
    name: 'Wings of dawn',
    slot: 'back',
    color: '#FFF6E4',
    parts: [
      {
        shape: addReflection(
          'M110 200C150 130 130 40 180 -20C210 -56 250 -76 272 -124C284 -80 272 -44 252 -18L280 -30C280 10 262 40 240 58L278 54C270 92 250 114 226 126L264 134C248 164 226 178 202 182L232 204C200 226 160 230 130 226Z',
        ),
        lines: addReflection(
          'M252 -18Q226 10 196 26M240 58Q214 74 188 80M226 126Q200 134 176 132M202 182Q180 184 160 176',
        ),
        finish: 'graded',
        color: '#FFD680',
      },
      {
        shape: addReflection(
          'M104 200C146 130 126 40 180 -20C198 -40 220 -54 240 -74C240 -44 230 -20 214 -4L232 -4Q224 28 200 42L222 50Q210 78 186 86L204 102Q188 124 168 126L182 148Q160 176 130 200Z',
        ),
        shadow: addReflection('M104 200C146 130 134 70 160 14Q166 80 156 120L166 148L130 200Z'),
      },
    ],
  },
];
