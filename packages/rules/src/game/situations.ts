import type { Reaction, Situation, World } from '@tokkun/contract';

import { addDays, daysBetween, listDates } from '../calendar';
import {
  findDayToMakeUp,
  getDayStatus,
  isPaused,
  isTrained,
  type CalendarSession,
  type TrainingCalendar,
} from '../trainingCalendar';
import { COME_BACK_AFTER_DAYS } from './balance';
import { countDaysAway, type StreakRun } from './streak';
import { takeTurn } from './turns';

/** A rest day is a tired one after this many sessions in this many days. */
const HARD_TRAINING = { sessionCount: 2, dayCount: 2 };

export type Mood = 'calm' | 'happy' | 'fierce' | 'tired';

export function getMood(calendar: TrainingCalendar): Mood {
  const { today, sessions } = calendar;
  if (getDayStatus(calendar, today) === 'due') return 'fierce';
  if (isTrained(calendar, today)) return 'happy';
  const firstRecentDay = addDays(today, -HARD_TRAINING.dayCount);
  const recentCount = sessions.filter(({ day }) => day >= firstRecentDay).length;
  return isPaused(calendar, today) || recentCount >= HARD_TRAINING.sessionCount ? 'tired' : 'calm';
}

export function getDaySituation(calendar: TrainingCalendar, run: StreakRun): Situation {
  const { today } = calendar;
  const isWorkoutDue = getDayStatus(calendar, today) === 'due';
  if (isPaused(calendar, today)) return 'paused';
  if (isTrained(calendar, today)) return isWorkoutDue ? 'trainingDay' : 'trainedToday';
  if (countDaysAway(run, today) >= COME_BACK_AFTER_DAYS) return 'longAbsence';
  if (findDayToMakeUp(calendar)) return 'missedDay';
  return isWorkoutDue ? 'trainingDay' : 'restDay';
}

export interface SessionFacts extends Pick<CalendarSession, 'day' | 'scheduledDay'> {
  beatsRecord: boolean;
  completesWeek: boolean;
}

/** The rarest thing that is true of a session. `calendar` and `run` must not include it. */
export function getSessionSituation(
  calendar: TrainingCalendar,
  { lastDay }: StreakRun,
  { day, scheduledDay, beatsRecord, completesWeek }: SessionFacts,
): Situation {
  if (lastDay === null) return 'firstWorkout';
  if (daysBetween(lastDay, day) >= COME_BACK_AFTER_DAYS) return 'comeback';
  if (completesWeek) return 'fullWeek';
  const isMakeUp = scheduledDay !== null && scheduledDay < day;
  const daysSinceLast = lastDay < day ? listDates(lastDay, addDays(day, -1)) : [];
  const followsMiss = daysSinceLast.some((date) => getDayStatus(calendar, date) === 'missed');
  if (isMakeUp || followsMiss) return 'afterMissedDay';
  return beatsRecord ? 'record' : 'workout';
}

/** `turn` cycles through the lines. Null for a retired world, which was stored without a cast. */
export function selectReaction(world: World, situation: Situation, turn: number): Reaction | null {
  return world.reactions ? takeTurn(world.reactions[situation], turn) : null;
}
