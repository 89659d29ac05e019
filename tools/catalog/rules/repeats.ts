import lowerCase from 'lodash/lowerCase';

import type { Entry, Fault } from '../entry';

/** A piece of text that may occur only once in the catalog. */
export interface Use {
  text: string;
  place: string;
}

/** Drops case, accents and punctuation. */
export function plainWords(text: string): string {
  return lowerCase(text.toLowerCase());
}

/** Reports every use after the first of texts that have the same key. */
export function findRepeats(uses: Use[], keyOf: (text: string) => string = plainWords): Fault[] {
  const firstPlaces = new Map<string, string>();
  return uses.flatMap(({ text, place }) => {
    const key = keyOf(text);
    const firstPlace = firstPlaces.get(key);
    if (firstPlace) return [`${place}: "${text}" is also used at ${firstPlace}`];
    firstPlaces.set(key, place);
    return [];
  });
}

export function findRepeatedField<Field extends string>(
  entries: Entry<Record<NoInfer<Field>, string>>[],
  field: Field,
): Fault[] {
  return findRepeats(entries.map(({ value, at }) => ({ text: value[field], place: at(field) })));
}
