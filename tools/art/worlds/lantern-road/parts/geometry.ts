import { createTube, formatPoint, getPolarPoint, type Point, type SpinePoint } from '@tokkun/art';
import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { createRandom } from '../../../random';

export interface PathSample {
  x: number;
  y: number;
  /** The direction of travel in degrees, clockwise from the positive x axis. */
  angle: number;
}

const STEPS_PER_COMMAND = 120;

export function parseNumbers(text: string): number[] {
  return (text.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);
}

/** `text` is a comma-separated list of `x y width`. */
export function parseSpine(text: string): SpinePoint[] {
  return chunk(parseNumbers(text), 3).map(([x = 0, y = 0, width = 0]) => [x, y, width]);
}

/** One path that holds a tube for each of `spines`, in the format of `parseSpine`. */
export function createTubes(...spines: string[]): string {
  return spines.map((spine) => createTube(parseSpine(spine))).join('');
}

export function splitSubpaths(path: string): string[] {
  return path.match(/M[^M]+/g) ?? [];
}

function evaluateBezier(values: number[], ratio: number): number {
  if (values.length === 1) return values[0] ?? 0;
  const start = evaluateBezier(values.slice(0, -1), ratio);
  return start + (evaluateBezier(values.slice(1), ratio) - start) * ratio;
}

function flattenSubpath(subpath: string): Point[] {
  const [startX = 0, startY = 0] = parseNumbers(subpath);
  const points: Point[] = [[startX, startY]];
  for (const command of subpath.match(/[LQCZ][^LQCZ]*/g) ?? []) {
    const targets = command === 'Z' ? [startX, startY] : parseNumbers(command);
    const coordinates = [...(points.at(-1) ?? []), ...targets];
    const xValues = coordinates.filter((_, index) => index % 2 === 0);
    const yValues = coordinates.filter((_, index) => index % 2 === 1);
    const ratios = times(STEPS_PER_COMMAND, (step) => (step + 1) / STEPS_PER_COMMAND);
    points.push(
      ...ratios.map((ratio): Point => [
        evaluateBezier(xValues, ratio),
        evaluateBezier(yValues, ratio),
      ]),
    );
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
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    if (distance >= samples.length * spacing) {
      samples.push({ x, y, angle: (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI });
    }
    distance += Math.hypot(nextX - x, nextY - y);
  });
  return samples;
}

/** Breaks a clockwise `outline` into tufts about `size` long, swept towards `flowAngle`. */
export function createTufts(outline: string, size: number, flowAngle: number): string {
  const random = createRandom(outline.length);
  const samples = samplePath(outline, size * 0.75);
  const tufts = samples.map((start, index) => {
    const end = samples[(index + 1) % samples.length] ?? start;
    const length = size * random(0.45, 1.25);
    const middle: Point = [(start.x + end.x) / 2, (start.y + end.y) / 2];
    const crest = getPolarPoint(middle, length * 0.6, start.angle - 90);
    const tip = formatPoint(getPolarPoint(crest, length * 0.75, flowAngle));
    const rise = formatPoint(getPolarPoint([start.x, start.y], length * 0.35, start.angle - 90));
    const fall = formatPoint(getPolarPoint([end.x, end.y], length * 0.35, start.angle - 90));
    const move = index === 0 ? `M${formatPoint([start.x, start.y])}` : '';
    return `${move}Q${rise} ${tip}Q${fall} ${formatPoint([end.x, end.y])}`;
  });
  return `${tufts.join('')}Z`;
}

/** Breaks a clockwise `outline` into round lobes about `size` wide: clouds, foam and foliage. */
export function createLobes(outline: string, size: number): string {
  const random = createRandom(outline.length);
  const points = samplePath(outline, size).map(({ x, y, angle }) =>
    formatPoint(getPolarPoint([x, y], random(-0.3, 0.3) * size, angle + 25)),
  );
  const arcs = [...points.slice(1), points[0]].map(
    (point) => `A${size * 0.6} ${size * 0.5} 0 0 1 ${point}`,
  );
  return `M${points[0]}${arcs.join('')}Z`;
}
