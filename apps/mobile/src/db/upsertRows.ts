import type { Sql } from './database';
import { insertRows } from './insertRows';

/** Like `insertRows`, but a row whose key exists has the given columns overwritten. */
export function upsertRows<Item>(
  sql: Sql,
  table: string,
  items: readonly Item[],
  columns: Parameters<typeof insertRows<Item>>[3],
): Promise<void> {
  const assignments = Object.keys(columns).map((name) => `${name} = excluded.${name}`);
  return insertRows(sql, table, items, columns, `ON CONFLICT DO UPDATE SET ${assignments.join()}`);
}
