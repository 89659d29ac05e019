import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';

import { pinOf } from '../rig/layers';
import type { Arm, FullPose, Leg } from '../rig/pose';
import { bySide } from '../rig/space';
import { curve, ease, type Around, type Timing } from './curve';

type Limb = Arm & Leg;
type Blend = (values: Around<number>) => number;

/** The pose part of the way between two solved keys. Only goals that both keys have still bind. */
export function poseBetween(keys: Around<FullPose>, timing: Timing, progress: number): FullPose {
  const [, from, to] = keys;
  const blend: Blend = (values) => curve(values, timing, progress);
  const arms = bySide((side) =>
    limbBetween(
      pluck(keys, (key) => key.arms[side]),
      blend,
      progress,
    ),
  );
  const legs = bySide((side) =>
    limbBetween(
      pluck(keys, (key) => key.legs[side]),
      blend,
      progress,
    ),
  );
  return {
    angles: shared(
      pluck(keys, (key) => key.angles),
      blend,
    ),
    near: shared(
      pluck(keys, (key) => key.near),
      blend,
    ),
    place: shared(
      pluck(keys, (key) => key.place),
      blend,
    ),
    straight: from.straight === to.straight && from.straight,
    solve: from.solve.filter((angle) => to.solve.includes(angle)),
    arms: bySide((side) => arms[side][0]),
    legs: bySide((side) => legs[side][0]),
    handover: {
      share: ease(progress),
      arms: bySide((side) => arms[side][1]),
      legs: bySide((side) => legs[side][1]),
    },
  };
}

function pluck<T, Part>(
  [before, from, to, after]: Around<T>,
  part: (key: T) => Part,
): Around<Part> {
  return [part(before), part(from), part(to), part(after)];
}

/** Every number, however deep, that both middle keys have, blended. The rest is left out. */
function shared<T>(values: Around<T>, blend: Blend): T {
  const [before, from, to, after] = values;
  if (typeof from === 'number')
    return blend([before ?? from, from, to, after ?? to] as Around<number>) as T;
  const fields = Object.keys(from as object)
    .map(
      (name) =>
        [name, pluck(values, (value) => (value as Record<string, unknown>)?.[name])] as const,
    )
    .filter(([, [, first, second]]) => isBlendable(first) && isBlendable(second));
  const blended = mapValues(Object.fromEntries(fields), (field) => shared(field, blend));
  return (Array.isArray(from) ? Object.values(blended) : blended) as T;
}

function isBlendable(value: unknown): boolean {
  return typeof value === 'number' || isObject(value);
}

function holdOf(limb: Limb): string {
  const pin = pinOf(limb);
  return pin ? `${pin} ${limb.on ?? 'world'}` : `free ${limb.plumb ?? false}`;
}

/** One limb where the keys hold it in the same way, or else the two to hand over between. */
function limbBetween(limbs: Around<Limb>, blend: Blend, progress: number): [Limb, Limb?] {
  const [, from, to] = limbs;
  if (holdOf(from) !== holdOf(to)) return [from, to];
  const common = shared(
    pluck(limbs, (limb) => (holdOf(limb) === holdOf(from) ? limb : {})),
    blend,
  );
  const pin = pinOf(from);
  const at = pin && common[pin];
  if (at) {
    // A bend steers the trunk only while its pin stays put and both keys ask for it.
    const travels = !isEqual(from[pin], to[pin]);
    common.knee = travels ? undefined : common.knee;
    common.elbow = travels ? undefined : common.elbow;
    common.step = travels ? (to.step ?? from.step ?? 0) : 0;
    common[pin] = [at[0], at[1] + common.step * Math.sin(Math.PI * progress), at[2]];
  }
  const first = { ...from, ...common };
  const second = { ...to, ...common };
  return isEqual(first, second) ? [first] : [first, second];
}
