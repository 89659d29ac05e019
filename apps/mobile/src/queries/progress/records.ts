import { RECORD_KINDS, type LocalDate, type PersonalRecord } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Account } from '../../account/account';
import { readAllRecords } from '../../db/recordRepo';

export interface ExerciseRecords {
  exerciseId: string;
  /** Of the newest. */
  day: LocalDate;
  records: PersonalRecord[];
}

export const byKind = (records: PersonalRecord[] = []): PersonalRecord[] =>
  sortBy(records, ({ kind }) => RECORD_KINDS.indexOf(kind));

/** The exercise with the newest record comes first, and within a workout the lifts lead. */
export async function readRecordsByExercise(account: Account): Promise<ExerciseRecords[]> {
  const records = sortBy(
    byKind(await account.db.read(readAllRecords)),
    ({ startedAt }) => -startedAt,
  );
  const ofExercise = groupBy(records, 'exerciseId');
  return uniqBy(records, 'exerciseId').map(({ exerciseId, day }) => ({
    exerciseId,
    day,
    records: byKind(ofExercise[exerciseId]),
  }));
}
