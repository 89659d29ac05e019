import type { Access, Unit } from '@tokkun/rules';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../../account/account';
import type { Catalog } from '../../account/catalog';
import type { Settings } from '../../account/settings';
import { useProvided } from '../../utils/useProvided';
import { useClock } from './useClock';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => useProvided(AccountContext);
export const useCatalog = (): Catalog => useStore(useAccount().catalog);
export const useSettings = (): Settings => useStore(useAccount().settings);
export const useUnit = (): Unit => useStore(useAccount().settings, (settings) => settings.unit);

export function useAccess(): Access {
  const account = useAccount();
  useStore(account.entitlement);
  return useClock(account.access);
}
