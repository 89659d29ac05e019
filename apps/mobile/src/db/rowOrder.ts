import type { Sql } from './database';

type OrderedTable = 'session_exercises' | 'sets';

export async function readNextId(sql: Sql, table: OrderedTable | 'sessions'): Promise<number> {
  const last = await sql.get<{ seq: number }>(
    'SELECT seq FROM sqlite_sequence WHERE name = ?',
    table,
  );
  return (last?.seq ?? 0) + 1;
}

/** Gives each item the id that its row will have, so that parents and children insert in bulk. */
export async function withNewIds<Item>(
  sql: Sql,
  table: OrderedTable | 'sessions',
  items: readonly Item[],
): Promise<(Item & { id: number })[]> {
  const nextId = await readNextId(sql, table);
  return items.map((item, index) => ({ ...item, id: nextId + index }));
}

export function saveOrder(sql: Sql, table: OrderedTable, ids: readonly number[]): Promise<void> {
  return sql.run(
    `UPDATE ${table} SET position = wanted.key FROM json_each(?) wanted WHERE ${table}.id = wanted.value`,
    JSON.stringify(ids),
  );
}
