import once from 'lodash/once';
import times from 'lodash/times';

import type { Body } from '../rig/body';
import { mergeLayers, mirrorPose } from '../rig/layers';
import type { Pose } from '../rig/pose';
import { solvePose } from '../rig/solve';
import { poseBetween } from './between';

export const FRAMES_PER_SECOND = 24;

/** One frame's body, solved when first asked for. Frames that look alike are the same moment. */
export type Moment = () => Body;

/** One loop of a movement. */
export interface Take {
  frames: Moment[];
  /** The frames that define it, in order. */
  keys: Moment[];
  /** In a movement that alternates, the frames of the second side. */
  mirroredFrames?: Moment[];
}

export type Motion = (mirrored: boolean) => Take;

export interface Key {
  moment: Moment;
  /** The time from this key to the next. */
  seconds: number;
  flows: boolean;
}

export function frameCount(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND);
}

export function momentOf(pose: Pose, mirrored: boolean): Moment {
  return once(() => solvePose(mirrored ? mirrorPose(mergeLayers(pose)) : mergeLayers(pose)));
}

export function still(moment: Moment, seconds: number): Moment[] {
  return times(frameCount(seconds), () => moment);
}

/** The item at any index of a list that repeats for ever. */
export function looped<T>(items: readonly T[], index: number): T {
  return items.at(index % items.length) as T;
}

/** The frames from one key of a loop up to, but without, the next. */
export function framesFrom(keys: Key[], index: number): Moment[] {
  const before = looped(keys, index - 1);
  const from = looped(keys, index);
  const to = looped(keys, index + 1);
  const after = looped(keys, index + 2);
  const count = Math.max(1, frameCount(from.seconds));
  const timing = {
    seconds: [before.seconds, from.seconds, to.seconds],
    flows: [from.flows, to.flows],
  } as const;
  return times(count, (frame) =>
    frame === 0
      ? from.moment
      : once(() => {
          const poses = [
            before.moment().pose,
            from.moment().pose,
            to.moment().pose,
            after.moment().pose,
          ] as const;
          return solvePose(poseBetween(poses, timing, frame / count));
        }),
  );
}
