import { inWorld, mondayOf } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { saveMetBoss } from '../../db/fightRepo';
import { enterWorld } from './enterWorld';

/** Restarts the story in another world. Choosing the current one changes nothing. */
export function changeTheme(account: Account, themeId: string): Promise<void> {
  return account.db.write(async (sql) => {
    const character = await readCharacter(sql);
    if (character.themeId === themeId) return;
    // The new world's boss replaces the current one in an unwon fight.
    await saveMetBoss(sql, mondayOf(account.today()));
    await enterWorld(sql, account, inWorld(character, themeId));
  });
}
