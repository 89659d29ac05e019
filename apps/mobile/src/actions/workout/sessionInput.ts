import {
  DEFAULT_REST_SECONDS,
  MINUTE,
  findPastSetFault,
  sessionStartAt,
  tickedOnly,
} from '@tokkun/rules';
import type { Instant, LocalDate, SessionExercise, SessionStart } from '@tokkun/rules';
import moment from 'moment';

import type { Account } from '../../account/account';
import type { NewExercise } from '../../db/sessionExerciseRepo';
import { UserError } from '../errors';
import { checkedName, checkedNote } from './activeSession';
import { checkEffort } from './setEdits';

const MAX_DURATION_MINUTES = 24 * 60;

export interface EditedExercise extends Omit<NewExercise, 'stat' | 'logging'> {
  /** Of the exercise as it was read. A newly added one has none. */
  id?: number;
}

export interface SessionContent {
  name: string;
  note: string;
  /** Unticked sets are dropped, and with them any exercise that has no other. */
  exercises: readonly EditedExercise[];
}

/** A start in the device's time zone. */
export interface SessionTiming {
  day: LocalDate;
  /** HH:mm. Empty for an imported workout that has only a date. */
  time: string;
}

const parseStart = ({ day, time }: SessionTiming): Instant =>
  moment(`${day} ${time || '00:00'}`, 'YYYY-MM-DD HH:mm', true).valueOf();

export function findTimingError(timing: SessionTiming, now: Instant): string | null {
  const startedAt = parseStart(timing);
  if (Number.isNaN(startedAt)) return 'Choose a date and a start time.';
  return startedAt > now ? 'A workout cannot start in the future.' : null;
}

export function validateStart(timing: SessionTiming, now: Instant): SessionStart {
  const error = findTimingError(timing, now);
  if (error) throw new UserError(error);
  return sessionStartAt(parseStart(timing));
}

export function findDurationError(minutes: number): string | null {
  const isValid = Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_DURATION_MINUTES;
  return isValid ? null : `Enter 1 to ${MAX_DURATION_MINUTES} whole minutes.`;
}

/** Returns the duration in milliseconds. */
export function validateDuration(minutes: number): number {
  const error = findDurationError(minutes);
  if (error) throw new UserError(error);
  return minutes * MINUTE;
}

/** An exercise that is in `storedExercises` keeps its frozen stat and logging kind. */
function validateExercise(
  account: Account,
  edited: EditedExercise,
  storedExercises: readonly SessionExercise[],
): NewExercise {
  const { exerciseId, superset, sets, note } = edited;
  const { name, category, stat, logging } = account.catalog.getState().exercise(exerciseId);
  const sameExercise = storedExercises.filter((other) => other.exerciseId === exerciseId);
  const original = sameExercise.find(({ id }) => id === edited.id) ?? sameExercise[0];
  const restSeconds = DEFAULT_REST_SECONDS[category];
  const frozen = original ?? { restSeconds, ...edited, stat, logging };
  for (const set of sets) {
    const fault = findPastSetFault(set, frozen.logging, account.settings.getState().unit);
    if (fault) throw new UserError(`${name}: ${fault.message}.`);
    checkEffort(set.effort);
  }
  return { ...frozen, exerciseId, superset, sets, note: checkedNote(note) };
}

export function validateContent(
  account: Account,
  content: SessionContent,
  storedExercises: readonly SessionExercise[] = [],
): Pick<SessionContent, 'name' | 'note'> & { exercises: NewExercise[] } {
  const exercises = tickedOnly(content.exercises).map((edited) =>
    validateExercise(account, edited, storedExercises),
  );
  if (exercises.length === 0) throw new UserError('A workout needs at least one set.');
  return { name: checkedName(content.name), note: checkedNote(content.note), exercises };
}
