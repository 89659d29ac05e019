import {
  EMPTY_SET,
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
import type { Field } from '../table/columns';
import type { Row } from '../table/csv';
import { readDuration } from '../values/durations';
import { readNumber } from '../values/numbers';
import { keywordOf } from '../values/text';
import { usualUnit, type Measure } from '../values/units';
import type { OpenedFile } from './openFile';
import { amountIn } from './surveyNumbers';

/** The unit system of the values that state no unit. */
type UnitSystems = Record<Measure, Unit>;

const WARM_UP = /^(w|warmup(set)?)\d*$/;
const TAG_PATTERNS: Record<SetTag, RegExp> = {
  drop: /^(d|drop(set)?)\d*$/,
  failure: /^(f|failure(set)?)\d*$/,
};
const SET_ORDER = /\d|^(.?|(warmup|normal|working|drop|failure)(set)?)$/;

const CELL_OF: Record<SetField, Field> = {
  weightKg: 'weight',
  reps: 'reps',
  seconds: 'seconds',
  distanceMeters: 'distance',
};

function describeExpectedValue(field: SetField, systems: UnitSystems): string {
  const most = SET_LIMITS[field];
  return {
    weightKg: `a weight from 0 to ${formatWeight(most, systems.weight)}`,
    reps: `a whole number of reps from 0 to ${most}`,
    seconds: `a time from 0 to ${most / 3600} hours`,
    distanceMeters: `a distance from 0 to ${formatDistance(most, systems.distance)}`,
  }[field];
}

function readValues({ table, numbers }: OpenedFile, row: Row, systems: UnitSystems): SetValues {
  // Other apps write 0 in a column that a set does not use. In our own files, 0 was typed.
  const used = (value: number): number | null =>
    value === 0 && table.source !== 'tokkun' ? null : value;

  function measured(measure: Measure): number | null {
    if (table.cell(row, measure) === '') return null;
    const { number, unit, unitName } = amountIn(table, row, measure);
    const amount = readNumber(number, numbers.decimalMark);
    if (amount && unitName && !unit) {
      throw new RowError(`${quoted(unitName)} is not a ${measure} unit that Tokkun knows`);
    }
    return used(amount * (unit ?? usualUnit(measure, systems[measure])).size);
  }

  const reps = table.cell(row, 'reps');
  const time = table.cell(row, 'seconds');
  return {
    weightKg: measured('weight'),
    distanceMeters: measured('distance'),
    reps: reps ? used(readNumber(reps, numbers.decimalMark)) : null,
    seconds: time ? used(Math.round(readDuration(time, 'm:ss', numbers.decimalMark))) : null,
  };
}

/** Null for a row that is no set, such as a rest timer or a note. Throws for a set it must skip. */
export function readSet(file: OpenedFile, row: Row, systems: UnitSystems): LoggedSet | null {
  const { table } = file;
  const values = readValues(file, row, systems);
  const { weightKg, reps, seconds, distanceMeters } = values;
  const order = keywordOf(table.cell(row, 'setOrder'));
  // Strong marks those rows with a word in the phone's language, in place of the set's number.
  const marked = table.source === 'strong' && !SET_ORDER.test(order);
  if (marked && !reps && !weightKg && !distanceMeters) return null;

  const invalid = SET_FIELDS.find((field) => !isWithinLimit(field, values[field] ?? 0));
  if (invalid) {
    const text = quoted(table.cell(row, CELL_OF[invalid]));
    throw new RowError(`${text} is not ${describeExpectedValue(invalid, systems)}`);
  }
  if (reps === null && seconds === null) throw new RowError('Neither reps nor time');

  const effort = readNumber(table.cell(row, 'effort'), '.');
  const setType = keywordOf(table.cell(row, 'setType'));
  const isMarkedAs = (pattern: RegExp): boolean => pattern.test(order) || pattern.test(setType);
  const warmUp = isMarkedAs(WARM_UP);
  return {
    ...EMPTY_SET,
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
