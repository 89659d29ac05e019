import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { readCharacterView, type CharacterView } from './characterView';

export function readProfile(account: Account): Promise<CharacterView> {
  return account.db.read(async (sql) => {
    const character = await readCharacter(sql);
    return readCharacterView(sql, character, account.catalog.getState().theme(character.themeId));
  });
}
