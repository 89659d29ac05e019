import type { Exercise } from '@tokkun/contract';
import kebabCase from 'lodash/kebabCase';

import type { Instant } from '../calendar';
import { buildDay } from './buildDay';
import type { ExerciseLookup, Plan, PlanDay, Profile } from './model';
import { dayAfter, hardMusclesOfDay } from './recovery';
import { splitFor } from './splits';

/** Leaves nothing to chance, so every slot gets the catalog's first choice. */
export const FIRST_CHOICE_SEED = 0;

export interface PlanRequest {
  profile: Profile;
  /** Within a movement pattern, earlier exercises are preferred. */
  exercises: readonly Exercise[];
  now: Instant;
  /** A whole number. The same request always gives the same plan. */
  seed: number;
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

/** A week at its starting volume. */
export function generatePlan({ profile, exercises, now, seed }: PlanRequest): Plan {
  const random = seededRandom(seed);
  const exerciseOf = lookupIn(exercises);
  const days: PlanDay[] = [];
  for (const { weekday, template } of splitFor(profile)) {
    const usedThisWeek = days.flatMap((day) => day.items.map((item) => item.exerciseId));
    const resting = days
      .filter((day) => dayAfter(day.weekday) === weekday)
      .flatMap((day) => hardMusclesOfDay(day, exerciseOf));
    const items = buildDay(template, { profile, exercises, random, usedThisWeek, resting });
    // The id follows the name, so that a regenerated routine keeps its weekday and its sessions.
    const { name } = template;
    days.push({ id: kebabCase(name), name, origin: 'generated', items, weekday });
  }
  return {
    id: `${now.toString(36)}-${seed.toString(36)}`,
    createdAt: now,
    routines: days.map(({ weekday, ...routine }) => routine),
    schedule: { days: days.map(({ weekday, id }) => ({ weekday, routineId: id })), rotation: [] },
    earnedExerciseIds: [],
  };
}
