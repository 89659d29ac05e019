import maxBy from 'lodash/maxBy';
import without from 'lodash/without';

import type { Row } from '../table/csv';
import { readHeading, type Layout } from '../table/layout';
import type { Field } from './reader';
import { strongReader } from './strong';

const order = (fields: string): Field[] => fields.split(/\s+/) as Field[];

const USUAL = order(`date workoutName duration exercise setOrder weight reps distance seconds
  exerciseNote workoutNote effort`);
const OPTIONAL: Field[][] = [
  ['duration'],
  ['workoutNote'],
  ['exerciseNote', 'workoutNote'],
  ['effort'],
];

/** Longest first, so that of two orders that fit, the one that reads more wins. */
const ORDERS = [
  order(`date workoutName exercise setOrder weight weightUnit reps effort distance distanceUnit
    seconds exerciseNote workoutNote duration`),
  order(`workoutNumber date workoutName duration exercise setOrder weight reps effort distance
    seconds exerciseNote workoutNote`),
  ...OPTIONAL.reduce(
    (orders, absent) => orders.flatMap((fields) => [fields, without(fields, ...absent)]),
    [USUAL],
  ),
].sort((one, other) => other.length - one.length);

const NUMBER = /^([\d.,]+(e[+-]?\d+)?)?$/i;
const WORD = /^\D*$/;
const SHAPES: Partial<Record<Field, RegExp>> = {
  workoutNumber: /^\d+$/,
  // Strong's dates always have a time.
  date: /\d\D+\d+\D+\d+\D+\d|^\d{5}[.,]/,
  duration: /^(\d+\D{0,9}){0,3}$/,
  exercise: /[^\d\s.,]{2}/,
  setOrder: /^(\d+([.,]0+)?|\D{1,30})$/,
  weight: NUMBER,
  weightUnit: WORD,
  reps: NUMBER,
  distance: NUMBER,
  distanceUnit: WORD,
  seconds: NUMBER,
  effort: NUMBER,
};
const LONGEST_SHAPE = 40;

function fits(fields: readonly Field[], cells: readonly string[]): boolean {
  return fields.every(
    (field, index) => SHAPES[field]?.test(cells[index]?.slice(0, LONGEST_SHAPE) ?? '') ?? true,
  );
}

/**
 * Strong translates its headings but keeps their order, so a file in any language is known by
 * the shape of its first rows. Headings that were recognised by name must agree with that order.
 */
export function findLayoutByOrder(
  headings: readonly string[],
  named: Layout,
  rows: readonly Row[],
): Layout | null {
  const fitting = (fields: Field[]): number =>
    rows.filter(({ cells }) => fits(fields, cells)).length;
  const possible = ORDERS.filter(
    (fields) =>
      fields.every((_, index) => /^\D+$/.test(headings[index] ?? '')) &&
      named.columns.every(({ field, index }) => fields[index] === field),
  );
  const best = maxBy(possible, fitting);
  if (!best || fitting(best) <= rows.length / 2) return null;
  return {
    reader: strongReader,
    columns: best.map((field, index) => ({
      field,
      index,
      unit: readHeading(headings[index] ?? '').unit,
    })),
  };
}
