import { inWorld, newCharacter, type Character } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { findCharacter, readCharacter, saveCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { UserError } from '../errors';
import { catchUp } from './rollPeriods';

async function enterWorld(sql: Sql, account: Account, arriving: Character): Promise<void> {
  if (!account.catalog.getState().themes.some(({ id }) => id === arriving.themeId)) {
    throw new UserError('That world is no longer available. Choose another.');
  }
  const { character } = await catchUp(sql, account, arriving);
  await saveCharacter(sql, character);
}

/** Ends onboarding, once the plan is saved. A character that already exists is left alone. */
export async function beginGame(sql: Sql, account: Account, themeId: string): Promise<void> {
  if (await findCharacter(sql)) return;
  await enterWorld(sql, account, newCharacter(themeId, account.today()));
}

/** Restarts the story in another world. Choosing the current one changes nothing. */
export function changeTheme(account: Account, themeId: string): Promise<void> {
  return account.db.write(async (sql) => {
    const character = await readCharacter(sql);
    if (character.themeId !== themeId) await enterWorld(sql, account, inWorld(character, themeId));
  });
}
