import {
  createPolygon,
  fillPath,
  getPolarPoint,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { createRandom } from '../random';
import { sampleCurve } from './curves';
import { drawImpact } from './sparks';

/** A forked bolt that follows `curve` and thins towards its end. */
export function drawLightning(curve: string, color: string, width = 7): Drawing {
  const random = createRandom(curve.length + width);
  const nodes = sampleCurve(curve, 11).map(({ point, angle, ratio }, index) => ({
    point: getPolarPoint(point, random(2, 17), angle + (index % 2 ? 60 : -120)),
    angle,
    radius: (width * (1.05 - ratio)) / 2,
  }));
  const listEdgePoints = (turn: number): Point[] =>
    nodes.map(({ point, angle, radius }) => getPolarPoint(point, radius, angle + turn));
  const forks = nodes
    .filter((_, index) => index % 4 === 3)
    .map(({ point, angle }) =>
      createPolygon([
        point,
        getPolarPoint(point, 24, angle + 55),
        getPolarPoint(point, 46, angle + 30),
        getPolarPoint(point, 22, angle + 47),
      ]),
    );
  const bolt =
    createPolygon([...listEdgePoints(-90), ...listEdgePoints(90).reverse()]) + forks.join('');
  return [strokePath(bolt, color, 4), fillPath(bolt, '#FFFFFF')];
}

export function drawElectricArc(from: Point, to: Point, color: string): Drawing {
  const random = createRandom(Math.abs(from[0] * to[1]));
  const points = range(9).map((index): Point => [
    from[0] + ((to[0] - from[0]) * index) / 8 + random(-11, 11),
    from[1] + ((to[1] - from[1]) * index) / 8 + random(-11, 11),
  ]);
  const path = createPolygon(points).slice(0, -1);
  return [
    strokePath(path, color, 6),
    strokePath(path, '#FFFFFF', 2.4),
    drawImpact(from, 20, color),
  ];
}
