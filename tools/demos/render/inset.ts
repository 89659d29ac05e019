import type { Muscle } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import { Vector3 } from 'three';

import type { Figure } from '../figure/figure';
import { buildBody } from '../rig/build';
import { mergeLayers } from '../rig/layers';
import type { Pose } from '../rig/pose';
import { clamp, direction, rotation } from '../rig/space';
import type { WorkingSide } from '../workingSide';
import { INSET_DISC, createProjection, type Camera } from './camera';
import { PALETTE, mixPixels, pixelOf } from './palette';
import { createRenderer } from './renderer';

/** A close-up of the standing figure, `span` metres across and centred `height` metres up. */
export interface Inset {
  /** Degrees from the figure's front towards its left. */
  around: number;
  height: number;
  span: number;
  /** Laid over the standing pose. */
  pose?: Pose;
}

const STANDING: Pose = { near: [0, 0.93, 0], arms: { out: 24, elbow: 10 }, legs: { out: 7 } };
const BORDER_COLOUR = pixelOf(PALETTE.frame[0]);
/** As a fraction of the disc's radius. */
const BORDER_WIDTH = 0.03;

function createInsetCamera({ around, height, span }: Inset): Camera {
  const turn = rotation(0, around).invert();
  const projection = createProjection(turn, direction(turn, [0, height, 0]), span);
  return { turn, projection, span, stage: new Vector3() };
}

/** Returns a function that paints the inset over a picture `size` pixels square, in place. */
export function createInsetPainter(
  figure: Figure,
  muscles: readonly Muscle[],
  inset: Inset,
  size: number,
): (picture: Int32Array, workingSide: WorkingSide) => void {
  const radius = Math.round(INSET_DISC.radius * size);
  const diameter = 2 * radius;
  const corner = INSET_DISC.centre.clone().multiplyScalar(size).round().subScalar(radius);
  const body = buildBody(mergeLayers([STANDING, inset.pose ?? {}]));
  const draw = createRenderer(figure, muscles, createInsetCamera(inset), diameter);
  const drawCloseUp = memoize((workingSide: WorkingSide) =>
    draw({ body, solids: [], workingSide }),
  );

  return (picture, workingSide) => {
    drawCloseUp(workingSide).forEach((colour, index) => {
      const [x, y] = [index % diameter, Math.floor(index / diameter)];
      const distanceToEdge = radius - Math.hypot(x + 0.5 - radius, y + 0.5 - radius);
      const bordered = mixPixels(
        BORDER_COLOUR,
        colour,
        clamp(distanceToEdge - BORDER_WIDTH * radius, 0, 1),
      );
      const pixel = (corner.y + y) * size + corner.x + x;
      picture[pixel] = mixPixels(picture[pixel] as number, bordered, clamp(distanceToEdge, 0, 1));
    });
  };
}
