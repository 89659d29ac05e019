import { controls } from '../../../../../dev/app/controls';
import { localBillingFor, saveReceipt } from '../../../../../dev/app/standIns/billing';
import { recordedBillingFor } from '../../../device/recordedBilling';
import type { BillingCustomer } from '..';
import type { BillingService } from '../billing';
import { describeBillingContract } from './billingContract';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Asks the store first and then the backend, as a store adapter must. */
function createSellingAdapter(customer: BillingCustomer): BillingService {
  const store = localBillingFor(customer);
  async function getEntitlement() {
    const purchased = await store.getEntitlement();
    if (purchased.active) return purchased;
    const granted = await customer.fetchRecord();
    return granted.active ? granted : purchased;
  }
  return { ...store, getEntitlement, restore: getEntitlement };
}

describeBillingContract("the release entry's billing service", { canSell: false }, () => ({
  createBilling: recordedBillingFor,
}));

describeBillingContract('an adapter over the stand-in store', { canSell: true }, () => {
  controls.setState(controls.getInitialState());
  return {
    createBilling: createSellingAdapter,
    saveSubscription: saveReceipt,
    disconnect: () => controls.setState({ storeReachable: false }),
    setPurchaseOutcome: (purchases) => controls.setState({ purchases }),
  };
});
