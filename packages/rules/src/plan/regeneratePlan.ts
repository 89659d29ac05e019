import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { generatePlan, type PlanRequest } from './generatePlan';
import type { Plan } from './model';
import { hasExercise } from './planDay';
import { findRoutine } from './schedule';
import { isLift } from './volume';

const DRAWS = 4;
/** A new lift is more of a change than a new stretch. */
const LIFT_WEIGHT = 3;

function novelty(plan: Plan, previous: Plan): number {
  return sumBy(plan.routines, ({ id, items }) => {
    const before = findRoutine(previous, id);
    const fresh = items.filter(({ exerciseId }) => !before || !hasExercise(before, exerciseId));
    return sumBy(fresh, (item) => (isLift(item) ? LIFT_WEIGHT : 1));
  });
}

/** Of a few plans that are all sound, the one least like the previous. */
export function regeneratePlan(request: PlanRequest, previous: Plan): Plan {
  const draw = (offset: number): Plan => generatePlan({ ...request, seed: request.seed + offset });
  return maxBy(times(DRAWS, draw), (plan) => novelty(plan, previous)) ?? previous;
}
