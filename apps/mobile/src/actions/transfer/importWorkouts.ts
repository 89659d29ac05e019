import type { Exercise } from '@tokkun/contract';
import type { LoggedExercise } from '@tokkun/rules';
import {
  createFileMatcher,
  fingerprintOf,
  inBatches,
  nameKeyOf,
  splitByLogging,
  unpaced,
  type FileEntry,
  type FileExercise,
  type Matcher,
  type Pace,
} from '@tokkun/transfer';
import memoize from 'lodash/memoize';

import type { Account } from '../../account/account';
import {
  deleteImport,
  insertImport,
  readImportedSessionIds,
  type Matches,
} from '../../db/importRepo';
import { requireUnlocked } from '../errors';
import { addCustomExercises } from '../library';
import { deleteFinishedSessions, insertFinishedSessions } from '../workout';
import { withoutKnown, type ImportPreview } from './previewImport';
import { draftOf, findUnmatched } from './unmatched';

const WORKOUTS_PER_STEP = 200;

function withUserMatches(account: Account, match: Matcher, matches: Matches): Matcher {
  return memoize((exercise: FileExercise) => {
    const chosenId = matches.get(nameKeyOf(exercise.name));
    return chosenId ? account.catalog.getState().exercise(chosenId) : match(exercise);
  });
}

function loggedAs(entry: FileEntry, exercise: Exercise | undefined): LoggedExercise[] {
  if (!exercise) throw new Error(`No exercise was stored for ${entry.exercise.name}`);
  return splitByLogging(entry, exercise).map(({ logging, sets }) => ({
    exerciseId: exercise.id,
    stat: exercise.stat,
    note: entry.note,
    superset: entry.superset,
    logging,
    sets,
  }));
}

/** Adds the previewed workouts to the history, and none of them to the game. Gives how many. */
export function importWorkouts(
  account: Account,
  preview: ImportPreview,
  matches: Matches = preview.pastMatches,
  pace: Pace = unpaced,
): Promise<number> {
  return account.writeWithCatalog(async (sql) => {
    requireUnlocked(account);
    const byLibrary = createFileMatcher(account.catalog.getState().exercises, preview.fileWorkouts);
    // Asked again, so that one preview confirmed twice counts once.
    const workouts = await withoutKnown(sql, preview.fileWorkouts, byLibrary);
    if (workouts.length === 0) return 0;

    const match = withUserMatches(account, byLibrary, matches);
    const unmatched = findUnmatched(workouts, match);
    const created = await addCustomExercises(sql, unmatched.map(draftOf));
    const createdFor = new Map(unmatched.map(({ exercise }, index) => [exercise, created[index]]));
    const createdIds = created.map(({ id }) => id);
    const head = { ...preview, importedAt: account.now() };
    const importId = await insertImport(sql, head, createdIds, matches);

    await inBatches(workouts, WORKOUTS_PER_STEP, pace, (batch) =>
      insertFinishedSessions(
        sql,
        batch.map((workout) => ({
          ...workout,
          kind: 'imported',
          importId,
          importKey: JSON.stringify(fingerprintOf(workout, byLibrary)),
          exercises: workout.entries.flatMap((entry) =>
            loggedAs(entry, match(entry.exercise) ?? createdFor.get(entry.exercise)),
          ),
        })),
      ),
    );
    return workouts.length;
  });
}

/** Takes back what an import added, with any corrections made to those workouts since. */
export function undoImport(
  account: Account,
  importId: number,
  pace: Pace = unpaced,
): Promise<void> {
  return account.writeWithCatalog(async (sql) => {
    requireUnlocked(account);
    const ids = await readImportedSessionIds(sql, importId);
    await inBatches(ids, WORKOUTS_PER_STEP, pace, (batch) => deleteFinishedSessions(sql, batch));
    await deleteImport(sql, importId);
  });
}
