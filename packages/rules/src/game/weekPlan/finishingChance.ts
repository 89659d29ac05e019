import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { listDates, mondayOf, sundayOf, type LocalDate } from '../../calendar';
import { isPaused } from '../../trainingCalendar';
import { estimateMissionMinutes, filterMissionsByMinutes, getMissionDamage } from '../missions';
import type { WeekPlanInput } from './model';
import { getDailySessionLimit } from './slots';

export interface FinishingChance {
  /** The date on which to tell the trainee. */
  date: LocalDate;
  /** The length of the shortest mission that defeats the boss. */
  minutes: number;
}

/**
 * Null unless one mission would defeat the boss. The date is the first unpaused one that starts
 * with the boss that weak, or else Sunday. It depends only on stored sessions, so there is one
 * such date a fight, and the result is null once it has passed.
 */
export function findFinishingChance(
  input: Omit<WeekPlanInput, 'agenda' | 'getExercise'>,
): FinishingChance | null {
  const { fight, sessions, calendar, profile } = input;
  const winningMissions = filterMissionsByMinutes(input.missions, profile.maxMinutes).filter(
    (mission) => getMissionDamage(mission) >= fight.hp,
  );
  const shortest = minBy(winningMissions, estimateMissionMinutes);
  if (fight.hp === 0 || !shortest) return null;

  const maxDamage = Math.max(...winningMissions.map(getMissionDamage));
  const getStartingHp = (date: LocalDate): number =>
    fight.hp + sumBy(sessions, ({ day, damage }) => (day >= date ? damage : 0));
  const sunday = sundayOf(calendar.today);
  const date = listDates(mondayOf(sunday), sunday).find(
    (day) => !isPaused(calendar, day) && (getStartingHp(day) <= maxDamage || day === sunday),
  );
  if (!date || date < calendar.today) return null;

  const doneCount = sessions.filter(({ day }) => day === date).length;
  if (doneCount >= getDailySessionLimit(profile.daysPerWeek)) return null;
  return { date, minutes: estimateMissionMinutes(shortest) };
}
