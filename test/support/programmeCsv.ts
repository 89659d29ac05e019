import { addDays } from '@tokkun/rules';
import range from 'lodash/range';

import type { TextFile } from './csvFixture';

const HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';
const WEEKDAYS = [0, 1, 3, 4];
const WEEK_COUNT = 3;

/** Each lift is its name, its weight and the reps of its sets. */
const LIFTS_BY_WORKOUT: Record<string, [string, number, number[]][]> = {
  Push: [
    ['Bench Press (Barbell)', 80, [8, 7, 6]],
    ['Overhead Press (Barbell)', 45, [5, 5, 5]],
    ['Landmine Thruster Hold', 20, [12, 10]],
  ],
  Pull: [
    ['Bent Over Row (Barbell)', 70, [10, 9, 8]],
    ['Lat Pulldown (Cable)', 60, [12, 11, 10]],
  ],
  Legs: [
    ['Squat (Barbell)', 100, [5, 5, 5, 5, 5]],
    ['Romanian Deadlift (Barbell)', 90, [10, 8, 8]],
  ],
};

/** A Strong export with no unit: push, pull and legs on four weekdays, until `endMonday`. */
export function createProgrammeCsv(endMonday: string): TextFile {
  const workouts = Object.entries(LIFTS_BY_WORKOUT);
  const days = range(-WEEK_COUNT, 0).flatMap((week) =>
    WEEKDAYS.map((weekday) => addDays(endMonday, week * 7 + weekday)),
  );
  const rows = days.flatMap((day, dayIndex) => {
    const [name, lifts] = workouts[dayIndex % workouts.length]!;
    return lifts.flatMap(([lift, weight, repCounts]) =>
      repCounts.map(
        (reps, index) => `${day} 18:00:00,${name},50m,${lift},${index + 1},${weight},${reps},0,0`,
      ),
    );
  });
  return { name: 'strong.csv', text: [HEADER, ...rows].join('\n') };
}
