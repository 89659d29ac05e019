import type { SqlValue } from '../services/sqlite';
import { columnGroup, type Fields } from './fields';

/** A result row as SQLite returns it. */
export type RawRow = Record<string, SqlValue>;

/** `NewRow` is what an insert takes. */
export interface Table<Row, NewRow = Row> {
  name: string;
  fields: Fields<Row>;
  columnNames: string[];
  /** The list for SELECT or RETURNING. Aliases include the table name, so joined tables never clash. */
  columns: string;
  /** Reads this table's row from a result that includes `columns`. */
  decode: (rawRow: RawRow) => Row;
  /** Never set. It only carries the type. */
  newRow?: NewRow;
}

/** `DefaultedKey` lists the properties that an insert may leave to SQLite. */
export function defineTable<Row, DefaultedKey extends keyof Row = never>(
  name: string,
  fields: Fields<Row>,
): Table<Row, Omit<Row, DefaultedKey> & Partial<Row>> {
  const group = columnGroup<Row>(fields);
  const columnNames = group.columns.map((column) => column.name);
  const aliases = Object.fromEntries(columnNames.map((column) => [column, `${name}.${column}`]));
  return {
    name,
    fields,
    columnNames,
    columns: Object.values(aliases)
      .map((alias) => `${alias} AS "${alias}"`)
      .join(', '),
    decode: (rawRow) => group.decode((column) => rawRow[aliases[column] as string] as SqlValue),
  };
}
