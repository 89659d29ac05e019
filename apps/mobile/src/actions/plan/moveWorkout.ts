import { moveDay, type Weekday } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { requireUnlocked, UserError } from '../errors';
import { revise } from './revise';

/**
 * Gives the workout's new weekday. It goes by name, so that a double tap cannot trade two days
 * and then trade them back.
 */
export async function moveWorkout(
  account: Account,
  { name, to }: { name: string; to: Weekday },
): Promise<Weekday> {
  requireUnlocked(account);
  await revise(account, ({ profile, plan }) => {
    const day = plan.days.find((candidate) => candidate.name === name);
    if (!day) throw new UserError(`${name} is no longer in your plan.`);
    return { profile, plan: moveDay(plan, day.weekday, to) };
  });
  return to;
}
