import { createPolygon, getPolarPoint, type Point } from '@tokkun/art';
import range from 'lodash/range';

import { evaluateBezier } from '../../../parts/curves';
import { parsePoints } from '../../../parts/parsing';
import {
  addVectors,
  getCrossProduct,
  getDistance,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  sumVectors,
  type Vector,
} from './vectors';

const CURVE_SAMPLE_COUNT = 7;

/** Each item with its successor. */
export function listPairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] ?? item, item]);
}

/** Each vertex of a closed polygon with its successor. */
export function listEdges<T>(vertices: readonly T[]): [T, T][] {
  return listPairs([...vertices, ...vertices.slice(0, 1)]);
}

export function getPolygonNormal(points: readonly Vector[]): Vector {
  return normalizeVector(sumVectors(listEdges(points).map((edge) => getCrossProduct(...edge))));
}

/** The vertices of `path`, which is one closed outline of absolute M, L, Q and C commands. */
export function flattenOutline(path: string): Vector[] {
  const vertices: Point[] = [];
  for (const command of path.match(/[MLQC][^MLQC]+/g) ?? []) {
    const points = parsePoints(command);
    if (/^[ML]/.test(command)) {
      vertices.push(...points);
      continue;
    }
    const controlPoints = [...vertices.slice(-1), ...points];
    for (const step of range(1, CURVE_SAMPLE_COUNT + 1)) {
      vertices.push(evaluateBezier(controlPoints, step / CURVE_SAMPLE_COUNT));
    }
  }
  return listEdges(vertices.map(([x, y]): Vector => [x, y, 0]))
    .filter((edge) => getDistance(...edge) > 0.01)
    .map(([start]) => start);
}

/** Moves each edge of the planar polygon `points` inwards by `distance`. */
export function insetPolygon(points: readonly Vector[], distance: number): Vector[] {
  const normal = getPolygonNormal(points);
  const edgeNormals = listEdges(points).map(([start, end]) =>
    normalizeVector(getCrossProduct(normal, subtractVectors(end, start))),
  );
  return points.map((point, index) => {
    const [before = normal, after = normal] = [edgeNormals.at(index - 1), edgeNormals[index]];
    const miterScale = 1 / Math.max(0.35, 1 + getDotProduct(before, after));
    return addVectors(point, addVectors(before, after), distance * miterScale);
  });
}

/** A rectangle around the origin, with its corners cut off by `chamfer`. */
export function createBoxOutline(width: number, height: number, chamfer = 0): string {
  const [x, y] = [width / 2, height / 2];
  const [innerX, innerY] = [x - chamfer, y - chamfer];
  return `M${-innerX} ${-y}L${innerX} ${-y} ${x} ${-innerY} ${x} ${innerY} ${innerX} ${y} ${-innerX} ${y} ${-x} ${innerY} ${-x} ${-innerY}Z`;
}

export function createGearOutline(radius: number, toothCount: number, toothDepth: number): string {
  return createPolygon(
    range(toothCount * 4).map((index) =>
      getPolarPoint(
        [0, 0],
        index % 4 < 2 ? radius : radius - toothDepth,
        (index * 90) / toothCount,
      ),
    ),
  );
}
