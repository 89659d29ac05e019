import { EMPTY_SET, type LoggedExercise, type Session } from '@tokkun/rules';
import {
  convertUnits,
  type FileWorkout,
  type Fingerprint,
  type WorkoutChange,
} from '@tokkun/transfer';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readWholeSessions } from '../../db/exportRepo';
import { readVersions, saveVersions } from '../../db/fingerprintRepo';
import { insertCorrections, readCorrections } from '../../db/importRepo';
import type { CorrectionRow, SessionRevision } from '../../db/tables';
import { replaceFinishedSessions } from '../workout/editSession';

/** A file's workout as it is stored. */
export type WorkoutConverter = (
  workout: FileWorkout,
) => Pick<SessionRevision, 'exercises' | 'versions'>;

interface RevisedSession {
  stored: Session;
  revision: SessionRevision;
}

function createSnapshot(session: Session, versions: Fingerprint[]): CorrectionRow['previous'] {
  return {
    head: pick(session, 'startedAt', 'day', 'startTime', 'endedAt', 'note'),
    exercises: session.exercises.map((exercise) => ({
      ...pick(exercise, 'exerciseId', 'stat', 'logging', 'note', 'superset'),
      sets: exercise.sets.map((set) =>
        pickBy(set, (value, key) => key in EMPTY_SET && value !== null && value !== false),
      ),
    })),
    versions,
  };
}

function createRevision(
  stored: Session,
  { workout, unitFactors }: WorkoutChange,
  convert: WorkoutConverter,
): SessionRevision {
  const { exercises, versions } = convert(workout);
  if (unitFactors) {
    return {
      head: stored,
      versions,
      exercises: convertUnits(stored.exercises, workout, unitFactors),
    };
  }
  const keepNote = (exercise: LoggedExercise): LoggedExercise => ({
    ...exercise,
    note: exercise.note || (findSameExercise(stored, exercise)?.note ?? ''),
  });
  return {
    head: {
      ...pick(workout, 'startedAt', 'day', 'startTime', 'endedAt'),
      note: workout.note || stored.note,
    },
    exercises: exercises.map(keepNote),
    versions,
  };
}

function findSameExercise(
  stored: Session,
  { exerciseId }: LoggedExercise,
): LoggedExercise | undefined {
  return stored.exercises.find((exercise) => exercise.exerciseId === exerciseId);
}

async function saveRevisions(
  sql: Sql,
  account: Account,
  revised: readonly RevisedSession[],
): Promise<void> {
  const replacements = revised.map(({ stored, revision }) => {
    // An exercise that stays keeps the target that the plan gave it.
    const exercises = revision.exercises.map((exercise) => ({
      ...findSameExercise(stored, exercise),
      ...exercise,
    }));
    return { stored, session: { ...stored, ...revision.head, exercises } };
  });
  await replaceFinishedSessions(sql, account, replacements);
  await saveVersions(
    sql,
    revised.map(({ stored, revision }) => ({ sessionId: stored.id, versions: revision.versions })),
  );
}

/** Gives stored workouts the file's version, and keeps what they were for `revertCorrections`. */
export async function applyCorrections(
  sql: Sql,
  account: Account,
  {
    importId,
    changes,
    convert,
  }: { importId: number; changes: readonly WorkoutChange[]; convert: WorkoutConverter },
): Promise<void> {
  const changesById = new Map(changes.map((change) => [change.sessionId, change]));
  const sessions = await readWholeSessions(sql, [...changesById.keys()]);
  const versions = await readVersions(sql, [...changesById.keys()]);
  await insertCorrections(
    sql,
    sessions.map((session) => ({
      importId,
      sessionId: session.id,
      previous: createSnapshot(session, versions.get(session.id) ?? []),
    })),
  );
  const revised = sessions.flatMap((stored) => {
    const change = changesById.get(stored.id);
    return change ? { stored, revision: createRevision(stored, change, convert) } : [];
  });
  await saveRevisions(sql, account, revised);
}

export async function revertCorrections(
  sql: Sql,
  account: Account,
  { importId, sessionIds }: { importId: number; sessionIds: readonly number[] },
): Promise<void> {
  const rows = await readCorrections(sql, importId, sessionIds);
  const snapshots = new Map(rows.map(({ sessionId, previous }) => [sessionId, previous]));
  const revised = (await readWholeSessions(sql, sessionIds)).flatMap((stored) => {
    const snapshot = snapshots.get(stored.id);
    if (!snapshot) return [];
    const exercises = snapshot.exercises.map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map((set) => ({ ...EMPTY_SET, ...set })),
    }));
    return { stored, revision: { ...snapshot, exercises } };
  });
  await saveRevisions(sql, account, revised);
}
