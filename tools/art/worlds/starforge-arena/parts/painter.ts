import {
  applyTransform,
  createTones,
  fillPath,
  formatPoint,
  getPolarPoint,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import chunk from 'lodash/chunk';

export interface SurfaceOptions {
  depth?: number;
  /** A path filled with the shadow tone: muscle planes, folds and cast shadows. */
  shadow?: string;
  /** A path filled with the light tone. */
  light?: string;
  /** Inner lines, in the format of `drawTaperedLines`. */
  lines?: string;
  /** The width of a specular line inside the upper left edge. */
  gloss?: number;
  detail?: Drawing;
}

export type Painter = (path: string, options?: SurfaceOptions) => Drawing;

/** Returns the coordinate pairs of `path`, which uses only absolute M, L, Q and C commands. */
export function parsePoints(path: string): Point[] {
  return chunk(path.match(/-?[\d.]+/g), 2).map(([x, y]) => [Number(x), Number(y)]);
}

/** `curves` is a series of `M x y Q x y x y` subpaths. Each is drawn as a brush stroke. */
export function drawTaperedLines(
  curves: string,
  color: string,
  width = 4,
  opacity?: number,
): Drawing {
  const outlines = chunk(parsePoints(curves), 3).map(([start, control, end]) => {
    if (!start || !control || !end)
      throw new Error(`curves needs three points per subpath: ${curves}`);
    const angle = (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
    const formatControl = (turn: number): string =>
      formatPoint(getPolarPoint(control, width, angle + turn));
    return `M${formatPoint(start)}Q${formatControl(90)} ${formatPoint(end)}Q${formatControl(-90)} ${formatPoint(start)}Z`;
  });
  return fillPath(outlines.join(''), color, opacity);
}

/** Returns a function that cel-shades any outline in `color`, with a back light of `rim`. */
export function createPainter(
  color: string,
  rim: string,
  shadowColor = mixColors(color, '#2E1466', 0.46),
): Painter {
  const tones = { ...createTones(color), shadow: shadowColor };
  return (path, { depth = 16, shadow, light, lines, gloss, detail } = {}) => [
    // The offset copy thickens the line on the shaded side, as a brush would.
    applyTransform('translate(1.5 2.5)', outlinePath(path, tones.line, tones.line)),
    shadePath(path, tones, {
      depth,
      rim,
      detail: [
        !!light && fillPath(light, tones.light),
        !!shadow && fillPath(shadow, tones.shadow),
        detail,
        !!gloss &&
          applyTransform(
            `translate(${gloss * 1.8} ${gloss * 1.8})`,
            strokePath(path, '#FFFFFF', gloss, 0.5),
          ),
        !!lines && drawTaperedLines(lines, tones.line),
      ],
    }),
  ];
}
