import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type { OpenedFile } from '../../history/readHistory';
import { createDateSurveyor } from '../../history/surveyDates';
import type { Pace } from '../../pace';
import { DELIMITERS, parseFirstRows } from '../../table/csv';
import type { ByteSource } from '../../textReader';
import { hasData } from '../../values/numbers';
import { keywordOf } from '../../values/text';
import { collectLog, collectProfile } from './collectRecords';
import { addToLookups, createLookups } from './lookups';
import { forEachRecord } from './records';

const SAMPLE_ROW_COUNT = 100;

const COLLECTORS = new Map([
  ['EXERCISE LOGS', collectLog],
  ['PROFILE', collectProfile],
]);

/** By table, what the user logged and Tokkun has no place for. The rest is ids, totals and settings. */
const UNUSED_COLUMNS = new Map([
  ['PROFILE', ['calves', 'height', 'shoulders', 'neck', 'forearms']],
  ['ROUTINES', ['exercisename', 'setcount', 'targetrep']],
  ['WORKOUT SESSIONS', ['calories', 'avg_heart_rate']],
  ['EXERCISE LOGS', ['interval_logs']],
  ['EXERCISE SET LOGS', ['calories', 'speed_mph', 'laps']],
  ['CARDIO LOGS', ['calorie', 'speed', 'lap']],
]);

export const isJefitFile = (openingText: string): boolean =>
  /^[^\w\n]{0,9}### (SETTING|WORKOUT SESSIONS|EXERCISE LOGS)\b/im.test(openingText);

export async function openJefitFile(
  file: ByteSource,
  openingText: string,
  surveyPace: Pace,
): Promise<OpenedFile> {
  const countCells = (delimiter: string): number =>
    sumBy(
      parseFirstRows(openingText, delimiter, SAMPLE_ROW_COUNT),
      ({ cells }) => cells.length - 1,
    );
  const source = { file, delimiter: maxBy(DELIMITERS, countCells) ?? ',' };
  const lookups = createLookups();
  const dateSurveyor = createDateSurveyor();
  const unusedColumns = new Set<string>();

  await forEachRecord(source, surveyPace, (record) => {
    const { tableName, line, get } = record;
    addToLookups(lookups, record);
    if (COLLECTORS.has(tableName)) dateSurveyor.add(get('mydate'), line);
    for (const heading of UNUSED_COLUMNS.get(tableName) ?? []) {
      if (hasData(get(keywordOf(heading)))) unusedColumns.add(`${heading} (${tableName})`);
    }
  });

  const dates = dateSurveyor.finish();
  const system = lookups.weightSystem;
  return {
    source: 'jefit',
    dates,
    numbers: { system, needsUnit: !system, hasUnitlessDistance: false },
    unusedColumns: [...unusedColumns],
    collect: (collector, answers, pace) =>
      forEachRecord(source, pace, (record) =>
        COLLECTORS.get(record.tableName)?.({ collector, lookups, dates, answers }, record),
      ),
  };
}
