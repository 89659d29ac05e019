import {
  findCurrentSetId,
  findStep,
  findUpcomingSetId,
  isWarmUpOrStretch,
  logsTime,
} from '@tokkun/rules';
import type { ExerciseLookup, GuidedStep, Rest } from '@tokkun/rules';
import isEmpty from 'lodash/isEmpty';

import type { LoggerExercise, LoggerSession } from '../../queries/workout/readLogger';

export type Step = GuidedStep<LoggerExercise>;

/** `leadIn` comes before a timed set. It alone is not stored, so no set starts unseen. */
export type Phase =
  { name: 'reps' | 'distance' | 'leadIn' } | { name: 'rest' | 'countdown'; timer: Rest };

export interface PlayerState {
  phase: Phase;
  /** During a rest, the set that follows it. */
  step: Step;
  nextStep: Step | null;
  /** True until the user's first set of this exercise, in any session, is ticked. */
  isFirstTime: boolean;
  /** True until a set of this entry is ticked. */
  isFirstSet: boolean;
}

function getPhase({ rest: timer, kind }: LoggerSession, { entry }: Step): Phase {
  if (timer) return { name: timer.timedSetId === null ? 'rest' : 'countdown', timer };
  const isTimed = kind === 'mission' || Boolean(entry.target?.targetSeconds);
  if (entry.logging === 'time-distance' && !isTimed) return { name: 'distance' };
  return { name: logsTime(entry.logging) ? 'leadIn' : 'reps' };
}

const hasTickedSet = ({ sets }: LoggerExercise): boolean => sets.some((set) => set.done);

/** Derives the player's whole state from the stored session. Null when no set is left. */
export function getPlayerState(
  session: LoggerSession,
  getExercise: ExerciseLookup,
): PlayerState | null {
  const step = findStep(session, findCurrentSetId(session, getExercise), getExercise);
  if (!step) return null;
  const { entry, set } = step;
  const hasHistory = entry.previous.length > 0 || !isEmpty(entry.records);
  const sameEntries = session.exercises.filter(({ exerciseId }) => exerciseId === entry.exerciseId);
  return {
    phase: getPhase(session, step),
    step,
    nextStep: findStep(session, findUpcomingSetId(session, set.id, getExercise), getExercise),
    isFirstTime: !hasHistory && !sameEntries.some(hasTickedSet),
    isFirstSet: !hasTickedSet(entry),
  };
}

/** True if nothing has been ticked since the latest skip. */
export function canUndoSkip({ skips, ticks }: LoggerSession): boolean {
  return skips.some(({ skippedAt }) => ticks.every(({ tickedAt }) => tickedAt < skippedAt));
}

/** The workout's last set, if it is a ticked run or ride by time, which can also take a distance. */
export function findClosingTimedRun({
  kind,
  exercises,
}: LoggerSession): Pick<Step, 'entry' | 'set'> | null {
  const entry = exercises.at(-1);
  const set = entry?.sets.at(-1);
  if (kind === 'mission' || entry?.logging !== 'time-distance' || !set?.done) return null;
  return entry.target?.targetSeconds && !isWarmUpOrStretch(entry.target) ? { entry, set } : null;
}
