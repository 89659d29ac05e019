import { listOutdatedOverrides, type Plan, type Profile } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { deleteOverrides } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { readTraining, saveTraining, type Training } from '../../db/trainingRepo';
import { changeCalendar } from './changeCalendar';

/** The plan is at its starting volume. */
interface Programme {
  profile: Profile;
  plan: Plan;
}

/** Every change to the routines, the schedule or the training settings goes through here. */
export function updatePlan(
  account: Account,
  change: (before: Programme, training: Training, sql: Sql) => Programme | Promise<Programme>,
): Promise<void> {
  return changeCalendar(account, async (sql, calendar) => {
    const before = await readTraining(sql, calendar.today);
    const { profile, plan } = await change(
      { profile: before.profile, plan: before.basePlan },
      before,
      sql,
    );
    await deleteOverrides(sql, listOutdatedOverrides(calendar, plan.schedule));
    await saveTraining(sql, profile, plan, calendar.today);
  });
}
