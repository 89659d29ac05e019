import once from 'lodash/once';
import times from 'lodash/times';

import type { Pose } from '../rig/pose';
import { solvePose } from '../rig/solve';
import { ease } from './curve';
import {
  frameCount,
  framesFrom,
  looped,
  momentOf,
  still,
  type Moment,
  type Motion,
  type Take,
} from './take';

export interface Path {
  /** What every key shares. */
  base?: Pose;
  from?: Pose;
  /** Passed through without stopping. */
  via?: readonly Pose[];
  to: Pose;
  /** One way. */
  seconds?: number;
}

export interface Stage {
  pose: Pose;
  /** The time to the next stage. */
  seconds?: number;
  /** The time spent still on this stage. */
  pause?: number;
  /** Passes through without slowing to a stop. */
  flows?: boolean;
  /** Swaps left and right. */
  mirrored?: boolean;
}

const REP_SECONDS = 1.25;
const BREATH_SECONDS = 1.1;

function outward(
  { base = {}, from = {}, via = [], to, seconds = REP_SECONDS }: Path,
  mirrored: boolean,
): Take {
  const stretches = via.length + 1;
  const keys = [from, ...via, to].map((pose, index) => ({
    moment: momentOf([base, pose], mirrored),
    seconds: seconds / stretches,
    flows: index > 0 && index < stretches,
  }));
  return {
    frames: [
      ...times(stretches, (index) => framesFrom(keys, index)).flat(),
      looped(keys, -1).moment,
    ],
    keys: keys.map((key) => key.moment),
  };
}

function thereAndBack(frames: Moment[], pause: number): Moment[] {
  return [
    ...still(looped(frames, 0), pause),
    ...frames,
    ...still(looped(frames, -1), pause),
    ...frames.slice(1, -1).reverse(),
  ];
}

/** Goes out and comes back the same way, with a `pause` at each end. */
export function rep({ pause = 0.15, ...path }: Path & { pause?: number }): Motion {
  return (mirrored) => {
    const { frames, keys } = outward(path, mirrored);
    return { frames: thereAndBack(frames, pause), keys };
  };
}

/** Eases into a position, breathes there, and eases out. */
export function hold(path: Path): Motion {
  return (mirrored) => {
    const { frames, keys } = outward({ seconds: 1, ...path }, mirrored);
    const count = frameCount(BREATH_SECONDS);
    const breath = times(count, (frame) => inhaled(looped(keys, -1), ease((frame + 1) / count)));
    return { frames: thereAndBack([...frames, ...breath], 0.25), keys };
  };
}

function inhaled(held: Moment, depth: number): Moment {
  return once(() => {
    const { pose } = held();
    const { curl, nod } = pose.angles;
    return solvePose({
      ...pose,
      angles: { ...pose.angles, curl: curl - 1.5 * depth, nod: nod + depth },
    });
  });
}

/** A rep whose pose is a function of its progress from 0 to 1, for paths such as a lever's arc. */
export function sweep(poseAt: (progress: number) => Pose, seconds = REP_SECONDS): Motion {
  return (mirrored) => {
    const count = frameCount(seconds);
    const frames = times(count + 1, (frame) => momentOf(poseAt(ease(frame / count)), mirrored));
    return { frames: thereAndBack(frames, 0.15), keys: [looped(frames, 0), looped(frames, -1)] };
  };
}

/** A steady loop whose pose is a function of an angle from 0 to 360, for circles and pedals. */
export function cycle(poseAt: (angle: number) => Pose, seconds: number): Motion {
  return (mirrored) => {
    const count = frameCount(seconds);
    const frames = times(count, (frame) => momentOf(poseAt((360 * frame) / count), mirrored));
    return {
      frames,
      keys: times(4, (quarter) => looped(frames, Math.round((quarter * count) / 4))),
    };
  };
}

/** Visits each stage in turn, and goes from the last back to the first. */
export function stages(base: Pose, list: readonly Stage[]): Motion {
  return (mirrored) => {
    const keys = list.map(({ pose, seconds = 0.6, pause = 0, flows = false, ...stage }) => ({
      moment: momentOf([base, pose], mirrored !== (stage.mirrored ?? false)),
      seconds,
      pause,
      flows,
    }));
    const framesByStage = keys.map((key, index) => [
      ...still(key.moment, key.pause),
      ...framesFrom(keys, index),
    ]);
    return {
      frames: framesByStage.flat(),
      mirroredFrames: framesByStage.filter((_, index) => list[index]?.mirrored).flat(),
      keys: keys.map((key) => key.moment),
    };
  };
}

/** The stages, and then the same stages on the other side. */
export function bothSides(list: readonly Stage[]): Stage[] {
  return [...list, ...list.map((stage) => ({ ...stage, mirrored: !stage.mirrored }))];
}

/** A motion that starts from a symmetric pose, and then its mirror image. */
export function alternate(motion: Motion): Motion {
  return (mirrored) => {
    const [first, second] = [motion(mirrored), motion(!mirrored)];
    return {
      frames: [...first.frames, ...second.frames],
      mirroredFrames: second.frames,
      keys: [...first.keys, ...second.keys],
    };
  };
}
