import { createSpike, formatPoint, getPolarPoint, type Point } from '@tokkun/art';

import { createRandom } from '../random';
import { sampleCurve, samplePath } from './curves';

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
