import {
  getMeasurementScale,
  isValidMeasurement,
  MEASUREMENT_LIMITS,
  type LocalDate,
  type Measurement,
  type MeasurementKind,
} from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { quoted, RowError } from '../errors';
import { MEASUREMENT_FIELDS, type MeasurementField } from '../values/measurementFields';
import { readNumber, splitUnit, type DecimalMark } from '../values/numbers';
import { unitNamed, type MeasureUnit } from '../values/units';

interface MeasurementCell {
  field: MeasurementField;
  day: LocalDate;
  text: string;
  /** Applies unless `text` states its own. */
  unit: MeasureUnit | undefined;
  decimalMark: DecimalMark | null;
}

export interface MeasurementCollector {
  /** Ignores a blank or 0. Throws a RowError for a value that cannot be kept. */
  add(cell: MeasurementCell): void;
  /** Oldest first. The two sides of a limb are averaged. */
  list(): Measurement[];
}

/** The factor to kilograms, percent or centimetres. */
function getUnitSize(kind: MeasurementKind, unit: MeasureUnit | undefined): number {
  if (kind === 'body-fat') return 1;
  if (unit?.measure !== (kind === 'weight' ? 'weight' : 'distance')) {
    throw new RowError('No unit that Tokkun knows');
  }
  return kind === 'weight' ? unit.size : round(unit.size * 100, 6);
}

function readValue(kind: MeasurementKind, cell: MeasurementCell): number | null {
  const [number, unitName] = splitUnit(cell.text);
  const amount = cell.text === '' ? 0 : readNumber(number, cell.decimalMark);
  if (amount === 0) return null;
  const unit = unitName ? unitNamed(unitName) : cell.unit;
  const value = amount * getUnitSize(kind, unit);
  if (isValidMeasurement({ kind, value })) return value;
  const { min, max } = MEASUREMENT_LIMITS[kind];
  const scale = getMeasurementScale(kind, unit?.system ?? 'kg');
  throw new RowError(
    `${quoted(cell.text)} is not from ${scale.format(min)} to ${scale.format(max)}`,
  );
}

export function createMeasurementCollector(): MeasurementCollector {
  const byFieldAndDay = new Map<string, Measurement>();
  return {
    add(cell) {
      const { field, day } = cell;
      const { kind } = MEASUREMENT_FIELDS[field];
      const value = readValue(kind, cell);
      const first = byFieldAndDay.get(`${field} ${day}`);
      if (value === null || value === first?.value) return;
      if (first) throw new RowError('A second value that day, and Tokkun keeps one');
      byFieldAndDay.set(`${field} ${day}`, { kind, day, value });
    },
    list() {
      const groups = groupBy([...byFieldAndDay.values()], ({ kind, day }) => `${kind} ${day}`);
      const measurements = Object.values(groups).flatMap((sides) =>
        sides[0] ? { ...sides[0], value: meanBy(sides, 'value') } : [],
      );
      return sortBy(measurements, 'day');
    },
  };
}
