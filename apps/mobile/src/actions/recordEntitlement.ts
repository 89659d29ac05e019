import type { Entitlement } from '@tokkun/contract';
import { accessAt, mergeEntitlement } from '@tokkun/rules';

import type { Account } from '../account/account';
import type { BillingService } from '../services/billing';

/** Caches what the billing service said. Only this module may write the entitlement. */
export function recordEntitlement(account: Account, checked: Entitlement): Promise<void> {
  return account.entitlement.update((lastKnown) => mergeEntitlement(lastKnown, checked));
}

/**
 * Fetches the entitlement and caches it. The response is discarded if an active entitlement was
 * cached during the request, so that a check sent before a purchase cannot overwrite that purchase.
 */
export async function refreshEntitlement(
  account: Account,
  billing: Pick<BillingService, 'getEntitlement'>,
): Promise<void> {
  const cachedAtRequest = account.entitlement.getState();
  const checked = await billing.getEntitlement();
  await account.entitlement.update((cached) =>
    cached !== cachedAtRequest && cached?.active ? cached : mergeEntitlement(cached, checked),
  );
}

/** Stores the end of a grace period, so that only a successful check, and no clock change, undoes it. */
export function recordGraceEnd(account: Account): Promise<void> {
  const now = account.now();
  return account.entitlement.update((cached) =>
    cached?.active && accessAt(cached, now) === 'lapsed'
      ? { ...cached, active: false, hasGraceEnded: true }
      : cached,
  );
}
