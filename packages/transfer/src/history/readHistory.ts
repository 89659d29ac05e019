import { FileError, quoted, RowError } from '../errors';
import { inBatches, unpaced, type Pace } from '../pace';
import { createGatherer } from './gatherWorkouts';
import type { Answers, FileHistory, SkippedRow } from './model';
import type { OpenedFile } from './openFile';

const ROWS_PER_STEP = 2000;

/** The file can be read two ways, and nobody has said which. */
export class UnansweredError extends FileError {
  constructor(
    readonly question: 'unit' | 'dateOrder',
    message: string,
  ) {
    super(message);
  }
}

function settle({ dates, numbers }: OpenedFile, answers: Answers): Required<Answers> {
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
  const gatherer = createGatherer(file, settle(file, answers));
  const skipped: SkippedRow[] = [];
  await inBatches(file.table.rows, ROWS_PER_STEP, pace, (rows) => {
    for (const row of rows) {
      try {
        gatherer.add(row);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        skipped.push({ line: row.line, reason: error.message });
      }
    }
  });

  const workouts = gatherer.workouts();
  if (workouts.length === 0) {
    const example = skipped[0] ? ` Line ${skipped[0].line}: ${skipped[0].reason}.` : '';
    throw new FileError(`This file has no set that can be imported.${example}`);
  }
  return { source: file.table.source, workouts, skipped };
}
