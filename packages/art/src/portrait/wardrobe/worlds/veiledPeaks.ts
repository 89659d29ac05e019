import { createEllipse } from '../../../paths';
import { CHARCOAL, GOLD, IVORY, LEATHER, STEEL, type Part } from '../../item';
import { LAMELLAR, LAMELLAR_SHOULDERS, PAULDRON } from '../armor';
import { WRAP_COLLAR } from '../collars';
import { CROSS_STRAP, SASH } from '../garments';
import { BILLOWING_CAPE, WINGED_SURCOAT } from '../mantles';
import { NECKERCHIEF, SCARF } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const PERSIMMON = '#F58232';
const NIGHT = '#343A5E';
const MIST = '#E4E8F0';

const SEALED_SCROLL: Part[] = [
  { cord: 'M0 -146L0 96', width: 11, color: LEATHER },
  {
    shape: 'M-19 -130Q0 -138 19 -130L19 78Q0 86 -19 78Z',
    shadow: 'M7 -133L19 -130L19 78L7 82Z',
    lines: 'M-20 -92Q0 -84 20 -92M-20 -84Q0 -76 20 -84',
    color: IVORY,
  },
  { cord: 'M-3 -84h.1', width: 16, color: '#4C9A5C' },
];

const CLIMBING_SICKLE: Part[] = [
  {
    motif: 'M-8 0C-8 -7 8 -7 8 0C8 7 -8 7 -8 0Z',
    along: 'M0 76C-10 130 -60 130 -56 210',
    spacing: 15,
    color: STEEL,
  },
  {
    shape: 'M-9 -190L9 -190L9 70L-9 70Z',
    trim: 'M-6 -70L6 -80M-6 -90L6 -100M-6 -110L6 -120',
    color: CHARCOAL,
  },
  {
    shape: 'M14 -204C-36 -226 -80 -190 -88 -124C-64 -164 -30 -176 14 -166Z',
    shadow: 'M14 -204C-36 -226 -80 -190 -88 -124C-70 -182 -30 -200 14 -186Z',
    finish: 'metal',
    color: '#DCE4F2',
  },
];

const GALE_FAN: Part[] = [
  { glow: [0, -150, 90, 120] },
  {
    cord: 'M0 50L0 -40L-50 -120M0 -40L-18 -140M0 -40L18 -140M0 -40L48 -120',
    width: 6,
    color: GOLD,
  },
  {
    shape:
      'M-38 -96L-88 -180L-64 -190L-54 -218L-26 -216L0 -240L26 -216L54 -218L64 -190L86 -180L38 -96Q0 -120 -38 -96Z',
    shadow:
      'M-28 -102L-64 -190L-54 -218L-18 -106ZM-8 -108L-26 -216L0 -240L0 -108ZM10 -108L26 -216L54 -218L20 -105ZM28 -102L64 -190L86 -180L38 -96Z',
    trim: 'M-72 -166Q0 -236 70 -166M-64 -152Q0 -214 62 -152',
    color: IVORY,
  },
  {
    stripe:
      'M-50 -250C-70 -300 20 -290 10 -330C4 -350 -24 -340 -16 -324M20 -256C60 -280 30 -300 50 -330',
    width: 4,
    color: IVORY,
  },
];

export const VEILED_PEAKS: Wardrobe = {
  accent: '#FF9447',
  flameColor: '#D2401A',
  outfits: [
    {
      name: 'Courier’s wrap',
      top: { color: '#8C8672', sleeves: 'none', neckline: 'v', cuffColor: MIST },
      items: [
        [WRAP_COLLAR, '#5A564E'],
        [SASH, NIGHT],
      ],
      upgrades: [
        [CROSS_STRAP, LEATHER],
        [NECKERCHIEF, PERSIMMON],
      ],
      prop: SEALED_SCROLL,
    },
    {
      name: 'Night runner’s garb',
      top: { color: NIGHT, sleeves: 'long', neckline: 'v', cuffColor: MIST },
      items: [
        [WRAP_COLLAR, CHARCOAL, PERSIMMON],
        [SASH, PERSIMMON],
      ],
      upgrades: [
        [PAULDRON, '#666E8E', PERSIMMON],
        [SCARF, PERSIMMON],
      ],
      prop: CLIMBING_SICKLE,
      propGesture: 'shoulder',
    },
    {
      name: 'Cloud strider’s surcoat',
      top: {
        color: MIST,
        sleeves: 'long',
        neckline: 'crew',
        gloveColor: NIGHT,
        cuffColor: PERSIMMON,
      },
      items: [
        [WRAP_COLLAR, NIGHT, GOLD],
        [SASH, PERSIMMON, GOLD],
        [WINGED_SURCOAT, NIGHT, PERSIMMON],
        [SCARF, '#D83A2E'],
      ],
      upgrades: [
        [BILLOWING_CAPE, NIGHT, GOLD],
        [LAMELLAR, CHARCOAL, GOLD],
        [LAMELLAR_SHOULDERS, GOLD, NIGHT],
      ],
      prop: GALE_FAN,
    },
  ],
  halo: [
    {
      stripe:
        createEllipse(14, -36, 200) +
        'M-180 -84L-110 -176L-76 -146L14 -266L104 -146L138 -176L208 -84M-22 -218L0 -204L14 -220L30 -204L50 -218',
      width: 6,
    },
  ],
};
