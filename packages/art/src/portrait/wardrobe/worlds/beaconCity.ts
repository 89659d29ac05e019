import { CHARCOAL, GOLD, IVORY, type Item, type Part } from '../../item';
import { PAULDRONS } from '../armor';
import { SHIRT_COLLAR, STAND_COLLAR, ZIP_COLLAR } from '../collars';
import { BELT, CHEVRON, CROSS_STRAP, LANYARD, SIDE_PANELS } from '../garments';
import { BILLOWING_CAPE, CAPE, CAPE_FASTENING } from '../mantles';
import { SCARF } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#FF8BE0';
const MAGENTA = '#D23C9E';
const PLUM = '#54308E';
const YELLOW = '#F8CE3E';

const TELEPHONE_RECEIVER: Part[] = [
  {
    cord: 'M-6 84c-30 10 -20 30 -4 22c-34 6 -26 34 -6 24c-34 8 -24 34 -4 24c-32 10 -22 34 -2 24c-30 12 -20 34 0 26',
    width: 3,
    color: YELLOW,
  },
  {
    shape:
      'M-14 -60C-14 -100 10 -120 40 -116Q58 -92 48 -66L14 -62L14 46L46 52Q56 78 38 100C8 102 -14 84 -14 46Z',
    shadow:
      'M32 -116L40 -116Q58 -92 48 -66L36 -64Q44 -90 32 -116ZM34 50L46 52Q56 78 38 100L30 100Q42 76 34 50Z',
    highlights: 'M-6 -62Q-4 -98 22 -108',
    color: YELLOW,
  },
];

const MEGAPHONE: Part[] = [
  { cord: 'M0 44L0 -70', width: 20, color: CHARCOAL },
  {
    shape: 'M44 -112L10 -120Q-30 -134 -58 -172L-72 -56Q-36 -78 4 -72L40 -70Q54 -90 44 -112Z',
    shadow: 'M-68 -84Q-20 -94 48 -86L40 -70L4 -72Q-36 -78 -72 -56Z',
    trim: 'M8 -118Q14 -96 3 -74M-8 -124Q-2 -98 -12 -75',
    color: IVORY,
  },
  {
    shape: 'M-58 -174C-40 -168 -52 -56 -72 -54C-92 -60 -78 -174 -58 -174Z',
    shadow: 'M-61 -156C-52 -150 -60 -76 -70 -72C-80 -80 -72 -152 -61 -156Z',
    color: MAGENTA,
  },
];

const BEACON_STAFF: Part[] = [
  { glow: [0, -372, 84, 110], color: YELLOW },
  { cord: 'M0 220L0 -300', width: 12, color: IVORY },
  {
    shape: 'M-24 -336L-32 -404L32 -404L24 -336Z',
    lines: 'M-10 -336L-12 -370L-13 -404M10 -336L12 -370L13 -404',
    color: '#FFF4B8',
  },
  {
    shape:
      'M-42 -402Q-14 -420 0 -464Q14 -420 42 -402ZM-36 -340L36 -340Q12 -316 8 -280L-8 -280Q-12 -316 -36 -340Z',
    finish: 'metal',
    color: GOLD,
  },
  { patch: 'M0 -402L7 -377L78 -370L7 -363L0 -338L-7 -363L-78 -370L-7 -377Z', color: '#FFFFFF' },
];

const BEACON_BADGE: Item = {
  clothes: [
    { shape: 'M-6 232C46 232 46 318 -6 318C-54 318 -54 232 -6 232Z', finish: 'metal' },
    {
      patch:
        'M-6 242L3 254L1 266L7 304L-19 304L-13 266L-15 254ZM7 258L27 250L29 270ZM-19 258L-36 250L-38 270Z',
      color: PLUM,
    },
  ],
};

export const BEACON_CITY: Wardrobe = {
  accent: ACCENT,
  flameColor: '#B02CD8',
  outfits: [
    {
      name: 'Dispatcher’s polo',
      top: { color: '#9A86C8', sleeves: 'short', neckline: 'crew' },
      items: [[SHIRT_COLLAR, IVORY]],
      upgrades: [
        [CHEVRON, PLUM, ACCENT],
        [LANYARD, MAGENTA],
      ],
      prop: TELEPHONE_RECEIVER,
    },
    {
      name: 'Responder’s jacket',
      top: {
        color: MAGENTA,
        sleeves: 'long',
        sleeveColor: IVORY,
        neckline: 'crew',
        cuffColor: PLUM,
      },
      items: [
        [SIDE_PANELS, PLUM, YELLOW],
        [ZIP_COLLAR, PLUM, YELLOW],
      ],
      upgrades: [
        [CROSS_STRAP, CHARCOAL],
        [SCARF, YELLOW],
      ],
      prop: MEGAPHONE,
    },
    {
      name: 'Beacon suit',
      top: {
        color: '#F2EEFA',
        sleeves: 'long',
        sleeveColor: PLUM,
        neckline: 'crew',
        gloveColor: '#F2EEFA',
        cuffColor: GOLD,
      },
      items: [
        [SIDE_PANELS, PLUM, ACCENT],
        [BELT, MAGENTA],
        [STAND_COLLAR, PLUM, GOLD],
        [CAPE, MAGENTA],
        [CAPE_FASTENING, MAGENTA],
        [BEACON_BADGE, GOLD],
      ],
      upgrades: [
        [BILLOWING_CAPE, MAGENTA, GOLD],
        [PAULDRONS, GOLD, IVORY],
      ],
      prop: BEACON_STAFF,
    },
  ],
  halo: [
    {
      stripe:
        'M14 -246L196 -140L196 66L14 172L-168 66L-168 -140ZM14 -222L176 -128L176 54M14 -222L-148 -128L-148 54M14 -258v-18M208 -148l26 -14M-180 -148l-26 -14M112 -206l18 -30M-84 -206l-18 -30M212 -36h36M-184 -36h-36',
      width: 5,
    },
  ],
};
