import type { Character } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { saveCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { UserError } from '../errors';
import { advanceGameToToday } from './periods';

/** Saves a character who has just chosen a world, and gives them that world's boss. */
export async function enterWorld(sql: Sql, account: Account, arriving: Character): Promise<void> {
  if (!account.catalog.getState().themes.some(({ id }) => id === arriving.themeId)) {
    throw new UserError('That world is no longer available. Choose another.');
  }
  const { character } = await advanceGameToToday(sql, account, arriving);
  await saveCharacter(sql, character);
}
