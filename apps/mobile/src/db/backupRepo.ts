import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import { exactReal } from './exactJson';

// Every table and column name in these statements comes from this database's own schema.

export interface ColumnShape {
  name: string;
  type: 'INTEGER' | 'REAL' | 'TEXT';
}

export interface TableShape {
  name: string;
  columns: ColumnShape[];
}

/** Some rows of one table, as the values of each column. */
export type Columns = Record<string, SqlValue[]>;

export async function readTableShapes(sql: Sql): Promise<TableShape[]> {
  const columns = await sql.all<ColumnShape & { tableName: string }>(
    `SELECT tables.name AS tableName, columns.name, columns.type
     FROM sqlite_schema tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tables.rowid, columns.cid`,
  );
  return Object.entries(groupBy(columns, 'tableName')).map(([name, own]) => ({
    name,
    columns: own,
  }));
}

export async function countRows(sql: Sql, tables: readonly TableShape[]): Promise<number> {
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM "${name}")`);
  const { total } = await sql.one<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

const ROWS_PER_PAGE = 5000;

/**
 * Calls `onPage`, at least once, with the rows of `table` that match the condition `filter`. A
 * page crosses to JavaScript as a single row, which is far quicker than row by row.
 */
export async function forEachPage(
  sql: Sql,
  table: TableShape,
  filter: string,
  onPage: (columns: Columns, rowCount: number) => Promise<void>,
): Promise<void> {
  const lists = table.columns.map(({ name, type }) => {
    const column = `"${name}"`;
    return `json_group_array(${type === 'REAL' ? exactReal(column) : column}) AS ${column}`;
  });
  const statement = `SELECT count(*) AS rowCount, max(row_id) AS lastRowId, ${lists.join(', ')}
    FROM (SELECT rowid AS row_id, * FROM "${table.name}" WHERE (${filter}) AND rowid > ?
          ORDER BY rowid LIMIT ${ROWS_PER_PAGE})`;

  let page = { rowCount: ROWS_PER_PAGE, lastRowId: -1 };
  while (page.rowCount === ROWS_PER_PAGE) {
    const { rowCount, lastRowId, ...json } = await sql.one<typeof page>(statement, page.lastRowId);
    await onPage(
      mapValues(json, (list: string) => JSON.parse(list)),
      rowCount,
    );
    page = { rowCount, lastRowId };
  }
}

export function deleteAllRows(sql: Sql, tables: readonly TableShape[]): Promise<void> {
  return sql.script(tables.map(({ name }) => `DELETE FROM "${name}"`).join(';'));
}

export function insertColumns(
  sql: Sql,
  table: TableShape,
  columns: Columns,
  onConflict = '',
): Promise<void> {
  const lists = table.columns.map(({ name }) => columns[name] ?? []);
  const rows = (lists[0] ?? []).map((_, index) => lists.map((list) => list[index]));
  // "WHERE true" keeps SQLite from reading ON CONFLICT as part of a join.
  return sql.run(
    `INSERT INTO "${table.name}"
     SELECT ${lists.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows),
  );
}

export function upsertColumns(sql: Sql, table: TableShape, columns: Columns): Promise<void> {
  const assignments = table.columns.map(({ name }) => `"${name}" = excluded."${name}"`);
  return insertColumns(sql, table, columns, `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`);
}

/** The distinct values of a text column, without null. */
export async function readDistinctTexts(
  sql: Sql,
  table: TableShape,
  { name }: ColumnShape,
): Promise<string[]> {
  const { texts } = await sql.one<{ texts: string }>(
    `SELECT json_group_array(DISTINCT "${name}") AS texts
     FROM "${table.name}" WHERE "${name}" IS NOT NULL`,
  );
  return JSON.parse(texts);
}

/** What a restore would replace. */
export interface Holdings {
  workouts: number;
  lastDay: string | null;
  /** Null before onboarding. */
  xp: number | null;
  inProgress: boolean;
}

export async function readHoldings(sql: Sql): Promise<Holdings> {
  const row = await sql.one<Omit<Holdings, 'inProgress'> & { inProgress: number }>(
    `SELECT count(*) AS workouts, max(day) AS lastDay, (SELECT xp_total FROM character) AS xp,
       EXISTS (SELECT 1 FROM sessions WHERE status = 'active') AS inProgress
     FROM sessions WHERE status = 'finished'`,
  );
  return { ...row, inProgress: row.inProgress === 1 };
}
