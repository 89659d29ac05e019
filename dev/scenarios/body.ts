import { saveMeasurement, saveMeasurementGoal } from '@tokkun/mobile/src/actions/body';
import { insertFinishedSessions, type FinishedSession } from '@tokkun/mobile/src/actions/workout';
import type { NewExercise } from '@tokkun/mobile/src/db/sessionExerciseRepo';
import {
  HOUR,
  MINUTE,
  addDays,
  listDates,
  sessionStartAt,
  startOfDay,
  weekdayOf,
} from '@tokkun/rules';
import type { LocalDate } from '@tokkun/rules';

import { exerciseOf, logSession, type Trainee } from './sessions';

const TRAINING_WEEKDAYS = [0, 2, 4];
const RUN_WEEKDAY = 2;

export function createImportedSession(day: LocalDate, exercises: NewExercise[]): FinishedSession {
  const start = sessionStartAt(startOfDay(day) + 7 * HOUR);
  return {
    ...start,
    endedAt: start.startedAt + HOUR / 2,
    kind: 'imported',
    name: 'Morning workout',
    note: '',
    exercises,
  };
}

export const createRun = (trainee: Trainee, distanceMeters: number, seconds: number): NewExercise =>
  exerciseOf(trainee, 'outdoor-run', 1, { distanceMeters, seconds });

function createCircuit(trainee: Trainee, week: number): NewExercise[] {
  return [
    week < 4
      ? exerciseOf(trainee, 'knee-push-up', 3, { reps: 8 + week })
      : exerciseOf(trainee, 'push-up', 3, { reps: 3 + week }),
    exerciseOf(trainee, 'bodyweight-squat', 3, { reps: 10 + week }),
    exerciseOf(trainee, 'plank', 2, { seconds: 20 + 5 * week }),
  ];
}

/** Imports three runs, then trains and weighs in from today until the day before `end`. */
export async function seedFatLoss(trainee: Trainee, end: LocalDate): Promise<void> {
  const firstDay = trainee.today();
  const importedRuns = [-19, -12, -5].map((offset) =>
    createImportedSession(addDays(firstDay, offset), [createRun(trainee, 5000, 1800)]),
  );
  await trainee.db.write((sql) => insertFinishedSessions(sql, importedRuns));

  for (const [index, day] of listDates(firstDay, addDays(end, -1)).entries()) {
    const week = Math.floor(index / 7);
    const weekday = weekdayOf(day);
    trainee.setNow(startOfDay(day) + 18 * HOUR);
    const waterKg = 0.5 * Math.sin(index * 2.3);
    if (weekday < 5)
      await saveMeasurement(trainee, { kind: 'weight', day, value: 86 - 0.06 * index + waterKg });
    if (index % 14 === 0)
      await saveMeasurement(trainee, { kind: 'waist', day, value: 96 - week / 2 });
    if (index === 0) await saveMeasurementGoal(trainee, 'weight', 78);

    const isMissed = index % 23 === 0 && index > 0;
    if (!TRAINING_WEEKDAYS.includes(weekday) || isMissed) continue;
    await logSession(trainee, {
      source: { kind: 'empty' },
      perform: () =>
        weekday === RUN_WEEKDAY
          ? [createRun(trainee, 5000, 1750 - 25 * week)]
          : createCircuit(trainee, week),
      until: trainee.now() + 32 * MINUTE,
    });
  }
}
