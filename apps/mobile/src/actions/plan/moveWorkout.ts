import { moveDay, type TrainingDay, type Weekday } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';

import type { Account } from '../../account/account';
import { requireUnlocked } from '../errors';
import { updatePlan } from './updatePlan';

/**
 * Moves a day of the schedule for every week, and returns `to`. It does nothing unless `day` is
 * still scheduled, so that a double tap cannot trade two days and then trade them back.
 */
export async function moveWorkout(
  account: Account,
  { day, to }: { day: TrainingDay; to: Weekday },
): Promise<Weekday> {
  requireUnlocked(account);
  await updatePlan(account, ({ profile, plan }) => {
    const isScheduled = plan.schedule.days.some((scheduled) => isEqual(scheduled, day));
    return { profile, plan: isScheduled ? moveDay(plan, day.weekday, to) : plan };
  });
  return to;
}
