import type { Exercise } from '@tokkun/contract';
import kebabCase from 'lodash/kebabCase';

import type { Instant } from '../calendar';
import { buildDay } from './buildDay';
import { findEarnedVersion } from './earnedVersions';
import type { ExerciseLookup, Plan, PlanDay, Profile } from './model';
import { classifyRoutine } from './planDay';
import { dayAfter, hardMusclesOfDay } from './recovery';
import { listFallbackSplits, buildSplit, type Split } from './splits';
import { fitWeek } from './time/fitWeek';
import { isLift } from './volume';

const MIN_LIFTS_PER_DAY = 4;

/** Leaves nothing to chance, so every slot gets the catalog's first choice. */
export const FIRST_CHOICE_SEED = 0;

export interface PlanRequest {
  profile: Profile;
  /** Within a movement pattern, earlier exercises are preferred. */
  exercises: readonly Exercise[];
  now: Instant;
  /** A whole number. The same request always gives the same plan. */
  seed: number;
  earnedExerciseIds?: string[];
}

/** The Park-Miller generator, whose products stay exact in a double. A seed of 0 gives only 0. */
function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function lookupIn(exercises: readonly Exercise[]): ExerciseLookup {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return (id) => {
    const exercise = byId.get(id);
    if (!exercise) throw new Error(`Unknown exercise ${id}`);
    return exercise;
  };
}

function buildWeek(split: Split, request: PlanRequest, exerciseOf: ExerciseLookup): PlanDay[] {
  const { profile, exercises, seed, earnedExerciseIds = [] } = request;
  const context = {
    profile,
    exercises,
    random: seededRandom(seed),
    findEarnedVersion: (exercise: Exercise) =>
      findEarnedVersion(exercise, earnedExerciseIds, profile, exerciseOf),
  };
  const days: PlanDay[] = [];
  for (const { weekday, template } of split) {
    const usedThisWeek = days.flatMap((day) => day.items.map((item) => item.exerciseId));
    const resting = days
      .filter((day) => dayAfter(day.weekday) === weekday)
      .flatMap((day) => hardMusclesOfDay(day, exerciseOf));
    const items = buildDay(template, { ...context, usedThisWeek, resting });
    const hasCore = items.some(({ part }) => part === 'core');
    const name = hasCore ? template.name : (template.nameWithoutCore ?? template.name);
    // The id follows the name, so that a regenerated routine keeps its weekday and its sessions.
    days.push({ id: kebabCase(name), name, origin: 'generated', items, weekday });
  }
  return days;
}

function hasEnoughLifts(days: readonly PlanDay[], split: Split): boolean {
  return days.every(
    (day, index) =>
      split[index]?.template.kind === 'light' ||
      (classifyRoutine(day) === 'lifting' && day.items.filter(isLift).length >= MIN_LIFTS_PER_DAY),
  );
}

/** The week of the first split that the trainee's limits leave enough lifts for, or of the last. */
function buildBestWeek(request: PlanRequest, exerciseOf: ExerciseLookup): PlanDay[] {
  let days: PlanDay[] = [];
  for (const split of [buildSplit(request.profile), ...listFallbackSplits(request.profile)]) {
    days = buildWeek(split, request, exerciseOf);
    if (hasEnoughLifts(days, split)) break;
  }
  return days;
}

/** A week at its starting volume. */
export function generatePlan(request: PlanRequest): Plan {
  const { profile, exercises, now, seed, earnedExerciseIds = [] } = request;
  const exerciseOf = lookupIn(exercises);
  const fullDays = buildBestWeek(request, exerciseOf);
  const days =
    profile.maxMinutes === null ? fullDays : fitWeek(fullDays, profile.maxMinutes, exerciseOf);
  return {
    id: `${now.toString(36)}-${seed.toString(36)}`,
    createdAt: now,
    routines: days.map(({ weekday, ...routine }) => routine),
    schedule: { days: days.map(({ weekday, id }) => ({ weekday, routineId: id })), rotation: [] },
    earnedExerciseIds,
  };
}
