import chunk from 'lodash/chunk';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';

const ROWS_PER_STATEMENT = 20_000;

/**
 * Inserts many rows in one round trip. The keys of `columns` name the table's columns, and like
 * `table` and `onConflict` must come from our own code, never from a file.
 */
export async function insertRows<Item>(
  sql: Sql,
  table: string,
  items: readonly Item[],
  columns: Record<string, (item: Item) => SqlValue | boolean>,
  onConflict = '',
): Promise<void> {
  const names = Object.keys(columns);
  const readers = Object.values(columns);
  // "WHERE true" keeps SQLite from reading ON CONFLICT as part of a join.
  const statement = `INSERT INTO ${table} (${names.join(', ')})
    SELECT ${names.map((_, index) => `value ->> ${index}`).join(', ')}
    FROM json_each(?) WHERE true ${onConflict}`;
  for (const batch of chunk(items, ROWS_PER_STATEMENT)) {
    await sql.run(
      statement,
      JSON.stringify(batch.map((item) => readers.map((read) => read(item)))),
    );
  }
}
