import type { LocalDate } from '../calendar';
import type { Schedule } from '../plan/model';

/** In force from `since` until the next one. */
export interface DatedSchedule extends Schedule {
  since: LocalDate;
}

/** What is scheduled on one date. */
export interface Slot {
  isTraining: boolean;
  /** Null on a rest day, and on a day of the rotation. */
  routineId: string | null;
}

/** Replaces the schedule on one date. */
export interface DayOverride extends Slot {
  day: LocalDate;
}

export interface Pause {
  firstDay: LocalDate;
  /** Null until the user resumes. */
  lastDay: LocalDate | null;
  /** The user resumed on `lastDay`, so that day's workout is offered but cannot be missed. */
  isResumed: boolean;
}

/** A finished session that counts for the game. */
export interface CalendarSession {
  day: LocalDate;
  routineId: string | null;
  /** The date of the scheduled workout that it fulfils. */
  scheduledDay: LocalDate | null;
}

/** Every fact that decides what is due. `overrides` and `sessions` cover only the dates in use. */
export interface TrainingCalendar {
  today: LocalDate;
  /** The date of the first subscription. No earlier day is missed. */
  firstDay: LocalDate | null;
  /** Oldest first. The last one is the plan's. */
  schedules: readonly DatedSchedule[];
  overrides: readonly DayOverride[];
  /** Oldest first. */
  pauses: readonly Pause[];
  sessions: readonly CalendarSession[];
}

/**
 * What became of a date's workout. `done` includes one done early. `excused` was not done and cost
 * nothing: the user trained in another way, or the day could not be missed.
 */
export type DayStatus = 'rest' | 'paused' | 'due' | 'done' | 'excused' | 'missed' | 'made-up';
