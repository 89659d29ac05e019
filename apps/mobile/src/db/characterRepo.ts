import type { Character } from '@tokkun/rules';

import type { Sql } from './database';
import { selectRow, upsertRows } from './rows';
import { characterTable } from './tables';

/** Null until onboarding is finished. */
export async function readThemeId(sql: Sql): Promise<string | null> {
  const row = await sql.get<{ themeId: string }>('SELECT theme_id AS themeId FROM character');
  return row?.themeId ?? null;
}

/** Null until onboarding is finished. */
export async function findCharacter(sql: Sql): Promise<Character | null> {
  return (await selectRow(sql, characterTable))?.character ?? null;
}

export async function readCharacter(sql: Sql): Promise<Character> {
  const character = await findCharacter(sql);
  if (!character) throw new Error('There is no character before onboarding is finished');
  return character;
}

export function saveCharacter(sql: Sql, character: Character): Promise<void> {
  return upsertRows(sql, characterTable, [{ id: 1, character }]);
}
