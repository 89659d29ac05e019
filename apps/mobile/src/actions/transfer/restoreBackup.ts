import type { Exercise } from '@tokkun/contract';
import { partOf, unpaced, type Pace } from '@tokkun/transfer';

import type { Account } from '../../account/account';
import {
  emptyTables,
  hasDanglingReference,
  insertCarriedRows,
  readTableShapes,
  type Columns,
} from '../../db/backupRepo';
import type { Sql } from '../../db/database';
import { changeSettings } from '../changeSettings';
import { damaged, type Backup, type Block } from './backupFile';
import { columnOf, unreadableTable } from './checkBackup';
import { rehearse } from './rehearse';

export interface Restored {
  /** Settings live outside the database, so they can fail after the rest is safely in. */
  settingsApplied: boolean;
}

/**
 * An exercise that this phone's catalog lacks arrives retired: history shows it, and nothing
 * offers it. It loses its link to an easier or harder one that is not here either.
 */
function fitToCatalog(account: Account, backup: Backup, { table, columns }: Block): Columns {
  if (table !== 'exercises') return columns;
  const { custom = [], retired = [], data = [] } = columns;
  const carried = new Set(columnOf(backup, 'exercises', 'id'));
  const ifKnown = (id: string | null): string | null =>
    id && (carried.has(id) || account.catalog.getState().hasExercise(id)) ? id : null;
  return {
    ...columns,
    retired: retired.map((value, row) => (custom[row] ? value : 1)),
    data: data.map((text) => {
      const exercise: Exercise = JSON.parse(String(text));
      const { easier, harder } = exercise;
      return JSON.stringify({ ...exercise, easier: ifKnown(easier), harder: ifKnown(harder) });
    }),
  };
}

async function replaceTables(
  sql: Sql,
  account: Account,
  backup: Backup,
  pace: Pace,
): Promise<void> {
  const tables = await readTableShapes(sql);
  await emptyTables(sql, tables);
  let inserted = 0;
  for (const table of tables) {
    for (const block of backup.blocks.filter((other) => other.table === table.name)) {
      const whole = await insertCarriedRows(sql, table, fitToCatalog(account, backup, block));
      if (!whole) throw unreadableTable(table.name);
      inserted += 1;
      await pace(inserted / backup.blocks.length);
    }
  }
  if (await hasDanglingReference(sql)) throw damaged('it refers to records that it does not hold');
}

/** Replaces everything with a backup that `openBackup` gave, or else changes nothing. */
export async function restoreBackup(
  account: Account,
  backup: Backup,
  pace: Pace = unpaced,
): Promise<Restored> {
  await account.writeWithCatalog(async (sql) => {
    await replaceTables(sql, account, backup, partOf(pace, 0.05, 0.9));
    await rehearse(sql, account);
  });
  const [settings] = await Promise.allSettled([changeSettings(account, backup.settings)]);
  return { settingsApplied: settings.status === 'fulfilled' };
}
