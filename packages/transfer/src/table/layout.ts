import mapValues from 'lodash/mapValues';

import { keywordOf, plainText } from '../values/text';
import { unitNamed, type MeasureUnit } from '../values/units';
import { COLUMN_NAMES, REQUIRED_FIELDS, SOURCES, type Field, type Source } from './columns';

export interface Column {
  field: Field;
  index: number;
  /** The unit that its heading states. */
  unit?: MeasureUnit;
}

/** A field may have several columns, such as a weight in each unit. */
export interface Layout {
  source: Source;
  columns: Column[];
}

const FIELDS_BY_NAME = mapValues(COLUMN_NAMES, (lists) => {
  const entries = lists.flatMap((list) => Object.entries(list));
  return new Map(
    entries.flatMap(([field, names]) => names.map((name) => [keywordOf(name), field as Field])),
  );
});

/** Parts "Weight (kg)" or "weight_lbs" into its name and its unit. */
export function readHeading(heading: string): { name: string; unit?: MeasureUnit } {
  const words = plainText(heading.replace(/([a-z])(Kg|Lb|Km|Mi)/, '$1 $2'))
    .split(/[\s_\-()[\]]+/)
    .filter((word) => word !== '' && word !== 'in');
  const unit = unitNamed(words.at(-1) ?? '');
  return { name: keywordOf((unit ? words.slice(0, -1) : words).join('')), unit };
}

/** The layout of whichever app knows the most of these headings. */
export function layoutByNames(cells: readonly string[]): Layout {
  const headings = cells.map(readHeading);
  return SOURCES.map((source) => ({
    source,
    columns: headings.flatMap(({ name, unit }, index) => {
      const field = name === '' ? unit?.measure : FIELDS_BY_NAME[source].get(name);
      return field ? { field, index, unit } : [];
    }),
  })).reduce((best, layout) => (layout.columns.length > best.columns.length ? layout : best));
}

export function missingFields({ columns }: Layout): Field[] {
  return REQUIRED_FIELDS.filter((field) => columns.every((column) => column.field !== field));
}
