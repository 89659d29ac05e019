import type { LoggingKind } from '@tokkun/contract';
import pick from 'lodash/pick';

import { EMPTY_SET, type LoggedSet } from './model';
import { LOGGED_FIELDS } from './setLimits';

/** An unticked set with the same values, in the fields that this kind of exercise logs. */
export function repeatSet(set: LoggedSet, logging: LoggingKind): LoggedSet {
  // A drop set is planned, but failure is an outcome.
  const tag = set.tag === 'drop' ? set.tag : null;
  return { ...EMPTY_SET, ...pick(set, LOGGED_FIELDS[logging]), warmUp: set.warmUp, tag };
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
