import type { Character } from '@tokkun/rules';

import type { Sql } from './database';
import { statColumns, statsAsJson } from './statColumns';
import { upsertRows } from './upsertRows';

/** Null until onboarding is finished. */
export async function readThemeId(sql: Sql): Promise<string | null> {
  const row = await sql.get<{ themeId: string }>('SELECT theme_id AS themeId FROM character');
  return row?.themeId ?? null;
}

/** Null until onboarding is finished. */
export async function findCharacter(sql: Sql): Promise<Character | null> {
  const row = await sql.get<{ json: string }>(
    `SELECT json_object(
       'themeId', theme_id, 'xpTotal', xp_total, 'rank', rank,
       'statPoints', ${statsAsJson('points')}, 'statBonuses', ${statsAsJson('bonus')},
       'story', json_object(
         'number', story_number, 'sessions', story_sessions, 'sets', story_sets, 'reps', story_reps,
         'seconds', story_seconds, 'weeks', story_weeks, 'chaptersDone', chapters_done),
       'subscribedOn', subscribed_on, 'rolledOn', rolled_on) AS json
     FROM character`,
  );
  return row && JSON.parse(row.json);
}

export async function readCharacter(sql: Sql): Promise<Character> {
  const character = await findCharacter(sql);
  if (!character) throw new Error('There is no character before onboarding is finished');
  return character;
}

export function saveCharacter(sql: Sql, character: Character): Promise<void> {
  return upsertRows(sql, 'character', [character], {
    id: () => 1,
    theme_id: ({ themeId }) => themeId,
    xp_total: ({ xpTotal }) => xpTotal,
    rank: ({ rank }) => rank,
    ...statColumns<Character>('points', ({ statPoints }) => statPoints),
    ...statColumns<Character>('bonus', ({ statBonuses }) => statBonuses),
    story_number: ({ story }) => story.number,
    story_sessions: ({ story }) => story.sessions,
    story_sets: ({ story }) => story.sets,
    story_reps: ({ story }) => story.reps,
    story_seconds: ({ story }) => story.seconds,
    story_weeks: ({ story }) => story.weeks,
    chapters_done: ({ story }) => story.chaptersDone,
    subscribed_on: ({ subscribedOn }) => subscribedOn,
    rolled_on: ({ rolledOn }) => rolledOn,
  });
}
