import type { Exercise } from '@tokkun/contract';
import {
  EMPTY_SET,
  canShareTarget,
  isSameRange,
  isWorkingSet,
  prescribeSwapTarget,
  reorderExercises,
  repeatSet,
  roundUpSetCount,
} from '@tokkun/rules';
import type { LoggedSet, Session, SessionExercise } from '@tokkun/rules';
import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import times from 'lodash/times';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveOrder } from '../../db/rowOrder';
import {
  deleteSessionExercises,
  insertSessionExercises,
  updateSessionExercise,
} from '../../db/sessionExerciseRepo';
import { deleteSets } from '../../db/setRepo';
import { readTraining } from '../../db/trainingRepo';
import { changeActiveExercise, changeActiveSession, idsOf } from './activeSession';
import { prepareExercises, type WantedExercise } from './prepareExercises';
import { insertNewSets } from './setList';

async function insertExercisesAt(
  sql: Sql,
  account: Account,
  session: Session,
  index: number,
  wanted: readonly WantedExercise[],
): Promise<void> {
  const exercises = await prepareExercises(sql, account, wanted);
  const order = idsOf(session.exercises);
  order.splice(index, 0, ...(await insertSessionExercises(sql, [{ ...session, exercises }])));
  await saveOrder(sql, 'session_exercises', order);
}

/** An unticked copy of the last ticked working set, or of what was asked if there is none. */
function getContinuationSet({ sets, askedSets, logging }: SessionExercise): LoggedSet {
  const latest = findLast(sets, (set) => isWorkingSet(set) && set.tag !== 'drop');
  return repeatSet(latest ?? { ...EMPTY_SET, ...askedSets?.[0] }, logging);
}

function findStartedEntries(session: Session, exerciseId: string): SessionExercise[] {
  return session.exercises.filter(
    (entry) => entry.exerciseId === exerciseId && entry.sets.some((set) => set.done),
  );
}

/** An exercise that was already started in this session continues at today's weight. */
export function addExercises(account: Account, exerciseIds: readonly string[]): Promise<void> {
  return changeActiveSession(account, (sql, session) => {
    const requestedExercises = exerciseIds.map((exerciseId) => {
      const started = findStartedEntries(session, exerciseId).at(-1);
      const setCount = roundUpSetCount(1, account.catalog.getState().exercise(exerciseId));
      return { exerciseId, sets: started && times(setCount, () => getContinuationSet(started)) };
    });
    return insertExercisesAt(sql, account, session, session.exercises.length, requestedExercises);
  });
}

function countRemainingSets({ sets }: SessionExercise, replacement: Exercise): number {
  const untickedCount = sets.filter((set) => !set.done && !set.warmUp).length;
  return roundUpSetCount(Math.max(1, untickedCount), replacement);
}

/**
 * Puts another exercise in this one's place, for this session only. Ticked sets stay under the old
 * exercise, and the new one follows it. Swapping back to a started exercise continues its entry.
 */
export function swapSessionExercise(
  account: Account,
  { sessionExerciseId, exerciseId }: { sessionExerciseId: number; exerciseId: string },
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, old, session) => {
    const catalog = account.catalog.getState();
    const replacement = catalog.exercise(exerciseId);
    const setCount = countRemainingSets(old, replacement);
    const remaining = old.target && { ...old.target, sets: setCount };
    const sharedTarget = canShareTarget(old.target, catalog.exercise(old.exerciseId), replacement)
      ? remaining
      : null;
    const started = findStartedEntries(session, exerciseId).find(
      (entry) => entry !== old && (!sharedTarget || isSameRange(entry.target, sharedTarget)),
    );
    if (started) {
      const sets = times(setCount, () => getContinuationSet(started));
      await insertNewSets(sql, account, session, { exercise: started, sets });
    } else if (session.kind === 'mission' && replacement.logging === old.logging) {
      // A mission has no targets, and keeps its set lengths and its pace.
      const sets = times(setCount, () => ({
        ...EMPTY_SET,
        seconds: old.sets.at(-1)?.seconds ?? null,
      }));
      await insertExercisesAt(sql, account, session, session.exercises.indexOf(old) + 1, [
        { exerciseId, sets, restSeconds: old.restSeconds, ignoresSavedRest: true },
      ]);
    } else {
      const target =
        remaining && !sharedTarget
          ? prescribeSwapTarget(
              remaining,
              replacement,
              (await readTraining(sql, account.today())).profile,
            )
          : sharedTarget;
      const restSeconds = sharedTarget ? old.restSeconds : undefined;
      await insertExercisesAt(sql, account, session, session.exercises.indexOf(old) + 1, [
        { exerciseId, target, restSeconds, superset: old.superset },
      ]);
    }
    const [ticked, unticked] = partition(old.sets, 'done');
    if (ticked.length === 0) return deleteSessionExercises(sql, [old.id]);
    await deleteSets(sql, idsOf(unticked));
    await updateSessionExercise(sql, { ...old, advice: null });
  });
}

/** A superset moves as one. */
export function moveExercise(
  account: Account,
  { sessionExerciseId, toIndex }: { sessionExerciseId: number; toIndex: number },
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, (sql, exercise, session) => {
    const order = reorderExercises(session.exercises, exercise, toIndex);
    return saveOrder(sql, 'session_exercises', idsOf(order));
  });
}
