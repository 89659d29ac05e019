import type { Unit } from '@tokkun/rules';

import { FileError, quoted } from '../errors';
import { unpaced, type Pace } from '../pace';
import type { Source } from '../sources';
import { createHistoryCollector, type HistoryCollector } from './historyCollector';
import type { Answers, FileHistory } from './model';
import type { DateSurvey } from './surveyDates';

export interface UnitSurvey {
  /** The system of every weight that states its unit. Values that state none follow it. */
  system: Unit | null;
  needsUnit: boolean;
  hasUnitlessDistance: boolean;
}

/** A file whose layout is known, with what it settles and what the user has to be asked. */
export interface OpenedFile {
  source: Source;
  dates: DateSurvey;
  numbers: UnitSurvey;
  unusedColumns: string[];
  /** Reads the file again, into `collector`. */
  collect(collector: HistoryCollector, answers: Required<Answers>, pace: Pace): Promise<void>;
}

/** The file can be read two ways, and nobody has said which. */
export class UnansweredError extends FileError {
  constructor(
    readonly question: 'unit' | 'dateOrder',
    message: string,
  ) {
    super(message);
  }
}

function resolveAnswers({ dates, numbers }: OpenedFile, answers: Answers): Required<Answers> {
  if (numbers.needsUnit && !answers.unit) {
    throw new UnansweredError('unit', 'This file does not state its unit: kg or lb.');
  }
  if (dates.question && !answers.dateOrder) {
    const { line, text, 'day-first': dayFirst, 'month-first': monthFirst } = dates.question;
    const message = `The date ${quoted(text)} on line ${line} could be ${dayFirst} or ${monthFirst}.`;
    throw new UnansweredError('dateOrder', message);
  }
  const unit = numbers.system ?? answers.unit ?? 'kg';
  return {
    unit,
    distanceSystem: answers.distanceSystem ?? unit,
    dateOrder: dates.order ?? answers.dateOrder ?? 'day-first',
  };
}

export async function readHistory(
  file: OpenedFile,
  answers: Answers = {},
  pace: Pace = unpaced,
): Promise<FileHistory> {
  const collector = createHistoryCollector();
  await file.collect(collector, resolveAnswers(file, answers), pace);

  const contents = collector.getContents();
  if (contents.workouts.length === 0 && contents.measurements.length === 0) {
    const [skipped] = contents.skipped;
    const example = skipped ? ` Line ${skipped.line}: ${skipped.reason}.` : '';
    throw new FileError(`This file has no set or measurement that can be imported.${example}`);
  }
  return { ...contents, source: file.source, unusedColumns: file.unusedColumns };
}
