/**
 * Rewrites two kinds of quoted cell that RFC 4180 forbids, and leaves valid cells unchanged:
 * one with spaces before its opening quote, and one whose inner quotes are not doubled, such as
 * `"Box jump 24""`. A parser would continue the latter into the following rows.
 */
export function normalizeQuotes(text: string, delimiter: string): string {
  const cellEnd = `(?= *(?:[${delimiter}\n]|$))`;
  const suspectQuote = new RegExp(`${delimiter} "|[^"${delimiter}\n]""${cellEnd}`);
  if (!suspectQuote.test(text)) return text;

  const validCell = `((?:"[^"]*")+)${cellEnd}`;
  const unescapedCell = `"(.*?)"${cellEnd}`;
  return text.replace(
    new RegExp(`(^|[${delimiter}\n]) *(?:${validCell}|${unescapedCell})`, 'g'),
    (_match, cellStart: string, valid: string | undefined, unescaped: string) =>
      cellStart + (valid ?? `"${unescaped.replace(/"/g, '""')}"`),
  );
}
