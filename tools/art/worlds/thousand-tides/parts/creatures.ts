import {
  clipToPath,
  createEllipse,
  createLinearGradient,
  createSpike,
  createTones,
  createTube,
  drawGlow,
  drawStrokes,
  fillPath,
  formatPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import zipWith from 'lodash/zipWith';

import { sampleCurve } from '../../../parts/curves';
import { drawForm, type Material } from '../../../parts/form';
import type { Area } from '../../../parts/geometry';
import { parsePoints } from '../../../parts/parsing';
import { drawLines } from '../../../parts/taperedLines';

interface Eye {
  outline: string;
  /** The curve of the upper lid. */
  lash: string;
  iris: readonly [x: number, y: number, radius: number];
  color: string;
  scleraColor?: string;
  /** The pupil's width as a fraction of the iris's. */
  pupilRatio?: number;
}

export function drawIrisEye(eye: Eye): Drawing {
  const { outline, lash, iris, color, scleraColor = '#FFF8E6', pupilRatio = 0.24 } = eye;
  const [x, y, radius] = iris;
  const { shadow, base, light, deep } = createTones(color);
  const irisPaint = createLinearGradient([
    [0.1, shadow],
    [0.45, base],
    [0.9, light],
  ]);
  const highlights =
    createEllipse(x - radius * 0.42, y - radius * 0.22, radius * 0.24) +
    createEllipse(x + radius * 0.45, y + radius * 0.45, radius * 0.12);
  return [
    drawGlow(x, y, radius * 3.6, radius * 2.6, color, 0.65),
    outlinePath(outline, scleraColor, INK, radius / 5),
    clipToPath(outline, [
      outlinePath(createEllipse(x, y, radius), irisPaint, deep, radius / 9),
      fillPath(createEllipse(x, y, radius * pupilRatio, radius * (0.9 - pupilRatio)), INK),
      drawLines(lash, radius * 1.3, INK, 0.28),
      fillPath(highlights, '#FFFFFF'),
    ]),
    drawLines(lash, radius * 0.6),
  ];
}

/** Pairs `count` points of `rootCurve` with those of `tipCurve`. */
function listRays(rootCurve: string, tipCurve: string, count: number): [root: Point, tip: Point][] {
  return zipWith(sampleCurve(rootCurve, count), sampleCurve(tipCurve, count), (root, tip) => [
    root.point,
    tip.point,
  ]);
}

/** A pleated membrane on `rayCount` spines, with `edgeColor` along `tipCurve`. */
export function drawFin(
  rootCurve: string,
  tipCurve: string,
  rayCount: number,
  material: Material,
  edgeColor = material.light,
): Drawing {
  const rays = listRays(rootCurve, tipCurve, rayCount * 2 - 1);
  const edge = rays.map(([[rootX, rootY], [tipX, tipY]], index) =>
    index % 2
      ? `Q${formatPoint([tipX * 0.68 + rootX * 0.32, tipY * 0.68 + rootY * 0.32])} `
      : formatPoint([tipX, tipY]),
  );
  const roots = rays.map(([root]) => formatPoint(root)).reverse();
  const formatRays = (parity: number): string =>
    rays
      .filter((_, index) => index % 2 === parity)
      .map(([root, tip]) => `M${formatPoint(root)}L${formatPoint(tip)}`)
      .join('');
  return drawForm(`M${roots.join('L')}L${edge.join('')}Z`, material, 7, {
    pattern: [
      [96, 68, 40].map((width) => strokePath(tipCurve, edgeColor, width, 0.36)),
      drawLines(formatRays(1), 13, material.deep, 0.3),
    ],
    lines: formatRays(0),
  });
}

/** Overlapping feathers or locks of hair, each from `rootCurve` to `tipCurve`. */
export function drawPlumes(
  rootCurve: string,
  tipCurve: string,
  count: number,
  width: number,
  bend: number,
  material: Material,
): Drawing {
  return listRays(rootCurve, tipCurve, count).map(([root, tip]) =>
    drawForm(createSpike([...root, ...tip, width, bend], 0.5), material, width / 4, {
      pattern: drawStrokes([[...root, ...tip, 2.4, bend * 0.75]], material.deep, 0.6),
    }),
  );
}

export function drawScales([left, top, right, bottom]: Area, size: number, color: string): Drawing {
  const arcs = range(top, bottom, size * 0.6).flatMap((y, rowIndex) =>
    range(left + ((rowIndex % 2) * size) / 2, right, size).map((x): Segment => [
      x,
      y,
      x + size,
      y,
      size / 9,
      size * 0.42,
    ]),
  );
  return drawStrokes(arcs, color, 0.45);
}

/** `joints` lists the points of one finger, from the wrist to the tip. */
export function drawFingerBones(joints: string, bone: Material): Drawing {
  const points = parsePoints(joints);
  return zipWith(points.slice(0, -1), points.slice(1), (start, end) => ({ start, end })).map(
    ({ start, end }, index) => {
      const width = 26 - index * 3;
      const isTip = index === points.length - 2;
      return drawForm(
        createTube([
          [...start, width],
          [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2, width * 0.66],
          [...end, isTip ? 0 : width],
        ]),
        bone,
        6,
      );
    },
  );
}
