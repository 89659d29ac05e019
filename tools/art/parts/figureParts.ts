import {
  applyTransform,
  createCelTones,
  createStar,
  drawParts,
  fillPath,
  mixColors,
  shadePath,
  taperLines,
  type Drawing,
  type Part,
  type Piece,
  type Point,
  type Tones,
} from '@tokkun/art';

/** A piece that is shaded from its outline. Its details and `pattern` are clipped to it. */
interface ShadedPiece extends Piece {
  /** The width of the shadow on the lower right. */
  depth: number;
  color?: string;
  pattern?: FigurePart[];
}

interface PartGroup {
  transform: string;
  parts: FigurePart[];
}

export type FigurePart = Part | ShadedPiece | PartGroup;

/** Three strokes that fan out above the origin. */
export const SHOCK_LINES: FigurePart[] = [
  {
    patch: 'M-16 -8L-44 -34L-33 -42ZM0 -14L-6 -58L9 -57ZM15 -7L35 -40L45 -31Z',
    color: '#FFE9A0',
  },
];

export function createSparkle(x: number, y: number, radius: number): FigurePart {
  return { patch: createStar(x, y, radius, radius / 4), color: '#FFF6D0' };
}

export function placeParts(parts: FigurePart[], [x, y]: Point, angle = 0, scale = 1): FigurePart {
  return { transform: `translate(${x} ${y}) rotate(${angle}) scale(${scale})`, parts };
}

/** Matte tones: the lit side stays close to `color`, so a sleeve matches its coat. */
export function createClothTones(color: string): Tones {
  const tones = createCelTones(color);
  return { ...tones, light: mixColors(color, tones.light, 0.3) };
}

function drawShadedPiece(piece: ShadedPiece, color: string, rim?: string): Drawing {
  const { shape, depth, pattern = [], shadow, highlights, lines } = piece;
  const { deep, light, line } = createCelTones(color);
  const detail = [
    pattern.map((part) => [
      'depth' in part && applyTransform('translate(3 7)', fillPath(part.shape, deep, 0.45)),
      drawFigureParts([part], color),
    ]),
    shadow !== undefined && fillPath(shadow, mixColors(deep, '#14083C', 0.55), 0.28),
    highlights !== undefined && fillPath(taperLines(highlights, 7), light, 0.8),
    lines !== undefined && fillPath(taperLines(lines, 3.4), line),
  ];
  return shadePath(shape, createClothTones(color), { depth, rim, detail, lineWidth: 2.4 });
}

/** A piece with a narrower shadow has no room for a rim light. */
const MIN_RIM_DEPTH = 14;

/** `mainColor` fills the parts that have no color of their own. */
export function drawFigureParts(parts: FigurePart[], mainColor: string, rim?: string): Drawing {
  return parts.map((part) => {
    if ('parts' in part) {
      return applyTransform(part.transform, drawFigureParts(part.parts, mainColor, rim));
    }
    if (!('depth' in part)) return drawParts([part], mainColor);
    return drawShadedPiece(
      part,
      part.color ?? mainColor,
      part.depth < MIN_RIM_DEPTH ? undefined : rim,
    );
  });
}
