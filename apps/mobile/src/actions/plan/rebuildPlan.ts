import {
  FIRST_CHOICE_SEED,
  changeWeekdays,
  generatePlan,
  getWeekdays,
  listSplitWeekdays,
  regeneratePlan,
  replaceGeneratedRoutines,
  suggestWeekdays,
  type Plan,
  type Profile,
  type Weekday,
} from '@tokkun/rules';
import isEqual from 'lodash/isEqual';

import type { Account } from '../../account/account';
import { requireUnlocked } from '../errors';
import { planRequest } from './planRequest';
import { updatePlan } from './updatePlan';

function getSplitProfile(profile: Profile, plan: Plan, weekdays: readonly Weekday[]): Profile {
  return { ...profile, daysPerWeek: listSplitWeekdays(plan, weekdays).length };
}

/** Other exercises for the same settings, on the same weekdays. */
export async function regenerate(account: Account): Promise<void> {
  requireUnlocked(account);
  const { exercise } = account.catalog.getState();
  await updatePlan(account, ({ profile, plan }) => {
    const weekdays = getWeekdays(plan.schedule);
    const splitProfile = getSplitProfile(profile, plan, weekdays);
    const generated = regeneratePlan(planRequest(account, splitProfile, account.now(), plan), plan);
    return { profile, plan: replaceGeneratedRoutines(plan, generated, weekdays, exercise) };
  });
}

/**
 * Needs no subscription. The routines are rebuilt only if `profile` has changed. Without
 * `chosenWeekdays`, as many of the current weekdays are kept as `profile.daysPerWeek` allows.
 */
export function changeTrainingSettings(
  account: Account,
  profile: Profile,
  chosenWeekdays?: readonly Weekday[],
): Promise<void> {
  const { exercise } = account.catalog.getState();
  return updatePlan(account, ({ profile: previousProfile, plan }) => {
    const weekdays = suggestWeekdays(chosenWeekdays ?? getWeekdays(plan.schedule), profile);
    if (isEqual(profile, previousProfile)) return { profile, plan: changeWeekdays(plan, weekdays) };
    const splitProfile = getSplitProfile(profile, plan, weekdays);
    const generated = generatePlan(planRequest(account, splitProfile, FIRST_CHOICE_SEED, plan));
    return { profile, plan: replaceGeneratedRoutines(plan, generated, weekdays, exercise) };
  });
}
