import { CATEGORIES, EQUIPMENT, LOGGING_KINDS, MUSCLES } from '@tokkun/contract';
import { SECOND, type SessionStart } from '@tokkun/rules';

import type { Row } from '../table/csv';
import type { Table } from '../table/openTable';
import type { DateOrder } from '../values/dates';
import { readDuration } from '../values/durations';
import { keywordOf } from '../values/text';
import type { FileEntry, FileExercise, WorkoutHead } from './model';
import type { SurveyedTable } from './surveyTable';
import { createWorkoutHead } from './workoutHead';

const NO_EQUIPMENT = /^(none|other|noequipment)?$|[,;]/;

function readName(table: Table, row: Row, field: 'workoutName' | 'exercise'): string {
  const cell = table.cell(row, field);
  return table.reader.unescapeName?.(cell) ?? cell;
}

export function readNote(table: Table, row: Row, field: 'workoutNote' | 'exerciseNote'): string {
  const cell = table.cell(row, field);
  return cell && (table.reader.unescapeNote?.(cell) ?? cell);
}

export function readIndex(table: Table, row: Row, field: 'setOrder' | 'superset'): number | null {
  const cell = table.cell(row, field);
  return /^\d{1,9}([.,]0+)?$/.test(cell) ? parseInt(cell, 10) : null;
}

const splitList = (cell: string): string[] => cell.split(/\s*[,;]\s*/).filter(Boolean);

function findKnownWords<Word extends string>(vocabulary: readonly Word[], cell: string): Word[] {
  return splitList(cell).flatMap(
    (item) => vocabulary.find((word) => keywordOf(word) === keywordOf(item)) ?? [],
  );
}

export function readEntry(table: Table, row: Row): Pick<FileEntry, 'logging' | 'superset'> {
  return {
    logging: findKnownWords(LOGGING_KINDS, table.cell(row, 'logging'))[0] ?? null,
    superset: readIndex(table, row, 'superset'),
  };
}

/** "Bench Press" with the separate equipment "Dumbbell" is "Bench Press (Dumbbell)". */
export function readExerciseName(table: Table, row: Row): string {
  const name = readName(table, row, 'exercise');
  if (name === '' || !table.reader.hasSeparateEquipment) return name;
  const equipment = table.cell(row, 'equipment');
  const keyword = keywordOf(equipment);
  return NO_EQUIPMENT.test(keyword) || keywordOf(name).includes(keyword)
    ? name
    : `${name} (${equipment})`;
}

export function readExercise(table: Table, row: Row): Omit<FileExercise, 'name'> {
  const category = table.cell(row, 'category');
  return {
    category: findKnownWords(CATEGORIES, category)[0] ?? null,
    categories: splitList(category),
    // Most of FitNotes' categories are muscles.
    muscles: findKnownWords(MUSCLES, table.cell(row, 'muscles') || category),
    equipment: findKnownWords(EQUIPMENT, table.cell(row, 'equipment')),
    custom: keywordOf(table.cell(row, 'custom')) === 'yes',
  };
}

/** A workout as its first row describes it. */
export function readWorkoutHead(
  { table, dates, numbers }: SurveyedTable,
  row: Row,
  start: SessionStart,
  order: DateOrder,
): WorkoutHead {
  const seconds = readDuration(table.cell(row, 'duration'), 'h:mm', numbers.decimalMark ?? '.');
  return createWorkoutHead(start, {
    name: readName(table, row, 'workoutName'),
    end:
      dates.parse(table.cell(row, 'end'), order)?.startedAt ??
      start.startedAt + Math.round(seconds) * SECOND,
    isEndExact: table.reader.hasExactValues,
  });
}
