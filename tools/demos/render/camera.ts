import { Box3, Matrix4, Sphere, Vector2, Vector3, type Quaternion } from 'three';

import type { Scene } from '../demo';
import { outlineOf } from '../props/solid';
import { direction, rotation } from '../rig/space';
import { volumesOf } from '../rig/volumes';

/**
 * `around` is degrees from the figure's front towards its left, and `above` is degrees of elevation.
 * For a close-up, points below `cropHeight` or above `cropTop`, in metres, are excluded from framing.
 */
export type View = readonly [around: number, above: number, cropHeight?: number, cropTop?: number];

export interface Camera {
  /** From the world's axes to the camera's. */
  turn: Quaternion;
  /** From the world to the picture: x and y from 0 to 1, y down, and z in metres towards the eye. */
  projection: Matrix4;
  /** The metres that the picture covers. */
  span: number;
  /** The middle of the floor that the figure uses. */
  stage: Vector3;
}

const MARGIN = 1.07;
const CLOSEST_SPAN = 1.25;
/** Hair, fingers and heels reach this far beyond the volumes. */
const FRINGE = 0.07;
const PICTURE_CENTRE = new Vector2(0.5, 0.5);

/** The disc that an inset covers, in picture coordinates. */
export const INSET_DISC = { centre: new Vector2(0.755, 0.245), radius: 0.21 };
/** Where a loop is centred when it shares the picture with an inset, if it fits there. */
const CENTRE_BESIDE_INSET = new Vector2(0.33, 0.68);
const ZOOM_OUT_STEP = 1.02;

/** Projects `target`, in the camera's axes, to `anchor` in the picture. */
export function createProjection(
  turn: Quaternion,
  target: Vector3,
  span: number,
  anchor = PICTURE_CENTRE,
): Matrix4 {
  return new Matrix4()
    .makeScale(1 / span, -1 / span, 1)
    .setPosition(anchor.x - target.x / span, anchor.y + target.y / span, 0)
    .multiply(new Matrix4().makeRotationFromQuaternion(turn));
}

/** Everything that must be in the picture, in world coordinates. */
function listFramedSpheres(
  [, , cropHeight = -Infinity, cropTop = Infinity]: View,
  scenes: Scene[],
): Sphere[] {
  return scenes
    .flatMap(({ body, solids }) => [
      ...volumesOf(body).map(({ centre, radius }) => new Sphere(centre, radius + FRINGE)),
      ...solids
        .filter((solid) => !solid.backdrop)
        .flatMap(outlineOf)
        .map((corner) => new Sphere(corner, 0)),
    ])
    .filter(({ center }) => center.y >= cropHeight && center.y <= cropTop);
}

function overlapsInset({ center, radius }: Sphere, { projection, span }: Camera): boolean {
  const { x, y } = center.clone().applyMatrix4(projection);
  return INSET_DISC.centre.distanceTo(new Vector2(x, y)) < INSET_DISC.radius + radius / span;
}

/** An orthographic camera that holds the whole loop as large as it can, clear of any inset. */
export function frameLoop(view: View, scenes: Scene[], { hasInset = false } = {}): Camera {
  const [around, above] = view;
  const turn = rotation(-above, around).invert();
  const spheres = listFramedSpheres(view, scenes);
  const bounds = new Box3();
  for (const { center, radius } of spheres) {
    bounds.union(new Box3().expandByPoint(direction(turn, center)).expandByScalar(radius));
  }
  const size = bounds.getSize(new Vector3()).multiplyScalar(MARGIN);
  const target = bounds.getCenter(new Vector3());
  const bodyPoints = scenes.flatMap(({ body }) => volumesOf(body).map(({ centre }) => centre));
  const stage = new Box3().setFromPoints(bodyPoints).getCenter(new Vector3()).setY(0);

  const frameBesideInset = (span: number): Camera => {
    const anchor = new Vector2(
      Math.max(CENTRE_BESIDE_INSET.x, size.x / span / 2),
      Math.min(CENTRE_BESIDE_INSET.y, 1 - size.y / span / 2),
    );
    const camera = { turn, projection: createProjection(turn, target, span, anchor), span, stage };
    const isCovered = spheres.some((sphere) => overlapsInset(sphere, camera));
    return isCovered ? frameBesideInset(span * ZOOM_OUT_STEP) : camera;
  };

  const span = Math.max(size.x, size.y, CLOSEST_SPAN * MARGIN);
  if (hasInset) return frameBesideInset(span);
  return { turn, projection: createProjection(turn, target, span), span, stage };
}
