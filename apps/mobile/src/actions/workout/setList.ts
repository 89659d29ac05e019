import {
  EMPTY_SET,
  barWeightKg,
  repeatSet,
  warmUpSets,
  type LoggedSet,
  type SessionExercise,
  type SessionSet,
} from '@tokkun/rules';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveOrder, withNewIds } from '../../db/rowOrder';
import { deleteSets, insertSets } from '../../db/setRepo';
import { UserError } from '../errors';
import { changeActiveExercise, changeActiveSession, idsOf } from './activeSession';

async function insertSetsAt(
  sql: Sql,
  account: Account,
  exercise: SessionExercise,
  index: number,
  sets: readonly (LoggedSet & { id: number })[],
): Promise<void> {
  const placement = { sessionExerciseId: exercise.id, position: index, tickedAt: account.now() };
  await insertSets(
    sql,
    sets.map((set) => ({ ...placement, id: set.id, set })),
  );
  const order = idsOf(exercise.sets);
  order.splice(index, 0, ...idsOf(sets));
  await saveOrder(sql, 'sets', order);
}

export async function appendSets(
  sql: Sql,
  account: Account,
  exercise: SessionExercise,
  sets: readonly LoggedSet[],
): Promise<void> {
  const added = await withNewIds(sql, 'sets', sets);
  await insertSetsAt(sql, account, exercise, exercise.sets.length, added);
}

/** The new set starts as a copy of the last one. */
export function addSet(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise) => {
    const copy = repeatSet(exercise.sets.at(-1) ?? EMPTY_SET, exercise.logging);
    await appendSets(sql, account, exercise, [{ ...copy, warmUp: false }]);
  });
}

export interface RemovedSet {
  sessionExerciseId: number;
  /** Locates the set's position even after other sets are added or removed. */
  followingSetIds: number[];
  set: SessionSet;
}

/** Hand the result to `restoreSet` to undo. */
export function removeSet(account: Account, setId: number): Promise<RemovedSet | null> {
  return changeActiveSession(account, async (sql, session) => {
    const removed = session.exercises
      .flatMap(({ id, sets }) =>
        sets.map((set, index) => ({
          sessionExerciseId: id,
          followingSetIds: idsOf(sets.slice(index + 1)),
          set,
        })),
      )
      .find(({ set }) => set.id === setId);
    if (removed) await deleteSets(sql, [setId]);
    return removed ?? null;
  });
}

/** Reinserts the set under its original id. */
export function restoreSet(
  account: Account,
  { sessionExerciseId, followingSetIds, set }: RemovedSet,
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, (sql, exercise) => {
    const precedingSets = takeWhile(exercise.sets, ({ id }) => !followingSetIds.includes(id));
    return insertSetsAt(sql, account, exercise, precedingSets.length, [set]);
  });
}

/** Builds warm-ups for the first working weight, in place of any that are still unticked. */
export function addWarmUps(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise) => {
    const [replaced, sets] = partition(exercise.sets, (set) => set.warmUp && !set.done);
    const index = sets.findIndex((set) => !set.warmUp);
    const workingKg = sets[index]?.weightKg;
    if (!workingKg) throw new UserError('Enter the weight of your first set, then add warm-ups.');
    const settings = account.settings.getState();
    const warmUps = warmUpSets(workingKg, {
      equipment: account.catalog.getState().exercise(exercise.exerciseId).equipment,
      unit: settings.unit,
      barKg: barWeightKg(settings),
    });
    if (warmUps.length === 0) throw new UserError('This weight is light enough to start with.');
    await deleteSets(sql, idsOf(replaced));
    await insertSetsAt(
      sql,
      account,
      { ...exercise, sets },
      index,
      await withNewIds(sql, 'sets', warmUps),
    );
  });
}
