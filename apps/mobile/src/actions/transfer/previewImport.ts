import { addDays } from '@tokkun/rules';
import {
  findBodyWeightQuestion,
  openFile,
  partOf,
  readHistory,
  reconcileWorkouts,
  unpaced,
  type Answers,
  type FileHistory,
  type Matcher,
  type OpenedFile,
  type Pace,
} from '@tokkun/transfer';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readStoredWorkouts } from '../../db/fingerprintRepo';
import { readPastMatches, type Matches } from '../../db/importRepo';
import { filterNewMeasurements } from '../../db/measurementRepo';
import type { PickedFile } from '../../services/files';
import { createDefaultChoices, type ImportOptions } from './importChoices';
import { listUnmatchedNames, readMatcher, type UnmatchedName } from './unmatched';

export interface ImportPreview extends FileHistory, ImportOptions {
  fileName: string;
  /** By the library alone. */
  match: Matcher;
  /** Those with the most sets first. */
  unmatched: UnmatchedName[];
  /** How the user matched some of those names in earlier imports. */
  pastMatches: Matches;
}

export interface OpenedImport extends OpenedFile {
  fileName: string;
}

/** A stored workout this close to the file's dates may be one whose start was corrected. */
const DATE_MARGIN_DAYS = 31;

export async function openImport(file: PickedFile, pace: Pace = unpaced): Promise<OpenedImport> {
  return { ...(await openFile(file, pace)), fileName: file.name };
}

export async function compareWithHistory(
  sql: Sql,
  history: FileHistory,
  match: Matcher,
): Promise<Pick<ImportOptions, 'reconciliation' | 'newMeasurements'>> {
  const [first, last] = [history.workouts[0], history.workouts.at(-1)];
  const stored =
    first && last
      ? await readStoredWorkouts(sql, [
          addDays(first.day, -DATE_MARGIN_DAYS),
          addDays(last.day, DATE_MARGIN_DAYS),
        ])
      : [];
  return {
    reconciliation: reconcileWorkouts(history, stored, match),
    newMeasurements: await filterNewMeasurements(sql, history.measurements),
  };
}

/** What importing the file could add or correct. Changes nothing. */
export async function previewImport(
  account: Account,
  file: OpenedImport,
  answers: Answers = {},
  pace: Pace = unpaced,
): Promise<ImportPreview> {
  const history = await readHistory(file, answers, partOf(pace, 0, 0.9));
  const library = account.catalog.getState().exercises;
  const match = await account.db.read((sql) => readMatcher(sql, library, history.workouts));
  const comparison = await account.db.read((sql) => compareWithHistory(sql, history, match));
  const { added, changed, deleted } = comparison.reconciliation;
  const workouts = [...added, ...deleted, ...changed.map(({ workout }) => workout)];
  const unmatched = listUnmatchedNames(library, workouts, match);
  const keys = new Set(unmatched.map(({ key }) => key));
  const offered = new Set(library.map(({ id }) => id));
  const pastMatches = [...(await account.db.read(readPastMatches))];
  return {
    ...history,
    ...comparison,
    fileName: file.fileName,
    match,
    today: account.today(),
    bodyWeightQuestion: findBodyWeightQuestion(workouts, match),
    choices: createDefaultChoices(comparison.reconciliation),
    unmatched,
    pastMatches: new Map(pastMatches.filter(([key, id]) => keys.has(key) && offered.has(id))),
  };
}
