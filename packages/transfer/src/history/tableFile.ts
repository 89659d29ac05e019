import memoize from 'lodash/memoize';

import { RowError } from '../errors';
import type { Pace } from '../pace';
import type { Row } from '../table/csv';
import type { Table } from '../table/openTable';
import { findMeasurementField, isMeasurementField } from '../values/measurementFields';
import { keywordOf } from '../values/text';
import { unitNamed, usualUnit } from '../values/units';
import type { HistoryCollector } from './historyCollector';
import type { Answers, SkippedRow } from './model';
import {
  readEntry,
  readExercise,
  readExerciseName,
  readIndex,
  readNote,
  readWorkoutHead,
} from './readDetails';
import type { OpenedFile } from './readHistory';
import { readSet } from './readSet';
import { requireDate } from './surveyDates';
import { getStartText, surveyTable, type SurveyedTable } from './surveyTable';
import type { LocalDate, SessionStart } from '@tokkun/rules';

function createRowReader(
  file: SurveyedTable,
  collector: HistoryCollector,
  { unit, distanceSystem, dateOrder }: Required<Answers>,
): (row: Row) => void {
  const { table, dates } = file;
  const { decimalMark } = file.numbers;
  const systems = { weight: unit, distance: distanceSystem };
  const fields = new Set(table.columns.map(({ field }) => field));
  const measurementColumns = table.columns.flatMap(({ field, ...column }) =>
    isMeasurementField(field) ? { ...column, field } : [],
  );
  const getNameKey = memoize(keywordOf);

  function describeRow(row: Row, subject: string): Omit<SkippedRow, 'reason'> {
    const day = dates.parse(getStartText(table, row), dateOrder)?.day ?? null;
    return { line: row.line, day, subject };
  }

  function collectSet(row: Row, start: SessionStart): void {
    const label = table.cell(row, 'workoutNumber') || getNameKey(table.cell(row, 'workoutName'));
    collector.workouts.add({
      set: readSet(file, row, systems),
      setNumber: readIndex(table, row, 'setOrder'),
      workoutKey: `${start.startedAt} ${label}`,
      workoutNote: readNote(table, row, 'workoutNote'),
      exerciseName: readExerciseName(table, row),
      exerciseNote: readNote(table, row, 'exerciseNote'),
      readHead: () => readWorkoutHead(file, row, start, dateOrder),
      readExercise: () => readExercise(table, row),
      readEntry: () => readEntry(table, row),
    });
  }

  function collectNamedMeasurement(row: Row, day: LocalDate): void {
    const field = findMeasurementField(table.cell(row, 'measurementName'));
    const text = table.cell(row, 'measurementValue');
    if (!field) throw new RowError('Tokkun does not track this measurement');
    if (text === '') throw new RowError('No value');
    const rowUnit = unitNamed(table.cell(row, 'measurementUnit'));
    collector.measurements.add({ field, day, text, unit: rowUnit, decimalMark });
  }

  /** One bad cell skips only itself. */
  function collectMeasurementColumns(row: Row, day: LocalDate): void {
    for (const {
      field,
      index,
      unit: columnUnit = usualUnit('weight', unit),
    } of measurementColumns) {
      const text = row.cells[index] ?? '';
      collector.readOrSkip(
        () => collector.measurements.add({ field, day, text, unit: columnUnit, decimalMark }),
        () => describeRow(row, table.headings[index] ?? ''),
      );
    }
  }

  let previousStart: SessionStart | null = null;
  function collectRow(row: Row): void {
    table.validateRow(row);
    const start = requireDate(dates, getStartText(table, row), dateOrder);
    // A workout repeats its body weight on each of its rows.
    const isRepeat = fields.has('exercise') && start === previousStart;
    previousStart = start;
    if (!isRepeat) collectMeasurementColumns(row, start.day);
    if (fields.has('measurementName')) collectNamedMeasurement(row, start.day);
    if (fields.has('exercise')) collectSet(row, start);
  }

  return (row) => {
    const subject = table.cell(row, 'exercise') || table.cell(row, 'measurementName');
    const date = table.cell(row, 'date');
    const isFooter = subject === '' && !/\d/.test(date) && (date !== '' || fields.has('exercise'));
    if (isFooter) return;
    collector.readOrSkip(
      () => collectRow(row),
      () => describeRow(row, subject),
    );
  };
}

/** Opens a file that is one table, of sets or of measurements. */
export async function openTableFile(table: Table, surveyPace: Pace): Promise<OpenedFile> {
  const file = await surveyTable(table, surveyPace);
  return {
    ...file,
    source: table.reader.source,
    collect: (collector, answers, pace) =>
      table.forEachRow(pace, createRowReader(file, collector, answers)),
  };
}
