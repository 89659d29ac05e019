import type { Unit } from '@tokkun/rules';

import type { Pace } from '../pace';
import type { Row } from '../table/csv';
import type { Table } from '../table/openTable';
import { joinDateAndTime } from '../values/dates';
import { isMeasurementField } from '../values/measurementFields';
import { decimalMarkOf, hasData, splitUnit, type DecimalMark } from '../values/numbers';
import { unitNamed, type Measure, type MeasureUnit } from '../values/units';
import type { UnitSurvey } from './readHistory';
import { createDateSurveyor, type DateSurvey } from './surveyDates';

/** A table with what only all of its rows together can show. */
export interface SurveyedTable {
  table: Table;
  dates: DateSurvey;
  numbers: UnitSurvey & { decimalMark: DecimalMark | null };
  unusedColumns: string[];
}

const NUMBER_FIELDS = ['weight', 'distance', 'reps', 'seconds', 'effort', 'measurementValue'];
const MEASURES = ['weight', 'distance'] as const;
const UNIT_FIELDS = { weight: 'weightUnit', distance: 'distanceUnit' } as const;

interface Amount {
  number: string;
  /** As written beside the number or in the row's unit column. */
  unitName: string;
  unit: MeasureUnit | undefined;
}

export function readAmount(table: Table, row: Row, measure: Measure): Amount {
  const [number, suffix] = splitUnit(table.cell(row, measure));
  const unitName = suffix || table.cell(row, UNIT_FIELDS[measure]);
  const unit = unitName ? unitNamed(unitName) : table.column(row, measure)?.unit;
  return { number, unitName, unit: unit?.measure === measure ? unit : undefined };
}

export const getStartText = (table: Table, row: Row): string =>
  joinDateAndTime(table.cell(row, 'date'), table.cell(row, 'startTime'));

function hasUnitlessBodyWeight(table: Table, row: Row): boolean {
  const [number, unitName] = splitUnit(table.cell(row, 'bodyWeight'));
  return hasData(number) && !unitName && !table.column(row, 'bodyWeight')?.unit;
}

export async function surveyTable(table: Table, pace: Pace): Promise<SurveyedTable> {
  const { columns, headings } = table;
  const numberColumns = columns.filter(
    ({ field }) => NUMBER_FIELDS.includes(field) || isMeasurementField(field),
  );
  const usedIndexes = new Set(columns.map(({ index }) => index));
  const unusedIndexes = new Set<number>();
  const dates = createDateSurveyor();
  const systems = new Set<Unit>();
  const unitlessMeasures = new Set<Measure>();
  let decimalMark: DecimalMark | null = null;

  await table.forEachRow(pace, (row) => {
    dates.add(getStartText(table, row), row.line);
    for (const { index } of numberColumns) decimalMark ??= decimalMarkOf(row.cells[index] ?? '');
    row.cells.forEach((cell, index) => {
      if (cell && !usedIndexes.has(index) && hasData(cell)) unusedIndexes.add(index);
    });
    for (const measure of MEASURES) {
      if (!/[1-9]/.test(table.cell(row, measure))) continue;
      const { unit, unitName } = readAmount(table, row, measure);
      if (unit && measure === 'weight') systems.add(unit.system);
      if (!unit && !unitName) unitlessMeasures.add(measure);
    }
    if (hasUnitlessBodyWeight(table, row)) unitlessMeasures.add('weight');
  });

  const [system = null] = systems.size === 1 ? systems : [];
  return {
    table,
    dates: dates.finish(),
    numbers: {
      // Where the decimal mark is a comma, programs separate the columns with something else.
      decimalMark: decimalMark ?? (table.delimiter === ',' ? '.' : null),
      system,
      needsUnit: unitlessMeasures.size > 0 && !system,
      hasUnitlessDistance: unitlessMeasures.has('distance'),
    },
    unusedColumns: headings.flatMap((heading, index) =>
      unusedIndexes.has(index) ? heading || `Column ${index + 1}` : [],
    ),
  };
}
