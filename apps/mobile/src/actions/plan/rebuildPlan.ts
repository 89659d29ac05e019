import { FIRST_CHOICE_SEED, generatePlan, keepWeekdays, regeneratePlan } from '@tokkun/rules';
import type { Profile } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { requireUnlocked } from '../errors';
import { planRequest } from './planRequest';
import { revise } from './revise';

/** Other exercises for the same settings, on the same weekdays. */
export async function regenerate(account: Account): Promise<void> {
  requireUnlocked(account);
  await revise(account, ({ profile, plan: previous }) => {
    const plan = regeneratePlan(planRequest(account, profile, account.now()), previous);
    return { profile, plan: keepWeekdays(plan, previous, account.catalog.getState().exercise) };
  });
}

/** Open to someone who has never subscribed, like the rest of their profile. */
export function changeTrainingSettings(account: Account, profile: Profile): Promise<void> {
  return revise(account, ({ plan: previous }) => {
    const plan = generatePlan(planRequest(account, profile, FIRST_CHOICE_SEED));
    return { profile, plan: keepWeekdays(plan, previous, account.catalog.getState().exercise) };
  });
}
