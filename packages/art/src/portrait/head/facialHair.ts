import { fillPath, type Drawing } from '../../drawing';
import { mapPath } from '../pathData';
import { drawPiece } from '../piece';
import { createCelTones } from '../tones';
import type { Face } from './faces';

/** Drawn for the oval face, and stretched to the others. */
export interface FacialHair {
  label: string;
  /** A tint, clipped to the face. */
  stubble?: string;
  shape?: string;
  lines?: string;
}

const JAW_STUBBLE =
  'M-90 46C-70 62 -56 74 -42 72Q-20 60 8 70C34 76 56 56 64 26L90 26L90 150L-90 150Z';
const MOUSTACHE =
  'M-19 66C-10 61 4 65 13 77C2 77 -10 75 -18 71C-24 75 -32 77 -41 77C-36 66 -26 62 -19 66Z';

export const FACIAL_HAIR = {
  stubble: { label: 'Stubble', stubble: JAW_STUBBLE },
  moustache: { label: 'Moustache', shape: MOUSTACHE },
  goatee: {
    label: 'Goatee',
    stubble: 'M-42 74Q-20 58 12 72Q20 96 10 140L-40 140Q-48 96 -42 74Z',
    shape:
      'M-35 97L-27 101L-22 98L-16 101L-10 98L-4 101L7 97C4 110 -4 120 -13 125L-15 120L-20 125C-29 118 -34 108 -35 97Z',
    lines: 'M-23 104Q-23 112 -20 118M-8 104Q-9 112 -13 118',
  },
  beard: {
    label: 'Beard',
    stubble: JAW_STUBBLE,
    shape: `M-80 42C-70 62 -58 76 -44 80C-40 96 -30 102 -21 101L-16 96L-11 101C2 102 14 94 18 80C42 76 60 56 65 22L74 22C78 48 74 70 66 86L62 86C52 104 34 116 16 122L15 119C4 128 -8 132 -20 133L-23 129L-29 131C-44 122 -58 110 -66 94L-69 95C-78 78 -82 60 -80 42Z${MOUSTACHE}`,
    lines:
      'M-58 84Q-54 98 -44 110M-30 108Q-28 118 -23 128M-4 108Q-6 118 -10 126M26 90Q24 106 15 119M50 76Q48 92 38 104',
  },
} satisfies Record<string, FacialHair>;

export function drawStubble({ stubble }: FacialHair, color: string): Drawing {
  return stubble !== undefined && fillPath(stubble, createCelTones(color).deep, 0.2);
}

export function drawFacialHair(
  { shape, lines = '' }: FacialHair,
  color: string,
  face: Face,
): Drawing {
  const fitToFace = (path: string): string =>
    mapPath(path, ([x, y]) => [x, y + face.chinOffset * Math.max(0, Math.min(1, (y - 55) / 50))]);
  return (
    shape !== undefined &&
    drawPiece({ shape: fitToFace(shape), lines: fitToFace(lines), finish: 'graded' }, color)
  );
}
