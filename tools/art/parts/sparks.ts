import {
  createPolygon,
  createStar,
  drawStrokes,
  fillPath,
  getPolarPoint,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { createRandom } from '../random';
import type { Area } from './geometry';

export function drawSparks(
  seed: number,
  count: number,
  [left, top, right, bottom]: Area,
  color: string,
): Drawing {
  const random = createRandom(seed);
  const stars = times(count, () => {
    const radius = random(3, 11);
    return createStar(random(left, right), random(top, bottom), radius, radius / 4);
  });
  return fillPath(stars.join(''), color, 0.95);
}

/** Streaks that fly from `center`, between two angles in degrees. */
export function drawSparkStreaks(
  center: Point,
  radius: number,
  [startAngle, endAngle]: Point = [0, 360],
  color = '#FFC94A',
): Drawing {
  const random = createRandom(radius);
  const streaks = range(18).map((): Segment => {
    const angle = random(startAngle, endAngle);
    const distance = radius * random(0.2, 0.72);
    return [
      ...getPolarPoint(center, distance, angle),
      ...getPolarPoint(center, distance + radius * random(0.12, 0.28), angle),
      radius * random(0.02, 0.04),
    ];
  });
  return [drawStrokes(streaks.slice(6), color), drawStrokes(streaks.slice(0, 6), '#FFFBE8')];
}

export function drawImpact(center: Point, radius: number, color = '#FFC23A'): Drawing {
  const createBurst = (scale: number): string => {
    const random = createRandom(radius);
    return createPolygon(
      range(22).map((index) =>
        getPolarPoint(
          center,
          radius * scale * (index % 2 ? random(0.25, 0.38) : random(0.6, 1)),
          (index * 360) / 22,
        ),
      ),
    );
  };
  return [fillPath(createBurst(1), color), fillPath(createBurst(0.62), '#FFFDF0')];
}

/** Streaks that point away from `center`, between the two radii. */
export function drawBurst(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  count: number,
  color: string,
): Drawing {
  const random = createRandom(count);
  const range = (outerRadius - innerRadius) * 0.4;
  const streaks = times(count, (index): Segment => {
    const angle = ((index + random(0, 0.8)) * 360) / count;
    return [
      ...getPolarPoint(center, innerRadius + random(0, range), angle),
      ...getPolarPoint(center, outerRadius - random(0, range), angle),
      random(3, 8),
    ];
  });
  return drawStrokes(streaks, color, 0.9);
}
