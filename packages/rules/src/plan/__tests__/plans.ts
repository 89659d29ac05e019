import { exercises } from '@tokkun/content';
import { EQUIPMENT, EXPERIENCES, GOALS } from '@tokkun/contract';
import memoize from 'lodash/memoize';

import { DAYS_PER_WEEK, FIRST_CHOICE_SEED, generatePlan, getPlanDays, lookupIn } from '..';
import type { Plan, Profile, Routine } from '..';

export const exerciseOf = lookupIn(exercises);
export const catalog = { exercises, exercise: exerciseOf };
export const FULL_GYM = [...EQUIPMENT];

export const EVERY_KIND_OF_TRAINEE = GOALS.flatMap((goal) =>
  EXPERIENCES.flatMap((experience) =>
    DAYS_PER_WEEK.map((daysPerWeek) => ({ goal, experience, daysPerWeek })),
  ),
);

export function profileOf(change: Partial<Profile> = {}): Profile {
  return {
    goal: 'muscle',
    experience: 'beginner',
    equipment: [],
    daysPerWeek: 3,
    maxMinutes: null,
    limits: [],
    ...change,
  };
}

export const withDays = (plan: Plan) => ({ ...plan, days: getPlanDays(plan) });
export type PlanWithDays = ReturnType<typeof withDays>;

export function planFor(change: Partial<Profile> = {}, seed = FIRST_CHOICE_SEED) {
  return withDays(generatePlan({ profile: profileOf(change), exercises, now: 0, seed }));
}

/** Each item together with its exercise's fields. */
export const itemsOf = memoize((day: Routine) =>
  day.items.map((item) => Object.assign({}, exerciseOf(item.exerciseId), item)),
);
export const liftsOf = memoize((day: Routine) =>
  itemsOf(day).filter(({ category }) => category === 'strength'),
);
export const weekOf = (plan: Plan) =>
  getPlanDays(plan).map(({ weekday, name }) => `${weekday} ${name}`);

/** Reads the catalog's fields directly, so that a defect in `suitsLimits` cannot hide itself. */
export const breaksLimits = ({ stresses, onFloor, highImpact }, limits) =>
  [...stresses, onFloor && 'floor', highImpact && 'jumping'].some((tag) => limits.includes(tag));
