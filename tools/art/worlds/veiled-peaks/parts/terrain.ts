import {
  clipToPath,
  createBrushStroke,
  createLinearGradient,
  createPolygon,
  createSpike,
  fillPath,
  getPolarPoint,
  INK,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { createRandom } from '../../../random';

export type TerrainColors = readonly [light: string, shadow: string, haze: string];

/** Subdivides the polyline `points`, moving each new vertex by up to `roughness` of its segment. */
function roughenLine(points: Point[], roughness: number, passCount = 3): Point[] {
  if (passCount === 0) return points;
  const random = createRandom(
    Math.round(Math.abs(points.flat().reduce((sum, value) => sum + value))),
  );
  const subdivided = points.flatMap((point, index): Point[] => {
    const next = points[index + 1];
    if (!next) return [point];
    const offset = Math.hypot(next[0] - point[0], next[1] - point[1]) * roughness;
    return [
      point,
      [
        (point[0] + next[0]) / 2 + random(-offset, offset),
        (point[1] + next[1]) / 2 + random(-offset, offset),
      ],
    ];
  });
  return roughenLine(subdivided, roughness, passCount - 1);
}

/** `corners` lists "x y" pairs. */
export function createRoughShape(corners: string, roughness = 0.1): string {
  return createPolygon(roughenLine(parsePoints(corners), roughness));
}

/** A faceted mountain, lit from the left, that fades into haze at its foot. */
export function drawPeak(
  [x, y]: Point,
  height: number,
  [light, shadow, haze]: TerrainColors,
): Drawing {
  const random = createRandom(Math.abs(x) + y);
  const bottom = y + height;
  const outline = createPolygon(
    roughenLine(
      [
        [x - height * 0.8, bottom],
        [x - height * 0.24, y + height * 0.42],
        [x, y],
        [x + height * 0.28, y + height * 0.4],
        [x + height * 0.8, bottom],
      ],
      0.15,
    ),
  );
  const shadedFace = roughenLine(
    [
      [x, y - 4],
      [x - height * 0.04, y + height * 0.3],
      [x + height * 0.16, y + height * 0.6],
      [x, bottom],
    ],
    0.2,
  );
  const createGullies = (side: number): string =>
    times(20, () => {
      const drop = random(0.12, 0.8) * height;
      const [startX, length] = [x + side * drop * random(0.15, 0.7), height * random(0.08, 0.2)];
      const start: Point = [startX, y + drop];
      return createPolygon(
        roughenLine(
          [
            start,
            [startX + side * length * 0.5, y + drop + length],
            [startX, y + drop + length * 0.5],
            start,
          ],
          0.16,
          2,
        ),
      );
    }).join('');
  return clipToPath(outline, [
    fillPath(outline, light),
    fillPath(createGullies(-1), shadow, 0.6),
    fillPath(createPolygon([...shadedFace, [x + height, bottom], [x + height, y - 4]]), shadow),
    fillPath(createGullies(1), light, 0.25),
    fillPath(
      outline,
      createLinearGradient([
        [0.2, haze, 0],
        [0.95, haze],
      ]),
    ),
  ]);
}

/** A rock face within `corners`, broken into columns. */
export function drawCliff(corners: string, [light, shadow, haze]: TerrainColors): Drawing {
  const outline = createRoughShape(corners, 0.09);
  const random = createRandom(corners.length);
  const columns = times(330, (index) => {
    const [width, height] = [random(12, 44), random(60, 190)];
    const path = `M${random(-20, 800)} ${random(200, 1600)}l${width} ${-width / 2}l5 ${height * 0.5}l${-width * 0.4} 12l-4 ${height * 0.5}l${-width * 0.5} ${-height * 0.4}Z`;
    return index % 2 ? fillPath(path, light, random(0.1, 0.4)) : fillPath(path, INK, 0.22);
  });
  return clipToPath(outline, [
    fillPath(outline, shadow),
    columns,
    strokePath(outline, light, 9, 0.7),
    fillPath(
      outline,
      createLinearGradient([
        [0.3, haze, 0],
        [1, haze],
      ]),
    ),
  ]);
}

/** `clusters` lists "x y radius". Each of `colors` paints a smaller, higher layer of leaves. */
export function drawFoliage(clusters: string, colors: string[], leafLength = 26): Drawing {
  const random = createRandom(clusters.length);
  return colors.map((color, layer) => {
    const leaves = parseSpine(clusters).flatMap(([x, y, radius]) =>
      times(Math.round(((radius / leafLength) ** 2 * 14) / (1 + layer)), () => {
        const [offsetX, offsetY] = getPolarPoint(
          [0, 0],
          radius * Math.sqrt(random(0, 1 - layer * 0.2)),
          random(0, 360),
        );
        const root: Point = [x + offsetX, y + offsetY * 0.55 - layer * radius * 0.14];
        return createBrushStroke([
          ...root,
          ...getPolarPoint(root, leafLength, random(15, 165)),
          13,
        ]);
      }),
    );
    return fillPath(leaves.join(''), color);
  });
}

export function drawGrass(curve: string, height: number, color: string): Drawing {
  const random = createRandom(height);
  const blades = sampleCurve(curve, 70).map(({ point: [x, y] }) =>
    createSpike([
      x,
      y + 6,
      x + random(-0.4, 0.5) * height,
      y - random(0.3, 1) * height,
      2 + height / 22,
      random(-0.1, 0.1) * height,
    ]),
  );
  return fillPath(blades.join(''), color);
}
