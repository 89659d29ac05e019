import {
  DEFAULT_REST_SECONDS,
  SET_FIELDS,
  getPreviousSets,
  repeatWarmUps,
  type LoggedSet,
  type Target,
} from '@tokkun/rules';
import pick from 'lodash/pick';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readPreferences } from '../../db/exercisePreferenceRepo';
import type { NewExercise } from '../../db/sessionExerciseRepo';
import { readProgression, type VersionFilter } from '../../queries/workout/readProgression';

export interface WantedExercise {
  exerciseId: string;
  target?: Target | null;
  /** Gives way to a rest that the user has set for the exercise, unless `ignoresSavedRest`. */
  restSeconds?: number;
  ignoresSavedRest?: boolean;
  superset?: number | null;
  /** Replaces the note that the user has set for the exercise. */
  note?: string | null;
  /** Used in place of suggested sets. */
  sets?: LoggedSet[];
}

/** Fills in each exercise's sets, advice, note and rest from the user's history. */
export async function prepareExercises(
  sql: Sql,
  account: Account,
  wanted: readonly WantedExercise[],
  versionFilter: VersionFilter = { equipment: [], limits: [] },
): Promise<NewExercise[]> {
  const ids = wanted.map(({ exerciseId }) => exerciseId);
  const { getHistory, suggest } = await readProgression(sql, account, ids, versionFilter);
  const preferences = await readPreferences(sql, ids);
  const catalog = account.catalog.getState();

  return wanted.map((request) => {
    const { exerciseId, target = null, restSeconds, superset = null, sets } = request;
    const exercise = catalog.exercise(exerciseId);
    const preference = preferences.get(exerciseId);
    const savedRestSeconds = request.ignoresSavedRest ? null : preference?.restSeconds;
    const suggested = sets ? { sets } : suggest(exerciseId, target, ids);
    // A planned lift's suggestion holds working sets only.
    const warmUps =
      target && exercise.logging === 'weight-reps'
        ? repeatWarmUps(
            getPreviousSets(getHistory(exerciseId), target, exercise.logging),
            suggested.sets[0]?.weightKg ?? 0,
          )
        : [];
    return {
      exerciseId,
      stat: exercise.stat,
      logging: exercise.logging,
      note: request.note ?? preference?.note ?? '',
      restSeconds: savedRestSeconds ?? restSeconds ?? DEFAULT_REST_SECONDS[exercise.category],
      superset,
      target,
      ...suggested,
      askedSets: target && suggested.sets.map((set) => pick(set, SET_FIELDS)),
      sets: [...warmUps, ...suggested.sets],
    };
  });
}
