import type { LoggingKind } from '@tokkun/contract';
import pick from 'lodash/pick';

import { EMPTY_SET, type LoggedSet, type Performance, type Target } from './model';
import { LOGGED_FIELDS } from './setLimits';

/** How many past sessions of an exercise are looked at: two each of a heavy and a light day. */
export const PERFORMANCES_COMPARED = 4;

/** A lift done heavy on one day and light on another is compared with its own kind of day. */
export function comparablePerformances(
  history: readonly Performance[],
  target: Target | null,
): readonly Performance[] {
  const alike = history.filter(
    ({ targetReps }) => !target || targetReps === null || targetReps === target.targetReps,
  );
  return alike.length > 0 ? alike : history;
}

/** An unticked set with the same values, in the fields that this kind of exercise logs. */
export function repeatSet(set: LoggedSet, logging: LoggingKind): LoggedSet {
  return { ...EMPTY_SET, ...pick(set, LOGGED_FIELDS[logging]), warmUp: set.warmUp };
}

/** Each set's number from 1. Warm-ups and working sets are counted apart. */
export function setNumbers(sets: readonly Pick<LoggedSet, 'warmUp'>[]): number[] {
  const counts = { warmUp: 0, working: 0 };
  return sets.map((set) => (counts[set.warmUp ? 'warmUp' : 'working'] += 1));
}

/** Last time's set of the same kind and number. */
export function matchingSet(
  previous: readonly LoggedSet[],
  warmUp: boolean,
  number: number,
): LoggedSet | null {
  return previous.filter((set) => set.warmUp === warmUp)[number - 1] ?? null;
}
