import { createEllipse } from '../../../paths';
import { CHARCOAL, GOLD, IVORY, LEATHER, WOOD, type Part } from '../../item';
import { PAULDRON } from '../armor';
import { HIGH_COLLAR, OPEN_COLLAR } from '../collars';
import { BELT, CHAIN, CROSS_STRAP, OPEN_FRONT, OPEN_VEST, SASH, STRIPES } from '../garments';
import { BILLOWING_CAPE, EPAULETTES } from '../mantles';
import { CRAVAT, NECKERCHIEF } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#3DE8DC';
const SEA_BLUE = '#1F6C8C';
const CORAL = '#E0524E';

const OAR: Part[] = [
  {
    shape:
      'M-7 220L-7 -170C-26 -196 -32 -260 -28 -336Q-14 -348 -4 -346L2 -326L8 -346Q20 -344 28 -336C32 -260 26 -196 7 -170L7 220Z',
    shadow: 'M2 -326L8 -346L28 -336C32 -260 26 -196 7 -170L7 220L2 220Z',
    trim: 'M-26 -290L26 -290M-25 -276L25 -276',
    color: WOOD,
  },
];

const CUTLASS: Part[] = [
  {
    shape:
      'M-12 -60C-22 -150 -40 -250 -6 -330Q10 -362 36 -380C26 -350 24 -326 28 -304L16 -296C6 -220 12 -140 12 -60Z',
    shadow:
      'M36 -380C26 -350 24 -326 28 -304L16 -296C6 -220 12 -140 12 -60L2 -60C-4 -180 -16 -300 36 -380Z',
    finish: 'metal',
    color: '#DCE4F2',
  },
  { cord: 'M30 -70Q20 -56 -20 -60C-66 -50 -62 50 0 54L0 -50', width: 8, color: GOLD },
];

const TIDE_TRIDENT: Part[] = [
  { glow: [0, -390, 84, 130] },
  { cord: 'M0 220L0 -300', width: 12, color: SEA_BLUE },
  {
    shape:
      'M-9 -276C-14 -310 -56 -310 -54 -360L-52 -400L-64 -396L-44 -462L-32 -400L-38 -402C-40 -360 -34 -344 -8 -340L-7 -430L-18 -426L0 -504L18 -426L7 -430L8 -340C34 -344 40 -360 38 -402L32 -400L44 -462L64 -396L52 -400L54 -360C56 -310 14 -310 9 -276Z',
    finish: 'metal',
    color: GOLD,
  },
  { cord: 'M0 -322h.1', width: 20 },
  { stripe: 'M-28 -240C-70 -262 50 -280 40 -300M-24 -170C-64 -196 52 -214 34 -244', width: 5 },
];

export const THOUSAND_TIDES: Wardrobe = {
  accent: ACCENT,
  flameColor: '#0E84C4',
  outfits: [
    {
      name: 'Deckhand’s stripes',
      top: { color: IVORY, sleeves: 'short', neckline: 'scoop' },
      items: [[STRIPES, '#4A82A8']],
      upgrades: [
        [BELT, LEATHER],
        [NECKERCHIEF, CORAL],
      ],
      prop: OAR,
    },
    {
      name: 'Bosun’s waistcoat',
      top: { color: IVORY, sleeves: 'long', neckline: 'v', cuffColor: LEATHER },
      items: [
        [SASH, CORAL],
        [OPEN_VEST, SEA_BLUE, GOLD],
        [OPEN_COLLAR, IVORY],
      ],
      upgrades: [
        [CROSS_STRAP, LEATHER],
        [PAULDRON, LEATHER, GOLD],
      ],
      prop: CUTLASS,
      propGesture: 'shoulder',
    },
    {
      name: 'Storm captain’s coat',
      top: { color: SEA_BLUE, sleeves: 'long', neckline: 'crew', cuffColor: GOLD },
      items: [
        [OPEN_FRONT, CHARCOAL],
        [SASH, CORAL],
        [HIGH_COLLAR, '#22405E', GOLD],
        [CRAVAT, IVORY, ACCENT],
      ],
      upgrades: [
        [BILLOWING_CAPE, CORAL, GOLD],
        [CHAIN, GOLD],
        [EPAULETTES, GOLD],
      ],
      prop: TIDE_TRIDENT,
    },
  ],
  halo: [
    {
      stripe: `${createEllipse(14, -30, 180)}M14 -256V196M-212 -30H240M-146 -190L174 130M174 -190L-146 130`,
      width: 13,
    },
    { stripe: createEllipse(14, -30, 156), width: 4 },
  ],
};
