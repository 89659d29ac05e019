import {
  createLinearGradient,
  createPolygon,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { createMaterial } from '../../../parts/form';
import { parsePoints } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';

export const ICE = createMaterial('#A8E4FA', '#C8FFFF');
const FACET_TONES = ['#2C48A8', '#3C78D0', '#60B4EC', '#B0ECFF', '#F4FFFF'];

/** `outline` lists a polygon's points clockwise. Each edge gets a bevel, lit from the upper left. */
export function drawIceBlock(outline: string, contents?: Drawing): Drawing {
  const points = parsePoints(outline);
  const getMean = (axis: 0 | 1): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const insetPoint = ([x, y]: Point): Point => [
    x + (getMean(0) - 14 - x) * 0.42,
    y + (getMean(1) - 16 - y) * 0.42,
  ];
  const facets = points.map((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const lighting = Math.cos(Math.atan2(end[1] - start[1], end[0] - start[0]) + 0.7);
    const tone = FACET_TONES[Math.round(2 + 2 * lighting)] ?? ICE.base;
    return outlinePath(
      createPolygon([start, end, insetPoint(end), insetPoint(start)]),
      tone,
      '#D8F8FF',
      1.2,
    );
  });
  const path = createPolygon(points);
  return [
    drawAt(3, 8, 0, 1, fillPath(path, '#141860', 0.4)),
    fillPath(
      path,
      createLinearGradient(
        [
          [0.2, '#D0F6FF'],
          [0.7, '#58A8E8'],
        ],
        60,
      ),
    ),
    facets,
    contents,
    strokePath(path, '#182060', 3.5),
  ];
}
