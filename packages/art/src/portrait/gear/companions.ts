import { createEllipse } from '../../paths';
import { CHARCOAL, IVORY } from '../item';
import type { Gear } from './gearTypes';

export const EARLY_BIRD: Gear = {
  id: 'early-bird',
  name: 'Early bird',
  slot: 'companion',
  color: '#5AAEF0',
  parts: [
    { cord: 'M-6 -14L-8 0M10 -14L10 2M-30 -58L-40 -55L-30 -52', width: 3, color: '#F8A83A' },
    {
      shape:
        'M-30 -56C-30 -86 10 -90 16 -60Q26 -50 38 -46L68 -58L56 -32L38 -28C24 0 -38 -6 -30 -56Z',
      shadow: 'M0 -50Q22 -54 38 -32Q8 -20 0 -50Z',
    },
    { patch: 'M-29 -48Q-6 -52 -2 -32Q4 -20 16 -15C-10 -8 -32 -22 -29 -48Z', color: '#FFE6C4' },
    { patch: createEllipse(-15, -62, 4, 5), color: CHARCOAL },
  ],
};

export const DOJO_CAT: Gear = {
  id: 'dojo-cat',
  name: 'Dojo cat',
  slot: 'companion',
  color: '#F6A652',
  parts: [
    { cord: 'M30 -8C66 -4 44 44 66 56', width: 11 },
    {
      shape: 'M-24 2C-30 -20 -24 -44 -16 -58L20 -60C42 -44 48 -14 36 4Z',
      shadow: 'M-20 -48Q4 -36 20 -60C42 -44 48 -14 36 4L22 4Q30 -24 14 -36Z',
      lines: 'M-6 -24Q-7 -10 -6 2M12 -22Q12 -10 11 2',
    },
    {
      shape: 'M-36 -84L-36 -122L-12 -104Q0 -106 10 -103L34 -120L33 -82C42 -40 -46 -40 -36 -84Z',
      shadow: 'M-31 -112L-19 -102L-31 -94ZM29 -110L28 -92L17 -101ZM-8 -104L-4 -88L0 -104Z',
    },
    { patch: createEllipse(-5, -62, 15, 9), color: IVORY },
    {
      stripe: 'M-27 -76q6 -8 12 0M6 -76q7 -8 14 0M-12 -63q4 4 7 -3q3 7 8 3',
      width: 2.4,
      color: CHARCOAL,
    },
  ],
};

export const DRAGON_WHELP: Gear = {
  id: 'dragon-whelp',
  name: 'Dragon whelp',
  slot: 'companion',
  color: '#DE4A4E',
  parts: [
    {
      shape:
        'M20 -52Q44 -110 88 -112Q76 -94 84 -74Q66 -78 62 -56Q48 -62 36 -36ZM6 -116L28 -146L22 -106ZM-14 -120L-6 -148L2 -118Z',
      lines: 'M30 -54Q52 -82 84 -108',
      color: '#F8B45A',
    },
    {
      shape:
        'M-22 2C-30 -24 -24 -52 -10 -70C-26 -70 -48 -74 -50 -88Q-48 -98 -32 -102C-24 -130 22 -128 26 -98Q26 -82 18 -70C38 -56 46 -28 40 -10C58 -4 66 -16 68 -32C80 0 58 18 26 6Z',
      shadow:
        'M26 -98Q26 -82 18 -70C38 -56 46 -28 40 -10L26 6L14 4C30 -24 14 -56 -10 -70Q16 -72 26 -98Z',
      lines: 'M-44 -84Q-30 -78 -18 -84M24 -30Q2 -26 8 2',
    },
    {
      patch: 'M-20 -2C-26 -24 -20 -50 -9 -64C4 -46 2 -22 -4 0Z' + createEllipse(-8, -100, 8, 9),
      color: '#FFE2A0',
    },
    { patch: createEllipse(-10, -100, 3.5, 7), color: CHARCOAL },
  ],
};
