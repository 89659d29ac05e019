import type { DatedSummary } from '@tokkun/rules';

import type { Account } from '../../account/account';
import {
  readPastSets,
  readRecentTrend,
  readSampledTrend,
  type PastSets,
} from '../../db/exerciseHistoryRepo';
import { readLatestExerciseIds } from '../../db/historyRepo';
import { readRecordsWithSets, type RecordWithSet } from '../../db/recordSetRepo';
import { sortByKind } from '../progress/records';

export const RECENT_WORKOUTS = 24;
const ALL_TIME_SAMPLE = { maxCount: 120, recentCount: RECENT_WORKOUTS };
const WORKOUTS_PER_PAGE = 8;
/** One full week of the longest split. */
const RECENT_EXERCISE_WORKOUT_COUNT = 6;

export type TrendRange = 'recent' | 'all';

export function readExerciseRecords(
  account: Account,
  exerciseId: string,
): Promise<RecordWithSet[]> {
  return account.db.read((sql) => readRecordsWithSets(sql, exerciseId)).then(sortByKind);
}

export function readExerciseTrend(
  account: Account,
  exerciseId: string,
  range: TrendRange,
): Promise<DatedSummary[]> {
  return account.db.read((sql) =>
    range === 'recent'
      ? readRecentTrend(sql, exerciseId, RECENT_WORKOUTS)
      : readSampledTrend(sql, exerciseId, ALL_TIME_SAMPLE),
  );
}

export function readPastSetsPage(
  account: Account,
  last: PastSets | null,
  exerciseId: string,
): Promise<PastSets[]> {
  return account.db.read((sql) => readPastSets(sql, exerciseId, last, WORKOUTS_PER_PAGE));
}

export function readRecentExerciseIds(account: Account): Promise<string[]> {
  return account.db.read((sql) => readLatestExerciseIds(sql, RECENT_EXERCISE_WORKOUT_COUNT));
}
