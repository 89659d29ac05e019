import {
  createFileMatcher,
  findNewWorkouts,
  nameKeyOf,
  openFile,
  partOf,
  readHistory,
  summarize,
  unpaced,
  type Answers,
  type FileHistory,
  type FileWorkout,
  type HistorySummary,
  type Matcher,
  type OpenedFile,
  type Pace,
} from '@tokkun/transfer';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readFingerprints, readPastMatches, type Matches } from '../../db/importRepo';
import type { PickedFile } from '../../services/files';
import { readPickedFile } from './readPickedFile';
import { findUnmatched } from './unmatched';

export interface UnmatchedName {
  key: string;
  name: string;
  sets: number;
}

/** Its workouts are only those that the history does not hold yet. */
export interface ImportPreview extends FileHistory {
  fileName: string;
  /** Every workout in the file, stored or not. */
  fileWorkouts: FileWorkout[];
  summary: HistorySummary;
  knownWorkouts: number;
  /** Those with the most sets first. */
  unmatched: UnmatchedName[];
  /** How the user matched some of those names in earlier imports. */
  pastMatches: Matches;
}

export interface OpenedImport extends OpenedFile {
  fileName: string;
}

export async function openImport(file: PickedFile, pace: Pace = unpaced): Promise<OpenedImport> {
  return { ...(await openFile(await readPickedFile(file), pace)), fileName: file.name };
}

export async function withoutKnown(
  sql: Sql,
  workouts: readonly FileWorkout[],
  match: Matcher,
): Promise<FileWorkout[]> {
  const stored = await readFingerprints(sql, uniq(workouts.map(({ day }) => day)));
  return findNewWorkouts(workouts, stored, match);
}

/** What importing the file would add. Changes nothing. */
export async function previewImport(
  account: Account,
  file: OpenedImport,
  answers: Answers = {},
  pace: Pace = unpaced,
): Promise<ImportPreview> {
  const history = await readHistory(file, answers, partOf(pace, 0, 0.9));
  const match = createFileMatcher(account.catalog.getState().exercises, history.workouts);
  const workouts = await account.db.read((sql) => withoutKnown(sql, history.workouts, match));
  const unmatched = findUnmatched(workouts, match).map(({ exercise: { name }, sets }) => ({
    name,
    key: nameKeyOf(name),
    sets: sets.length,
  }));
  const keys = new Set(unmatched.map(({ key }) => key));
  const offered = new Set(account.catalog.getState().exercises.map(({ id }) => id));
  const pastMatches = [...(await account.db.read(readPastMatches))];
  return {
    ...history,
    workouts,
    fileName: file.fileName,
    fileWorkouts: history.workouts,
    summary: summarize(workouts, match),
    knownWorkouts: history.workouts.length - workouts.length,
    unmatched: orderBy(unmatched, 'sets', 'desc'),
    pastMatches: new Map(pastMatches.filter(([key, id]) => keys.has(key) && offered.has(id))),
  };
}
