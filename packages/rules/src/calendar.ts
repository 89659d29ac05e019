import memoize from 'lodash/memoize';
import times from 'lodash/times';
import moment from 'moment';

/** A calendar date as YYYY-MM-DD. It belongs to no time zone, and sorts as text. */
export type LocalDate = string;
/** Milliseconds since 1970. */
export type Instant = number;
/** 0 is Monday and 6 is Sunday, in every locale. */
export type Weekday = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

// Dates are counted in UTC, where every day has 24 hours.
const UTC_DAY = 24 * HOUR;

/** The date on the device's wall calendar at that instant. */
export function localDateOf(instant: Instant): LocalDate {
  return moment(instant).format('YYYY-MM-DD');
}

/** The first instant of that date in the device's time zone, also where midnight is skipped. */
export function startOfDay(date: LocalDate): Instant {
  return Date.parse(`${date}T00:00:00`);
}

// One read of the calendar parses and formats the same few weeks hundreds of times.
const parseDate = memoize((date: LocalDate) => {
  const midnight = new Date(date);
  return { epochDay: midnight.getTime() / UTC_DAY, weekday: (midnight.getUTCDay() + 6) % 7 };
});
const formatEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * UTC_DAY).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, days: number): LocalDate {
  return formatEpochDay(parseDate(date).epochDay + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return parseDate(to).epochDay - parseDate(from).epochDay;
}

export function weekdayOf(date: LocalDate): Weekday {
  return parseDate(date).weekday;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, -weekdayOf(date));
}

export const sundayOf = (date: LocalDate): LocalDate =>
  addDays(mondayOf(date), WEEKDAYS.length - 1);

/** Both ends are included. */
export type DateRange = readonly [first: LocalDate, last: LocalDate];

/** Every date from `first` to `last`, or none if `last` is earlier. */
export function listDates(first: LocalDate, last: LocalDate): LocalDate[] {
  return times(daysBetween(first, last) + 1, (offset) => addDays(first, offset));
}

/** The device's offset from UTC at that instant, in minutes, and never -0. */
export const getUtcOffset = (instant: Instant): number => moment(instant).utcOffset() || 0;
