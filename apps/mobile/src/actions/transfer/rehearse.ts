import { createStore } from 'zustand/vanilla';

import type { Account } from '../../account/account';
import { readCatalog } from '../../account/catalog';
import type { Sql } from '../../db/database';
import { readBoss } from '../../queries/game/readBoss';
import { readHome } from '../../queries/game/readHome';
import { readProfile } from '../../queries/game/readProfile';
import { readQuests } from '../../queries/game/readQuests';
import { readStory } from '../../queries/game/readStory';
import { readOverview } from '../../queries/progress/overview';
import { readLogger } from '../../queries/workout/readLogger';
import { rollPeriods } from '../game/rollPeriods';
import { damaged } from './backupFile';

const SCREEN_READS: ((account: Account) => Promise<unknown>)[] = [
  readHome,
  readBoss,
  readQuests,
  readStory,
  readProfile,
  readLogger,
  (account) => readOverview(account, account.today()),
];

/**
 * Opens restored data as the screens will, while the transaction can still be rolled back, and
 * brings its fight and quests up to today. Rows can each be valid and yet make no account together.
 */
export async function rehearse(sql: Sql, account: Account): Promise<void> {
  const catalog = await readCatalog(sql);
  const restored: Account = {
    ...account,
    catalog: createStore(() => catalog),
    db: { ...account.db, read: (work) => work(sql), write: (work) => work(sql) },
  };
  try {
    for (const read of SCREEN_READS) await read(restored);
  } catch (cause) {
    throw Object.assign(damaged('its plan and progress cannot be opened'), { cause });
  }
  await rollPeriods(restored);
}
