import { FIRST_CHOICE_SEED, generatePlan, type Profile } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveTraining } from '../../db/trainingRepo';
import { planRequest } from './planRequest';

/** Generates and saves the first plan, inside the transaction that ends onboarding. */
export function createTraining(sql: Sql, account: Account, profile: Profile): Promise<void> {
  const plan = generatePlan(planRequest(account, profile, FIRST_CHOICE_SEED));
  return saveTraining(sql, profile, plan, account.today());
}
