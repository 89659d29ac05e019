import { addDays, listDates, type DateRange, type LocalDate } from '../calendar';
import {
  getDayStatus,
  isBeforeFirstDay,
  isTrained,
  type DayStatus,
  type TrainingCalendar,
} from '../trainingCalendar';

/** `planned` is a training day that is not over yet; `blank` comes before the trainee's first day. */
export type DayMark = 'trained' | 'rest' | 'paused' | 'missed' | 'made-up' | 'planned' | 'blank';

export interface MarkedDay {
  day: LocalDate;
  mark: DayMark;
}

const UNTRAINED_MARKS: Record<DayStatus, DayMark> = {
  rest: 'rest',
  done: 'rest',
  excused: 'rest',
  due: 'planned',
  paused: 'paused',
  missed: 'missed',
  'made-up': 'made-up',
};

function markDay(calendar: TrainingCalendar, day: LocalDate): DayMark {
  if (isTrained(calendar, day)) return 'trained';
  if (isBeforeFirstDay(calendar, day)) return 'blank';
  return UNTRAINED_MARKS[getDayStatus(calendar, day)];
}

const MAX_DAYS_PER_MONTH = 31;
const getMonthStart = (date: LocalDate): LocalDate => date.replace(/\d\d$/, '01');

export function getMonthRange(date: LocalDate): DateRange {
  const firstDay = getMonthStart(date);
  return [firstDay, addDays(getMonthStart(addDays(firstDay, MAX_DAYS_PER_MONTH)), -1)];
}

export function markDays(calendar: TrainingCalendar, range: DateRange): MarkedDay[] {
  return listDates(...range).map((day) => ({ day, mark: markDay(calendar, day) }));
}
