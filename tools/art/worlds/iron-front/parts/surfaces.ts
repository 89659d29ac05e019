import {
  createEllipse,
  createLinearGradient,
  createSpike,
  drawStrokes,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import { createRandom } from '../../../random';
import { getPerspectiveScale, projectPoint, projectPolygon } from './frames';
import type { Material } from './materials';
import type { Face } from './mesh';
import { insetPolygon, listEdges } from './outlines';
import { getDistance, getDotProduct, mixVectors, normalizeVector, type Vector } from './vectors';

const KEY_LIGHT = normalizeVector([-0.56, -0.66, 0.5]);
const RIM_LIGHT = normalizeVector([0.9, 0.2, -0.42]);
const RIVET_SPACING = 40;
const RIVET_MARGIN = 9;

/** The part of `face` on which `light` is stronger than `threshold`. */
function clipToLight({ vertices }: Face, light: Vector, threshold: number): Vector[] {
  return listEdges(vertices).flatMap(([start, end]) => {
    const startLevel = getDotProduct(start.normal, light) - threshold;
    const endLevel = getDotProduct(end.normal, light) - threshold;
    const points = startLevel > 0 ? [start.point] : [];
    if (startLevel * endLevel >= 0) return points;
    return [...points, mixVectors(start.point, end.point, startLevel / (startLevel - endLevel))];
  });
}

export function shadeFace(face: Face, { tones, rim, isMatte }: Material): Drawing {
  const bands: [points: Vector[], color: string][] = [
    [face.points, tones.deep],
    [clipToLight(face, KEY_LIGHT, -0.3), tones.shadow],
    [clipToLight(face, KEY_LIGHT, 0.24), tones.base],
    [clipToLight(face, KEY_LIGHT, 0.79), mixColors(tones.base, tones.light, isMatte ? 0.5 : 0.9)],
    [isMatte ? [] : clipToLight(face, KEY_LIGHT, 0.975), mixColors(tones.light, '#FFFFFF', 0.65)],
    [clipToLight(face, RIM_LIGHT, 0.55), mixColors(tones.shadow, rim, 0.16)],
  ];
  // A band under one that covers the whole face would show as a fringe.
  const baseIndex = bands.findLastIndex(([points]) =>
    face.points.every((point) => points.includes(point)),
  );
  const edgePath = face.inkedEdges.map(projectPolygon).join('');
  return [
    // Each band is stroked in its own color to hide the antialiasing seams between faces.
    bands
      .slice(baseIndex)
      .map(
        ([points, color], index) =>
          points.length > 2 &&
          outlinePath(projectPolygon(points), color, color, index === 0 ? 1.2 : 2.2),
      ),
    edgePath !== '' && strokePath(edgePath, tones.deep, 1.3),
  ];
}

/** A cap is riveted all round, and a long side at both of its ends. */
function listRivetRows({ points, isCap }: Face): [Vector, Vector][] {
  if (isCap) {
    return listEdges(insetPolygon(points, RIVET_MARGIN)).filter((row) => getDistance(...row) > 14);
  }
  const [startLeft, startRight, endRight, endLeft] = points;
  if (!startLeft || !startRight || !endRight || !endLeft) return [];
  const margin = RIVET_MARGIN / getDistance(startLeft, endLeft);
  if (margin > 0.24 || getDistance(startLeft, startRight) < 9) return [];
  return [margin, 1 - margin].map((ratio) => [
    mixVectors(startLeft, endLeft, ratio),
    mixVectors(startRight, endRight, ratio),
  ]);
}

export function drawRivets(face: Face, { tones }: Material): Drawing {
  return listRivetRows(face).map(([start, end]) => {
    const count = Math.ceil(getDistance(start, end) / RIVET_SPACING);
    return range(count).map((index) => {
      const point = mixVectors(start, end, (index + 0.5) / count);
      const [x, y] = projectPoint(point);
      const radius = 2.8 * getPerspectiveScale(point[2]);
      return [
        fillPath(createEllipse(x, y, radius), tones.deep),
        fillPath(createEllipse(x - 0.6, y - 0.7, radius * 0.55), tones.light),
      ];
    });
  });
}

/** Rust streaks and scratches over the bounding box of `faces`. */
export function drawWeathering(faces: Face[], { tones }: Material): Drawing {
  const points = faces.flatMap((face) => face.points.map(projectPoint));
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const area = Math.round((right - left) * (bottom - top));
  const random = createRandom(area);
  const rust = createLinearGradient([
    [0, '#6B2A18', 0],
    [0.15, '#6B2A18', 0.4],
    [1, '#6B2A18', 0.1],
  ]);
  return range(Math.floor(area / 9000)).map(() => {
    const [x, y, rustX, rustY] = [
      random(left, right),
      random(top, bottom),
      random(left, right),
      random(top, bottom),
    ];
    const [deltaX, deltaY] = [random(12, 30), random(-18, 10)];
    const createScratch = (offset: number): Segment => [
      x,
      y + offset,
      x + deltaX,
      y + deltaY + offset,
      2.2,
    ];
    return [
      fillPath(createSpike([rustX, rustY, rustX, rustY + random(30, 70), random(5, 11)]), rust),
      drawStrokes([createScratch(0), createScratch(7)], tones.deep, 0.6),
      drawStrokes([createScratch(2)], tones.light, 0.7),
    ];
  });
}
