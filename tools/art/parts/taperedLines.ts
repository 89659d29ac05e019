import {
  createPolygon,
  fillPath,
  formatPoint,
  getPolarPoint,
  INK,
  type Drawing,
  type Point,
} from '@tokkun/art';
import chunk from 'lodash/chunk';

import { sampleCurve, samplePath, splitSubpaths } from './curves';
import { getDirection } from './geometry';
import { parsePoints } from './parsing';

/** Turns each curve of `curves` (see `sampleCurve`) into a stroke that tapers at both ends. */
function createTaperedLines(curves: string, width: number): string {
  return curves
    .split(/(?=M)/)
    .map((curve) => {
      const samples = sampleCurve(curve, 21);
      const listEdgePoints = (turn: number): Point[] =>
        samples.map(({ point, angle, ratio }) =>
          getPolarPoint(point, 2 * width * ratio * (1 - ratio), angle + turn),
        );
      return createPolygon([...listEdgePoints(-90), ...listEdgePoints(90).reverse()]);
    })
    .join('');
}

export function drawLines(curves: string, width = 4, color = INK, opacity?: number): Drawing {
  return fillPath(createTaperedLines(curves, width), color, opacity);
}

/** A fuller stroke than that of `drawLines`, along subpaths of any number of commands. */
export function drawInk(path: string, color: string, width = 4, opacity?: number): Drawing {
  const outlines = splitSubpaths(path).map((subpath) => {
    const samples = samplePath(subpath, 3);
    const listEdgePoints = (turn: number): Point[] =>
      samples.map(({ x, y, angle }, index) => {
        const taper = Math.sin((Math.PI * (index + 0.3)) / (samples.length - 0.4));
        return getPolarPoint([x, y], (width / 2) * taper ** 0.8, angle + turn);
      });
    return createPolygon([...listEdgePoints(-90), ...listEdgePoints(90).reverse()]);
  });
  return fillPath(outlines.join(''), color, opacity);
}

/** `curves` is a series of `M x y Q x y x y` subpaths. Each is drawn as a brush stroke. */
export function drawTaperedArcs(
  curves: string,
  color: string,
  width = 4,
  opacity?: number,
): Drawing {
  const outlines = chunk(parsePoints(curves), 3).map(([start, control, end]) => {
    if (!start || !control || !end)
      throw new Error(`curves needs three points per subpath: ${curves}`);
    const angle = getDirection(start, end);
    const formatControl = (turn: number): string =>
      formatPoint(getPolarPoint(control, width, angle + turn));
    return `M${formatPoint(start)}Q${formatControl(90)} ${formatPoint(end)}Q${formatControl(-90)} ${formatPoint(start)}Z`;
  });
  return fillPath(outlines.join(''), color, opacity);
}
