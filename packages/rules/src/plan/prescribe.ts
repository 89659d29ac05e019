import type { Exercise } from '@tokkun/contract';

import { logsTime } from '../workout/setLimits';
import {
  CORE_REST_SECONDS,
  EXPERIENCE_DOSES,
  GOAL_DOSES,
  HARD_BODYWEIGHT_REPS,
  INTERVALS,
  STANDARD_REPS,
  STRETCH_SECONDS,
  type LiftKind,
  type RepRange,
} from './doses';
import type { PlanItem, PlanPart, Profile } from './model';
import { isInGroup, resistanceOf } from './traits';
import { VOLUME } from './volume';

type Dose = Omit<PlanItem, 'exerciseId' | 'part'>;

/** A one-sided exercise gets a set for each side. */
function timed({ perSide }: Exercise, rounds: number, seconds: number, restSeconds = 0): Dose {
  const sets = perSide ? rounds * 2 : rounds;
  return { sets, targetReps: null, maxReps: null, targetSeconds: seconds, restSeconds };
}

function liftKindOf(exercise: Exercise, part: PlanPart): LiftKind {
  if (!isInGroup('multiJoint', exercise)) return 'small';
  const takesHeavyLoads = resistanceOf(exercise) === 'weights' && !exercise.perSide;
  return part === 'main' && (takesHeavyLoads || isHardBodyweight(exercise)) ? 'heavy' : 'support';
}

function isHardBodyweight(exercise: Exercise): boolean {
  const { logging, difficulty } = exercise;
  if (logging !== 'bodyweight-reps' || isInGroup('core', exercise)) return false;
  return resistanceOf(exercise) === 'bars' ? difficulty !== 'beginner' : difficulty === 'advanced';
}

function repRangeOf(exercise: Exercise, kind: LiftKind, { goal, experience }: Profile): RepRange {
  if (experience === 'beginner') return STANDARD_REPS;
  if (isHardBodyweight(exercise)) return HARD_BODYWEIGHT_REPS;
  const { reps } = GOAL_DOSES[goal][kind];
  return resistanceOf(exercise) !== 'weights' && reps[0] < STANDARD_REPS[0] ? STANDARD_REPS : reps;
}

function liftDose(exercise: Exercise, part: PlanPart, profile: Profile): Dose {
  const { mainSets, holdSeconds, longestRestSeconds } = EXPERIENCE_DOSES[profile.experience];
  const kind = liftKindOf(exercise, part);
  const sets = part === 'main' ? mainSets : VOLUME.firstSets;
  const restSeconds =
    part === 'core'
      ? CORE_REST_SECONDS
      : Math.min(GOAL_DOSES[profile.goal][kind].restSeconds, longestRestSeconds);
  if (logsTime(exercise.logging)) {
    return timed(exercise, exercise.perSide ? VOLUME.firstSets : sets, holdSeconds, restSeconds);
  }
  const [targetReps, maxReps] = repRangeOf(exercise, kind, profile);
  return { sets, targetReps, maxReps, targetSeconds: null, restSeconds };
}

function cardioDose(exercise: Exercise, totalSeconds: number): Dose {
  const sides = exercise.perSide ? 2 : 1;
  if (exercise.pattern !== 'interval-cardio') return timed(exercise, 1, totalSeconds / sides);
  const { seconds, restSeconds, mostRounds } = INTERVALS;
  const rounds = Math.min(mostRounds, totalSeconds / (seconds + restSeconds));
  return timed(exercise, Math.ceil(rounds / sides), seconds, restSeconds);
}

/** Sets, reps and rest for an exercise in that part of a day. Cardio fills `cardioSeconds`. */
export function prescribe(
  exercise: Exercise,
  part: PlanPart,
  profile: Profile,
  cardioSeconds: number,
): PlanItem {
  const place = { exerciseId: exercise.id, part };
  if (exercise.category === 'strength' || !logsTime(exercise.logging)) {
    return { ...place, ...liftDose(exercise, part, profile) };
  }
  if (exercise.category === 'cardio') return { ...place, ...cardioDose(exercise, cardioSeconds) };
  return { ...place, ...timed(exercise, 1, STRETCH_SECONDS) };
}
