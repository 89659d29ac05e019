import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { FileError } from '../errors';
import type { Pace } from '../pace';
import { createTextReader, type ByteSource } from '../textReader';
import { normalizeQuotes } from './quotes';

export interface Row {
  /** Where the row begins in the file, from 1. A note can make a row span several lines. */
  line: number;
  cells: string[];
  /** No line break follows it. */
  isUnterminated: boolean;
}

export const DELIMITERS = [',', ';', '\t', '|'];

/** A chunk's last rows are parsed again with the next, since a cut-off note can look complete. */
const OVERLAP_LENGTH = 6_000;
const MAX_ROW_LENGTH = 2_000_000;

/** In V8 a substring keeps its whole chunk in memory. Concatenating first makes a copy. */
const copyText = (text: string): string => ` ${text}`.slice(1);

/** Most cells equal the one above, and reuse its string. */
function trimCells(record: readonly string[], previousCells: readonly string[]): string[] {
  return record.map((cell, index) => {
    const previousCell = previousCells[index];
    return cell === previousCell ? previousCell : copyText(cell.trim());
  });
}

const countLineBreaks = (text: string): number =>
  text.includes('\n') ? text.split('\n').length - 1 : 0;

/** A carriage return that ends a chunk may be half of a CRLF, so it is left for the next. */
function normalizeText(text: string, isLast: boolean): string {
  return text.replace(isLast ? /\r\n?/g : /\r\n|\r(?!$)/g, '\n').replace(/\0/g, '');
}

/** Visits rows as they are parsed: a list of them would outlive the young generation of the heap. */
function parseText(
  text: string,
  { firstLine, ...config }: { delimiter: string; preview?: number; firstLine: number },
  visit: (row: Row, hasUnclosedQuote: boolean) => void,
): void {
  const lastLine = firstLine + countLineBreaks(text);
  let nextLine = firstLine;
  let cells: string[] = [];
  Papa.parse<string[]>(normalizeQuotes(text, config.delimiter), {
    ...config,
    newline: '\n',
    step({ data: record, errors }) {
      const line = nextLine;
      nextLine += 1 + sumBy(record, countLineBreaks);
      cells = trimCells(record, cells);
      const hasUnclosedQuote = errors.some(({ code }) => code === 'MissingQuotes');
      visit({ line, cells, isUnterminated: nextLine > lastLine }, hasUnclosedQuote);
    },
  });
}

export function parseFirstRows(openingText: string, delimiter: string, count: number): Row[] {
  const rows: Row[] = [];
  const config = { delimiter, preview: count, firstLine: 1 };
  parseText(normalizeText(openingText, true), config, (row) => rows.push(row));
  return rows;
}

/** Calls `visit` with every row, blank ones included. Only one chunk is in memory at a time. */
export async function forEachCsvRow(
  { file, delimiter }: { file: ByteSource; delimiter: string },
  pace: Pace,
  visit: (row: Row) => void,
): Promise<void> {
  const readChunk = createTextReader(file);
  let pendingText = '';
  let firstLine = 1;
  for (;;) {
    const { text: chunkText, fraction, isLast } = await readChunk();
    const text = normalizeText(pendingText + chunkText, isLast);
    const overlapLine = firstLine + countLineBreaks(text.slice(0, -OVERLAP_LENGTH));
    let pendingLine = Infinity;
    let endsInsideQuotes = false;
    parseText(text, { delimiter, firstLine }, (row, hasUnclosedQuote) => {
      endsInsideQuotes = hasUnclosedQuote;
      if (isLast && hasUnclosedQuote) throw createUnclosedQuoteError(row.line);
      if (isLast || (row.line < overlapLine && !row.isUnterminated)) visit(row);
      else pendingLine = Math.min(pendingLine, row.line);
    });
    await pace(fraction);
    if (isLast) return;
    if (text === '') continue;

    pendingText = text
      .split('\n')
      .slice(pendingLine - firstLine)
      .join('\n');
    firstLine = pendingLine;
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw endsInsideQuotes ? createUnclosedQuoteError(firstLine) : createLongRowError(firstLine);
    }
  }
}

function createUnclosedQuoteError(line: number): FileError {
  return new FileError(
    `Line ${line} opens a quotation mark that is never closed, so the file may be cut short. Export it again.`,
  );
}

function createLongRowError(line: number): FileError {
  return new FileError(`Line ${line} is over 2 million characters, the most that Tokkun reads.`);
}
