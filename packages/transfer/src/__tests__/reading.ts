import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openFile, readHistory, type Answers } from '..';

export const fixture = (name: string) =>
  readFileSync(join(__dirname, 'fixtures', `${name}.csv`), 'utf8');

export const read = async (text: BlobPart, answers?: Answers) =>
  readHistory(await openFile(new Blob([text])), answers);

const LB = 0.45359237;

/** Source, workouts, sets, skipped lines, volume in kg, first day and last day. */
export const RIGHT_RESULTS = {
  'strong-no-unit': ['strong', 2, 8, [10], 1855, '2024-03-04', '2024-05-11'],
  'strong-french': ['strong', 2, 4, [], 570, '2023-10-17', '2023-10-20'],
  'strong-unit-column': ['strong', 2, 3, [5], 500 * LB + 270, '2021-06-14', '2021-06-19'],
  'strong-numbered': ['strong', 2, 4, [], 1125 * LB, '2025-02-22', '2025-02-25'],
  'strong-early': ['strong', 1, 3, [], 1300 * LB, '2016-11-28', '2016-11-28'],
  'hevy-pounds': ['hevy', 2, 4, [6], 1800 * LB, '2024-04-02', '2024-09-19'],
  'hevy-portuguese': ['hevy', 3, 4, [], 2255, '2023-02-14', '2023-12-05'],
  'fitnotes-unit-column': ['fitnotes', 2, 5, [], 1400, '2022-07-18', '2022-07-21'],
  'fitnotes-unit-heading': ['fitnotes', 2, 4, [], 700 * LB, '2019-01-30', '2019-02-02'],
  'fitnotes-workouts': ['fitnotes', 2, 5, [], 951, '2025-04-08', '2025-04-10'],
  fitbod: ['fitbod', 3, 8, [], 900, '2024-06-11', '2024-06-15'],
} as const;
