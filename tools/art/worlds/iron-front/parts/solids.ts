import {
  applyOpacity,
  applyTransform,
  clipToPath,
  createLinearGradient,
  createPolygon,
  drawSilhouette,
  fillPath,
  getPolarPoint,
  INK,
  listNodes,
  mixColors,
  outlinePath,
  type Drawing,
  type GroupNode,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { parsePoints } from '../../../parts/parsing';
import {
  createAimedFrame,
  drawOnPlane,
  nestFrame,
  projectPoint,
  unprojectAnchor,
  type Anchor,
  type Frame,
} from './frames';
import type { Material } from './materials';
import { listVisibleFaces, traceBoundaries } from './mesh';
import { flattenOutline, insetPolygon } from './outlines';
import { drawRivets, drawWeathering, shadeFace } from './surfaces';
import { getDistance, type Vector } from './vectors';

interface SolidStyle extends Material {
  hasRivets?: boolean;
  /** Flat art for the front face, in the part's own coordinates. */
  decal?: Drawing;
  /** The width of the chamfer around a plate's front face. */
  bevel?: number;
  /** The number of sides of a lathe or limb. With 10 or fewer it is faceted. */
  sideCount?: number;
  /** A limb's shape: pairs of a fraction of its length and a multiple of its radius. */
  profile?: string;
}

interface Solid extends GroupNode {
  silhouette: string;
}

const CONTOUR_PASS_COUNT = 8;
const CONTOUR_WIDTH = 1.8;
const RIM_WIDTH = 3.4;
const SHADOW_COLOR = '#140C30';
const LIGHT_FALLOFF = createLinearGradient(
  [
    [0, '#FFF4DC', 0.16],
    [0.4, '#FFF4DC', 0],
    [0.5, SHADOW_COLOR, 0],
    [1, SHADOW_COLOR, 0.28],
  ],
  65,
);

function drawSolid(rings: Vector[][], decalFrame: Frame, style: SolidStyle): Solid {
  const { tones, rim, decal } = style;
  const faces = listVisibleFaces(rings);
  const boundaries = traceBoundaries(faces).map((loop) => loop.map(projectPoint));
  const silhouette = boundaries.map(createPolygon).join('');
  // Shifted to the left, the silhouette leaves a crescent of rim light uncovered.
  const shadedArea = boundaries
    .map((loop) => createPolygon(loop.map(([x, y]) => [x - RIM_WIDTH, y])))
    .join('');
  const shading = faces.map((face) => [
    shadeFace(face, style),
    style.hasRivets && drawRivets(face, style),
  ]);
  const children = [
    outlinePath(silhouette, tones.line, tones.line, 3.8),
    fillPath(silhouette, mixColors(tones.base, rim, 0.45)),
    clipToPath(shadedArea, shading),
    clipToPath(silhouette, [
      !style.isMatte && drawWeathering(faces, style),
      fillPath(silhouette, LIGHT_FALLOFF),
      decal && drawOnPlane(decalFrame, decal),
    ]),
  ];
  return { silhouette, children };
}

/** Extrudes `outline`, as `flattenOutline` takes it, backwards from the xy plane of `frame`. */
export function drawPlate(
  frame: Frame,
  outline: string,
  thickness: number,
  style: SolidStyle,
): Drawing {
  const { bevel = Math.min(5, thickness / 3) } = style;
  const points = flattenOutline(outline);
  const createRing = (ring: Vector[], z: number): Vector[] =>
    ring.map(([x, y]) => frame([x, y, z]));
  const rings = [
    createRing(points, -thickness),
    createRing(points, -bevel),
    createRing(insetPolygon(points, bevel), 0),
  ];
  return drawSolid(bevel > 0 ? rings : rings.slice(0, 2), frame, style);
}

function drawRevolution(frame: Frame, profile: Point[], style: SolidStyle): Drawing {
  const { sideCount = 22 } = style;
  const rings = profile.map(([z, radius]) =>
    range(sideCount).map((index) =>
      frame([...getPolarPoint([0, 0], radius, ((index + 0.5) * 360) / sideCount), z]),
    ),
  );
  return drawSolid(rings, nestFrame(frame, [0, 0, profile.at(-1)?.[0] ?? 0]), style);
}

/** Revolves `profile`, which is pairs of a rising z and a radius above 0, around the z axis of `frame`. */
export function drawLathe(frame: Frame, profile: string, style: SolidStyle): Drawing {
  return drawRevolution(frame, parsePoints(profile), style);
}

/** A lathe that stands upright at `offset` in `frame`, so that `profile` holds heights. */
export function drawColumn(
  frame: Frame,
  offset: Vector,
  profile: string,
  style: SolidStyle,
): Drawing {
  return drawLathe(nestFrame(frame, offset, [0, -90]), profile, style);
}

export function drawLimb(from: Anchor, to: Anchor, radius: number, style: SolidStyle): Drawing {
  const length = getDistance(unprojectAnchor(from), unprojectAnchor(to));
  const profile = parsePoints(style.profile ?? '0 1, 1 1').map(([ratio, scale]): Point => [
    ratio * length,
    scale * radius,
  ]);
  return drawRevolution(createAimedFrame(from, to), profile, {
    sideCount: radius < 20 ? 12 : 22,
    ...style,
  });
}

function isSolid(node: object): node is Solid {
  return 'silhouette' in node;
}

/** Joins `parts`, given back to front: each solid casts a shadow on those behind it. */
export function assembleMachine(parts: Drawing): Drawing {
  const nodes = listNodes(parts);
  const outline = nodes
    .filter(isSolid)
    .map(({ silhouette }) => silhouette)
    .join('');
  const shadedParts = nodes.map((node) => [
    isSolid(node) &&
      applyTransform('translate(7 11)', fillPath(node.silhouette, SHADOW_COLOR, 0.36)),
    node,
  ]);
  // Outside `outline`, a solid shows only its outer line.
  const outerParts = nodes.map((node) => (isSolid(node) ? listNodes(node.children)[0] : node));
  // Overpainting hardens the contour's antialiased edge, so the alpha channel compresses better.
  const contour = range(CONTOUR_PASS_COUNT).map(() =>
    drawSilhouette(outerParts, INK, CONTOUR_WIDTH),
  );
  // An opacity below 1 gives the parts their own layer, so the clip is computed once, not per path.
  return [contour, outerParts, clipToPath(outline, applyOpacity(0.999, shadedParts))];
}
