import { mondayOf, sundayOf, type Character, type DateRange, type LocalDate } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { saveFight } from '../../db/fightRepo';
import { hasStoredPeriods, insertQuests } from '../../db/questRepo';
import { readGameState, type GameState } from '../../queries/game/gameState';
import { advanceStory } from './advanceStory';
import { saveWeekIfComplete } from './fulfilWorkout';
import { rollDate } from './rollDate';

/** Freezes the fight and the quests of `date`. The caller saves the state's character. */
export async function openPeriods(
  sql: Sql,
  account: Account,
  character: Character,
  date: LocalDate = account.today(),
  extraCalendarRange?: DateRange,
): Promise<GameState> {
  const state = await readGameState(sql, account, character, date, extraCalendarRange);
  if (state.unsaved.fight) await saveFight(sql, state.fight);
  await insertQuests(sql, state.unsaved.quests);
  const subscribedOn = character.subscribedOn ?? state.today;
  return { ...state, character: { ...character, subscribedOn } };
}

function findEndedWeek(rolledOn: LocalDate, today: LocalDate): DateRange | undefined {
  const sunday = sundayOf(rolledOn);
  return sunday < today ? [mondayOf(rolledOn), sunday] : undefined;
}

/** Brings the game up to today, and gives the character to save and whether periods were stored. */
export async function advanceGameToToday(
  sql: Sql,
  account: Account,
  before: Character,
): Promise<{ character: Character; opened: boolean }> {
  const rolled = await rollDate(sql, account, before);
  const today = rolled.rolledOn;
  const endedWeek = findEndedWeek(before.rolledOn, today);
  // Periods are stored only with active access, so that targets fit the date of a (re)subscription.
  const isActive = account.access() === 'active';
  const isUpToDate =
    !isActive ||
    (rolled === before &&
      rolled.subscribedOn !== null &&
      (await hasStoredPeriods(sql, today, rolled.themeId)));
  const state = isUpToDate ? null : await openPeriods(sql, account, rolled, today, endedWeek);

  // A pause or a new schedule can complete a week, but either can be reverted until the week ends.
  if (endedWeek) {
    const calendar = state?.calendar ?? (await readCalendar(sql, today, endedWeek));
    await saveWeekIfComplete(sql, calendar, before.rolledOn);
  }
  if (!isActive) return { character: rolled, opened: false };

  const { character } = await advanceStory(sql, account, state?.character ?? rolled);
  const opened = state !== null && (state.unsaved.fight || state.unsaved.quests.length > 0);
  return { character, opened };
}
