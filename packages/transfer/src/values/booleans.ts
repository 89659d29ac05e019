import { quoted, RowError } from '../errors';
import { keywordOf } from './text';

// A spreadsheet translates "true" and "false" when it saves a file.
const TRUE = /^(true|yes|y|x|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/;
const FALSE = /^(false|no|n|0|falsch|faux|falso|onwaar|)$/;

/** A blank is false. */
export function readBoolean(cell: string): boolean {
  const keyword = keywordOf(cell);
  if (FALSE.test(keyword)) return false;
  if (TRUE.test(keyword)) return true;
  throw new RowError(`${quoted(cell)} is not true or false`);
}
