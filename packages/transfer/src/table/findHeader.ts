import maxBy from 'lodash/maxBy';

import { FileError } from '../errors';
import { findLayoutByOrder } from '../readers/translatedStrong';
import { SOURCE_NAMES } from '../sources';
import { DELIMITERS, parseFirstRows, type Row } from './csv';
import { findLayoutByNames, listMissingFields, type Layout } from './layout';

export interface Header extends Row, Layout {
  delimiter: string;
  /** The first rows below it. */
  sampleRows: Row[];
}

const MAX_TITLE_ROWS = 100;
const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 100;

const SUPPORTED_FILES =
  'Tokkun reads workouts from Strong, Hevy, FitNotes, Fitbod, JEFIT and Tokkun; measurements from Strong, Hevy and FitNotes; and a sheet with a row for each set under Date, Exercise, Weight and Reps.';

/** A lone cell is a title or a remark, unless it is a whole row written with another separator. */
export function isTableRow({ cells }: Row): boolean {
  return cells.filter(Boolean).length > 1 || /^\d.*[,;\t]/.test(cells[0] ?? '');
}

function listCandidates(openingText: string, delimiter: string): Header[] {
  const rowCount = MAX_TITLE_ROWS + SAMPLE_ROW_COUNT;
  const rows = parseFirstRows(openingText, delimiter, rowCount).filter(isTableRow);
  const headers: Header[] = [];
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROWS + 1).entries()) {
    const named = findLayoutByNames(row.cells.slice(0, MAX_COLUMN_COUNT));
    const sampleRows = rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
    const isComplete = listMissingFields(named).length === 0;
    const layout = isComplete ? named : findLayoutByOrder(row.cells, named, sampleRows);
    headers.push({ ...row, ...(layout ?? named), delimiter, sampleRows });
    if (layout) break;
  }
  return headers;
}

export function findHeader(openingText: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => listCandidates(openingText, delimiter));
  const header = maxBy(
    candidates.filter((candidate) => listMissingFields(candidate).length === 0),
    ({ columns }) => columns.length,
  );
  if (header) return header;

  const closest = maxBy(candidates, ({ columns }) => columns.length);
  const missingFields = closest ? listMissingFields(closest) : [];
  const fault = `line ${closest?.line} has no ${missingFields.join(' or ')} column`;
  if (closest && closest.reader.source !== 'spreadsheet') {
    const appName = SOURCE_NAMES[closest.reader.source];
    throw new FileError(`The header on ${fault}. Use the file as ${appName} exported it.`);
  }
  const cause = missingFields.length === 1 ? `: ${fault}` : '';
  throw new FileError(`This is not a layout that Tokkun reads${cause}. ${SUPPORTED_FILES}`);
}
