import { quoted, RowError } from '../errors';
import { plainText } from './text';

export type DecimalMark = '.' | ',';

/** Any number of decimals but three, which could be a group of thousands. */
const USUAL = /^\d+(?:\.(?:\d\d?|\d{4,}))?$/;
const PLAIN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** The decimal mark that this number proves. "1,200" proves none. */
export function decimalMarkOf(text: string): DecimalMark | null {
  const mark = /([.,])\d+$/.exec(text)?.[1];
  return mark && GROUPED.exec(text)?.[1] !== mark ? (mark as DecimalMark) : null;
}

/** NaN for text that is no number. The file's decimal mark settles only a number like "1,200". */
export function readNumber(cell: string, decimalMark: DecimalMark | null): number {
  if (cell === '') return NaN;
  if (USUAL.test(cell)) return Number(cell);
  const text = plainText(cell);
  const asDecimal = PLAIN.test(text) ? Number(text.replace(',', '.')) : NaN;
  const groupMark = GROUPED.exec(text)?.[1];
  if (groupMark === undefined) return asDecimal;

  const asGrouped = Number(text.split(groupMark).join('').replace(',', '.'));
  if (Number.isNaN(asDecimal)) return asGrouped;
  if (decimalMark === null) {
    throw new RowError(`${quoted(text)} could be ${asDecimal} or ${asGrouped}; write one of those`);
  }
  return groupMark === decimalMark ? asDecimal : asGrouped;
}

/** False for a blank, and for the zeros that apps write in an unused cell. */
export const hasData = (cell: string): boolean => /[^0.,\s]/.test(cell);

/** Parts "62.5 kg" into its number and its unit. */
export function splitUnit(text: string): [number: string, unit: string] {
  if (text === '' || USUAL.test(text)) return [text, ''];
  const [, number = text, unit = ''] = /^(.*\d)\s*([^\d\s.,]\D*)$/.exec(text) ?? [];
  return [number, unit];
}
