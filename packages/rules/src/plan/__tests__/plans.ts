import { exercises } from '@tokkun/content';
import { EQUIPMENT, EXPERIENCES, GOALS } from '@tokkun/contract';
import memoize from 'lodash/memoize';

import { DAYS_PER_WEEK, FIRST_CHOICE_SEED, generatePlan, lookupIn } from '..';
import type { Plan, PlanDay, Profile } from '..';

export const exerciseOf = lookupIn(exercises);
export const FULL_GYM = [...EQUIPMENT];

export const EVERY_KIND_OF_TRAINEE = GOALS.flatMap((goal) =>
  EXPERIENCES.flatMap((experience) =>
    DAYS_PER_WEEK.map((daysPerWeek) => ({ goal, experience, daysPerWeek })),
  ),
);

export function profileOf(change: Partial<Profile> = {}): Profile {
  return { goal: 'muscle', experience: 'beginner', equipment: [], daysPerWeek: 3, ...change };
}

export function planFor(change: Partial<Profile> = {}, seed = FIRST_CHOICE_SEED) {
  return generatePlan({ profile: profileOf(change), exercises, now: 0, seed });
}

/** Each item together with its exercise's fields. */
export const itemsOf = memoize((day: PlanDay) =>
  day.items.map((item) => Object.assign({}, exerciseOf(item.exerciseId), item)),
);
export const liftsOf = memoize((day: PlanDay) =>
  itemsOf(day).filter(({ category }) => category === 'strength'),
);
export const weekOf = (plan: Plan) => plan.days.map(({ weekday, name }) => `${weekday} ${name}`);
