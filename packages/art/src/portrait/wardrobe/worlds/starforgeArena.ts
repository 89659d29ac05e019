import { createEllipse, createStar } from '../../../paths';
import { CHARCOAL, GOLD, IVORY, STEEL, type Item, type Part } from '../../item';
import { placePath } from '../../pathData';
import { BREASTPLATE, CHEST_JEWEL, PAULDRON, PAULDRONS, SHOULDER_SPIKES } from '../armor';
import { HOOD, STAND_COLLAR } from '../collars';
import { OPEN_FRONT, SASH, SIDE_PANELS } from '../garments';
import { BILLOWING_CAPE, CAPE, CAPE_FASTENING, JACKET_BANDS } from '../mantles';
import { TOWEL } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#FFC23D';
const NOVA_BLUE = '#58C4FF';
const RING_RED = '#D8433A';
const ANVIL_IRON = '#443C52';

const BUCKET: Part[] = [
  { cord: 'M-54 84C-54 -26 46 -26 46 84', width: 4, color: STEEL },
  {
    shape: 'M-60 80Q-4 62 52 80L40 170Q-4 184 -48 170Z',
    shadow: 'M22 92L52 80L40 170L16 176Z',
    lines: 'M-56 116Q-4 134 48 116M-52 148Q-4 164 44 148',
    finish: 'metal',
    color: STEEL,
  },
  { shape: 'M-54 82Q-4 68 46 82Q-4 100 -54 82Z', color: '#6CC8F5' },
];

const COMET_TAIL =
  'M-44 30C-76 -10 -62 -50 -72 -84Q-54 -74 -48 -60C-56 -104 -30 -120 -44 -164C-4 -140 -8 -108 4 -90Q12 -104 8 -124C44 -90 70 -30 48 26Q4 80 -44 30Z';

const COMET_FLAME: Part[] = [
  { glow: [0, -20, 100, 110] },
  {
    patch: COMET_TAIL,
    opacity: 0.9,
  },
];

const NOVA_BURST: Part[] = [
  { glow: [0, -20, 150, 170], color: NOVA_BLUE },
  { patch: placePath(COMET_TAIL, [0, 4], -14, 1.5), color: NOVA_BLUE, opacity: 0.9 },
  { patch: placePath(COMET_TAIL, [0, 4], -10, 1.05), color: '#F0FAFF' },
];

const TITLE_BELT: Item = {
  pattern: [
    {
      shape: 'M-160 388Q0 418 180 384L180 444Q0 478 -160 448Z',
      trim: 'M-160 398Q0 428 180 394M-160 438Q0 468 180 434',
    },
    {
      shape: 'M-6 384C66 384 66 474 -6 474C-72 474 -72 384 -6 384Z',
      shadow: 'M-6 398L3 419L26 420L8 435L14 458L-6 445L-25 458L-19 435L-36 420L-14 419Z',
      finish: 'metal',
      color: 'accent',
    },
  ],
};

export const STARFORGE_ARENA: Wardrobe = {
  accent: ACCENT,
  flameColor: '#EE5A14',
  outfits: [
    {
      name: 'Corner crew vest',
      top: { color: '#6E9A78', sleeves: 'none', neckline: 'scoop', cuffColor: IVORY },
      items: [[SIDE_PANELS, '#4C6E5C', IVORY]],
      upgrades: [[TOWEL, IVORY, RING_RED]],
      prop: BUCKET,
    },
    {
      name: 'Ring hoodie',
      top: {
        color: RING_RED,
        sleeves: 'none',
        neckline: 'crew',
        gloveColor: RING_RED,
        cuffColor: IVORY,
      },
      items: [
        [OPEN_FRONT, CHARCOAL],
        [JACKET_BANDS, IVORY, ACCENT],
        [HOOD, RING_RED],
      ],
      upgrades: [
        [SASH, ACCENT],
        [PAULDRON, GOLD, IVORY],
      ],
      prop: COMET_FLAME,
      propGesture: 'fist',
    },
    {
      name: 'Starforged plate',
      top: { color: CHARCOAL, sleeves: 'none', neckline: 'crew', gloveColor: GOLD },
      items: [
        [BREASTPLATE, ANVIL_IRON, GOLD],
        [TITLE_BELT, RING_RED, GOLD],
        [STAND_COLLAR, ANVIL_IRON, GOLD],
        [CAPE, IVORY],
        [CAPE_FASTENING, IVORY],
      ],
      upgrades: [
        [BILLOWING_CAPE, IVORY, GOLD],
        [SHOULDER_SPIKES, IVORY],
        [PAULDRONS, GOLD, IVORY],
        [CHEST_JEWEL, '#FF7A3D'],
      ],
      prop: NOVA_BURST,
      propGesture: 'fist',
    },
  ],
  halo: [{ stripe: createStar(14, -36, 236, 160, 8) + createEllipse(14, -36, 186), width: 5 }],
};
