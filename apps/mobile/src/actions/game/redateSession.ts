import {
  NO_WORK,
  getOpenCreditDate,
  isBeforeFirstDay,
  type LocalDate,
  type Work,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar, widenRange } from '../../db/calendarRepo';
import { readCharacter } from '../../db/characterRepo';
import { findCredit, readWithdrawnCreditDate, saveWithdrawnCreditDate } from '../../db/creditRepo';
import type { Sql } from '../../db/database';
import { findCreditedFight } from '../../db/fightRepo';
import { changeWork } from './changeWork';
import { fulfilWorkout, type CalendarEntry } from './fulfilWorkout';
import { reviseSession } from './reviseSession';
import { advanceGameToToday } from './periods';
import { getCreditedStoryNumber } from './storyCredit';

/**
 * Takes `session` out of the game and counts it again on `day`, unless that is before the first
 * subscription. It keeps the fight and the quests that it has ever counted for.
 */
export async function redateSession(
  sql: Sql,
  account: Account,
  { session, work }: { session: CalendarEntry; work: Work },
  day: LocalDate,
): Promise<void> {
  const today = account.today();
  const sessionId = session.id;
  const previous = await findCredit(sql, sessionId);
  const creditedOn = previous?.finishedOn ?? (await readWithdrawnCreditDate(sql, sessionId));
  await reviseSession(sql, account, { session, work: null });
  const calendar = await readCalendar(sql, today, widenRange([day, day]));
  if (isBeforeFirstDay(calendar, day)) return saveWithdrawnCreditDate(sql, sessionId, creditedOn);

  const { character } = await advanceGameToToday(sql, account, await readCharacter(sql));
  const isSubscribed = account.access() === 'active';
  const currentStoryNumber = getCreditedStoryNumber(account, character.story, session.kind);
  const credit = {
    sessionId,
    day,
    finishedOn: creditedOn ?? (isSubscribed ? getOpenCreditDate(day, today) : null),
    storyNumber: previous ? previous.storyNumber : currentStoryNumber,
    work: NO_WORK,
  };
  const isMakeUp = session.scheduledDay !== null && session.scheduledDay < session.day;
  const entry = { ...session, day, scheduledDay: isMakeUp ? session.scheduledDay : null };
  const { scheduledDay } = await fulfilWorkout(sql, calendar, entry);
  const fight = await findCreditedFight(sql, credit);
  await changeWork(sql, account, { today, character, fight, scheduledDay, credit, work });
}
