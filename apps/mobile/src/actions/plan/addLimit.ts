import { LIMITS, type Limit } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';
import { changeTrainingSettings } from './rebuildPlan';

/** Rebuilds the generated routines around `limit`. A running session is not changed. */
export async function addLimit(account: Account, limit: Limit): Promise<void> {
  const { profile } = await readCurrentTraining(account);
  const limits = LIMITS.filter((other) => other === limit || profile.limits.includes(other));
  await changeTrainingSettings(account, { ...profile, limits });
}
