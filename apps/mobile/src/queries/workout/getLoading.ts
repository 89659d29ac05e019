import { barWeightKg, type Loading } from '@tokkun/rules';

import type { Account } from '../../account/account';

export function getLoading(account: Account, exerciseId: string): Loading {
  const settings = account.settings.getState();
  return {
    equipment: account.catalog.getState().exercise(exerciseId).equipment,
    unit: settings.unit,
    barKg: barWeightKg(settings),
  };
}
