import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { plainText } from './text';

const LANGUAGES =
  'en es de fr it pt nl pl tr ru uk sv da nb fi cs sk hr hu ro ca el id ms he hi'.split(' ');
const SHORTEST_NAME = 3;
const NAME_FORMS: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  // Many languages inflect a month that follows a day.
  { month: 'long', day: 'numeric' },
];

const wordsIn = (text: string): string[] =>
  text.split(/[\d\s.,:/-]+/).filter((word) => word.length >= SHORTEST_NAME);

const namesByMonth = memoize((language: string): string[][] => {
  const formats = NAME_FORMS.map(
    (form) => new Intl.DateTimeFormat(language, { ...form, timeZone: 'UTC' }),
  );
  return range(12).map((month) =>
    formats.flatMap((format) => wordsIn(plainText(format.format(Date.UTC(2001, month, 15))))),
  );
});

/** The month, from 1, that a date in plain text names in full or in short, or 0 if none. */
export function monthNamedIn(date: string, language: string): number {
  // German has a second short form for March, which is no prefix of its name.
  const months = wordsIn(date.replace('mrz', 'marz')).map(
    (word) =>
      namesByMonth(language).findIndex((names) => names.some((name) => name.startsWith(word))) + 1,
  );
  // The last one, because a weekday in front may look like a month: "mar., 7 ene 2025".
  return months.filter(Boolean).at(-1) ?? 0;
}

/** The language that names the most of these dates. One word can be two months: "lis", "srp". */
export function languageOf(dates: readonly string[]): string {
  const phrases = uniq(dates.map((date) => wordsIn(date).join(' '))).filter(Boolean);
  let best = { language: 'en', named: 0 };
  for (const language of LANGUAGES) {
    if (best.named === phrases.length) break;
    const named = sumBy(phrases, (phrase) => Math.sign(monthNamedIn(phrase, language)));
    if (named > best.named) best = { language, named };
  }
  return best.language;
}
