import type { Exercise } from '@tokkun/contract';
import clamp from 'lodash/clamp';

import { logsTime } from '../workout/setLimits';
import {
  BARBELL_HINGE_REPS,
  EXPERIENCE_DOSES,
  GOAL_DOSES,
  HARD_BODYWEIGHT_REPS,
  MAX_REST_SECONDS,
  MIN_REST_SECONDS,
  PER_SIDE_CIRCUIT_REPS,
  ROUNDS,
  STANDARD_REPS,
  STRETCH_SECONDS,
  getMaxCardioMinutes,
  getWarmUpMinutes,
  usesCircuits,
  type DayKind,
  type LiftKind,
  type RepRange,
} from './doses';
import { ITEM_DEFAULTS, type PlanItem, type PlanPart, type Profile } from './model';
import { isBigBarbellLift, isContinuous, isInGroup, resistanceOf } from './traits';
import { VOLUME } from './volume';

type Dose = Omit<PlanItem, 'exerciseId' | 'part' | keyof typeof ITEM_DEFAULTS>;

/** A one-sided exercise gets a set for each side. */
function timed({ perSide }: Exercise, rounds: number, seconds: number, restSeconds = 0): Dose {
  const sets = perSide ? rounds * 2 : rounds;
  return { sets, targetReps: null, maxReps: null, targetSeconds: seconds, restSeconds };
}

function liftKindOf(exercise: Exercise, part: PlanPart): LiftKind {
  if (!isInGroup('multiJoint', exercise)) return 'small';
  const isHeavy = resistanceOf(exercise) === 'weights' || isHardBodyweight(exercise);
  return part === 'main' && isHeavy && !exercise.perSide ? 'heavy' : 'support';
}

function isHardBodyweight(exercise: Exercise): boolean {
  const { logging, difficulty } = exercise;
  if (logging !== 'bodyweight-reps' || isInGroup('core', exercise)) return false;
  return resistanceOf(exercise) === 'bars' ? difficulty !== 'beginner' : difficulty === 'advanced';
}

/** Only the big barbell lifts are worth doing for fewer than six reps. */
function heaviestRangeOf(exercise: Exercise): RepRange {
  if (resistanceOf(exercise) !== 'weights') return STANDARD_REPS;
  return GOAL_DOSES.strength[isBigBarbellLift(exercise) ? 'heavy' : 'support'].reps;
}

/** The highest rep range at which form holds. Null when any goal's range suits the exercise. */
function getLightestRange(exercise: Exercise): RepRange | null {
  if (exercise.pattern === 'hinge' && isBigBarbellLift(exercise)) return BARBELL_HINGE_REPS;
  const isAdvancedCore = isInGroup('core', exercise) && exercise.difficulty === 'advanced';
  const isPerSideMultiJoint = isInGroup('multiJoint', exercise) && exercise.perSide;
  return isAdvancedCore || isPerSideMultiJoint ? STANDARD_REPS : null;
}

function getRepRange(exercise: Exercise, kind: LiftKind, profile: Profile): RepRange {
  const { goal, experience, maxMinutes } = profile;
  if (experience === 'beginner') return STANDARD_REPS;
  if (isHardBodyweight(exercise)) return HARD_BODYWEIGHT_REPS;
  // A circuit's rest is too short for heavy sets, and its rounds are too short for long ones.
  const circuitReps = exercise.perSide ? PER_SIDE_CIRCUIT_REPS : STANDARD_REPS;
  const reps = usesCircuits(maxMinutes) ? circuitReps : GOAL_DOSES[goal][kind].reps;
  const lightest = getLightestRange(exercise);
  if (lightest && reps[1] > lightest[1]) return lightest;
  const heaviest = heaviestRangeOf(exercise);
  return reps[0] < heaviest[0] ? heaviest : reps;
}

function getMinRestSeconds(exercise: Exercise, part: PlanPart): number {
  if (isHardBodyweight(exercise) || (part === 'main' && isBigBarbellLift(exercise))) {
    return MIN_REST_SECONDS.demandingLift;
  }
  const isLoaded = resistanceOf(exercise) === 'weights';
  return isLoaded && isInGroup('multiJoint', exercise) ? MIN_REST_SECONDS.loadedMultiJoint : 0;
}

function getMaxRestSeconds(exercise: Exercise): number {
  if (exercise.perSide)
    return MAX_REST_SECONDS[
      isInGroup('multiJoint', exercise) ? 'perSideMultiJoint' : 'perSideOther'
    ];
  if (isInGroup('core', exercise)) return MAX_REST_SECONDS.core;
  return isBigBarbellLift(exercise) ? Infinity : MAX_REST_SECONDS.ordinaryLift;
}

function getRestSeconds(exercise: Exercise, part: PlanPart, { goal }: Profile): number {
  const { restSeconds } = GOAL_DOSES[goal][liftKindOf(exercise, part)];
  return Math.min(
    Math.max(restSeconds, getMinRestSeconds(exercise, part)),
    getMaxRestSeconds(exercise),
  );
}

function liftDose(exercise: Exercise, part: PlanPart, profile: Profile): Dose {
  const { mainSets, holdSeconds } = EXPERIENCE_DOSES[profile.experience];
  const kind = liftKindOf(exercise, part);
  const sets = part === 'main' && !usesCircuits(profile.maxMinutes) ? mainSets : VOLUME.firstSets;
  const restSeconds = getRestSeconds(exercise, part, profile);
  if (logsTime(exercise.logging)) {
    return timed(exercise, exercise.perSide ? VOLUME.firstSets : sets, holdSeconds, restSeconds);
  }
  const [targetReps, maxReps] = getRepRange(exercise, kind, profile);
  return { sets, targetReps, maxReps, targetSeconds: null, restSeconds };
}

export function getCardioDose(exercise: Exercise, minutes: number): Dose {
  if (exercise.pattern === 'steady-cardio' && isContinuous(exercise)) {
    return timed(exercise, 1, minutes * 60);
  }
  const { seconds, restSeconds, most } =
    ROUNDS[exercise.pattern === 'interval-cardio' ? 'hard' : 'easy'];
  const rounds = clamp(Math.round((minutes * 60) / (seconds + restSeconds)), 1, most);
  const roundsPerSide = exercise.perSide ? Math.ceil(rounds / 2) : rounds;
  return timed(
    exercise,
    roundsPerSide,
    Math.min(seconds, minutes * 60),
    rounds > 1 ? restSeconds : 0,
  );
}

/** Sets, reps and rest for an exercise in that part of that kind of day. */
export function prescribe(
  exercise: Exercise,
  part: PlanPart,
  dayKind: DayKind,
  profile: Profile,
): PlanItem {
  const base = { exerciseId: exercise.id, part, ...ITEM_DEFAULTS };
  if (exercise.category === 'strength' || !logsTime(exercise.logging)) {
    return { ...base, ...liftDose(exercise, part, profile) };
  }
  if (exercise.category === 'stretch') return { ...base, ...timed(exercise, 1, STRETCH_SECONDS) };
  const minutes =
    part === 'warm-up'
      ? getWarmUpMinutes(profile.maxMinutes)
      : Math.min(
          GOAL_DOSES[profile.goal].cardioMinutes[dayKind],
          getMaxCardioMinutes(profile.maxMinutes, dayKind),
        );
  return { ...base, ...getCardioDose(exercise, minutes) };
}
