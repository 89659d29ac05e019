import {
  createPolygon,
  createSpike,
  createTube,
  getPolarPoint,
  type Point,
  type SpinePoint,
} from '@tokkun/art';
import chunk from 'lodash/chunk';
import times from 'lodash/times';

export interface CurveSample {
  point: Point;
  /** The direction of travel in degrees. */
  angle: number;
  ratio: number;
}

function parseNumbers(text: string): number[] {
  return (text.match(/-?[\d.]+/g) ?? []).map(Number);
}

/** `text` lists "x y" pairs. */
export function parsePoints(text: string): Point[] {
  return chunk(parseNumbers(text), 2).map(([x = 0, y = 0]) => [x, y]);
}

/** `text` lists "x y width" triples. */
export function parseSpine(text: string): SpinePoint[] {
  return chunk(parseNumbers(text), 3).map(([x = 0, y = 0, width = 0]) => [x, y, width]);
}

export function createLimb(spine: string): string {
  return createTube(parseSpine(spine));
}

function evaluateBezier([first = [0, 0], ...rest]: Point[], ratio: number): Point {
  if (rest.length === 0) return first;
  const reduced = rest.map(([x, y], index): Point => {
    const [startX, startY] = rest[index - 1] ?? first;
    return [startX + (x - startX) * ratio, startY + (y - startY) * ratio];
  });
  return evaluateBezier(reduced, ratio);
}

/** `curve` is one M command and one L, Q or C command. `count` is at least 2. */
export function sampleCurve(curve: string, count: number): CurveSample[] {
  const controlPoints = parsePoints(curve);
  return times(count, (index) => {
    const ratio = index / (count - 1);
    const point = evaluateBezier(controlPoints, ratio);
    const [nextX, nextY] = evaluateBezier(controlPoints, ratio + 0.001);
    return {
      point,
      ratio,
      angle: (Math.atan2(nextY - point[1], nextX - point[0]) * 180) / Math.PI,
    };
  });
}

/** Turns each curve of `curves` (see `sampleCurve`) into a stroke that tapers at both ends. */
export function createTaperedLines(curves: string, width: number): string {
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

/** Spikes of uneven length along `curve`, each turned by `turn` degrees from its direction. */
export function listSpikes(
  curve: string,
  count: number,
  length: number,
  width: number,
  turn: number,
  bend = 0,
): string[] {
  return sampleCurve(curve, count).map(({ point, angle }, index) => {
    const tip = getPolarPoint(point, length * (1 + 0.22 * Math.cos(index * 2.4)), angle + turn);
    return `${createSpike([...point, ...tip, width, bend])}Z`;
  });
}
