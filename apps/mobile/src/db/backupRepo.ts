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

/**
 * The catalog belongs to the phone. Of its rows, a backup carries those that another phone may
 * lack, and a restore replaces only the user's own.
 */
const CATALOG_ROWS: Record<string, { carried: string; replaced: string }> = {
  exercises: {
    carried: `custom OR id IN (
      SELECT exercise_id FROM session_exercises
      UNION SELECT advice ->> 'exerciseId' FROM session_exercises WHERE advice IS NOT NULL
      UNION SELECT exercise_id FROM plan_items
      UNION SELECT exercise_id FROM exercise_preferences)`,
    replaced: 'custom',
  },
  themes: { carried: 'retired AND id IN (SELECT theme_id FROM character)', replaced: 'false' },
};

const carriedRows = ({ name }: TableShape): string =>
  `FROM ${name} WHERE (${CATALOG_ROWS[name]?.carried ?? 'true'})`;

/** The tables that a backup holds, each before those that point at it. */
export async function readTableShapes(sql: Sql): Promise<TableShape[]> {
  const columns = await sql.all<ColumnShape & { tableName: string }>(
    `SELECT tables.name AS tableName, columns.name, columns.type
     FROM sqlite_schema tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
       AND tables.name <> 'catalog_version'
     ORDER BY tables.rowid, columns.cid`,
  );
  return Object.entries(groupBy(columns, 'tableName')).map(([name, own]) => ({
    name,
    columns: own,
  }));
}

export async function countCarriedRows(sql: Sql, tables: readonly TableShape[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT count(*) ${carriedRows(table)})`);
  const { total } = await sql.one<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

interface Page {
  columns: Columns;
  rowCount: number;
  lastRowId: number;
}

/** A page crosses to JavaScript as a single row, which is far quicker than row by row. */
export async function readCarriedRows(
  sql: Sql,
  table: TableShape,
  afterRowId: number,
  limit: number,
): Promise<Page> {
  const lists = table.columns.map(
    ({ name, type }) => `json_group_array(${type === 'REAL' ? exactReal(name) : name}) AS ${name}`,
  );
  const { rowCount, lastRowId, ...json } = await sql.one<Omit<Page, 'columns'>>(
    `SELECT count(*) AS rowCount, max(row_id) AS lastRowId, ${lists.join(', ')}
     FROM (SELECT rowid AS row_id, * ${carriedRows(table)} AND rowid > ? ORDER BY rowid LIMIT ?)`,
    afterRowId,
    limit,
  );
  return { rowCount, lastRowId, columns: mapValues(json, (list: string) => JSON.parse(list)) };
}

/** Until the transaction ends, references may dangle; `hasDanglingReference` finds any. */
export function emptyTables(sql: Sql, tables: readonly TableShape[]): Promise<void> {
  const deletes = tables.map(
    ({ name }) => `DELETE FROM ${name} WHERE ${CATALOG_ROWS[name]?.replaced ?? 'true'}`,
  );
  return sql.script(['PRAGMA defer_foreign_keys = ON', ...deletes.reverse()].join(';'));
}

/**
 * Gives false if a constraint refused a row. Counting tells that from a full disk, which an error
 * would not. Rows that this phone's catalog already has are left as they are.
 */
export async function insertCarriedRows(
  sql: Sql,
  table: TableShape,
  columns: Columns,
): Promise<boolean> {
  const lists = table.columns.map(({ name }) => columns[name] ?? []);
  const rows = (lists[0] ?? []).map((_, index) => lists.map((list) => list[index]));
  await sql.run(
    `INSERT OR IGNORE INTO ${table.name}
     SELECT ${lists.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    JSON.stringify(rows),
  );
  const { inserted } = await sql.one<{ inserted: number }>('SELECT changes() AS inserted');
  return inserted === rows.length || table.name in CATALOG_ROWS;
}

export async function hasDanglingReference(sql: Sql): Promise<boolean> {
  return (await sql.get('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')) !== null;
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
