import type { SqlValue } from '../services/sqlite';
import { parseStoredJson } from './parseStoredJson';

export interface Column<Value> {
  name: string;
  encode: (value: Value) => SqlValue;
}

/** Maps one property of a row to its columns, in both directions. */
export interface Field<Value> {
  columns: Column<Value>[];
  decode: (getColumnValue: (name: string) => SqlValue) => Value;
}

/** Every property needs a field, so a property added to a model does not compile until it is mapped. */
export type Fields<Row> = { [Key in keyof Row]-?: Field<Row[Key]> };

export function customColumn<Value>(
  name: string,
  encode: (value: Value) => SqlValue,
  decode: (stored: SqlValue) => Value,
): Field<Value> {
  return { columns: [{ name, encode }], decode: (getColumnValue) => decode(getColumnValue(name)) };
}

/** A number or text, stored as it is. */
export const column = <Value extends SqlValue>(name: string): Field<Value> =>
  customColumn<Value>(
    name,
    (value) => value,
    (stored) => stored as Value,
  );

export const booleanColumn = (name: string): Field<boolean> =>
  customColumn<boolean>(name, Number, Boolean);

/** JSON text. A null value is stored as SQL NULL. */
export const jsonColumn = <Value>(name: string): Field<Value> =>
  customColumn<Value>(
    name,
    (value) => (value === null ? null : JSON.stringify(value)),
    (stored) => parseStoredJson(String(stored)),
  );

/** An object whose properties are stored in separate columns. */
export function columnGroup<Value>(fields: Fields<NoInfer<Value>>): Field<Value> {
  const keys = Object.keys(fields) as (keyof Value)[];
  return {
    columns: keys.flatMap((key) => getPropertyColumns(fields, key)),
    decode(getColumnValue) {
      const value = {} as Value;
      for (const key of keys) value[key] = fields[key].decode(getColumnValue);
      return value;
    },
  };
}

/** A `columnGroup` that is null when all of its columns are NULL. */
export function nullableGroup<Value>(fields: Fields<NoInfer<Value>>): Field<Value | null> {
  const { columns, decode } = columnGroup<Value>(fields);
  return {
    columns: columns.map(({ name, encode }) => ({
      name,
      encode: (value) => (value === null ? null : encode(value)),
    })),
    decode: (getColumnValue) =>
      columns.every(({ name }) => getColumnValue(name) === null) ? null : decode(getColumnValue),
  };
}

/** The columns of the property `key`, with encoders that take the whole row. */
export function getPropertyColumns<Row>(fields: Fields<Row>, key: keyof Row): Column<Row>[] {
  return fields[key].columns.map(({ name, encode }) => ({
    name,
    encode: (row) => encode(row[key]),
  }));
}
