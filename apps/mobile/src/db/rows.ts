import chunk from 'lodash/chunk';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import type { RawRow, Table } from './defineTable';
import { getPropertyColumns, type Column } from './fields';

// `clauses` and `condition` are SQL from our own code. Values always go in `params`.

const ROWS_PER_STATEMENT = 20_000;

/** Follows a column name. Its parameter is a JSON array, so one statement serves any length. */
export const IN_LIST = 'IN (SELECT list.value FROM json_each(?) list)';

/** `clauses` is what follows `FROM table`: joins, WHERE, ORDER BY and LIMIT. */
export async function selectRows<Row>(
  sql: Sql,
  table: Table<Row, unknown>,
  clauses = '',
  ...params: SqlValue[]
): Promise<Row[]> {
  const statement = `SELECT ${table.columns} FROM ${table.name} ${clauses}`;
  return (await sql.all<RawRow>(statement, ...params)).map(table.decode);
}

export async function selectRow<Row>(
  sql: Sql,
  table: Table<Row, unknown>,
  clauses = '',
  ...params: SqlValue[]
): Promise<Row | null> {
  const [row] = await selectRows(sql, table, clauses, ...params);
  return row ?? null;
}

/** The columns of the properties that at least one of `rows` defines. */
function getDefinedColumns<Row>(
  { fields }: Table<Row, unknown>,
  rows: readonly Partial<Row>[],
): Column<Partial<Row>>[] {
  return (Object.keys(fields) as (keyof Row)[])
    .filter((key) => rows.some((row) => row[key] !== undefined))
    .flatMap((key) => getPropertyColumns(fields, key) as Column<Partial<Row>>[]);
}

async function executeInsert<Row>(
  sql: Sql,
  table: Table<Row, unknown>,
  rows: readonly Partial<Row>[],
  getConflictClause: (columnNames: string[]) => string,
): Promise<Row[]> {
  const columns = getDefinedColumns(table, rows);
  const names = columns.map(({ name }) => name);
  // "WHERE true" keeps SQLite from reading ON CONFLICT as part of a join.
  const statement = `INSERT INTO ${table.name} (${names.join(', ')})
    SELECT ${names.map((_, index) => `value ->> ${index}`).join(', ')}
    FROM json_each(?) WHERE true ${getConflictClause(names)}`;
  const results: RawRow[][] = [];
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const values = batch.map((row) => columns.map(({ encode }) => encode(row)));
    results.push(await sql.all(statement, JSON.stringify(values)));
  }
  return results.flat().map(table.decode);
}

type Insert<IsReturning = false> = <Row, NewRow extends Partial<Row>>(
  sql: Sql,
  table: Table<Row, NewRow>,
  rows: readonly NoInfer<NewRow>[],
) => Promise<IsReturning extends true ? Row[] : void>;

/** Inserts in bulk: one round trip for each `ROWS_PER_STATEMENT` rows, and none for no rows. */
export const insertRows: Insert = async (sql, table, rows) => {
  await executeInsert(sql, table, rows, () => '');
};

/** Where a row's key exists, overwrites the properties that `rows` define. */
export const upsertRows: Insert = async (sql, table, rows) => {
  await executeInsert(sql, table, rows, (names) => {
    const assignments = names.map((name) => `${name} = excluded.${name}`);
    return `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`;
  });
};

/** Skips each row whose key exists, and returns the inserted rows in no particular order. */
export const insertMissingRows: Insert<true> = (sql, table, rows) =>
  executeInsert(sql, table, rows, () => `ON CONFLICT DO NOTHING RETURNING ${table.columns}`);

/** Sets the properties that `changes` defines. `condition` takes `?`, not numbered parameters. */
export function updateRows<Row>(
  sql: Sql,
  table: Table<Row, unknown>,
  changes: Partial<NoInfer<Row>>,
  condition: string,
  ...params: SqlValue[]
): Promise<void> {
  const columns = getDefinedColumns(table, [changes]);
  const assignments = columns.map(({ name }) => `${name} = ?`);
  return sql.run(
    `UPDATE ${table.name} SET ${assignments.join(', ')} WHERE ${condition}`,
    ...columns.map(({ encode }) => encode(changes)),
    ...params,
  );
}

export function deleteRowsById(
  sql: Sql,
  table: { name: string },
  ids: readonly number[],
): Promise<void> {
  return sql.run(`DELETE FROM ${table.name} WHERE id ${IN_LIST}`, JSON.stringify(ids));
}
