import type { Unit } from '@tokkun/rules';

import type { Row } from '../table/csv';
import type { Table } from '../table/readTable';
import { decimalMarkOf, splitUnit, type DecimalMark } from '../values/numbers';
import { unitNamed, type Measure, type MeasureUnit } from '../values/units';

export interface NumberSurvey {
  decimalMark: DecimalMark | null;
  /** The system of every weight that states its unit. Values that state none follow it. */
  system: Unit | null;
  needsUnit: boolean;
  hasUnitlessDistance: boolean;
}

const NUMBER_FIELDS = ['weight', 'distance', 'reps', 'seconds', 'effort'] as const;
const UNIT_FIELDS = { weight: 'weightUnit', distance: 'distanceUnit' } as const;

interface Amount {
  number: string;
  /** As written beside the number or in the row's unit column. */
  unitName: string;
  unit: MeasureUnit | undefined;
}

export function amountIn(table: Table, row: Row, measure: Measure): Amount {
  const [number, suffix] = splitUnit(table.cell(row, measure));
  const unitName = suffix || table.cell(row, UNIT_FIELDS[measure]);
  const unit = unitName ? unitNamed(unitName) : table.column(row, measure)?.unit;
  return { number, unitName, unit: unit?.measure === measure ? unit : undefined };
}

function findDecimalMark(table: Table): DecimalMark | null {
  for (const row of table.rows) {
    for (const field of NUMBER_FIELDS) {
      const mark = decimalMarkOf(table.cell(row, field));
      if (mark) return mark;
    }
  }
  // Where the decimal mark is a comma, programs part the columns with something else.
  return table.delimiter.startsWith(',') ? '.' : null;
}

export function surveyNumbers(table: Table): NumberSurvey {
  const systems = new Set<Unit>();
  const unitlessMeasures = new Set<Measure>();
  for (const row of table.rows) {
    for (const measure of ['weight', 'distance'] as const) {
      if (!/[1-9]/.test(table.cell(row, measure))) continue;
      const { unit, unitName } = amountIn(table, row, measure);
      if (unit && measure === 'weight') systems.add(unit.system);
      if (!unit && !unitName) unitlessMeasures.add(measure);
    }
  }
  const [system = null] = systems.size === 1 ? systems : [];
  return {
    decimalMark: findDecimalMark(table),
    system,
    needsUnit: unitlessMeasures.size > 0 && !system,
    hasUnitlessDistance: unitlessMeasures.has('distance'),
  };
}
