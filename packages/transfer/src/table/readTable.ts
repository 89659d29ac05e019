import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import { FileError } from '../errors';
import type { Pace } from '../pace';
import { unitNamed } from '../values/units';
import type { Field, Source } from './columns';
import { parseRows, type Row } from './csv';
import { findHeader, type Header } from './findHeader';
import type { Column } from './layout';

export interface Table {
  source: Source;
  delimiter: string;
  rows: Row[];
  /** The first of a field's columns that this row fills. */
  column(row: Row, field: Field): Column | undefined;
  /** Empty where the row or the file has none. */
  cell(row: Row, field: Field): string;
  /** True where a stray separator has pushed the row's values into the wrong columns. */
  overflows(row: Row): boolean;
  /** True if the file ends inside `row`, so that its last value may have lost digits. */
  isTruncated(row: Row): boolean;
}

const WRONG_FILES: [opening: RegExp, message: string][] = [
  [/^\s*$/, 'This file is empty. Export it again.'],
  [/^\s*\{\s*"app":\s*"tokkun"/, 'This is a Tokkun backup. Open it with “Restore a backup”.'],
  [/^SQLite format/, 'This is another app’s backup. Use that app’s CSV export instead.'],
  [/^PK[^ -~]/, 'This is a workbook or a zip archive. Save the sheet in it as CSV.'],
  [/^[^]{0,4}\0[^]\0/, 'This file is not UTF-8 text. Save it as “CSV UTF-8”.'],
];

const GROUPED_HOURS = /^\d{1,2},\d{3}h\b/;

export async function readTable(fileText: string, pace: Pace): Promise<Table> {
  const [, refusal] = WRONG_FILES.find(([opening]) => opening.test(fileText)) ?? [];
  if (refusal) throw new FileError(refusal);

  const text = fileText.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  const header = findHeader(text);
  const below = (await parseRows(text, header.delimiter, pace)).filter(
    (row) => row.line > header.line && !repeats(header, row),
  );
  const { columns, rows } = takeUnitsRow(header.columns, joinSplitDurations(header, below));
  if (rows.length === 0) throw new FileError('This file has a header but no sets below it.');

  const columnsByField = groupBy(columns, 'field');
  const column: Table['column'] = (row, field) =>
    columnsByField[field]?.find(({ index }) => row.cells[index]);
  const width = header.cells.length;
  // Some programs end every row but the header with a separator.
  const usualWidth = Math.max(width, minBy(rows, ({ cells }) => cells.length)?.cells.length ?? 0);
  const truncatedRow = findTruncatedRow(text, rows, width);
  return {
    source: header.source,
    delimiter: header.delimiter,
    rows,
    column,
    cell(row, field) {
      const filled = column(row, field);
      return (filled && row.cells[filled.index]) ?? '';
    },
    overflows: ({ cells }) => cells.length > usualWidth || Boolean(cells[width]),
    isTruncated: (row) => row === truncatedRow,
  };
}

/** Some programs omit trailing empty cells, so the last row counts only if no other is short. */
function findTruncatedRow(text: string, rows: Row[], columnCount: number): Row | undefined {
  if (text.endsWith('\n') || rows.length === 1) return undefined;
  const firstShortRow = rows.find(({ cells }) => cells.length < columnCount);
  return firstShortRow === rows.at(-1) ? firstShortRow : undefined;
}

function repeats(header: Header, row: Row): boolean {
  return header.columns.every(({ index }) => row.cells[index] === header.cells[index]);
}

/** Strong writes a duration such as 1,223h 29m without quotes, so it parses as two cells. */
function joinSplitDurations({ columns }: Header, rows: Row[]): Row[] {
  const index = columns.find(({ field }) => field === 'duration')?.index;
  if (index === undefined) return rows;
  return rows.map((row) => {
    const duration = `${row.cells[index]},${row.cells[index + 1]}`;
    if (!GROUPED_HOURS.test(duration)) return row;
    const cells = [...row.cells.slice(0, index), duration, ...row.cells.slice(index + 2)];
    return { ...row, cells };
  });
}

/** A row of units under the header states them as a heading would. */
function takeUnitsRow(columns: Column[], rows: Row[]): { columns: Column[]; rows: Row[] } {
  const cells = rows[0]?.cells ?? [];
  if (cells.some((cell) => /\d/.test(cell))) return { columns, rows };
  return {
    rows: rows.slice(1),
    columns: columns.map((column) => {
      const unit = column.unit ?? unitNamed(cells[column.index] ?? '');
      return unit?.measure === column.field ? { ...column, unit } : column;
    }),
  };
}
