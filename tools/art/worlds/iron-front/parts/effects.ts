import {
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  createSpike,
  drawStrokes,
  fillPath,
  getPolarPoint,
  mixColors,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import type { Area } from '../../../parts/effects';
import { parseSpine } from '../../../parts/geometry';
import { createRandom } from '../../../random';
import { createEvenGradient } from './features';
import { createFrame } from './frames';
import { SNOW, type Material } from './materials';
import { drawPlate } from './solids';

/** Cel-shaded steam or smoke along `spine`, as `parseSpine` takes it. */
export function drawPlume(spine: string, tones = SNOW, clusterCount = 9): Drawing {
  const random = createRandom(spine.length * 7);
  const clusters = range(clusterCount).map((index) => {
    const { x, y, width } = sampleSpine(
      parseSpine(spine),
      (1 - index / (clusterCount - 1)) ** 1.25,
    );
    const puffs = range(0, 360, 52).map((angle) =>
      createEllipse(
        ...getPolarPoint([x, y], width * random(0.2, 0.36), angle + random(-20, 20)),
        width * random(0.15, 0.28),
      ),
    );
    return { width, puffs: [...puffs, createEllipse(x, y, width * 0.26)] };
  });
  return [
    outlinePath(clusters.flatMap(({ puffs }) => puffs).join(''), tones.deep, tones.deep, 3),
    clusters.map(({ puffs, width }) =>
      [puffs.slice(3).join(''), puffs.slice(0, 3).join('')].map((path, index) => [
        fillPath(path, mixColors(tones.shadow, tones.deep, index * 0.45)),
        clipToPath(
          path,
          applyTransform(
            `translate(${-width * 0.08} ${-width * 0.15})`,
            fillPath(path, mixColors(tones.base, tones.shadow, index * 0.5)),
          ),
        ),
      ]),
    ),
  ];
}

/** Streaks that fly from `center`, between two angles in degrees. */
export function drawSparks(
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

export function drawFlames(tongues: readonly Segment[]): Drawing {
  const drawLayer = (scale: number, colors: string[]): Drawing =>
    tongues.map(([x, y, endX, endY, width, bend = 0]) => {
      const [deltaX, deltaY, half, sway] = [
        (endX - x) * scale,
        (endY - y) * scale,
        (width * scale) / 2,
        bend * scale,
      ];
      const format = (ratio: number, offset: number): string =>
        `${x + deltaX * ratio + offset} ${y + deltaY * ratio}`;
      const tongue = `M${format(0, -half)}C${format(0.4, sway - half * 2)} ${format(0.65, -sway - half * 0.2)} ${format(1, 0)}C${format(0.7, half * 0.5 - sway)} ${format(0.4, sway + half * 2.2)} ${format(0, half)}Z`;
      const lick = createSpike([
        x,
        y,
        x + deltaX * 0.5 + sway * 1.6,
        y + deltaY * 0.62,
        half,
        sway / 3,
      ]);
      return [
        fillPath(lick, createEvenGradient(colors)),
        fillPath(tongue, createEvenGradient(colors)),
      ];
    });
  return [
    drawLayer(1, ['#E5301E', '#FF7A1E']),
    drawLayer(0.72, ['#FF9A22', '#FFD23E']),
    drawLayer(0.42, ['#FFEE9A', '#FFFFFF']),
  ];
}

/** Tumbling chunks. `chunks` holds triples of x, y and size. */
export function drawDebris(chunks: string, material: Material): Drawing {
  const random = createRandom(chunks.length);
  return parseSpine(chunks).map(([x, y, size]) => {
    const frame = createFrame(
      [x, y, 0],
      [random(-45, 20), random(-40, 30), random(0, 360)],
      size / 40,
    );
    return drawPlate(
      frame,
      `M-22 -8L${random(-8, 4).toFixed(0)} -20 22 -12 ${random(12, 26).toFixed(0)} 12 -12 18Z`,
      20,
      { ...material, bevel: 6 },
    );
  });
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

/** A cone of light that fades from `from` to `to`, where it is `width` wide. */
export function drawBeam(
  [x, y]: Point,
  [endX, endY]: Point,
  width: number,
  color: string,
  opacity = 0.6,
): Drawing {
  const length = Math.hypot(endX - x, endY - y);
  const angle = (Math.atan2(endY - y, endX - x) * 180) / Math.PI;
  const gradient = createLinearGradient(
    [
      [0, color],
      [0.5, color, 0.4],
      [1, color, 0],
    ],
    0,
  );
  const cone = `M0 ${-width / 16}L${length} ${-width / 2}V${width / 2}L0 ${width / 16}Z`;
  return applyTransform(`translate(${x} ${y}) rotate(${angle})`, fillPath(cone, gradient, opacity));
}

/** Snowflakes, stars, embers or dust. */
export function drawParticles(
  [left, top, right, bottom]: Area,
  count: number,
  maxRadius: number,
  color = '#FFFFFF',
): Drawing {
  const random = createRandom(count);
  const particles = range(count).map(() =>
    createEllipse(random(left, right), random(top, bottom), maxRadius * random(0.35, 1)),
  );
  return fillPath(particles.join(''), color, 0.85);
}
