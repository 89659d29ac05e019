import type { LoggedExercise, LoggedSet, SessionHead, SessionStart } from '@tokkun/rules';
import type { Fingerprint } from '@tokkun/transfer';

import { defineTable } from '../defineTable';
import { column, jsonColumn } from '../fields';

interface FingerprintRow {
  sessionId: number | null;
  importId: number | null;
  versions: Fingerprint[];
}

export const workoutFingerprintsTable = defineTable<FingerprintRow, 'importId'>(
  'workout_fingerprints',
  {
    sessionId: column('session_id'),
    importId: column('import_id'),
    versions: jsonColumn('versions'),
  },
);

/** The part of a finished session that an import can replace. */
export interface SessionRevision<Set = LoggedSet> {
  head: Pick<SessionHead, keyof SessionStart | 'endedAt' | 'note'>;
  exercises: (Omit<LoggedExercise, 'sets'> & { sets: Set[] })[];
  versions: Fingerprint[];
}

export interface CorrectionRow {
  sessionId: number;
  importId: number;
  /** Its sets omit the properties that are null or false. */
  previous: SessionRevision<Partial<LoggedSet>>;
}

export const importCorrectionsTable = defineTable<CorrectionRow>('import_corrections', {
  sessionId: column('session_id'),
  importId: column('import_id'),
  previous: jsonColumn('previous'),
});
