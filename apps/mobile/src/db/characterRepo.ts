import type { Sql } from './database';

/** Null until onboarding is finished. */
export async function readThemeId(sql: Sql): Promise<string | null> {
  const row = await sql.get<{ themeId: string }>('SELECT theme_id AS themeId FROM character');
  return row?.themeId ?? null;
}
