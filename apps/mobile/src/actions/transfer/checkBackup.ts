import type { Pace } from '@tokkun/transfer';
import attempt from 'lodash/attempt';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';

import type { ColumnShape, TableShape } from '../../db/backupRepo';
import type { SqlValue } from '../../services/sqlite';
import { customExerciseId } from '../library';
import { damaged, type Backup, type Block } from './backupFile';
import { JSON_COLUMNS } from './storedJson';

const HAS_TYPE: Record<ColumnShape['type'], (value: SqlValue) => boolean> = {
  INTEGER: (value) => value === null || Number.isSafeInteger(value),
  REAL: (value) => value === null || Number.isFinite(value),
  TEXT: (value) => value === null || typeof value === 'string',
};

export function columnOf<Value extends SqlValue>(
  { blocks }: Backup,
  table: string,
  column: string,
): Value[] {
  return blocks.flatMap((block) => (block.table === table ? block.columns[column] : [])) as Value[];
}

export const unreadableTable = (table: string): Error =>
  damaged(`its table of ${table.replace(/_/g, ' ')} holds a value that is not allowed`);

function holdsValidJson(table: string, column: string, values: SqlValue[]): boolean {
  const schema = JSON_COLUMNS[`${table}.${column}`];
  if (!schema) return true;
  return uniq(values).every(
    (text) => text === null || schema.safeParse(attempt(JSON.parse, text)).success,
  );
}

function fitsTable({ columns }: Block, table: TableShape): boolean {
  const lists = Object.values(columns);
  return (
    lists.length === table.columns.length &&
    table.columns.every(({ name, type }) => {
      const values = columns[name];
      return (
        values !== undefined &&
        values.length === lists[0]?.length &&
        values.every(HAS_TYPE[type]) &&
        holdsValidJson(table.name, name, values)
      );
    })
  );
}

/** The references that lie inside JSON, where no foreign key can hold them. */
function checkExercises(backup: Backup): void {
  const ids = columnOf<string>(backup, 'exercises', 'id');
  const data = columnOf<string>(backup, 'exercises', 'data');
  const custom = columnOf<number>(backup, 'exercises', 'custom');
  const positions = columnOf<number>(backup, 'exercises', 'position');
  const isSound = (id: string, row: number): boolean =>
    JSON.parse(data[row] ?? '{}').id === id &&
    (custom[row] ? id === customExerciseId(positions[row] ?? 0) : !id.includes(':'));
  if (!ids.every(isSound)) throw unreadableTable('exercises');

  const known = new Set([...ids, undefined]);
  const advice = uniq(columnOf<string | null>(backup, 'session_exercises', 'advice'));
  if (!advice.every((text) => known.has(JSON.parse(text ?? '{}').exerciseId))) {
    throw unreadableTable('session_exercises');
  }
}

/** Holds a backup against this database's schema, before any of it reaches SQLite. */
export async function checkBackup(
  backup: Backup,
  tables: readonly TableShape[],
  pace: Pace,
): Promise<void> {
  const names = tables.map(({ name }) => name);
  const carried = backup.blocks.map(({ table }) => table);
  if (xor(names, carried).length > 0) throw damaged('its tables are not those of Tokkun');

  for (const [index, block] of backup.blocks.entries()) {
    const table = tables[names.indexOf(block.table)];
    if (!table || !fitsTable(block, table)) throw unreadableTable(block.table);
    await pace(index / backup.blocks.length);
  }
  checkExercises(backup);
}
