import { useMemo } from 'react';

import type { BillingService } from '../../services/billing';
import { useAccount, useBackend, useServices } from '../data';

export function useBilling(): BillingService {
  const services = useServices();
  const { api, auth } = useBackend();
  const { userId } = useAccount();
  return useMemo(
    () =>
      services.billingFor({
        userId,
        fetchRecord: async () => (await auth.syncAccount(api.account)).entitlement,
      }),
    [services, api, auth, userId],
  );
}
