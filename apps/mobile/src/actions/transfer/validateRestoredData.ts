import attempt from 'lodash/attempt';

import type { Account } from '../../account/account';
import { findInvalidExerciseId } from '../../db/backupCatalogRepo';
import { readDistinctTexts, readTableShapes } from '../../db/backupRepo';
import { findCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { readBoss } from '../../queries/game/readBoss';
import { readHome } from '../../queries/game/readHome';
import { readProfile } from '../../queries/game/readProfile';
import { readQuests } from '../../queries/game/readQuests';
import { readStory } from '../../queries/game/readStory';
import { readOverview } from '../../queries/progress/overview';
import { readLogger } from '../../queries/workout/readLogger';
import { createCorruptBackupError, createInvalidTableError } from './backupErrors';
import { JSON_COLUMNS } from './storedJson';

const SCREEN_READS: ((account: Account) => Promise<unknown>)[] = [
  readHome,
  readBoss,
  readQuests,
  readStory,
  readProfile,
  readLogger,
  (account) => readOverview(account, account.today()),
];

/** Checks what the tables' constraints cannot. */
export async function validateRows(sql: Sql): Promise<void> {
  for (const table of await readTableShapes(sql)) {
    for (const column of table.columns) {
      const schema = JSON_COLUMNS[`${table.name}.${column.name}`];
      if (!schema) continue;
      for (const text of await readDistinctTexts(sql, table, column)) {
        const { error } = schema.safeParse(attempt(JSON.parse, text));
        if (error) throw createInvalidTableError(table.name, error);
      }
    }
  }
  const tableName = await findInvalidExerciseId(sql);
  if (tableName) throw createInvalidTableError(tableName);
  if (!(await findCharacter(sql))) throw createCorruptBackupError('it holds no character');
}

/** Runs the main screens' queries, because rows can each be valid and yet make no account. */
export async function validateScreenReads(account: Account): Promise<void> {
  try {
    for (const read of SCREEN_READS) await read(account);
  } catch (cause) {
    throw createCorruptBackupError('its plan and progress cannot be opened', cause);
  }
}
