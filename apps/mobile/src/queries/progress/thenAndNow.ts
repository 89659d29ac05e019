import { selectComparisons, type ExerciseSpan, type ThenAndNow } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readEndSummaries } from '../../db/exerciseSpanRepo';
import { readMeasurementSpans } from '../../db/measurementRepo';
import { readTraining } from '../../db/trainingRepo';

/** "Now" is the best of this many workouts, so that one light day hides nothing. */
const RECENT_WORKOUT_COUNT = 3;

async function readExerciseSpans(sql: Sql, account: Account): Promise<ExerciseSpan[]> {
  const catalog = account.catalog.getState();
  const oldest = await readEndSummaries(sql, 'oldest', 1, account.now());
  const newest = await readEndSummaries(sql, 'newest', RECENT_WORKOUT_COUNT, account.now());
  const recentByExercise = groupBy(newest, 'exerciseId');
  return oldest.map((first) => {
    const recent = recentByExercise[first.exerciseId] ?? [];
    return {
      exercise: catalog.exercise(first.exerciseId),
      first,
      last: recent[0] ?? first,
      recent,
    };
  });
}

export function readThenAndNow(account: Account, includesBody: boolean): Promise<ThenAndNow> {
  return account.db.read(async (sql) => {
    const catalog = account.catalog.getState();
    const { profile, plan } = await readTraining(sql, account.today());
    return selectComparisons({
      goal: profile.goal,
      spans: await readExerciseSpans(sql, account),
      measurements: includesBody ? await readMeasurementSpans(sql) : [],
      plannedIds: new Set(
        plan.routines.flatMap(({ items }) => items.map((item) => item.exerciseId)),
      ),
      findExercise: (id) => (catalog.hasExercise(id) ? catalog.exercise(id) : undefined),
    });
  });
}
