import { findSwapFault, hasExercise, recordEarnedVersion, swapInDay } from '@tokkun/rules';
import type { SwapFault } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { requireUnlocked, UserError } from '../errors';
import { updatePlan } from './updatePlan';

const REFUSALS: Record<SwapFault, string> = {
  'other-muscle': 'A swap has to train the same main muscle.',
  'other-category': 'A swap has to be of the same kind: strength, cardio or stretch.',
  'missing-equipment': 'That needs equipment that is not in your training settings.',
  'against-limits': 'That does not suit what you go easy on in your training settings.',
  'in-day-already': 'That exercise is already part of this day.',
};

export interface PlanSwap {
  exerciseId: string;
  replacementId: string;
  /** Leave out to swap it in every routine that can take the replacement. */
  routineId?: string;
}

export async function swapPlanExercise(account: Account, swap: PlanSwap): Promise<void> {
  requireUnlocked(account);
  const catalog = account.catalog.getState();
  const current = catalog.exercise(swap.exerciseId);
  const replacement = catalog.exercise(swap.replacementId);

  await updatePlan(account, ({ profile, plan }, training) => {
    // The user sees the plan at this week's volume, which may have fewer items than is stored.
    const asked = training.plan.routines.filter(
      (routine) =>
        hasExercise(routine, current.id) && routine.id === (swap.routineId ?? routine.id),
    );
    const faults = asked.map((routine) => findSwapFault(routine, current, replacement, profile));
    const acceptedIds = asked.filter((_, index) => !faults[index]).map(({ id }) => id);
    if (acceptedIds.length === 0) {
      const [fault] = faults;
      throw new UserError(fault ? REFUSALS[fault] : 'That exercise is no longer in your plan.');
    }
    const routines = plan.routines.map((routine) =>
      acceptedIds.includes(routine.id)
        ? swapInDay(routine, current, replacement, profile)
        : routine,
    );
    return {
      profile,
      plan: recordEarnedVersion(
        { ...plan, routines },
        { current, replacement },
        profile,
        catalog.exercise,
      ),
    };
  });
}
