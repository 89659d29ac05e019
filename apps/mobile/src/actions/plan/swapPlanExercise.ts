import { findSwapFault, hasExercise, swapInDay } from '@tokkun/rules';
import type { SwapFault, Weekday } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { requireUnlocked, UserError } from '../errors';
import { revise } from './revise';

const REFUSALS: Record<SwapFault, string> = {
  'other-muscle': 'A swap has to train the same main muscle.',
  'other-category': 'A swap has to be of the same kind: strength, cardio or stretch.',
  'missing-equipment': 'That needs equipment that is not in your training settings.',
  'in-day-already': 'That exercise is already part of this day.',
};

export interface PlanSwap {
  exerciseId: string;
  replacementId: string;
  /** Leave out to swap it on every day that can take the replacement. */
  weekday?: Weekday;
}

export async function swapPlanExercise(account: Account, swap: PlanSwap): Promise<void> {
  requireUnlocked(account);
  const catalog = account.catalog.getState();
  const current = catalog.exercise(swap.exerciseId);
  const replacement = catalog.exercise(swap.replacementId);

  await revise(account, ({ profile, plan }) => {
    const asked = plan.days.filter(
      (day) => hasExercise(day, current.id) && day.weekday === (swap.weekday ?? day.weekday),
    );
    const faults = asked.map((day) => findSwapFault(day, current, replacement, profile));
    const accepted = asked.filter((_, index) => !faults[index]);
    if (accepted.length === 0) {
      const [fault] = faults;
      throw new UserError(fault ? REFUSALS[fault] : 'That exercise is no longer in your plan.');
    }
    const days = plan.days.map((day) =>
      accepted.includes(day) ? swapInDay(day, current, replacement, profile) : day,
    );
    return { profile, plan: { ...plan, days } };
  });
}
