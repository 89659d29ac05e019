import omit from 'lodash/omit';
import takeWhile from 'lodash/takeWhile';

import { formatClock } from './format';
import type { DraftSet, SessionSet, SetField, Unit } from './model';
import { isWithinLimit } from './setLimits';
import { fromMeters, shownWeight, toKg, toMeters } from './units';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER = /^\d+$/;
/** "1,050" is a thousand and fifty as a weight, but distances do have three decimals. */
const THOUSANDS_SEPARATORS = {
  weightKg: /^([1-9]),(?=\d{3}(\.|$))/,
  distanceMeters: /^([1-9]),(?=\d{3}\.)/,
};
const CLOCK = /^\d+(:[0-5]\d){1,2}$/;
const CLOCK_PREFIX = /^\d+(:[0-5]\d)?:[0-5]?$/;

const isRequired = (field: SetField): boolean => field === 'reps' || field === 'seconds';

/** Takes a point or a comma. NaN for any other text. */
export const parseDecimal = (text: string): number =>
  DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;

function readNumber(field: SetField, text: string, unit: Unit): number {
  if (field === 'seconds' && CLOCK.test(text)) {
    return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  }
  // "3.00" as a time could mean three minutes or three seconds.
  if (field === 'reps' || field === 'seconds') return INTEGER.test(text) ? Number(text) : NaN;
  const typed = parseDecimal(text.replace(THOUSANDS_SEPARATORS[field], '$1'));
  return field === 'weightKg' ? toKg(typed, unit) : toMeters(typed, unit);
}

/** The stored value that typed text stands for: null for an empty field, undefined for a bad one. */
export function parseField(field: SetField, text: string, unit: Unit): number | null | undefined {
  if (text.trim() === '') return null;
  const value = readNumber(field, text.trim(), unit);
  return isWithinLimit(field, value) ? value : undefined;
}

/** What a set's field shows. */
export function fieldText(set: DraftSet, field: SetField, unit: Unit): string {
  const value = set[field];
  const rejected = set.rejected[field];
  if (rejected !== undefined || value === null) return rejected ?? '';
  if (field === 'weightKg') return String(shownWeight(value, unit));
  if (field === 'distanceMeters') return String(fromMeters(value, unit));
  return field === 'seconds' ? formatClock(value) : String(value);
}

/**
 * True for an intermediate state of valid input: "1:" before "1:30", "," before ",5", or a ticked
 * set's required field cleared before retyping. Storing it would show an error or remove the tick.
 */
export function isPartialInput(set: DraftSet, field: SetField, text: string): boolean {
  if (text === '') return set.done && isRequired(field);
  if (field === 'seconds') return CLOCK_PREFIX.test(text);
  return field !== 'reps' && (text === '.' || text === ',');
}

/** The set after typing in one field. Text that would block a tick takes the tick away. */
export function typeIntoSet<Set extends DraftSet>(
  set: Set,
  field: SetField,
  text: string,
  unit: Unit,
): Set {
  const value = parseField(field, text, unit);
  if (value === undefined) {
    return { ...set, done: false, rejected: { ...set.rejected, [field]: text } };
  }
  const nowMissing = value === null && isRequired(field);
  return {
    ...set,
    [field]: value,
    done: set.done && !nowMissing,
    rejected: omit(set.rejected, field),
  };
}

/**
 * The later sets that take on what is typed into an unticked one, so that it is typed once: those
 * still empty, and those at the same weight. A ticked set never follows.
 */
export function followersOf(sets: readonly SessionSet[], setId: number, field: SetField): number[] {
  const index = sets.findIndex((set) => set.id === setId);
  const leader = sets[index];
  if (!leader || leader.done) return [];
  const open = sets.slice(index + 1).filter((set) => !set.done && set.warmUp === leader.warmUp);
  const follows = (set: SessionSet): boolean =>
    set.rejected[field] === undefined &&
    (set[field] === null || (field === 'weightKg' && set.weightKg === leader.weightKg));
  return takeWhile(open, follows).map((set) => set.id);
}
