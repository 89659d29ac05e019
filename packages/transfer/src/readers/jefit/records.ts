import type { Pace } from '../../pace';
import { forEachCsvRow } from '../../table/csv';
import { isTableRow } from '../../table/findHeader';
import type { ByteSource } from '../../textReader';
import { keywordOf } from '../../values/text';

export interface JefitRecord {
  /** As the file writes it, such as "EXERCISE LOGS". */
  tableName: string;
  line: number;
  /** Keywords: "set_index" is "setindex", and "_id" is "id". */
  headings: readonly string[];
  cells: readonly string[];
  /** Empty if the table has no such column. */
  get(heading: string): string;
}

const TABLE_TITLE = /^#{3,}([^#]*)/;

/** Each table follows a "### NAME ###" line. ROUTINES has a new header for each kind of row. */
export function forEachRecord(
  source: { file: ByteSource; delimiter: string },
  pace: Pace,
  visit: (record: JefitRecord) => void,
): Promise<void> {
  let tableName = '';
  let currentHeadings: string[] | null = null;
  return forEachCsvRow(source, pace, (row) => {
    const { line, cells } = row;
    const [, title] = TABLE_TITLE.exec(cells.find(Boolean) ?? '') ?? [];
    if (title !== undefined) {
      tableName = title.trim().toUpperCase();
      currentHeadings = null;
    } else if (isTableRow(row)) {
      const headings = currentHeadings;
      if (!headings || cells.includes('USERID')) currentHeadings = cells.map(keywordOf);
      else {
        const get = (heading: string): string => cells[headings.indexOf(heading)] ?? '';
        visit({ tableName, line, headings, cells, get });
      }
    }
  });
}
