import { MEASUREMENT_KINDS } from '@tokkun/rules';
import type {
  BodyComparison,
  LocalDate,
  Measurement,
  MeasurementGoal,
  MeasurementKind,
  Reading,
} from '@tokkun/rules';
import uniqBy from 'lodash/uniqBy';

import type { Sql } from './database';
import { insertMissingRows, selectRow, selectRows, upsertRows } from './rows';
import { measurementGoalsTable, measurementsTable } from './tables';

const MAX_DATE = '9999-12-31';
const NO_LIMIT = -1;

/** The first of `measurements` for each kind and day that has no stored value. */
export async function filterNewMeasurements(
  sql: Sql,
  measurements: readonly Measurement[],
): Promise<Measurement[]> {
  const distinct = uniqBy(measurements, ({ kind, day }) => `${kind} ${day}`);
  const rows = await sql.all<{ position: number }>(
    `SELECT item.key AS position FROM json_each(?) item WHERE NOT EXISTS (
       SELECT 1 FROM measurements WHERE kind = item.value ->> 0 AND day = item.value ->> 1)`,
    JSON.stringify(distinct.map(({ kind, day }) => [kind, day])),
  );
  return rows.flatMap(({ position }) => distinct[position] ?? []);
}

/** Overwrites nothing, and returns the number inserted. Deleting the import deletes them. */
export async function insertImportedMeasurements(
  sql: Sql,
  importId: number,
  measurements: readonly Measurement[],
): Promise<number> {
  const rows = measurements.map((measurement) => ({ ...measurement, importId }));
  return (await insertMissingRows(sql, measurementsTable, rows)).length;
}

export function upsertMeasurement(sql: Sql, measurement: Measurement): Promise<void> {
  return upsertRows(sql, measurementsTable, [{ ...measurement, importId: null }]);
}

export function deleteMeasurementRow(
  sql: Sql,
  kind: MeasurementKind,
  day: LocalDate,
): Promise<void> {
  return sql.run('DELETE FROM measurements WHERE kind = ? AND day = ?', kind, day);
}

/** Oldest first. */
export function readAllMeasurements(sql: Sql): Promise<Measurement[]> {
  return selectRows(sql, measurementsTable, 'ORDER BY day, kind');
}

/** Newest first. A null `count` reads them all. */
export function readNewestReadings(
  sql: Sql,
  kind: MeasurementKind,
  count: number | null,
  beforeDay: LocalDate = MAX_DATE,
): Promise<Reading[]> {
  return sql.all(
    'SELECT day, value FROM measurements WHERE kind = ? AND day < ? ORDER BY day DESC LIMIT ?',
    kind,
    beforeDay,
    count ?? NO_LIMIT,
  );
}

/** The entry nearest to `day`. That of `replacedDay` may be a typo, so it is the last resort. */
export function findNearestReading(
  sql: Sql,
  kind: MeasurementKind,
  day: LocalDate,
  replacedDay: LocalDate,
): Promise<Reading | null> {
  const select = 'SELECT day, value FROM measurements WHERE kind = ?1';
  return sql.get(
    `SELECT * FROM (
       SELECT * FROM (${select} AND day <= ?2 ORDER BY day DESC LIMIT 2)
       UNION ALL SELECT * FROM (${select} AND day > ?2 ORDER BY day LIMIT 2))
     ORDER BY day = ?3, abs(julianday(day) - julianday(?2)), day LIMIT 1`,
    kind,
    day,
    replacedDay,
  );
}

/** The first and last entries of each kind that has any, in the order of `MEASUREMENT_KINDS`. */
export async function readMeasurementSpans(sql: Sql): Promise<BodyComparison[]> {
  const joinEnd = (alias: string, aggregate: 'min' | 'max'): string =>
    `CROSS JOIN measurements ${alias} ON ${alias}.kind = kinds.value
       AND ${alias}.day = (SELECT ${aggregate}(day) FROM measurements WHERE kind = kinds.value)`;
  const rows = await sql.all<Measurement & { firstDay: LocalDate; firstValue: number }>(
    `SELECT newest.kind, newest.day, newest.value, oldest.day AS firstDay, oldest.value AS firstValue
     FROM json_each(?) kinds ${joinEnd('oldest', 'min')} ${joinEnd('newest', 'max')}
     ORDER BY kinds.key`,
    JSON.stringify(MEASUREMENT_KINDS),
  );
  return rows.map(({ kind, day, value, firstDay, firstValue }) => ({
    subject: kind,
    before: { day: firstDay, value: firstValue },
    after: { day, value },
  }));
}

export function findGoal(sql: Sql, kind: MeasurementKind): Promise<MeasurementGoal | null> {
  return selectRow(sql, measurementGoalsTable, 'WHERE kind = ?', kind);
}

export function upsertGoal(sql: Sql, goal: MeasurementGoal): Promise<void> {
  return upsertRows(sql, measurementGoalsTable, [goal]);
}

export function deleteGoal(sql: Sql, kind: MeasurementKind): Promise<void> {
  return sql.run('DELETE FROM measurement_goals WHERE kind = ?', kind);
}
