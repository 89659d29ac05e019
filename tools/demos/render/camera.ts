import { Box3, Matrix4, Vector3, type Quaternion } from 'three';

import type { Scene } from '../demo';
import { outlineOf } from '../props/solid';
import { rotation } from '../rig/space';
import { volumesOf } from '../rig/volumes';

/**
 * `around` is degrees from the figure's front towards its left, and `above` is degrees of elevation.
 * `cropHeight` makes a close-up: points below that world y, in metres, are excluded from framing.
 */
export type View = readonly [around: number, above: number, cropHeight?: number];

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

/** An orthographic camera that holds the whole loop as large as it can. */
export function frameLoop([around, above, cropHeight = -Infinity]: View, scenes: Scene[]): Camera {
  const turn = rotation(-above, around).invert();
  const [seen, floor] = [new Box3(), new Box3()];
  for (const { body, solids } of scenes) {
    for (const { centre, radius } of volumesOf(body)) {
      floor.expandByPoint(centre);
      if (centre.y < cropHeight) continue;
      seen.union(
        new Box3().expandByPoint(centre.applyQuaternion(turn)).expandByScalar(radius + FRINGE),
      );
    }
    const corners = solids
      .filter((solid) => !solid.backdrop)
      .flatMap(outlineOf)
      .filter((corner) => corner.y >= cropHeight);
    for (const corner of corners) seen.expandByPoint(corner.applyQuaternion(turn));
  }
  const size = seen.getSize(new Vector3());
  const centre = seen.getCenter(new Vector3());
  const span = Math.max(size.x, size.y, CLOSEST_SPAN) * MARGIN;
  const projection = new Matrix4()
    .makeScale(1 / span, -1 / span, 1)
    .setPosition(0.5 - centre.x / span, 0.5 + centre.y / span, 0)
    .multiply(new Matrix4().makeRotationFromQuaternion(turn));
  return { turn, projection, span, stage: floor.getCenter(new Vector3()).setY(0) };
}
