/** @jest-environment ./dev/node/timeZoneEnvironment.js */
import moment from 'moment';

import {
  HOUR,
  addDays,
  daysBetween,
  localDateOf,
  mondayOf,
  startOfDay,
  weekdayOf,
} from '../calendar';
import { periodDeadline } from '../game';

const offsetAt = (instant) => moment(instant).format('Z');

describe.each([
  ['America/New_York', '2026-03-08', 23, '-05:00', '-04:00'],
  ['America/New_York', '2026-11-01', 25, '-04:00', '-05:00'],
  ['Australia/Lord_Howe', '2026-04-05', 24.5, '+11:00', '+10:30'],
  ['Australia/Lord_Howe', '2026-10-04', 23.5, '+10:30', '+11:00'],
  ['Asia/Kathmandu', '2026-03-08', 24, '+05:45', '+05:45'],
  ['America/Santiago', '2026-04-04', 25, '-03:00', '-04:00'],
  ['America/Santiago', '2026-09-06', 23, '-04:00', '-03:00'],
])('in %s, %s', (zone, date, hours, offsetBefore, offsetAfter) => {
  beforeEach(() => {
    setTimeZone(zone);
    expect(offsetAt(startOfDay(date) - 1)).toBe(offsetBefore);
    expect(offsetAt(startOfDay(addDays(date, 1)))).toBe(offsetAfter);
  });

  test(`lasts ${hours} hours, and every instant of them has its date`, () => {
    const [first, last] = [startOfDay(date), periodDeadline('daily', date)];
    expect((last + 1 - first) / HOUR).toBe(hours);
    for (let instant = first; instant <= last; instant += HOUR / 4) {
      expect(localDateOf(instant)).toBe(date);
    }
    expect([first - 1, last, last + 1].map(localDateOf)).toEqual([
      addDays(date, -1),
      date,
      addDays(date, 1),
    ]);
  });

  test('lies in a week of seven dates that ends on Sunday at 23:59:59', () => {
    const deadline = periodDeadline('weekly', date);
    expect(moment(deadline).format('dddd HH:mm:ss')).toBe('Sunday 23:59:59');
    expect(daysBetween(mondayOf(date), localDateOf(deadline + 1))).toBe(7);
  });
});

test('weeks begin on Monday, also across a new year', () => {
  expect(['2026-12-28', '2027-01-03'].map(weekdayOf)).toEqual([0, 6]);
  expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual(['2026-12-28', '2027-01-04']);
});
