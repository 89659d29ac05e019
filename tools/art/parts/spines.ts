import {
  applyTransform,
  createTube,
  getPolarPoint,
  sampleSpine,
  type Drawing,
  type SpinePoint,
  type SpineSample,
} from '@tokkun/art';
import times from 'lodash/times';

import { parseSpine } from './parsing';
import { drawAt } from './placement';

/** Points, or text in the format of `parseSpine`. */
type Spine = string | readonly SpinePoint[];

function getSpinePoints(spine: Spine): readonly SpinePoint[] {
  return typeof spine === 'string' ? parseSpine(spine) : spine;
}

/** Evenly spaced samples that include both ends. `count` is at least 2. */
export function listSpineSamples(spine: Spine, count: number): SpineSample[] {
  const points = getSpinePoints(spine);
  return times(count, (index) => sampleSpine(points, index / (count - 1)));
}

/** The midpoints of `count` equal segments. */
export function listSpineMidpoints(spine: Spine, count: number): SpineSample[] {
  const points = getSpinePoints(spine);
  return times(count, (index) => sampleSpine(points, (index + 0.5) / count));
}

export function createLimb(spine: string): string {
  return createTube(parseSpine(spine));
}

/** One path that holds a tube for each of `spines`, in the format of `parseSpine`. */
export function createLimbs(...spines: string[]): string {
  return spines.map(createLimb).join('');
}

/** A lengthwise stripe. Both ratios are fractions of the width of `spine`. */
export function createStripe(
  spine: Spine,
  offsetRatio: number,
  widthRatio: number,
  sampleCount = 24,
): string {
  return createTube(
    listSpineSamples(spine, sampleCount).map(({ x, y, angle, width }) => [
      ...getPolarPoint([x, y], width * offsetRatio, angle + 90),
      width * widthRatio,
    ]),
  );
}

/** Repeats `motif`, drawn for a spine that is 100 wide and runs along the x axis. */
export function repeatAlongSpine(spine: Spine, count: number, motif: Drawing): Drawing[] {
  return listSpineSamples(spine, count)
    .filter(({ width }) => width > 1)
    .map(({ x, y, angle, width }) => drawAt(x, y, angle, width / 100, motif));
}

/** Like `repeatAlongSpine`, with each copy in the middle of one of `count` equal segments. */
export function repeatAtMidpoints(spine: Spine, count: number, motif: Drawing): Drawing {
  return listSpineMidpoints(spine, count).map(({ x, y, angle, width }) =>
    drawAt(x, y, angle, width / 100, motif),
  );
}

/** Each segment is drawn unscaled around its midpoint, with the x axis in the direction of travel. */
export function drawSpineSegments(
  spine: Spine,
  count: number,
  drawSegment: (width: number, index: number) => Drawing,
): Drawing {
  return listSpineMidpoints(spine, count).map(({ x, y, angle, width }, index) =>
    applyTransform(`translate(${x} ${y}) rotate(${angle})`, drawSegment(width, index)),
  );
}
