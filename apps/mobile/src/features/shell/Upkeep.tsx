import { HOUR, MINUTE } from '@tokkun/rules';
import { useStore } from 'zustand';

import { refreshEntitlement } from '../../actions/recordEntitlement';
import { refreshCatalog } from '../../actions/refreshCatalog';
import type { SessionResult } from '../../actions/workout';
import { useAccount, useBackend, useClock, useOnline, useRereadAll, useWhenActive } from '../data';
import { useBilling } from '../paywall/useBilling';
import { useScheduledReminders } from '../settings/useScheduledReminders';
import { useGameClock } from './useGameClock';

/** What the app keeps current by itself while someone is signed in. */
export function Upkeep({ idleResult }: { idleResult: SessionResult | null }): null {
  useGameClock(idleResult);
  useCheckedEntitlement();
  useServerUpdates();
  useScheduledReminders();
  return null;
}

function useCheckedEntitlement(): void {
  const account = useAccount();
  const billing = useBilling();
  const online = useOnline();
  const lastKnown = useStore(account.entitlement);
  const overdue = useClock(
    (now) => !!lastKnown?.active && !!lastKnown.expiresAt && Date.parse(lastKnown.expiresAt) < now,
  );
  const check = (): Promise<void> => refreshEntitlement(account, billing);

  useWhenActive(check, { enabled: online, every: overdue ? MINUTE : HOUR });
}

function useServerUpdates(): void {
  const account = useAccount();
  const { api, auth } = useBackend();
  const rereadAll = useRereadAll();
  const enabled = useOnline();

  useWhenActive(() => auth.syncAccount(api.account), { enabled });
  useWhenActive(async () => (await refreshCatalog(account, api)) && rereadAll(), { enabled });
}
