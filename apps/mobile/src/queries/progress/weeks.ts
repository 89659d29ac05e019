import { countPlannedWorkouts, mondayOf, sundayOf } from '@tokkun/rules';
import type { DateRange, LocalDate } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import { countWorkoutsByWeek, readDistances } from '../../db/totalsRepo';
import { listChartWeeks } from '../game/progress';

export interface TrainingWeek {
  weekStart: LocalDate;
  /** With imported ones, and without missions. */
  workouts: number;
  plannedWorkouts: number;
  metersByExercise: Record<string, number>;
}

/** The weeks of the XP chart, oldest first. */
export function readTrainingWeeks(account: Account, today: LocalDate): Promise<TrainingWeek[]> {
  const mondays = listChartWeeks(today);
  const range: DateRange = [mondays[0] ?? today, sundayOf(today)];
  return account.db.read(async (sql) => {
    const calendar = await readCalendar(sql, today, range);
    const workoutCounts = await countWorkoutsByWeek(sql, range);
    const distances = groupBy(await readDistances(sql, range), ({ day }) => mondayOf(day));
    return mondays.map((weekStart) => ({
      weekStart,
      workouts: workoutCounts.get(weekStart) ?? 0,
      plannedWorkouts: countPlannedWorkouts(calendar, weekStart),
      metersByExercise: mapValues(groupBy(distances[weekStart], 'exerciseId'), (rows) =>
        sumBy(rows, 'meters'),
      ),
    }));
  });
}
