import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { CAMERA } from './frames';
import { getPolygonNormal, listEdges, listPairs } from './outlines';
import {
  getCentroid,
  getDistance,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  sumVectors,
  type Vector,
} from './vectors';

interface Polygon {
  points: Vector[];
  normal: Vector;
  isCap: boolean;
}

export interface Face extends Polygon {
  /** The normals are smoothed across every edge that is not a crease. */
  vertices: { point: Vector; normal: Vector }[];
  /** The edges that lie on a crease or on the silhouette. */
  inkedEdges: [Vector, Vector][];
}

/** Faces that meet at more than 35 degrees form a crease. */
const CREASE_COSINE = 0.82;

/** The two caps come first. Every polygon is wound so that its normal points outwards. */
function listPolygons(rings: Vector[][]): Polygon[] {
  const caps = [rings[0]?.toReversed() ?? [], rings.at(-1) ?? []];
  const sides = listPairs(rings).flatMap(([ring, nextRing]) => {
    const nextEdges = listEdges(nextRing);
    return listEdges(ring).map((edge, index) => [
      ...edge,
      ...(nextEdges[index] ?? []).toReversed(),
    ]);
  });
  const outlines = [...caps, ...sides];
  const center = getCentroid(rings.flat());
  const orientation = sumBy(caps, (points) =>
    getDotProduct(getPolygonNormal(points), subtractVectors(getCentroid(points), center)),
  );
  return outlines.map((outline, index) => {
    const points = orientation < 0 ? outline.toReversed() : outline;
    return { points, normal: getPolygonNormal(points), isCap: index < caps.length };
  });
}

function getViewVector({ points }: Polygon): Vector {
  return subtractVectors(CAMERA, getCentroid(points));
}

function isSmoothJoin(first: Polygon, second: Polygon): boolean {
  return getDotProduct(first.normal, second.normal) > CREASE_COSINE;
}

/** The visible faces, in paint order, of the solid through `rings`: parallel, of equal vertex count. */
export function listVisibleFaces(rings: Vector[][]): Face[] {
  const polygons = listPolygons(rings);
  const visiblePolygons = polygons.filter(
    (polygon) => getDotProduct(polygon.normal, getViewVector(polygon)) > 0,
  );
  const axis = getPolygonNormal(rings[0] ?? []);
  const sortedPolygons = sortBy(
    visiblePolygons,
    (polygon) => -Math.round(10 * Math.abs(getDotProduct(axis, getViewVector(polygon)))),
    ({ points }) => -getDistance(CAMERA, getCentroid(points)),
  );
  return sortedPolygons.map((polygon) => {
    const listSmoothNeighbors = (candidates: Polygon[], sharedPoints: Vector[]): Polygon[] =>
      candidates.filter(
        (other) =>
          sharedPoints.every((point) => other.points.includes(point)) &&
          isSmoothJoin(polygon, other),
      );
    const vertices = polygon.points.map((point) => {
      const normals = listSmoothNeighbors(polygons, [point]).map(({ normal }) => normal);
      return { point, normal: normalizeVector(sumVectors(normals)) };
    });
    const inkedEdges = listEdges(polygon.points).filter(
      (edge) => listSmoothNeighbors(visiblePolygons, edge).length < 2,
    );
    return { ...polygon, vertices, inkedEdges };
  });
}

/** The boundary loops of `faces`. They cover the same area, and are far cheaper to clip to. */
export function traceBoundaries(faces: Face[]): Vector[][] {
  const edges = faces.flatMap(({ inkedEdges }) => inkedEdges);
  const remainingEdges = edges.filter(
    ([start, end]) => !edges.some((other) => other[0] === end && other[1] === start),
  );
  const loops: Vector[][] = [];
  while (remainingEdges.length > 0) {
    const loop: Vector[] = [];
    let edge = remainingEdges.pop();
    while (edge) {
      const [start, end] = edge;
      loop.push(start);
      const nextIndex = remainingEdges.findIndex(([nextStart]) => nextStart === end);
      edge = nextIndex < 0 ? undefined : remainingEdges.splice(nextIndex, 1)[0];
    }
    loops.push(loop);
  }
  return loops;
}
