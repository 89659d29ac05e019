import type { LocalDate, SessionStart } from '@tokkun/rules';

import { checkWorkoutCount, quoted, RowError } from '../errors';
import { readDate, type DateOrder, type DateReadings } from '../values/dates';
import { languageOf } from '../values/monthNames';
import { plainText } from '../values/text';

/** A date that reads two ways, in a file whose other dates do not settle which. */
export interface DateQuestion extends Record<DateOrder, LocalDate> {
  line: number;
  text: string;
}

export interface DateSurvey {
  order: DateOrder | null;
  question: DateQuestion | null;
  /** Null if `text` is no date. */
  parse(text: string, order: DateOrder): SessionStart | null;
}

interface DateSurveyor {
  add(text: string, line: number): void;
  finish(): DateSurvey;
}

const MAX_DATE_LENGTH = 80;

export function requireDate(dates: DateSurvey, text: string, order: DateOrder): SessionStart {
  const start = dates.parse(text, order);
  if (!start) throw new RowError(text ? `${quoted(text)} is not a date` : 'No date');
  return start;
}

/** Reads each distinct date once, in the language and the order that the file as a whole shows. */
export function createDateSurveyor(): DateSurveyor {
  const firstLines = new Map<string, number>();
  return {
    add(text, line) {
      if (text.length > MAX_DATE_LENGTH || firstLines.has(text)) return;
      checkWorkoutCount(firstLines.set(text, line).size);
    },
    finish: () => surveyDates(firstLines),
  };
}

function surveyDates(firstLines: ReadonlyMap<string, number>): DateSurvey {
  const texts = [...firstLines.keys()];
  const language = languageOf(texts.map(plainText));
  const read = (text: string): DateReadings => readDate(plainText(text), language);
  const readings = new Map(texts.map((text) => [text, read(text)]));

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
  const [provenOrder = null] = proven.size === 1 ? proven : [];
  return {
    order: provenOrder,
    question: provenOrder ? null : question,
    parse: (text, order) =>
      text === '' || text.length > MAX_DATE_LENGTH
        ? null
        : (readings.get(text) ?? read(text))[order],
  };
}
