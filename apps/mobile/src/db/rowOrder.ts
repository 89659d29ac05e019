import type { Sql } from './database';

type OrderedTable = 'session_exercises' | 'sets';

/** Gives each item the id that its row will have, so that parents and children insert in bulk. */
export async function withNewIds<Item>(
  sql: Sql,
  table: OrderedTable | 'sessions',
  items: readonly Item[],
): Promise<(Item & { id: number })[]> {
  const last = await sql.get<{ seq: number }>(
    'SELECT seq FROM sqlite_sequence WHERE name = ?',
    table,
  );
  return items.map((item, index) => ({ ...item, id: (last?.seq ?? 0) + 1 + index }));
}

export function saveOrder(sql: Sql, table: OrderedTable, ids: readonly number[]): Promise<void> {
  return sql.run(
    `UPDATE ${table} SET position = wanted.key FROM json_each(?) wanted WHERE ${table}.id = wanted.value`,
    JSON.stringify(ids),
  );
}
