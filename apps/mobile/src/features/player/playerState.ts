import { findCurrentSetId, findStep, findUpcomingSetId, logsTime } from '@tokkun/rules';
import type { ExerciseLookup, GuidedStep, Rest } from '@tokkun/rules';
import isEmpty from 'lodash/isEmpty';

import type { LoggerExercise, LoggerSession } from '../../queries/workout/readLogger';

export type Step = GuidedStep<LoggerExercise>;

/** `leadIn` comes before a timed set. It alone is not stored, so no set starts unseen. */
export type Phase = { name: 'reps' | 'leadIn' } | { name: 'rest' | 'countdown'; timer: Rest };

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

function getPhase(timer: Rest | null, { entry }: Step): Phase {
  if (timer) return { name: timer.timedSetId === null ? 'rest' : 'countdown', timer };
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
    phase: getPhase(session.rest, step),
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
