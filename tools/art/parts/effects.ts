import {
  createPolygon,
  createStar,
  drawGlow,
  fillPath,
  getPolarPoint,
  mixColors,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import times from 'lodash/times';

import { createRandom } from '../random';
import { drawAt, drawForm, type Material } from './form';
import { sampleCurve } from './geometry';

export type Area = readonly [left: number, top: number, right: number, bottom: number];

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

export function drawFlare(x: number, y: number, radius: number, color: string): Drawing {
  return [
    drawGlow(x, y, radius, radius, color),
    fillPath(createStar(x, y, radius, radius / 9), '#FFFFFF', 0.95),
  ];
}

export function drawNeon(path: string, color: string, width = 4): Drawing {
  return [
    strokePath(path, color, width * 4, 0.2),
    strokePath(path, color, width * 1.9, 0.85),
    strokePath(path, '#FFFFFF', width * 0.8, 0.95),
  ];
}

export function drawShards(
  seed: number,
  count: number,
  [left, top, right, bottom]: Area,
  material: Material,
): Drawing {
  const random = createRandom(seed);
  const shard = drawForm('M-14-8L6-13L16 2L4 12L-11 8Z', material, 6);
  return times(count, () =>
    drawAt(random(left, right), random(top, bottom), random(0, 360), random(0.4, 1.2), shard),
  );
}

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

/** Tongues of fire in three tones, rising to the left of the direction of `curve`. */
export function drawFlames(curve: string, count: number, height: number, color: string): Drawing {
  const tongue =
    'M-26 14C-40-20-14-34-22-58Q-8-50-6-38C6-58-10-76 10-100C8-74 30-60 20-34Q30-38 32-50C42-24 34-6 26 14Z';
  const tones = [mixColors(color, '#40208C', 0.5), color, mixColors(color, '#FFFFFF', 0.7)];
  return tones.map((tone, layer) =>
    sampleCurve(curve, count).map(({ point, angle }, index) => {
      const scale = (height / 100) * (0.8 + 0.2 * Math.cos(index * 2.4)) * (1 - layer * 0.28);
      return drawAt(...point, angle, scale, fillPath(tongue, tone));
    }),
  );
}

/** A cel-shaded bank of cloud, 240 wide, that gives a giant its scale. */
export function drawMist(material: Material): Drawing {
  return drawForm(
    'M-124 12Q-96 10-84-2Q-76-22-52-14Q-44-44-10-34Q16-48 34-20Q62-28 72-4Q92 10 126 8Q84 26 40 18Q0 30-40 20Q-84 26-124 12Z',
    material,
    9,
    {
      lines: 'M-52-14C-30-14-30 10-48 6M34-20C10-20 10 8 30 4',
    },
  );
}
