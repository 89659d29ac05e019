import { mixColors, type Tones } from '../color';
import {
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
  type Paint,
} from '../drawing';
import { taperLines } from './pathData';
import { createCelTones } from './tones';

/** One cel-shaded object, as path data. Its shadows are drawn, so it needs no clip. */
export interface Piece {
  shape: string;
  shadow?: string;
  /** Open lines, drawn as tapered highlights. */
  highlights?: string;
  /** Open lines, drawn as tapered ink: folds and seams. */
  lines?: string;
  /** Open lines, drawn as piping if the piece is given a trim color. */
  trim?: string;
  /** The default is a flat fill. */
  finish?: 'graded' | 'metal';
}

export const LINE_WIDTH = 2.4;

export function createPaint({ base, shadow, light }: Tones, finish: Piece['finish']): Paint {
  if (finish === 'metal') {
    return createLinearGradient(
      [
        [0.1, light],
        [0.45, base],
        [0.95, shadow],
      ],
      65,
    );
  }
  if (finish === 'graded') {
    return createLinearGradient([
      [0, mixColors(base, light, 0.14)],
      [0.35, base],
      [1, mixColors(base, shadow, 0.6)],
    ]);
  }
  return base;
}

export function drawPiece(piece: Piece, color: string, trimColor?: string): Drawing {
  const { shape, shadow, highlights, lines, trim, finish } = piece;
  const tones = createCelTones(color);
  return [
    outlinePath(shape, createPaint(tones, finish), tones.line, LINE_WIDTH),
    trim !== undefined && trimColor !== undefined && strokePath(trim, trimColor, 4),
    shadow !== undefined && fillPath(shadow, tones.deep, 0.48),
    highlights !== undefined && fillPath(taperLines(highlights, 6), tones.light, 0.85),
    lines !== undefined && fillPath(taperLines(lines, 3), tones.line),
  ];
}

export function drawSkinPiece({ shape, shadow, lines }: Piece, skin: Tones): Drawing {
  return [
    outlinePath(shape, skin.base, skin.line, 2.2),
    shadow !== undefined && fillPath(shadow, skin.deep, 0.46),
    lines !== undefined && fillPath(taperLines(lines, 2.8), skin.line),
  ];
}

/** Joins two pieces that do not overlap, so that they cost the paths of one. */
export function mergePieces(first: Piece, second: Piece): Piece {
  const merged = { ...first, shape: first.shape + second.shape };
  for (const key of ['shadow', 'highlights', 'lines', 'trim'] as const) {
    if (second[key]) merged[key] = (first[key] ?? '') + second[key];
  }
  return merged;
}
