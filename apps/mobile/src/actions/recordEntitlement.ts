import type { Entitlement } from '@tokkun/contract';
import { mergeEntitlement } from '@tokkun/rules';

import type { Account } from '../account/account';

/** Caches what the billing service said. Nothing else may write the entitlement. */
export function recordEntitlement(account: Account, checked: Entitlement): Promise<void> {
  return account.entitlement.update((lastKnown) => mergeEntitlement(lastKnown, checked));
}
