import type { Measurement } from '@tokkun/rules';
import uniqBy from 'lodash/uniqBy';

import type { Sql } from './database';
import { insertMissingRows } from './rows';
import { measurementsTable } from './tables';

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
