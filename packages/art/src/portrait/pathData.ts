import chunk from 'lodash/chunk';

import { formatPoint, getPolarPoint, type Point } from '../paths';

// Every function here takes path data with only the absolute commands M, L, Q, C and Z.

export interface PathSample {
  point: Point;
  /** The direction of travel in degrees, clockwise from the positive x axis. */
  angle: number;
}

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const COMMAND_BY_POINT_COUNT = ['', 'L', 'Q', 'C'];
const STEPS_PER_SEGMENT = 12;

function parsePoints(text: string): Point[] {
  return chunk(text.match(/-?[\d.]+/g), 2).map(([x, y]) => [Number(x), Number(y)]);
}

/** Each segment lists its control points and its end point. The first is the start point alone. */
function parseSegments(subpath: string): Point[][] {
  return (subpath.match(/[MLQC][^MLQC]+/g) ?? []).map(parsePoints);
}

function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

export function getBezierPoint([first = [0, 0], ...rest]: readonly Point[], ratio: number): Point {
  if (rest.length === 0) return first;
  const reduced = rest.map((point, index) =>
    interpolatePoints(rest[index - 1] ?? first, point, ratio),
  );
  return getBezierPoint(reduced, ratio);
}

export function splitSubpaths(path: string): string[] {
  return path.match(/M[^M]+/g) ?? [];
}

export function mapPath(path: string, mapPoint: (point: Point) => Point): string {
  return path.replace(COORDINATE_PAIR, (_, x, y) => formatPoint(mapPoint([Number(x), Number(y)])));
}

/** Scales `path` and rotates it by `angle` degrees about the origin, then moves it to `position`. */
export function placePath(path: string, position: Point, angle = 0, scale = 1): string {
  const [cosine, sine] = getPolarPoint([0, 0], scale, angle);
  return mapPath(path, ([x, y]) => [
    position[0] + x * cosine - y * sine,
    position[1] + x * sine + y * cosine,
  ]);
}

/** Turns each open line of `path` into a brush stroke that starts at `startRatio` of `width` and ends in a point. */
export function taperLines(path: string, width: number, startRatio = 0): string {
  const strokes = splitSubpaths(path).map((subpath) => {
    const segments = parseSegments(subpath);
    const points = segments.flat();
    const pointCounts = segments.slice(1).map((segment) => segment.length);
    const formatEdge = (turn: number): string[] =>
      points.map((point, index) => {
        const ratio = index === 0 ? startRatio : Number(index < points.length - 1);
        const angle = getAngle(points[index - 1] ?? point, points[index + 1] ?? point);
        return formatPoint(getPolarPoint(point, (width * ratio) / 2, angle + turn));
      });
    const joinEdge = ([start, ...rest]: string[], counts: number[]): string =>
      start +
      counts
        .map((count) => COMMAND_BY_POINT_COUNT[count] + rest.splice(0, count).join(' '))
        .join('');
    return `M${joinEdge(formatEdge(-90), pointCounts)}L${joinEdge(formatEdge(90).reverse(), [...pointCounts].reverse())}Z`;
  });
  return strokes.join('');
}

/** Points along one subpath, `spacing` apart, from its start. */
export function samplePath(subpath: string, spacing: number): PathSample[] {
  const [[start = [0, 0] as Point] = [], ...segments] = parseSegments(subpath);
  const samples: PathSample[] = [];
  let previous = start;
  let nextDistance = 0;
  for (const segment of segments) {
    const controlPoints = [previous, ...segment];
    for (let step = 1; step <= STEPS_PER_SEGMENT; step += 1) {
      const current = getBezierPoint(controlPoints, step / STEPS_PER_SEGMENT);
      const length = Math.hypot(current[0] - previous[0], current[1] - previous[1]);
      for (; nextDistance < length; nextDistance += spacing) {
        const point = interpolatePoints(previous, current, nextDistance / length);
        samples.push({ point, angle: getAngle(previous, current) });
      }
      nextDistance -= length;
      previous = current;
    }
  }
  return samples;
}

/** Copies of `motif` along each line of `path`, with the motif's x axis in the direction of travel. */
export function repeatAlongPath(motif: string, path: string, spacing: number, scale = 1): string {
  return splitSubpaths(path)
    .flatMap((subpath) => samplePath(subpath, spacing))
    .map(({ point, angle }) => placePath(motif, point, angle, scale))
    .join('');
}
