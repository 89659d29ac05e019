import type { Point } from '@tokkun/art';
import times from 'lodash/times';

import { getDirection, getDistance } from './geometry';
import { parsePoints } from './parsing';

interface CurveSample {
  point: Point;
  /** The direction of travel in degrees. */
  angle: number;
  ratio: number;
}

interface PathSample {
  x: number;
  y: number;
  /** The direction of travel in degrees, clockwise from the positive x axis. */
  angle: number;
}

const STEPS_PER_COMMAND = 120;

export function evaluateBezier([first = [0, 0], ...rest]: Point[], ratio: number): Point {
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
    const nextPoint = evaluateBezier(controlPoints, ratio + 0.001);
    return { point, ratio, angle: getDirection(point, nextPoint) };
  });
}

export function splitSubpaths(path: string): string[] {
  return path.match(/M[^M]+/g) ?? [];
}

function flattenSubpath(subpath: string): Point[] {
  const start = parsePoints(subpath).slice(0, 1);
  const points = [...start];
  for (const command of subpath.match(/[LQCZ][^LQCZ]*/g) ?? []) {
    const controlPoints = [
      ...points.slice(-1),
      ...(command === 'Z' ? start : parsePoints(command)),
    ];
    const ratios = times(STEPS_PER_COMMAND, (step) => (step + 1) / STEPS_PER_COMMAND);
    points.push(...ratios.map((ratio) => evaluateBezier(controlPoints, ratio)));
  }
  return points;
}

/** Points about `spacing` apart along `subpath`. */
export function samplePath(subpath: string, spacing: number): PathSample[] {
  if (/[AHVSTahvstmlqc]/.test(subpath))
    throw new Error(`subpath must use only absolute M, L, Q, C and Z: ${subpath}`);
  const points = flattenSubpath(subpath);
  const samples: PathSample[] = [];
  let distance = 0;
  points.slice(0, -1).forEach(([x, y], index) => {
    const nextPoint = points[index + 1] ?? [x, y];
    if (distance >= samples.length * spacing) {
      samples.push({ x, y, angle: getDirection([x, y], nextPoint) });
    }
    distance += getDistance([x, y], nextPoint);
  });
  return samples;
}
