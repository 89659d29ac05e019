import { createEllipse } from '../../../paths';
import { CHARCOAL, GOLD, IVORY, LEATHER, STEEL, WOOD, type Part } from '../../item';
import { repeatAlongPath } from '../../pathData';
import { PAULDRON, PAULDRONS } from '../armor';
import { RIBBED_NECK, STAND_COLLAR } from '../collars';
import { BELT, BRACES, DOUBLE_BREAST, POCKETS } from '../garments';
import { BILLOWING_CAPE, CAPE, EPAULETTES, FUR_COLLAR } from '../mantles';
import { NECKERCHIEF, SCARF } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const OLIVE = '#6E7A48';
const SLATE = '#46524E';
const SIGNAL_RED = '#BE3A3A';

const SHOVEL: Part[] = [
  { cord: 'M0 220L0 -190', width: 13, color: WOOD },
  {
    shape:
      'M-9 -160L-12 -196L-44 -200C-50 -250 -40 -296 0 -318C40 -296 50 -250 44 -200L12 -196L9 -160Z',
    shadow: 'M0 -318C40 -296 50 -250 44 -200L12 -196L9 -160L0 -160Z',
    lines: 'M-12 -196L0 -256L12 -196',
    highlights: 'M-34 -214Q-38 -266 -14 -296',
    finish: 'metal',
    color: '#8E98A8',
  },
];

const RAIL_HAMMER: Part[] = [
  { cord: 'M0 220L0 -346', width: 14, color: LEATHER },
  {
    shape:
      'M-66 -340L-44 -340L-38 -330L30 -330L64 -308L64 -296L30 -272L-38 -272L-44 -262L-66 -262Q-74 -300 -66 -340Z',
    shadow: 'M-70 -290L64 -298L30 -272L-38 -272L-44 -262L-66 -262Z',
    highlights: 'M-34 -320L0 -320L30 -320',
    trim: 'M-16 -328L-16 -274M16 -328L16 -274',
    finish: 'metal',
    color: '#8E98A8',
  },
];

const JUNCTION_STANDARD: Part[] = [
  { glow: [0, -450, 56, 76] },
  { cord: 'M0 220L0 -430M-58 -400L48 -400', width: 10, color: CHARCOAL },
  {
    shape: 'M-54 -404L44 -404C50 -330 30 -270 40 -180L-8 -216L-62 -172C-70 -260 -48 -330 -54 -404Z',
    shadow: 'M20 -404L44 -404C50 -330 30 -270 40 -180L16 -198C8 -270 30 -330 20 -404Z',
    trim: 'M-46 -396C-42 -330 -62 -260 -56 -188L-8 -226L32 -196C24 -270 42 -330 37 -396',
    color: '#2E6A56',
  },
  {
    stripe: 'M-16 -372L-30 -256M6 -372L12 -256M-24 -356h38M-28 -330h44M-32 -302h50M-38 -272h58',
    width: 5,
    color: GOLD,
  },
  {
    shape: 'M0 -500L18 -444L6 -416L-6 -416L-18 -444Z',
    shadow: 'M0 -500L18 -444L6 -416L0 -416Z',
    color: GOLD,
  },
];

export const IRON_FRONT: Wardrobe = {
  accent: '#F2DA6E',
  flameColor: '#C4701C',
  outfits: [
    {
      name: 'Stoker’s shirt',
      top: { color: '#B8B49A', sleeves: 'short', neckline: 'crew' },
      items: [
        [BRACES, LEATHER],
        [RIBBED_NECK, OLIVE],
      ],
      upgrades: [
        [BELT, OLIVE, STEEL],
        [NECKERCHIEF, SIGNAL_RED],
      ],
      prop: SHOVEL,
    },
    {
      name: 'Wall tunic',
      top: { color: OLIVE, sleeves: 'long', neckline: 'crew', gloveColor: LEATHER },
      items: [
        [POCKETS, OLIVE],
        [BELT, LEATHER],
        [STAND_COLLAR, OLIVE, GOLD],
      ],
      upgrades: [
        [PAULDRON, '#8E98A8', GOLD],
        [SCARF, '#D8CDB0'],
      ],
      prop: RAIL_HAMMER,
      propGesture: 'shoulder',
    },
    {
      name: 'Marshal’s greatcoat',
      top: {
        color: '#3E6650',
        sleeves: 'long',
        neckline: 'crew',
        gloveColor: IVORY,
        cuffColor: GOLD,
      },
      items: [
        [DOUBLE_BREAST, IVORY, GOLD],
        [BELT, LEATHER],
        [CAPE, SLATE],
        [STAND_COLLAR, SIGNAL_RED, GOLD],
        [EPAULETTES, GOLD],
      ],
      upgrades: [
        [BILLOWING_CAPE, SIGNAL_RED, GOLD],
        [PAULDRONS, STEEL, GOLD],
        [FUR_COLLAR, IVORY],
      ],
      prop: JUNCTION_STANDARD,
    },
  ],
  halo: [
    {
      stripe:
        createEllipse(14, -30, 206) +
        createEllipse(14, -30, 178) +
        repeatAlongPath('M0 -24L0 24', 'M-178 -30C-178 -286 206 -286 206 -30Q206 40 164 90', 40),
      width: 6,
    },
  ],
};
