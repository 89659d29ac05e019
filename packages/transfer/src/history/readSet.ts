import type { LoggedSet, SetField, SetValues } from '@tokkun/rules';

import { quoted, RowError } from '../errors';
import type { Field } from '../readers/reader';
import type { Row } from '../table/csv';
import { readBoolean } from '../values/booleans';
import { readDuration } from '../values/durations';
import { readNumber } from '../values/numbers';
import { keywordOf } from '../values/text';
import { usualUnit, type Measure } from '../values/units';
import { createSet, type UnitSystems } from './createSet';
import { readAmount, type SurveyedTable } from './surveyTable';

const SET_ORDER = /\d|^(.?|(warmup|normal|working|drop|failure)(set)?)$/;
const PERFORMED_STATUS = /^(done|failed)?$/;

const CELL_OF: Record<SetField, Field> = {
  weightKg: 'weight',
  reps: 'reps',
  seconds: 'seconds',
  distanceMeters: 'distance',
};

function readValues({ table, numbers }: SurveyedTable, row: Row, systems: UnitSystems): SetValues {
  const omitUnused = (value: number): number | null =>
    value === 0 && !table.reader.hasExactValues ? null : value;

  function readMeasure(measure: Measure): number | null {
    if (table.cell(row, measure) === '') return null;
    const { number, unit, unitName } = readAmount(table, row, measure);
    const amount = readNumber(number, numbers.decimalMark);
    if (amount && unitName && !unit) {
      throw new RowError(`${quoted(unitName)} is not a ${measure} unit that Tokkun knows`);
    }
    return omitUnused(amount * (unit ?? usualUnit(measure, systems[measure])).size);
  }

  const reps = table.cell(row, 'reps');
  const time = table.cell(row, 'seconds');
  return {
    weightKg: readMeasure('weight'),
    distanceMeters: readMeasure('distance'),
    reps: reps ? omitUnused(readNumber(reps, numbers.decimalMark)) : null,
    seconds: time ? omitUnused(Math.round(readDuration(time, 'm:ss', numbers.decimalMark))) : null,
  };
}

/** Null for a row that is no set, such as a rest timer or a note. Throws for a set it must skip. */
export function readSet(file: SurveyedTable, row: Row, systems: UnitSystems): LoggedSet | null {
  const { table } = file;
  const values = readValues(file, row, systems);
  const order = keywordOf(table.cell(row, 'setOrder'));
  const isMarkerRow = table.reader.hasMarkerRows && !SET_ORDER.test(order);
  if (isMarkerRow && !values.reps && !values.weightKg && !values.distanceMeters) return null;

  const status = keywordOf(table.cell(row, 'status'));
  if (!PERFORMED_STATUS.test(status)) {
    throw new RowError(`Its status is ${quoted(table.cell(row, 'status'))}, not Done or Failed`);
  }
  const isWarmUp = readBoolean(table.cell(row, 'isWarmUp'));
  return createSet(values, {
    markers: isWarmUp ? ['warmup'] : [order, keywordOf(table.cell(row, 'setType')), status],
    effort: readNumber(table.cell(row, 'effort'), '.'),
    systems,
    getText: (field) => table.cell(row, CELL_OF[field]),
  });
}
