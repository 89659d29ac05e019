import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { SetValues } from './model';
import { SET_LIMITS } from './setLimits';

/** One continuous run, ride or row. */
export interface DistanceEffort<Set extends SetValues = SetValues> {
  sets: Set[];
  /** 0 where none was logged. */
  distanceMeters: number;
  /** The time of the sets that have a distance. 0 where none was logged. */
  seconds: number;
}

/** Splits timed work into full sets and a remainder, which share its distance at one pace. */
export function splitEffort<Set extends SetValues>(set: Set): Set[] {
  const { seconds, distanceMeters } = set;
  if (seconds === null || seconds <= SET_LIMITS.seconds) return [set];
  return range(0, seconds, SET_LIMITS.seconds).map((offset) => {
    const partSeconds = Math.min(seconds - offset, SET_LIMITS.seconds);
    return {
      ...set,
      seconds: partSeconds,
      distanceMeters: distanceMeters && (distanceMeters * partSeconds) / seconds,
    };
  });
}

/** The efforts in one exercise's consecutive `sets`. A set at the time limit continues in the next. */
export function groupEfforts<Set extends SetValues>(sets: readonly Set[]): DistanceEffort<Set>[] {
  const groups: Set[][] = [];
  sets.forEach((set, index) => {
    const isContinuation = sets[index - 1]?.seconds === SET_LIMITS.seconds && Boolean(set.seconds);
    if (isContinuation) groups.at(-1)?.push(set);
    else groups.push([set]);
  });
  return groups.map((group) => ({
    sets: group,
    distanceMeters: sumBy(group, (set) => set.distanceMeters ?? 0),
    seconds: sumBy(group, (set) => (set.distanceMeters ? (set.seconds ?? 0) : 0)),
  }));
}
