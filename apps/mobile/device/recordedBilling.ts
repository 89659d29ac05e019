import type { BillingCustomer } from '../src/services';
import { BillingError, type BillingService } from '../src/services/billing';

const unavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** Reports the backend's entitlement record and sells nothing. A store adapter takes its place. */
export function recordedBillingFor({ fetchRecord }: BillingCustomer): BillingService {
  return {
    getProducts: unavailable,
    purchase: unavailable,
    restore: fetchRecord,
    getEntitlement: fetchRecord,
  };
}
