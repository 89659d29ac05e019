import { createEllipse } from '../../../paths';
import { GOLD, IVORY, LEATHER, WOOD, type Part } from '../../item';
import { BREASTPLATE, CHEST_JEWEL, PAULDRONS, SHOULDER_SPIKES } from '../armor';
import { OPEN_COLLAR, RIBBED_NECK, STAND_COLLAR } from '../collars';
import { BACKPACK, BELT, BRACES, POCKETS } from '../garments';
import { BILLOWING_CAPE, CAPE, CAPELET, FUR_COLLAR } from '../mantles';
import { NECKERCHIEF, SCARF } from '../neckwear';
import type { Wardrobe } from '../wardrobeTypes';

const ACCENT = '#7BE06B';
const KHAKI = '#CDB482';
const FOREST = '#3A7A4C';
const RUST = '#B85C34';
const BONE = '#EADFC4';

const SURVEY_POLE: Part[] = [
  {
    shape: 'M-4 -300C-30 -306 -46 -284 -76 -286C-56 -262 -30 -252 -4 -250Z',
    shadow: 'M-76 -286Q-40 -266 -4 -270L-4 -250Q-50 -254 -76 -286Z',
    color: '#EE7A3A',
  },
  { cord: 'M0 220L0 -310', width: 11, color: WOOD },
  { stripe: 'M0 -90v-24M0 -150v-24M0 -210v-24', width: 10, color: IVORY },
];

const LONGBOW: Part[] = [
  { stripe: 'M52 -330L52 300', width: 2, color: IVORY },
  {
    shape:
      'M-10 0C-10 -60 -34 -90 -24 -160C-14 -240 50 -290 44 -356C68 -296 4 -230 -4 -156C-10 -100 10 -60 10 0C10 60 -10 100 -4 156L10 230L-10 230L-24 160C-34 90 -10 60 -10 0Z',
    highlights: 'M-16 -110Q-22 -180 10 -244',
    trim: 'M-20 -84L-2 -88M-22 -98L-5 -101M16 -264L28 -258',
    color: WOOD,
  },
];

const ANTLER_SPEAR: Part[] = [
  { glow: [0, -400, 76, 130] },
  { cord: 'M0 220L0 -310', width: 13, color: LEATHER },
  {
    shape: 'M0 -506L22 -440L30 -390L10 -320L-10 -320L-30 -390L-22 -440Z',
    shadow: 'M0 -506L22 -440L30 -390L10 -320L0 -320L6 -396Z',
    highlights: 'M-18 -388L-14 -430L-4 -474',
    finish: 'metal',
  },
  {
    shape:
      'M0 -284C-40 -296 -70 -330 -64 -392Q-56 -364 -48 -352L-40 -372Q-38 -330 0 -322Q38 -330 40 -372L48 -352Q56 -364 64 -392C70 -330 40 -296 0 -284Z',
    shadow: 'M-60 -340Q0 -270 60 -340Q44 -298 0 -284Q-44 -298 -60 -340Z',
    color: BONE,
  },
  {
    shape: 'M-6 -282C-36 -270 -48 -236 -46 -204C-24 -222 -10 -250 -6 -282Z',
    lines: 'M-8 -278Q-30 -250 -42 -212',
    color: '#EE7A3A',
  },
];

export const UNCHARTED_WILDS: Wardrobe = {
  accent: ACCENT,
  flameColor: '#12985A',
  outfits: [
    {
      name: 'Porter’s T-shirt',
      top: { color: '#C99A62', sleeves: 'short', sleeveColor: '#7C8A5A', neckline: 'crew' },
      items: [[RIBBED_NECK, '#7C8A5A']],
      upgrades: [
        [BACKPACK, FOREST, LEATHER],
        [BRACES, LEATHER],
      ],
      prop: SURVEY_POLE,
    },
    {
      name: 'Ranger’s field shirt',
      top: { color: KHAKI, sleeves: 'short', neckline: 'v', cuffColor: LEATHER },
      items: [
        [POCKETS, KHAKI, LEATHER],
        [BELT, LEATHER],
        [OPEN_COLLAR, KHAKI],
        [NECKERCHIEF, '#EE7A3A'],
      ],
      upgrades: [
        [CAPELET, RUST, BONE],
        [SCARF, FOREST],
      ],
      prop: LONGBOW,
    },
    {
      name: 'Giant-warden’s hides',
      top: { color: FOREST, sleeves: 'long', neckline: 'crew', cuffColor: BONE },
      items: [
        [BREASTPLATE, LEATHER, BONE],
        [CAPE, '#2C5A44'],
        [STAND_COLLAR, FOREST],
        [FUR_COLLAR, '#C4C6D2'],
      ],
      upgrades: [
        [BILLOWING_CAPE, '#2C5A44', GOLD],
        [SHOULDER_SPIKES, BONE],
        [PAULDRONS, BONE, FOREST],
        [CHEST_JEWEL, ACCENT],
      ],
      prop: ANTLER_SPEAR,
      propGesture: 'shoulder',
    },
  ],
  halo: [
    { stripe: createEllipse(14, -30, 186), width: 5 },
    {
      motif: 'M0 0Q4 -30 36 -32Q30 -4 0 0ZM14 2Q40 0 50 26Q22 28 14 2Z',
      along: 'M-172 -30C-172 -278 200 -278 200 -30Q200 40 160 88',
      spacing: 52,
    },
  ],
};
