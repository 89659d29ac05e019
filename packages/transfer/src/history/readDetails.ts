import { CATEGORIES, EQUIPMENT, LOGGING_KINDS, MUSCLES, type LoggingKind } from '@tokkun/contract';
import { HOUR, SECOND, TEXT_LIMITS, type Instant, type SessionStart } from '@tokkun/rules';

import { quoted, RowError } from '../errors';
import type { Field } from '../table/columns';
import type { Row } from '../table/csv';
import type { Table } from '../table/readTable';
import type { DateOrder } from '../values/dates';
import { readDuration } from '../values/durations';
import { unescapeFormula } from '../values/formulas';
import { keywordOf, shortened, tidyName } from '../values/text';
import type { FileExercise, FileWorkout } from './model';
import type { OpenedFile } from './openFile';
import { startText } from './surveyDates';

/** In another app, a workout longer than this is one where nobody pressed Finish. */
const LONGEST_WORKOUT = 12 * HOUR;
const UNNAMED_WORKOUT = 'Workout';

export function textIn(table: Table, row: Row, field: Field): string {
  const cell = table.cell(row, field);
  return table.source === 'tokkun' ? unescapeFormula(cell) : cell;
}

/** Strong and Hevy write a line break in a note as a backslash followed by "n". */
export function readNote(table: Table, row: Row, field: 'workoutNote' | 'exerciseNote'): string {
  const note = textIn(table, row, field);
  return table.source === 'tokkun' ? note : note.replace(/\\n/g, '\n').trim();
}

function knownWords<Word extends string>(vocabulary: readonly Word[], list: string): Word[] {
  if (list === '') return [];
  return list
    .split(/[,;]/)
    .flatMap((item) => vocabulary.find((word) => keywordOf(word) === keywordOf(item)) ?? []);
}

export function readLogging(table: Table, row: Row): LoggingKind | null {
  return knownWords(LOGGING_KINDS, table.cell(row, 'logging'))[0] ?? null;
}

export function readExercise(table: Table, row: Row): FileExercise {
  const name = tidyName(textIn(table, row, 'exercise'));
  if (name === '') throw new RowError('No exercise name');
  const category = table.cell(row, 'category');
  return {
    name,
    category: knownWords(CATEGORIES, category)[0] ?? null,
    // Most of FitNotes' categories are muscles.
    muscles: knownWords(MUSCLES, table.cell(row, 'muscles') || category),
    equipment: knownWords(EQUIPMENT, table.cell(row, 'equipment')),
    custom: keywordOf(table.cell(row, 'custom')) === 'yes',
  };
}

export function readStart({ table, dates }: OpenedFile, row: Row, order: DateOrder): SessionStart {
  const text = startText(table, row);
  const start = dates.readings.get(text)?.[order];
  if (!start) throw new RowError(text ? `${quoted(text)} is not a date` : 'No date');
  return start;
}

function readEnd(file: OpenedFile, row: Row, start: Instant, order: DateOrder): Instant | null {
  const { table, dates, numbers } = file;
  const duration = table.cell(row, 'duration');
  const end =
    dates.readings.get(table.cell(row, 'end'))?.[order]?.startedAt ??
    start + Math.round(readDuration(duration, 'h:mm', numbers.decimalMark ?? '.')) * SECOND;
  const forgotten = table.source !== 'tokkun' && end - start > LONGEST_WORKOUT;
  return Number.isSafeInteger(end) && end >= start && !forgotten ? end : null;
}

/** A workout as its first row describes it, with no sets yet. */
export function readWorkoutHead(file: OpenedFile, row: Row, order: DateOrder): FileWorkout {
  const start = readStart(file, row, order);
  return {
    ...start,
    name: shortened(textIn(file.table, row, 'workoutName'), TEXT_LIMITS.name) || UNNAMED_WORKOUT,
    note: '',
    endedAt: readEnd(file, row, start.startedAt, order),
    entries: [],
  };
}
