import { mixColors } from '../../color';
import { createLinearGradient, fillPath, outlinePath, type Drawing } from '../../drawing';
import { mapPath, taperLines } from '../pathData';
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
  'M-17 64C-6 62 8 66 16 76L6 71L4 73L-4 69L-7 71L-17 68ZM-21 64L-21 68L-28 71L-30 69L-41 76C-38 67 -29 63 -21 64Z';

export const FACIAL_HAIR = {
  stubble: {
    label: 'Stubble',
    stubble: JAW_STUBBLE,
    lines:
      'M-52 76Q-51 80 -49 83M-42 86Q-41 90 -39 93M-31 92Q-31 96 -29 99M-21 96Q-21 100 -20 103M-11 96Q-11 100 -11 104M-1 95Q-1 99 -2 102M10 92Q10 96 8 99M22 87Q22 91 20 94M34 80Q34 84 32 87M46 71Q46 75 44 78',
  },
  moustache: { label: 'Moustache', shape: MOUSTACHE },
  goatee: {
    label: 'Goatee',
    shape:
      'M-35 97L-27 101L-22 98L-16 101L-10 98L-4 101L7 97C4 110 -4 120 -13 125L-15 120L-20 125C-29 118 -34 108 -35 97Z',
    lines: 'M-23 104Q-23 112 -20 118M-8 104Q-9 112 -13 118',
  },
  beard: {
    label: 'Beard',
    stubble: JAW_STUBBLE,
    shape: `M-79 46L-70 60L-69 56L-61 72L-59 68L-50 83L-48 79L-38 96L-30 99L-22 100L-15 94L-8 100L4 98L14 93L24 82L25 86L37 74L38 78L49 62L51 66Q62 46 65 24L74 24C77 48 74 68 65 84L63 83C52 101 34 112 17 117L16 115Q2 124 -14 125L-17 122L-23 124C-40 117 -56 104 -65 90L-68 91Q-80 70 -79 46Z${MOUSTACHE}`,
    lines:
      'M-58 84Q-54 94 -46 102M-26 106Q-25 112 -21 118M-4 106Q-5 112 -8 118M28 92Q25 102 18 110M52 76Q49 88 42 97',
  },
} satisfies Record<string, FacialHair>;

export function drawStubble({ stubble }: FacialHair, color: string): Drawing {
  const { line } = createCelTones(color);
  return (
    stubble !== undefined &&
    fillPath(
      stubble,
      createLinearGradient([
        [0.28, line, 0.04],
        [0.62, line, 0.26],
      ]),
    )
  );
}

export function drawFacialHair({ shape, lines }: FacialHair, color: string, face: Face): Drawing {
  const fitToFace = (path: string): string =>
    mapPath(path, ([x, y]) => [x, y + face.chinOffset * Math.max(0, Math.min(1, (y - 55) / 50))]);
  const { base, shadow, deep, line } = createCelTones(color);
  const paint = createLinearGradient([
    [0, mixColors(base, shadow, 0.6)],
    [1, base],
  ]);
  return [
    shape !== undefined && outlinePath(fitToFace(shape), paint, mixColors(deep, line, 0.6), 1.3),
    lines !== undefined && fillPath(taperLines(fitToFace(lines), 2.4), deep),
  ];
}
