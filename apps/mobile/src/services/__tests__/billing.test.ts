import { controls } from '../../../../../dev/app/controls';
import { localBillingFor, saveReceipt } from '../../../../../dev/app/standIns/billing';
import { describeEntitlement } from '../../../../backend/src/account/entitlements';
import { recordedBillingFor } from '../../../device/recordedBilling';
import { describeBillingContract } from './billingContract';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describeBillingContract("the release entry's billing service", { canSell: false }, () => {
  const records = new Map();
  let isConnected = true;
  return {
    createBilling: (userId) =>
      recordedBillingFor({
        userId,
        async fetchRecord() {
          if (!isConnected) throw new Error('Offline');
          return describeEntitlement(records.get(userId) ?? null, new Date());
        },
      }),
    saveSubscription: (userId, { plan, expiresAt }) =>
      records.set(userId, { plan, expiresAt: new Date(expiresAt) }),
    disconnect: () => (isConnected = false),
  };
});

describeBillingContract('the stand-in store', { canSell: true }, () => {
  controls.setState(controls.getInitialState());
  return {
    createBilling: (userId) => localBillingFor({ userId }),
    saveSubscription: saveReceipt,
    disconnect: () => controls.setState({ storeReachable: false }),
    setPurchaseOutcome: (purchases) => controls.setState({ purchases }),
  };
});
