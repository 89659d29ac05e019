import type { Character, LocalDate } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveFight } from '../../db/fightRepo';
import { hasStoredPeriods, insertQuests } from '../../db/questRepo';
import { readGameState, type GameState } from '../../queries/game/gameState';
import { advanceStory } from './advanceStory';
import { rollDate } from './rollDate';

/** Freezes the fight and the quests of `date`. The caller saves the state's character. */
export async function openPeriods(
  sql: Sql,
  account: Account,
  character: Character,
  date: LocalDate = account.today(),
): Promise<GameState> {
  const state = await readGameState(sql, account, character, date);
  if (state.unsaved.fight) await saveFight(sql, state.fight);
  await insertQuests(sql, state.unsaved.quests);
  const subscribedOn = character.subscribedOn ?? state.today;
  return { ...state, character: { ...character, subscribedOn } };
}

/** Brings the game up to today, and gives the character to save and whether periods were stored. */
export async function advanceGameToToday(
  sql: Sql,
  account: Account,
  before: Character,
): Promise<{ character: Character; opened: boolean }> {
  const rolled = await rollDate(sql, account, before);
  // Periods are stored only with active access, so that targets fit the date of a (re)subscription.
  if (account.access() !== 'active') return { character: rolled, opened: false };

  const isUpToDate =
    rolled === before &&
    rolled.subscribedOn !== null &&
    (await hasStoredPeriods(sql, rolled.rolledOn, rolled.themeId));
  const state = isUpToDate ? null : await openPeriods(sql, account, rolled);
  const { character } = await advanceStory(sql, account, state?.character ?? rolled);
  const opened = state !== null && (state.unsaved.fight || state.unsaved.quests.length > 0);
  return { character, opened };
}
