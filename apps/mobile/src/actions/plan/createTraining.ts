import {
  FIRST_CHOICE_SEED,
  assignWeekdays,
  generatePlan,
  suggestWeekdays,
  type Profile,
  type Weekday,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveTraining } from '../../db/trainingRepo';
import { planRequest } from './planRequest';

/** Generates and saves the first plan, inside the transaction that ends onboarding. */
export function createTraining(
  sql: Sql,
  account: Account,
  profile: Profile,
  chosenWeekdays: readonly Weekday[] = [],
): Promise<void> {
  const generated = generatePlan(planRequest(account, profile, FIRST_CHOICE_SEED));
  const weekdays = suggestWeekdays(chosenWeekdays, profile);
  const plan = assignWeekdays(generated, weekdays, account.catalog.getState().exercise);
  return saveTraining(sql, profile, plan, account.today());
}
