import {
  applyTransform,
  createTones,
  fillPath,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawTaperedArcs } from '../../../parts/taperedLines';

interface SurfaceOptions {
  depth?: number;
  /** A path filled with the shadow tone: muscle planes, folds and cast shadows. */
  shadow?: string;
  /** A path filled with the light tone. */
  light?: string;
  /** Inner lines, in the format of `drawTaperedArcs`. */
  lines?: string;
  /** The width of a specular line inside the upper left edge. */
  gloss?: number;
  detail?: Drawing;
}

export type Painter = (path: string, options?: SurfaceOptions) => Drawing;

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
        !!lines && drawTaperedArcs(lines, tones.line),
      ],
    }),
  ];
}
