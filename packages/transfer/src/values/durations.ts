import sumBy from 'lodash/sumBy';

import { readNumber, type DecimalMark } from './numbers';

/** A spreadsheet may take a duration for a time of day, and add "AM". */
const CLOCK = /^(\d+):([0-5]?\d)(?::([0-5]?\d(?:\.\d+)?))?\s*(am)?$/i;
const AMOUNT = /(\d{1,6}(?:[.,]\d+)?)\s*([^\d\s]*)/g;

/** How the words for each unit begin, in the languages that these apps are translated into. */
const UNIT_WORDS: [start: RegExp, seconds: number][] = [
  [/^(h|st|sa|t|u|o|g|ч|г|時|时|小|시)/i, 3600],
  [/^(m|dk|dak|м|хв|分|분)/i, 60],
  [/^(s|с|秒|초)/i, 1],
];

/** Seconds in "3900", "1:05:00" or "1h 5min", else NaN. `twoParts` says how to read "1:05". */
export function readDuration(
  text: string,
  twoParts: 'h:mm' | 'm:ss',
  decimalMark: DecimalMark | null,
): number {
  const bare = readNumber(text, decimalMark);
  if (!Number.isNaN(bare) || !/^\d/.test(text)) return bare;

  const [, first, second, third, am] = CLOCK.exec(text) ?? [];
  if (first === undefined) return sumBy([...text.matchAll(AMOUNT)], secondsOfAmount);
  const leading = (am ? Number(first) % 12 : Number(first)) * 60 + Number(second);
  return third || am || twoParts === 'h:mm' ? leading * 60 + Number(third ?? 0) : leading;
}

function secondsOfAmount([, amount = '', word = '']: RegExpMatchArray): number {
  const [, seconds = NaN] = UNIT_WORDS.find(([start]) => start.test(word)) ?? [];
  return readNumber(amount, '.') * seconds;
}
