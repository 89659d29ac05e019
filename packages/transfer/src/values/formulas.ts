/**
 * Text that a spreadsheet would run, and so is written with an apostrophe in front. Text that
 * already has one there gets another, so that taking one off always gives the original.
 */
export const FORMULA = /^['\s]*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
