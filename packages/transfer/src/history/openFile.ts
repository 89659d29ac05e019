import { partOf, unpaced, type Pace } from '../pace';
import { readTable, type Table } from '../table/readTable';
import { surveyDates, type DateSurvey } from './surveyDates';
import { surveyNumbers, type NumberSurvey } from './surveyNumbers';

/** A file whose layout is known, with what it settles and what the user has to be asked. */
export interface OpenedFile {
  table: Table;
  dates: DateSurvey;
  numbers: NumberSurvey;
}

export async function openFile(text: string, pace: Pace = unpaced): Promise<OpenedFile> {
  const table = await readTable(text, partOf(pace, 0, 0.7));
  const dates = surveyDates(table);
  await pace(0.9);
  return { table, dates, numbers: surveyNumbers(table) };
}
