import {
  formatDistance,
  formatWeight,
  isValidEffort,
  isWithinLimit,
  SET_FIELDS,
  SET_LIMITS,
  SET_TAGS,
  type LoggedSet,
  type SetField,
  type SetTag,
  type SetValues,
  type Unit,
} from '@tokkun/rules';

import { quoted, RowError } from '../errors';
import type { Measure } from '../values/units';

/** The unit system of the values that state no unit. */
export type UnitSystems = Record<Measure, Unit>;

interface SetSource {
  /** The keywords of the cells that can say what type of set it is. */
  markers: string[];
  effort?: number;
  systems: UnitSystems;
  /** The value as the file writes it, for an error message. */
  getText(field: SetField): string;
}

/** Timed work up to this long is kept, and later split into sets within the limit. */
const MAX_EFFORT_SECONDS = 24 * 3600;

const WARM_UP = /^(w|warmup(set)?)\d*$/;
const TAG_PATTERNS: Record<SetTag, RegExp> = {
  drop: /^(d|drop(set)?)\d*$/,
  failure: /^(f|failed|failure(set)?)\d*$/,
};

function describeExpectedValue(field: SetField, systems: UnitSystems, maxSeconds: number): string {
  const limit = SET_LIMITS[field];
  return {
    weightKg: `a weight from 0 to ${formatWeight(limit, systems.weight)}`,
    reps: `a whole number of reps from 0 to ${limit}`,
    seconds: `a time from 0 to ${maxSeconds / 3600} hours`,
    distanceMeters: `a distance from 0 to ${formatDistance(limit, systems.distance)}`,
  }[field];
}

/** Throws a RowError if `values` are empty or outside the limits. */
export function createSet(values: SetValues, source: SetSource): LoggedSet {
  const { weightKg, reps, seconds, distanceMeters } = values;
  const { markers, effort = NaN, systems, getText } = source;
  // Reps cannot be shared out between the parts of a split set.
  const maxSeconds = reps ? SET_LIMITS.seconds : MAX_EFFORT_SECONDS;
  const isValid = (field: SetField, value: number): boolean =>
    field === 'seconds' ? value >= 0 && value <= maxSeconds : isWithinLimit(field, value);
  const invalidField = SET_FIELDS.find((field) => !isValid(field, values[field] ?? 0));
  if (invalidField) {
    const expected = describeExpectedValue(invalidField, systems, maxSeconds);
    throw new RowError(`${quoted(getText(invalidField))} is not ${expected}`);
  }
  if (reps === null && seconds === null && !distanceMeters) {
    throw new RowError('No reps, time or distance');
  }

  const isMarkedAs = (pattern: RegExp): boolean => markers.some((marker) => pattern.test(marker));
  const warmUp = isMarkedAs(WARM_UP);
  return {
    weightKg,
    reps,
    seconds,
    distanceMeters,
    done: true,
    warmUp,
    tag: SET_TAGS.find((tag) => !warmUp && isMarkedAs(TAG_PATTERNS[tag])) ?? null,
    effort: isValidEffort(effort) ? effort : null,
  };
}
