import type { LocalDate } from '@tokkun/rules';

import type { Row } from '../table/csv';
import type { Table } from '../table/readTable';
import { readDate, type DateOrder, type DateReadings } from '../values/dates';
import { languageOf } from '../values/monthNames';
import { plainText } from '../values/text';

/** A date that reads two ways, in a file whose other dates do not settle which. */
export interface DateQuestion extends Record<DateOrder, LocalDate> {
  line: number;
  text: string;
}

export interface DateSurvey {
  readings: Map<string, DateReadings>;
  order: DateOrder | null;
  question: DateQuestion | null;
}

const LONGEST_DATE = 80;

export function startText(table: Table, row: Row): string {
  const date = table.cell(row, 'date');
  const time = table.cell(row, 'startTime');
  return date && time ? `${date} ${time}` : date;
}

/** Reads each distinct date once, in the language and the order that the file as a whole shows. */
export function surveyDates(table: Table): DateSurvey {
  const firstLines = new Map<string, number>();
  for (const row of table.rows) {
    for (const text of [startText(table, row), table.cell(row, 'end')]) {
      if (text.length <= LONGEST_DATE && !firstLines.has(text)) firstLines.set(text, row.line);
    }
  }
  const texts = [...firstLines.keys()];
  const language = languageOf(texts.map(plainText));
  const readings = new Map(texts.map((text) => [text, readDate(plainText(text), language)]));

  const proven = new Set<DateOrder>();
  let question: DateQuestion | null = null;
  for (const [text, { 'day-first': dayFirst, 'month-first': monthFirst }] of readings) {
    if (dayFirst && !monthFirst) proven.add('day-first');
    if (monthFirst && !dayFirst) proven.add('month-first');
    if (dayFirst && monthFirst && dayFirst.day !== monthFirst.day) {
      const line = firstLines.get(text) ?? 0;
      question ??= { line, text, 'day-first': dayFirst.day, 'month-first': monthFirst.day };
    }
  }
  const [order = null] = proven.size === 1 ? proven : [];
  return { readings, order, question: order ? null : question };
}
