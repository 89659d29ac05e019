import { findScheduleFault, normalizeSchedule, unscheduleRoutine } from '@tokkun/rules';
import type { Plan, Schedule } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { requireUnlocked, UserError } from '../errors';
import { updatePlan } from '../plan/updatePlan';
import { SCHEDULE_ERRORS } from './validation';

export function applySchedule(plan: Plan, draft: Schedule): Plan {
  const schedule = normalizeSchedule(draft);
  const fault = findScheduleFault(plan, schedule);
  if (fault) throw new UserError(SCHEDULE_ERRORS[fault]);
  return { ...plan, schedule };
}

/** Replaces the usual week from today. */
export async function changeSchedule(account: Account, schedule: Schedule): Promise<void> {
  requireUnlocked(account);
  await updatePlan(account, ({ profile, plan }) => ({
    profile,
    plan: applySchedule(plan, schedule),
  }));
}

/** Its weekdays become rest days. Refused if that would leave the plan too few days. */
export async function deleteRoutine(account: Account, routineId: string): Promise<void> {
  requireUnlocked(account);
  await updatePlan(account, ({ profile, plan }) => {
    const routines = plan.routines.filter(({ id }) => id !== routineId);
    const schedule = unscheduleRoutine(plan.schedule, routineId);
    return { profile, plan: applySchedule({ ...plan, routines }, schedule) };
  });
}
