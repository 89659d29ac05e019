import {
  DEFAULT_REST_SECONDS,
  findSetFault,
  tickedOnly,
  workOf,
  type LoggedExercise,
  type Session,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { deleteSummaries } from '../../db/exerciseSummaryRepo';
import {
  deleteSessionExercises,
  insertSessionExercises,
  type NewExercise,
} from '../../db/sessionExerciseRepo';
import { readFinishedSession } from '../../db/sessionReadRepo';
import { updateSession } from '../../db/sessionRepo';
import { requireUnlocked, UserError } from '../errors';
import { reviseSession } from '../game/reviseSession';
import { checkedName, checkedNote, idsOf } from './activeSession';
import { deleteFinishedSessions, deriveFromSessions, totalsOf } from './history';
import { checkEffort } from './setEdits';

export interface EditedExercise extends Omit<LoggedExercise, 'stat' | 'logging'> {
  /** Of the exercise as it was read. A newly added one has none. */
  id?: number;
}

export interface SessionEdit {
  sessionId: number;
  name: string;
  note: string;
  /** Unticked sets are dropped, and with them any exercise that has no other. */
  exercises: readonly EditedExercise[];
}

/** An exercise that was in the session keeps its frozen stat and logging kind. */
function checkedExercise(account: Account, stored: Session, edited: EditedExercise): NewExercise {
  const { exerciseId, superset, sets, note } = edited;
  const { name, category, stat, logging } = account.catalog.getState().exercise(exerciseId);
  const sameExercise = stored.exercises.filter((other) => other.exerciseId === exerciseId);
  const original = sameExercise.find(({ id }) => id === edited.id) ?? sameExercise[0];
  const frozen = original ?? { stat, logging, restSeconds: DEFAULT_REST_SECONDS[category] };
  for (const set of sets) {
    const fault = findSetFault(set, frozen.logging, account.settings.getState().unit);
    if (fault) throw new UserError(`${name}: ${fault.message}.`);
    checkEffort(set.effort);
  }
  return { ...frozen, exerciseId, superset, sets, note: checkedNote(note) };
}

/** Replaces what a finished session holds, and recomputes all that came of it. */
export function editSession(account: Account, edit: SessionEdit): Promise<void> {
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    const stored = await readFinishedSession(sql, edit.sessionId);
    if (!stored) throw new UserError('That workout is no longer in your history.');
    const exercises = tickedOnly(edit.exercises).map((edited) =>
      checkedExercise(account, stored, edited),
    );
    if (exercises.length === 0) {
      throw new UserError('A workout needs at least one set. Delete the workout instead.');
    }

    const name = checkedName(edit.name);
    const session = { ...stored, name, note: checkedNote(edit.note), exercises };
    await updateSession(sql, { ...session, ...totalsOf(exercises) });
    await deleteSessionExercises(sql, idsOf(stored.exercises));
    await insertSessionExercises(sql, [session]);
    await deriveFromSessions(sql, [session], await deleteSummaries(sql, [session.id]));
    await reviseSession(sql, account, { session, work: workOf(exercises) });
  });
}

/** Does nothing if the session is gone already. */
export function deleteSession(account: Account, sessionId: number): Promise<void> {
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    const session = await readFinishedSession(sql, sessionId);
    if (!session) return;
    await reviseSession(sql, account, { session, work: null });
    await deleteFinishedSessions(sql, [sessionId]);
  });
}
