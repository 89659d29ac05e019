import {
  createLinearGradient,
  createShape,
  createTube,
  fillPath,
  formatPoint,
  getPolarPoint,
  sampleSpine,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
  type SpinePoint,
  type Vertex,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { drawForm, type Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { createStripe, listSpineSamples } from '../../../parts/spines';

interface FeatherRow {
  /** The curve that the feathers grow from. */
  roots: string;
  count: number;
  /** The directions of the first and the last feather, in degrees. */
  angles: readonly [first: number, last: number];
  lengths: readonly [first: number, last: number];
}

interface Feather {
  root: Point;
  angle: number;
  length: number;
}

function drawFeather(length: number, material: Material, tipColor?: string): Drawing {
  const halfWidth = 9 + length * 0.065;
  const formatVertex = (along: number, across: number): string =>
    formatPoint([along * length, across * halfWidth]);
  const outline = `M${formatVertex(0, -0.5)}Q${formatVertex(0.6, -1.7)} ${formatVertex(1, -0.1)}Q${formatVertex(0.86, 0.7)} ${formatVertex(0.7, 0.9)}L${formatVertex(0.62, 0.45)}L${formatVertex(0.62, 1)}Q${formatVertex(0.3, 1.1)} ${formatVertex(0, 0.5)}Z`;
  return drawForm(outline, material, 7, {
    lines: `M0 0Q${formatVertex(0.5, -0.4)} ${formatVertex(0.92, -0.1)}`,
    pattern:
      tipColor !== undefined &&
      fillPath(
        outline,
        createLinearGradient(
          [
            [0.55, tipColor, 0],
            [0.88, tipColor],
          ],
          0,
        ),
      ),
  });
}

function listFeathers({ roots, count, angles, lengths }: FeatherRow): Feather[] {
  return sampleCurve(roots, count).map(({ point, ratio }) => ({
    root: point,
    angle: angles[0] + (angles[1] - angles[0]) * ratio,
    length: lengths[0] + (lengths[1] - lengths[0]) * ratio,
  }));
}

export function drawFeathers(row: FeatherRow, material: Material, tipColor?: string): Drawing {
  return listFeathers(row).map(({ root, angle, length }) =>
    drawAt(...root, angle, 1, drawFeather(length, material, tipColor)),
  );
}

/** Flight feathers under their coverts. `row.roots` runs from the shoulder to the wrist. */
export function drawWing(
  row: FeatherRow,
  flight: Material,
  coverts: Material,
  tipColor?: string,
): Drawing {
  const feathers = listFeathers(row);
  const leadingEdge = feathers.map(({ root, angle }) => getPolarPoint(root, -14, angle));
  const trailingEdge = feathers.flatMap(({ root, angle, length }): Vertex[] => [
    [...getPolarPoint(root, length * 0.24, angle + 10), 'corner'],
    [...getPolarPoint(root, length * 0.4, angle - 6), 'corner'],
  ]);
  return [
    drawFeathers(row, flight, tipColor),
    drawFeathers(
      { ...row, count: row.count - 2, lengths: [row.lengths[0] * 0.64, row.lengths[1] * 0.64] },
      flight,
    ),
    drawForm(createShape([...leadingEdge, ...trailingEdge.reverse()]), coverts, 7),
  ];
}

/** A scaled body whose belly plates lie on the right of the direction of `spine`. */
export function drawSerpent(
  spine: SpinePoint[],
  skin: Material,
  belly: Material,
  rowCount: number,
): Drawing {
  const sampleCount = rowCount + 1;
  const rows = listSpineSamples(spine, sampleCount).map(({ x, y, width, angle }, index) =>
    drawAt(x, y, angle, width / 100, [
      strokePath(
        `M0 ${index % 2 ? -50 : -61}q20 11 0 22q20 11 0 22q20 11 0 22`,
        skin.deep,
        2.6,
        0.7,
      ),

      strokePath('M0 19Q7 36 0 54', belly.deep, 3),
    ]),
  );
  return drawForm(createTube(spine), skin, sampleSpine(spine, 0.5).width / 4, {
    pattern: [
      fillPath(createStripe(spine, -0.2, 0.2, sampleCount), skin.light, 0.7),
      shadePath(createStripe(spine, 0.38, 0.4, sampleCount), belly, { depth: 6, lineWidth: 2 }),
      rows,
    ],
  });
}
