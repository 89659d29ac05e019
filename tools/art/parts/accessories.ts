import { EPAULETTES, GOLD, type Glasses, type Part } from '@tokkun/art';

/** Worn low on the nose, so that the eyes look over them. */
export const HALF_MOON_GLASSES: Glasses = {
  label: 'Half-moon',
  lenses: 'M0 37L60 35C60 68 2 70 0 37ZM-82 36L-34 37C-34 68 -82 67 -82 36Z',
  frame: 'M-34 39Q-18 29 0 39M60 36L80 10',
  color: GOLD,
  frameWidth: 3,
};

export const GOLD_EPAULETTES: Part[] = (EPAULETTES.clothes ?? []).map((part) => ({
  ...part,
  color: GOLD,
}));
