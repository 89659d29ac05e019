import { SECOND, sessionStartAt, type SessionStart } from '@tokkun/rules';
import moment, { type Moment } from 'moment';

import { monthNamedIn } from './monthNames';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a date means in each order, or null where it is no date. Most mean the same in both. */
export type DateReadings = Record<DateOrder, SessionStart | null>;

type DayParts = [year: number, month: number, day: number];

const YEARS = { first: 1970, last: 2099 };
const SPREADSHEET_DAYS = /^(\d{5}(?:[.,]\d+)?)(?:\s+(\d{1,2}:.*))?$/;
const DAY_FRACTION = /^(0([.,]\d+)?|\d([.,]\d+)?e-\d+)$/i;
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const TIME = /(\d{1,2})[:h](\d{2})(?::(\d{2})(?:[.,]\d+)?)?/;
/** Follows a time. A zero offset is how Fitbod writes UTC. */
const ZONE = /(:\d\d(?:[.,]\d+)?[^\d+-]*?)(?:z\b|utc|gmt|(?=[+-]\d\d:?\d\d$))([+-]\d\d:?\d\d$)?/;
const DOTTED_TIME = /(\d{4}.*\s\d{1,2})\.(\d{2})(?:\.(\d{2}))?$/;
const MORNING = /[\d\s]a\.?\s?m\b|午前|上午|오전/;
const AFTERNOON = /[\d\s]p\.?\s?m\b|午後|下午|오후/;
const NUMBERED_MONTH = /(\d{1,2})\s?[月월]|\bth(?:g|ang)\s?(\d{1,2})/;

/** Takes plain text. The time is the one on the wall, unless it is marked as UTC. */
export function readDate(text: string, language: string): DateReadings {
  const zone = ZONE.exec(text);
  const isUtc = zone !== null && !/[1-9]/.test(zone[2] ?? '');
  const spelled = spellOut(text.replace(ZONE, '$1'));
  const time = TIME.exec(spelled);
  const [dayFirst, monthFirst] = readDay(spelled.replace(TIME, ' '), language).map((parts) => {
    const wall = wallClockOf(parts, time, spelled);
    return wall && startAt(wall, isUtc);
  });
  const usual = dayFirst ?? null;
  return { 'day-first': usual, 'month-first': monthFirst === undefined ? usual : monthFirst };
}

/** A spreadsheet may add midnight to `date`, or write `time` as a fraction of a day. */
export function joinDateAndTime(date: string, time: string): string {
  if (date === '' || time === '') return date;
  const clock = DAY_FRACTION.test(time) ? parseSerial(time).format('HH:mm:ss') : time;
  return `${date.replace(MIDNIGHT_SUFFIX, '')} ${clock}`;
}

function parseSerial(days: string): Moment {
  const seconds = Math.round(Number(days.replace(',', '.')) * 86_400);
  return moment.utc(SPREADSHEET_EPOCH + seconds * SECOND);
}

function spellOut(text: string): string {
  const [, days, time] = SPREADSHEET_DAYS.exec(text) ?? [];
  if (days) {
    const serial = parseSerial(days);
    return `${serial.format('YYYY-MM-DD')} ${time ?? serial.format('HH:mm:ss')}`;
  }
  return text
    .replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1-$2-$3')
    .replace(DOTTED_TIME, (_, start, minute, second = '00') => `${start}:${minute}:${second}`);
}

/** No reading, the only one, or the day-first and the month-first one. */
function readDay(text: string, language: string): DayParts[] {
  const numbered = NUMBERED_MONTH.exec(text);
  const month = numbered ? Number(numbered[1] ?? numbered[2]) : monthNamedIn(text, language);
  const numbers = (text.replace(NUMBERED_MONTH, ' ').match(/\d+/g) ?? []).map(Number);
  if (numbers.length !== (month ? 2 : 3)) return [];

  const [first = 0, second = 0, third = 0] = numbers;
  const yearFirst = first > 31;
  if (month) return [yearFirst ? [first, month, second] : [second, month, first]];
  if (yearFirst) return [[first, second, third]];
  const dayFirst: DayParts = [third, second, first];
  // No country puts the month first between dots.
  return /\d\.\s?\d/.test(text) ? [dayFirst] : [dayFirst, [third, first, second]];
}

function wallClockOf(
  [year, month, day]: DayParts,
  time: RegExpExecArray | null,
  text: string,
): Moment | null {
  const [, hour = 0, minute = 0, second = 0] = time ?? [];
  const afternoon = AFTERNOON.test(text);
  const wall = moment.utc([
    year < 100 ? moment.parseTwoDigitYear(String(year)) : year,
    month - 1,
    day,
    afternoon || MORNING.test(text) ? (Number(hour) % 12) + (afternoon ? 12 : 0) : Number(hour),
    Number(minute),
    Number(second),
  ]);
  return wall.isValid() && wall.year() >= YEARS.first && wall.year() <= YEARS.last ? wall : null;
}

function startAt(wall: Moment, inUtc: boolean): SessionStart {
  if (inUtc) return sessionStartAt(wall.valueOf());
  const [day = '', startTime = ''] = wall.toISOString().split(/[T.]/);
  return { day, startTime, startedAt: moment(wall.toArray()).valueOf() };
}
