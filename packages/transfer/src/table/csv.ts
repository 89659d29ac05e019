import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { FileError } from '../errors';
import type { Pace } from '../pace';

export interface Row {
  /** Where the row begins in the file, from 1. A note can make a row span several lines. */
  line: number;
  cells: string[];
}

const CHARACTERS_PER_STEP = 256 * 1024;

/** A lone cell is a title or a remark, unless it is a whole row written with another separator. */
function isTableRow(cells: readonly string[]): boolean {
  return cells.filter(Boolean).length > 1 || /^\d.*[,;\t]/.test(cells[0] ?? '');
}

const trimAll = (cells: string[]): string[] => cells.map((cell) => cell.trim());
const lineBreaksIn = (cell: string): number =>
  cell.includes('\n') ? cell.split('\n').length - 1 : 0;

/** People type a space after a separator, where a parser would no longer see an opening quote. */
function closeUpQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*")+)`, 'g'), '$1$2');
}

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
        const cells = trimAll(record);
        if (isTableRow(cells)) rows.push({ line, cells });
      }
    },
  };
}

export function parseFirstRows(text: string, delimiter: string, count: number): Row[] {
  const { rows, add } = rowCollector();
  const opening = closeUpQuotes(text.slice(0, CHARACTERS_PER_STEP), delimiter);
  add(Papa.parse<string[]>(opening, { delimiter, newline: '\n', preview: count }).data);
  return rows;
}

export function parseRows(text: string, delimiter: string, pace: Pace): Promise<Row[]> {
  const { rows, add, lastLine } = rowCollector();
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_STEP,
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
