import type { Plan, PlanRequest, Profile } from '@tokkun/rules';

import type { Account } from '../../account/account';

/** The planner draws on published exercises only. The user's own come in by a swap. */
export function planRequest(
  account: Account,
  profile: Profile,
  seed: number,
  previous?: Plan,
): PlanRequest {
  const exercises = account.catalog.getState().exercises.filter(({ custom }) => !custom);
  return {
    profile,
    exercises,
    now: account.now(),
    seed,
    earnedExerciseIds: previous?.earnedExerciseIds,
  };
}
