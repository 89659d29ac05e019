import groupBy from 'lodash/groupBy';
import min from 'lodash/min';

import { FileError, RowError } from '../errors';
import type { Pace } from '../pace';
import type { Field } from '../readers/reader';
import type { ByteSource } from '../textReader';
import { unitNamed } from '../values/units';
import { forEachCsvRow, type Row } from './csv';
import { findHeader, isTableRow, type Header } from './findHeader';
import type { Column, Layout } from './layout';

export interface Table extends Layout {
  delimiter: string;
  headings: string[];
  /** Reads the file again, and calls `visit` with each row of data. */
  forEachRow(pace: Pace, visit: (row: Row) => void): Promise<void>;
  /** The first of a field's columns that this row fills. */
  column(row: Row, field: Field): Column | undefined;
  /** Empty where the row or the file has none. */
  cell(row: Row, field: Field): string;
  /** Throws a RowError if a stray separator or the end of the file has damaged `row`. */
  validateRow(row: Row): void;
}

const GROUPED_HOURS = /^\d{1,2},\d{3}h\b/;

export function openTable(file: ByteSource, openingText: string): Table {
  const header = findHeader(openingText);
  const { reader, delimiter, cells: headings } = header;
  const unitsRow = findUnitsRow(header);
  const columns = header.columns.map((column) => ({
    ...column,
    unit: column.unit ?? unitNamed(unitsRow?.cells[column.index] ?? ''),
  }));
  const isDataRow = (row: Row): boolean =>
    row.line > (unitsRow ?? header).line && isTableRow(row) && !isRepeatedHeader(header, row);
  const sampleRows = header.sampleRows.filter(isDataRow);
  // Some programs end every row but the header with a separator, and some omit trailing blanks.
  const usualWidth = Math.max(
    headings.length,
    min(sampleRows.map(({ cells }) => cells.length)) ?? 0,
  );
  const isShort = ({ cells }: Row): boolean => cells.length < headings.length;
  const hasFullRows =
    sampleRows.length > 1 && sampleRows.every((row) => row.isUnterminated || !isShort(row));

  const columnsByField = groupBy(columns, 'field');
  const durationIndex = columnsByField.duration?.[0]?.index;
  const column: Table['column'] = (row, field) =>
    columnsByField[field]?.find(({ index }) => row.cells[index]);
  return {
    reader,
    columns,
    delimiter,
    headings,
    column,
    async forEachRow(pace, visit) {
      let rowCount = 0;
      await forEachCsvRow({ file, delimiter }, pace, (row) => {
        if (!isDataRow(row)) return;
        rowCount += 1;
        visit(durationIndex === undefined ? row : joinSplitDuration(row, durationIndex));
      });
      if (rowCount === 0) throw new FileError('This file has a header but no rows below it.');
    },
    cell(row, field) {
      const filled = column(row, field);
      return (filled && row.cells[filled.index]) ?? '';
    },
    validateRow(row) {
      if (row.cells.length > usualWidth || row.cells[headings.length]) {
        throw new RowError('More cells than the header has columns');
      }
      if (row.isUnterminated && isShort(row) && hasFullRows) {
        throw new RowError('The file ends in the middle of this row');
      }
    },
  };
}

function isRepeatedHeader(header: Header, row: Row): boolean {
  return header.columns.every(({ index }) => row.cells[index] === header.cells[index]);
}

/** Strong writes a duration such as 1,223h 29m without quotes, so it parses as two cells. */
function joinSplitDuration(row: Row, index: number): Row {
  const duration = `${row.cells[index]},${row.cells[index + 1]}`;
  if (!GROUPED_HOURS.test(duration)) return row;
  return { ...row, cells: [...row.cells.slice(0, index), duration, ...row.cells.slice(index + 2)] };
}

/** A row of units under the header states them as a heading would. */
function findUnitsRow({ sampleRows: [firstRow] }: Header): Row | undefined {
  return firstRow?.cells.some((cell) => /\d/.test(cell)) ? undefined : firstRow;
}
