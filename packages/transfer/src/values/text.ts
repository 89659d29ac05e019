import deburr from 'lodash/deburr';

/** Free of letter case, accents and full-width forms. Most cells are ASCII, and skip that work. */
export function plainText(text: string): string {
  return (/[^ -~]/.test(text) ? deburr(text.normalize('NFKC')) : text).toLowerCase();
}

/** What "Warm-up", "WARM_UP" and "warm up." share. */
export const keywordOf = (text: string): string =>
  text && plainText(text).replace(/[\s_\-.:()[\]"]/g, '');

export const tidyName = (name: string): string =>
  name
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();

/** Names that differ only in spacing or letter case are one name. */
export const nameKeyOf = (name: string): string => tidyName(name).toLowerCase();

/** Never cuts through a character that takes two code units. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
