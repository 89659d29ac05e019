import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { FileError } from '../errors';
import type { Pace } from '../pace';
import { normalizeQuotes } from './quotes';

export interface Row {
  /** Where the row begins in the file, from 1. A note can make a row span several lines. */
  line: number;
  cells: string[];
}

const MIN_CHUNK_LENGTH = 256 * 1024;
/**
 * Papa Parse takes a substring of the remaining text after each chunk, and Hermes copies
 * substrings. Limiting the chunk count keeps that copying linear in the file's length.
 */
const MAX_CHUNK_COUNT = 32;

/** A lone cell is a title or a remark, unless it is a whole row written with another separator. */
function isTableRow(cells: readonly string[]): boolean {
  return cells.filter(Boolean).length > 1 || /^\d.*[,;\t]/.test(cells[0] ?? '');
}

/** Most cells equal the one above. Reusing that string keeps one copy of it in memory. */
function trimCells(record: readonly string[], previousCells: readonly string[] = []): string[] {
  return record.map((cell, index) => {
    const previousCell = previousCells[index];
    return cell === previousCell ? previousCell : cell.trim();
  });
}

const lineBreaksIn = (cell: string): number =>
  cell.includes('\n') ? cell.split('\n').length - 1 : 0;

/** Gives each row its line, over any number of chunks. */
function rowCollector(): { rows: Row[]; add(records: string[][]): void; lastLine(): number } {
  const rows: Row[] = [];
  let line = 0;
  let nextLine = 1;
  return {
    rows,
    lastLine: () => line,
    add(records) {
      for (const record of records) {
        line = nextLine;
        nextLine += 1 + sumBy(record, lineBreaksIn);
        const cells = trimCells(record, rows.at(-1)?.cells);
        if (isTableRow(cells)) rows.push({ line, cells });
      }
    },
  };
}

export function parseFirstRows(text: string, delimiter: string, count: number): Row[] {
  const { rows, add } = rowCollector();
  const opening = normalizeQuotes(text.slice(0, MIN_CHUNK_LENGTH), delimiter);
  add(Papa.parse<string[]>(opening, { delimiter, newline: '\n', preview: count }).data);
  return rows;
}

export function parseRows(text: string, delimiter: string, pace: Pace): Promise<Row[]> {
  const { rows, add, lastLine } = rowCollector();
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(normalizeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: Math.max(MIN_CHUNK_LENGTH, Math.ceil(text.length / MAX_CHUNK_COUNT)),
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        add(data);
        parser.pause();
        if (errors.some(({ code }) => code === 'MissingQuotes')) reject(unclosedQuote(lastLine()));
        else pace(meta.cursor / text.length).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}

function unclosedQuote(line: number): FileError {
  return new FileError(
    `Line ${line} opens a quotation mark that is never closed, so the file may be cut short. Export it again.`,
  );
}
