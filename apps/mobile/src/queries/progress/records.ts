import { RECORD_KINDS, type PersonalRecord } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Account } from '../../account/account';
import { readRecordsWithSets, type RecordWithSet } from '../../db/recordSetRepo';

export interface ExerciseRecords {
  exerciseId: string;
  records: RecordWithSet[];
}

export const sortByKind = <Held extends PersonalRecord>(records: Held[] = []): Held[] =>
  sortBy(records, ({ kind }) => RECORD_KINDS.indexOf(kind));

/** The exercise with the newest record comes first, and within a workout the lifts lead. */
export async function readRecordsByExercise(account: Account): Promise<ExerciseRecords[]> {
  const records = sortBy(
    sortByKind(await account.db.read((sql) => readRecordsWithSets(sql))),
    ({ startedAt }) => -startedAt,
  );
  const recordsByExercise = groupBy(records, 'exerciseId');
  return uniqBy(records, 'exerciseId').map(({ exerciseId }) => ({
    exerciseId,
    records: sortByKind(recordsByExercise[exerciseId]),
  }));
}
