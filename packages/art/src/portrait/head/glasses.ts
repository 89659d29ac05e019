import { fillPath, strokePath, type Drawing } from '../../drawing';
import { WHITE } from '../tones';

export interface Glasses {
  label: string;
  lenses: string;
  /** The bridge and the arm. */
  frame: string;
  /** The default is the whole outline of `lenses`. */
  rims?: string;
  color: string;
  frameWidth: number;
}

const GLINTS = 'M44 36L55 20L56 26L49 36ZM-44 37L-34 23L-33 28L-39 37Z';

export const GLASSES = {
  round: {
    label: 'Round',
    lenses:
      'M1 22A30 28 0 1 1 61 22A30 28 0 1 1 1 22ZM-80 22A25 28 0 1 1 -30 22A25 28 0 1 1 -80 22Z',
    frame: 'M-30 18Q-16 9 1 18M61 16L80 9',
    color: '#B9822E',
    frameWidth: 2.8,
  },
  square: {
    label: 'Square',
    lenses:
      'M8 -1L56 -2Q64 -2 63 7L61 33Q60 42 50 42L12 42Q3 42 2 33L0 8Q0 -1 8 -1ZM-76 -1L-36 -1Q-28 -1 -28 8L-30 33Q-31 42 -39 42L-71 42Q-79 42 -80 33L-82 7Q-83 -1 -76 -1Z',
    frame: 'M-28 13Q-15 7 0 13M63 8L80 7',
    color: '#1F1B30',
    frameWidth: 4.2,
  },
  'half-rim': {
    label: 'Half-rim',
    lenses:
      'M1 12L63 10L61 32Q59 43 48 43L14 43Q3 43 2 32ZM-82 11L-29 12L-30 32Q-31 43 -41 43L-69 43Q-79 43 -80 32Z',
    rims: 'M63 14L61 32Q59 43 48 43L14 43Q3 43 2 32L1 19M-29 19L-30 32Q-31 43 -41 43L-69 43Q-79 43 -80 32L-82 15',
    frame: 'M-29 20Q-15 13 1 20M63 14L80 8',
    color: '#E5484D',
    frameWidth: 3.6,
  },
} satisfies Record<string, Glasses>;

export function drawGlasses({ lenses, frame, rims = lenses, color, frameWidth }: Glasses): Drawing {
  return [
    fillPath(lenses, '#DCEEFF', 0.08),
    fillPath(GLINTS, WHITE, 0.55),
    strokePath(rims + frame, color, frameWidth),
  ];
}
