import type { Exercise } from '@tokkun/contract';
import type { LoggedExercise } from '@tokkun/rules';
import {
  createFileFingerprint,
  inBatches,
  nameKeyOf,
  partOf,
  splitByLogging,
  unpaced,
  type FileEntry,
  type FileExercise,
  type Matcher,
  type Pace,
} from '@tokkun/transfer';
import memoize from 'lodash/memoize';

import type { Account } from '../../account/account';
import { saveVersions } from '../../db/fingerprintRepo';
import {
  deleteImport,
  insertImport,
  readImportedSessionIds,
  readRevertibleSessionIds,
  type Matches,
} from '../../db/importRepo';
import { insertImportedMeasurements } from '../../db/measurementRepo';
import { requireUnlocked } from '../errors';
import { deleteFinishedSessions, insertFinishedSessions } from '../workout';
import { applyCorrections, revertCorrections, type WorkoutConverter } from './corrections';
import { applyBodyWeightChoice, applyChoices, isEmptySelection } from './importChoices';
import { compareWithHistory, type ImportPreview } from './previewImport';
import { addUnmatchedExercises, readMatcher } from './unmatched';

const WORKOUTS_PER_STEP = 100;

export function withUserMatches(account: Account, match: Matcher, matches: Matches): Matcher {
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

/** Stores what `preview.choices` select. Returns the number of workouts added, which earn nothing. */
export function importWorkouts(
  account: Account,
  preview: ImportPreview,
  matches: Matches = preview.pastMatches,
  pace: Pace = unpaced,
): Promise<number> {
  return account.writeWithCatalog(async (sql) => {
    requireUnlocked(account);
    const library = account.catalog.getState().exercises;
    const byLibrary = await readMatcher(sql, library, preview.workouts);
    // Asked again, so that one preview confirmed twice counts once.
    const comparison = await compareWithHistory(sql, preview, byLibrary);
    const selection = applyChoices({ ...preview, ...comparison });
    if (isEmptySelection(selection)) return 0;
    const { workouts, changes, measurements } = selection;
    const replacements = changes.flatMap(({ workout, unitFactors }) =>
      unitFactors ? [] : workout,
    );

    const match = withUserMatches(account, byLibrary, matches);
    const createdFor = await addUnmatchedExercises(
      sql,
      library,
      [...workouts, ...replacements],
      match,
    );
    const createdIds = [...createdFor.values()].map(({ id }) => id);
    const head = { ...preview, importedAt: account.now() };
    const importId = await insertImport(sql, head, createdIds, matches);

    const convert: WorkoutConverter = (workout) => ({
      versions: [createFileFingerprint(workout, byLibrary)],
      exercises: applyBodyWeightChoice(workout, preview).entries.flatMap((entry) =>
        loggedAs(entry, match(entry.exercise) ?? createdFor.get(entry.exercise)),
      ),
    });
    const addedShare = workouts.length / (workouts.length + changes.length);
    await inBatches(workouts, WORKOUTS_PER_STEP, partOf(pace, 0, addedShare), async (batch) => {
      const sessions = batch.map((workout) => ({
        ...workout,
        ...convert(workout),
        kind: 'imported' as const,
        importId,
      }));
      const ids = await insertFinishedSessions(sql, sessions);
      await saveVersions(
        sql,
        ids.map((sessionId, index) => ({ sessionId, versions: sessions[index]?.versions ?? [] })),
      );
    });
    await inBatches(changes, WORKOUTS_PER_STEP, partOf(pace, addedShare, 1), (batch) =>
      applyCorrections(sql, account, { importId, changes: batch, convert }),
    );
    await insertImportedMeasurements(sql, importId, measurements);
    return workouts.length;
  });
}

/** Takes back what an import added or corrected, with any edits made to those workouts since. */
export function undoImport(
  account: Account,
  importId: number,
  pace: Pace = unpaced,
): Promise<void> {
  return account.writeWithCatalog(async (sql) => {
    requireUnlocked(account);
    const ids = await readImportedSessionIds(sql, importId);
    const correctedIds = await readRevertibleSessionIds(sql, importId);
    const addedShare = ids.length / (ids.length + correctedIds.length);
    await inBatches(ids, WORKOUTS_PER_STEP, partOf(pace, 0, addedShare), (batch) =>
      deleteFinishedSessions(sql, batch),
    );
    await inBatches(correctedIds, WORKOUTS_PER_STEP, partOf(pace, addedShare, 1), (sessionIds) =>
      revertCorrections(sql, account, { importId, sessionIds }),
    );
    await deleteImport(sql, importId);
  });
}
