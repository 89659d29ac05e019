import times from 'lodash/times';
import moment from 'moment';

import { addDays, type LocalDate } from '../calendar';
import type { Schedule } from '../plan/model';
import { canBeMissed, isPlanned } from './streak';

/** `planned` is a training day that is not over yet; `blank` comes before the trainee's first day. */
export type DayMark = 'trained' | 'rest' | 'missed' | 'planned' | 'blank';

export interface CalendarFacts {
  today: LocalDate;
  schedules: readonly Schedule[];
  trainedDays: readonly LocalDate[];
  /** The first day with both a plan and a subscription, if there has been one. */
  firstDay: LocalDate | null;
}

export interface MarkedDay {
  day: LocalDate;
  mark: DayMark;
}

function markDay(day: LocalDate, facts: CalendarFacts): DayMark {
  const { today, schedules, trainedDays, firstDay } = facts;
  if (trainedDays.includes(day)) return 'trained';
  if (day >= today) return isPlanned(schedules, day) ? 'planned' : 'rest';
  if (firstDay === null || day < firstDay) return 'blank';
  return canBeMissed(schedules, day) ? 'missed' : 'rest';
}

/** Every day of the month that holds `inMonth`. */
export function markMonth(inMonth: LocalDate, facts: CalendarFacts): MarkedDay[] {
  const date = moment.utc(inMonth);
  return times(date.daysInMonth(), (index) => {
    const day = addDays(inMonth, index + 1 - date.date());
    return { day, mark: markDay(day, facts) };
  });
}
