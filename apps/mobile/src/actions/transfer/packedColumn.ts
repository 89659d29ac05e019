import { z } from 'zod';

import type { SqlValue } from '../../services/sqlite';
import { createCorruptBackupError } from './backupErrors';

// A backup holds millions of values, so their types are left for the STRICT tables to check.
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

export function unpackColumn(packed: PackedColumn): SqlValue[] {
  if (Array.isArray(packed)) return packed;
  const { values, picks } = packed;
  return picks.map((pick) => {
    const value = values[pick];
    if (value === undefined)
      throw createCorruptBackupError('a part of it is missing or was changed');
    return value;
  });
}
