import maxBy from 'lodash/maxBy';

import { FileError } from '../errors';
import { parseFirstRows, type Row } from './csv';
import { layoutByNames, missingFields, type Layout } from './layout';
import { layoutByOrder } from './translatedStrong';

export interface Header extends Row, Layout {
  delimiter: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 100;
const ROWS_SAMPLED = 20;
const MOST_COLUMNS = 100;
/** A row with this many known headings is taken for a header, even if it lacks others. */
const TELLING_HEADINGS = 3;

function candidates(text: string, delimiter: string): Header[] {
  const rows = parseFirstRows(text, delimiter, ROWS_SEARCHED);
  const headers: Header[] = [];
  for (const [index, row] of rows.entries()) {
    const named = layoutByNames(row.cells.slice(0, MOST_COLUMNS));
    const sample = rows.slice(index + 1, index + 1 + ROWS_SAMPLED).map(({ cells }) => cells);
    const layout = layoutByOrder(row.cells, named, sample) ?? named;
    headers.push({ ...row, ...layout, delimiter });
    if (missingFields(layout).length === 0) break;
  }
  return headers;
}

export function findHeader(text: string): Header {
  const header = maxBy(
    DELIMITERS.flatMap((delimiter) => candidates(text, delimiter)),
    ({ columns }) => columns.length,
  );
  if (!header || header.columns.length < TELLING_HEADINGS) {
    throw new FileError(
      'This is not a workout export from Strong, Hevy, FitNotes or Tokkun: no row names its date, exercise, weight and reps columns.',
    );
  }
  const missing = missingFields(header);
  if (missing.length > 0) {
    throw new FileError(
      `The header on line ${header.line} has no ${missing.join(' or ')} column. Export the file again with all its columns.`,
    );
  }
  return header;
}
