import memoize from 'lodash/memoize';

import { APP_READERS } from '../readers';
import { REQUIRED_SET_FIELDS, type Field, type Reader } from '../readers/reader';
import { spreadsheetReader } from '../readers/spreadsheet';
import { keywordOf, plainText } from '../values/text';
import { unitNamed, type MeasureUnit } from '../values/units';

export interface Column {
  field: Field;
  index: number;
  /** The unit that its heading states. */
  unit?: MeasureUnit;
}

/** A field may have several columns, such as a weight in each unit. */
export interface Layout {
  reader: Reader;
  columns: Column[];
}

const indexFields = memoize(({ headings }: Reader): Map<string, Field> => {
  const entries = Object.entries(headings) as [Field, string[]][];
  return new Map(
    entries.flatMap(([field, names]) => names.map((name) => [keywordOf(name), field])),
  );
});

/** Splits "Weight (kg)", "Weight in kg" or "waist_in" into its name and its unit. */
export function readHeading(heading: string): { name: string; unit?: MeasureUnit } {
  const words = plainText(heading.replace(/([a-z])(Kg|Lb|Km|Mi|Cm$|In$|M$)/, '$1 $2'))
    .split(/[\s_\-()[\]]+/)
    .filter(Boolean);
  const unit = unitNamed(words.at(-1) ?? '');
  const nameWords = unit ? words.slice(0, -1).filter((word) => word !== 'in') : words;
  return { name: keywordOf(nameWords.join('')), unit };
}

/** The layout of the app whose signature is in `cells`, or else that of a plain spreadsheet. */
export function findLayoutByNames(cells: readonly string[]): Layout {
  const headings = cells.map(readHeading);
  const hasHeading = (heading: string): boolean =>
    headings.some(({ name }) => name === keywordOf(heading));
  const reader =
    APP_READERS.find(({ signature }) => signature.every(hasHeading)) ?? spreadsheetReader;
  const columns = headings.flatMap(({ name, unit }, index) => {
    const field = name === '' ? unit?.measure : indexFields(reader).get(name);
    return field ? { field, index, unit } : [];
  });
  return { reader, columns };
}

export function listMissingFields({ reader, columns }: Layout): Field[] {
  return (reader.requiredFields ?? REQUIRED_SET_FIELDS).filter((field) =>
    columns.every((column) => column.field !== field),
  );
}
