import { z } from 'zod';

import type { SqlValue } from '../../services/sqlite';

// A backup holds millions of values, so they are checked later, against their columns' types.
const listOf = <Item>(): z.ZodType<Item[]> => z.custom<Item[]>(Array.isArray);

export const packedColumnSchema = z.union([
  listOf<SqlValue>(),
  z.object({ values: listOf<SqlValue>(), picks: listOf<number>() }),
]);
type PackedColumn = z.infer<typeof packedColumnSchema>;

/** A column that mostly repeats itself lists each value once, then each row's index into them. */
export function packColumn(column: SqlValue[]): PackedColumn {
  const indexes = new Map<SqlValue, number>();
  const picks = column.map((value) => {
    const index = indexes.get(value) ?? indexes.size;
    if (index === indexes.size) indexes.set(value, index);
    return index;
  });
  return indexes.size <= column.length / 4 ? { values: [...indexes.keys()], picks } : column;
}

/** A pick that points at nothing gives NaN, which no column accepts. */
export function unpackColumn(packed: PackedColumn): SqlValue[] {
  if (Array.isArray(packed)) return packed;
  const { values, picks } = packed;
  return picks.map((pick) => (values[pick] === undefined ? NaN : values[pick]));
}
