import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  createStar,
  GOLD,
  IVORY,
  STEEL,
} from '@tokkun/art';
import times from 'lodash/times';

import type { FigurePart } from '../../../parts/figureParts';

export const PHONE_YELLOW = '#F9CE32';

export const CROSSWORD: FigurePart[] = [
  { shape: 'M-58 -182L70 -172L62 -24L-58 -24Z', color: '#CFC8BC' },
  {
    shape: createRectangle(-66, -176, 124, 154, 3),
    lines: 'M-52 -162L-4 -162L44 -162M-52 -38L-32 -38L-12 -38',
    depth: 6,
    color: IVORY,
  },
  {
    stripe: times(5, (index) => `M${-52 + index * 24} -148v96M-52 ${-148 + index * 24}h96`).join(
      '',
    ),
    width: 2,
    color: CHARCOAL,
  },
  {
    patch: 'M-28 -148h24v24h-24ZM20 -124h24v24h-24ZM-52 -100h24v24h-24ZM-4 -100h24v24h-24Z',
    color: CHARCOAL,
  },
];

export const MUG: FigurePart[] = [
  {
    stripe: 'M56 -64C40 -84 70 -94 56 -118M84 -64C72 -80 96 -90 86 -106',
    width: 5,
    opacity: 0.6,
    color: IVORY,
  },
  {
    shape: 'M22 -46L112 -46L108 36Q68 54 26 36Z',
    pattern: [{ patch: createStar(70, 0, 24, 11, 5), color: '#E2569C' }],
    depth: 12,
    color: '#FFFFFF',
  },
  { shape: createEllipse(67, -46, 45, 9), color: '#7A4A30' },
];

export const TELESCOPE: FigurePart[] = [
  { shape: createRectangle(-12, 30, 24, 70, 3), depth: 7, color: GOLD },
  {
    shape: createRectangle(-18, -90, 36, 140, 3),
    highlights: 'M-9 -84L-9 -60L-9 -30',
    depth: 9,
    color: GOLD,
  },
  {
    shape: createRectangle(-24, -190, 48, 110, 3),
    highlights: 'M-13 -180L-13 -130L-13 -94',
    depth: 12,
    color: '#8A3E34',
  },
  {
    shape: createRectangle(-31, -256, 62, 72, 4),
    highlights: 'M-18 -246L-18 -220L-18 -192',
    depth: 13,
    color: GOLD,
  },
  { cord: 'M-24 -82L24 -82M-31 -186L31 -186M-14 100L14 100', width: 8, color: GOLD },
  { shape: createEllipse(0, -256, 34, 13), color: GOLD },
  { shape: createEllipse(0, -257, 25, 8), finish: 'metal', color: '#8ADCF4' },
];

export const RADIO: FigurePart[] = [
  { cord: 'M-22 -110L-26 -190L-6 -204L-34 -220L-26 -250', width: 4, color: STEEL },
  { cord: 'M-26 -254h.1', width: 16, color: '#F0483E' },
  { cord: 'M24 -112C30 -156 76 -130 46 -84', width: 4, color: '#F0483E' },
  {
    shape: createRectangle(-44, -120, 92, 156, 18),
    pattern: [
      {
        shape: createEllipse(0, -80, 28),
        lines: 'M-18 -92L0 -92L18 -92M-24 -80L0 -80L24 -80M-18 -68L0 -68L18 -68',
        color: IVORY,
      },
      { shape: 'M-50 -36L54 -52L54 -32L-50 -16Z', color: STEEL },
    ],
    depth: 11,
    color: '#62B8EC',
  },
];

export const RADIO_WAVES: FigurePart = {
  stripe:
    'M-52 -276Q-66 -254 -52 -232M0 -276Q14 -254 0 -232M-68 -290Q-90 -254 -68 -218M16 -290Q38 -254 16 -218',
  width: 6,
  color: '#FFE9A0',
};

export const RECEIVER: FigurePart[] = [
  {
    shape: 'M22 -104C-10 -100 -18 -60 -18 0C-18 60 -10 100 22 104L30 60Q14 54 14 0Q14 -54 30 -60Z',
    highlights: 'M8 -90Q-6 -76 -8 -48',
    depth: 6,
    color: PHONE_YELLOW,
  },
  {
    shape: 'M50 -118C10 -122 4 -52 52 -46Q62 -82 50 -118ZM50 118C10 122 4 52 52 46Q62 82 50 118Z',
    lines: 'M42 -118Q52 -82 44 -48M42 118Q52 82 44 48',
    depth: 7,
    color: PHONE_YELLOW,
  },
];
