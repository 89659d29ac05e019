import { INK, mixColors, type Tones } from './color';
import {
  applyTransform,
  clipToPath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  listNodes,
  outlinePath,
  strokePath,
  type Drawing,
  type Paint,
} from './drawing';
import { createBrushStroke, createEllipse, type Segment } from './paths';

export interface ShadingOptions {
  /** The width of the shadow on the lower right. A negative value moves it to the lower left. */
  depth?: number;
  /** The color of a thin back light along the shadow's outer edge. */
  rim?: string;
  /** Painted over the shading and clipped to the path. */
  detail?: Drawing;
  lineWidth?: number;
}

const MAX_RIM_WIDTH = 5;

export function drawStrokes(
  segments: readonly Segment[],
  color: string,
  opacity?: number,
): Drawing {
  return fillPath(segments.map(createBrushStroke).join(''), color, opacity);
}

export function drawGlow(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity = 0.8,
): Drawing {
  const gradient = createRadialGradient([
    [0, color],
    [0.45, color, 0.38],
    [1, color, 0],
  ]);
  return fillPath(createEllipse(x, y, radiusX, radiusY), gradient, opacity);
}

/** Cel shading for any outline: `path`, shifted towards the light inside itself, leaves a shadow. */
export function shadePath(path: string, tones: Tones, options: ShadingOptions = {}): Drawing {
  const { depth = 10, rim, detail, lineWidth = 2.6 } = options;
  const fillShifted = (distance: number, paint: Paint): Drawing =>
    applyTransform(`translate(${-distance} ${-Math.abs(distance) * 0.7})`, fillPath(path, paint));
  const rimWidth = Math.sign(depth) * Math.min(MAX_RIM_WIDTH, Math.abs(depth) / 3);
  const litSide = createLinearGradient([
    [0, mixColors(tones.base, tones.light, 0.45)],
    [0.45, tones.base],
    [1, mixColors(tones.base, tones.shadow, 0.4)],
  ]);
  return [
    fillPath(path, rim ?? tones.shadow),
    clipToPath(path, [
      rim !== undefined && fillShifted(rimWidth, tones.shadow),
      fillShifted(depth, litSide),
      detail,
    ]),
    lineWidth > 0 && strokePath(path, tones.line, lineWidth),
  ];
}

/** The shapes of `drawing` in one color, grown by `spread`. Translucent and blurred ones are left out. */
export function drawSilhouette(drawing: Drawing, color: string, spread = 0): Drawing {
  return listNodes(drawing).map((node) => {
    if (node.opacity !== undefined) return null;
    if ('path' in node) {
      const strokeWidth = (node.strokeWidth ?? 0) + 2 * spread;
      return outlinePath(node.path, node.fill === 'none' ? 'none' : color, color, strokeWidth);
    }
    if (node.blur || node.clipPath) return null;
    return { ...node, children: drawSilhouette(node.children, color, spread) };
  });
}

/** Adds the heavy outer line that makes overlapping shapes read as one figure. */
export function addContour(drawing: Drawing, width = 3, color = INK): Drawing {
  return [drawSilhouette(drawing, color, width), drawing];
}
