import type { LocalDate, Weekday } from '@tokkun/rules';
import moment from 'moment';

const numberFormat = new Intl.NumberFormat('en');

/** "1,780" */
export const formatNumber = (value: number): string => numberFormat.format(value);

/** "1 set", "12 sets" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "Mon 2 Mar 2026", or any moment pattern. */
export function formatDate(date: LocalDate, pattern = 'ddd D MMM YYYY'): string {
  return moment.utc(date).format(pattern);
}

/** "2 Mar 2026" */
export const formatShortDate = (date: LocalDate): string => formatDate(date, 'D MMM YYYY');

export const weekdayName = (weekday: Weekday): string => moment.weekdays((weekday + 1) % 7);
export const shortWeekdayName = (weekday: Weekday): string =>
  moment.weekdaysShort((weekday + 1) % 7);
