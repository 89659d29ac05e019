import { createAccount } from '../../apps/backend/src/account/accounts';
import {
  grantEntitlement,
  type EntitlementRecord,
} from '../../apps/backend/src/account/entitlements';
import { hashPassword } from '../../apps/backend/src/auth/passwords';
import type { Database } from '../../apps/backend/src/db/connection';
import { DAY, later } from '../../apps/backend/src/time';
import { sampleAccounts, type SampleScenario } from '../sampleAccounts';

export function sampleEntitlement(scenario: SampleScenario | undefined): EntitlementRecord | null {
  if (scenario === 'six-months') return { plan: 'annual', expiresAt: later(new Date(), 183 * DAY) };
  if (scenario === 'lapsed') return { plan: 'monthly', expiresAt: later(new Date(), -10 * DAY) };
  return null;
}

/** An account that already exists is left as it is. */
export async function seedSampleAccounts(db: Database): Promise<void> {
  for (const { id, email, password, scenario } of sampleAccounts) {
    const passwordHash = await hashPassword(password);
    const created = await createAccount(db, {
      id,
      email,
      passwordHash,
      emailConfirmedAt: new Date(),
    });
    const entitlement = sampleEntitlement(scenario);
    if (created && entitlement) await grantEntitlement(db, id, entitlement);
  }
}
