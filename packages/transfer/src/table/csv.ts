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

function parseText(
  text: string,
  config: { delimiter: string; preview?: number },
  firstLine: number,
): { rows: Row[]; hasUnclosedQuote: boolean } {
  const quotedText = normalizeQuotes(text, config.delimiter);
  const { data, errors } = Papa.parse<string[]>(quotedText, { ...config, newline: '\n' });
  let nextLine = firstLine;
  let cells: string[] = [];
  const rows = data.map((record, index) => {
    const line = nextLine;
    nextLine += 1 + sumBy(record, countLineBreaks);
    cells = trimCells(record, cells);
    return { line, cells, isUnterminated: index === data.length - 1 };
  });
  return { rows, hasUnclosedQuote: errors.some(({ code }) => code === 'MissingQuotes') };
}

export function parseFirstRows(openingText: string, delimiter: string, count: number): Row[] {
  return parseText(normalizeText(openingText, true), { delimiter, preview: count }, 1).rows;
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
    const { rows, hasUnclosedQuote } = parseText(text, { delimiter }, firstLine);
    const lastRowLine = rows.at(-1)?.line ?? firstLine;
    if (isLast) {
      if (hasUnclosedQuote) throw createUnclosedQuoteError(lastRowLine);
      for (const row of rows) visit(row);
      return pace(fraction);
    }

    const lines = text.split('\n');
    const overlapLine = firstLine + lines.length - 1 - countLineBreaks(text.slice(-OVERLAP_LENGTH));
    const pendingLine = rows.find(({ line }) => line >= overlapLine)?.line ?? lastRowLine;
    for (const row of rows) if (row.line < pendingLine) visit(row);
    pendingText = lines.slice(pendingLine - firstLine).join('\n');
    firstLine = pendingLine;
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw hasUnclosedQuote ? createUnclosedQuoteError(firstLine) : createLongRowError(firstLine);
    }
    await pace(fraction);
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
