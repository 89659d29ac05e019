import type { ExerciseList, Instant, Session } from '@tokkun/rules';
import differenceBy from 'lodash/differenceBy';
import map from 'lodash/map';

import type { Sql } from './database';
import { saveOrder } from './rowOrder';
import { insertRows } from './rows';
import { deleteSessionExercises } from './sessionExerciseRepo';
import { deleteSets, insertSets, type NewSet } from './setRepo';
import { sessionExercisesTable } from './tables';

/** Stores the sets and exercises that `exercises` adds to `session` or removes, and their order. */
export async function saveExerciseList(
  sql: Sql,
  session: Session,
  exercises: ExerciseList,
  tickedAt: Instant,
): Promise<void> {
  const listSets = (list: ExerciseList): Required<NewSet>[] =>
    list.flatMap(({ id: sessionExerciseId, sets }) =>
      sets.map((set, position) => ({ id: set.id, sessionExerciseId, position, set, tickedAt })),
    );
  const storedSets = listSets(session.exercises);
  const sets = listSets(exercises);
  const exerciseRows = exercises.map((exercise, position) => ({
    id: exercise.id,
    sessionId: session.id,
    position,
    exercise,
  }));

  await deleteSets(sql, map(differenceBy(storedSets, sets, 'id'), 'id'));
  await deleteSessionExercises(sql, map(differenceBy(session.exercises, exercises, 'id'), 'id'));
  await insertRows(sql, sessionExercisesTable, differenceBy(exerciseRows, session.exercises, 'id'));
  await insertSets(sql, differenceBy(sets, storedSets, 'id'));
  await saveOrder(sql, 'session_exercises', map(exercises, 'id'));
  await saveOrder(sql, 'sets', map(sets, 'id'));
}
