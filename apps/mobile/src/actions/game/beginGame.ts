import { newCharacter } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { findCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { enterWorld } from './enterWorld';

/** Ends onboarding, once the plan is saved. A character that already exists is left alone. */
export async function beginGame(sql: Sql, account: Account, themeId: string): Promise<void> {
  if (await findCharacter(sql)) return;
  await enterWorld(sql, account, newCharacter(themeId, account.today()));
}
