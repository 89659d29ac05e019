import compact from 'lodash/compact';
import deburr from 'lodash/deburr';

const SHORTHAND = new Map([
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['bw', 'bodyweight'],
]);

/** Splits on spaces and punctuation only, so that names in any script can be found. */
export function wordsOf(text: string): string[] {
  const plain = deburr(text).toLowerCase().replace(/['’]/g, '');
  return compact(plain.split(/[\s\-–—_/(),.:&+"]+/)).map((word) => SHORTHAND.get(word) ?? word);
}

/** What a word shares with its plural: "raise" and "raises" give "rais"; "fly" and "flies", "fli". */
export function stemOf(word: string): string {
  if (word.length < 3 || word.endsWith('ss')) return word;
  return word.replace(/(es|e|s)$/, '').replace(/y$/, 'i');
}

/** Each word run together with those after it, so that "pushup" begins one of "Incline push-up". */
export function runsOf(words: string[]): string[] {
  return words.flatMap((word, index) => [
    stemOf(word),
    stemOf(word + (words[index + 1] ?? '')),
    words.slice(index).join(''),
  ]);
}

/** Two phrases that share a key differ only in word order, spacing or plurals. */
export function keysOf(words: string[]): string[] {
  return [words.map(stemOf).sort().join('+'), stemOf(words.join(''))];
}
