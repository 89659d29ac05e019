import { HOUR, MINUTE } from '@tokkun/rules';
import { useStore } from 'zustand';

import { recordGraceEnd, refreshEntitlement } from '../../actions/recordEntitlement';
import { refreshCatalog } from '../../actions/refreshCatalog';
import type { SessionResult } from '../../actions/workout';
import { useAccess, useAccount, useBackend, useOnline, useRereadAll, useWhenActive } from '../data';
import { useBilling } from '../paywall/useBilling';
import { useGraceEnd } from '../paywall/useGraceEnd';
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
  const isInGrace = useGraceEnd() !== null;
  const hasGraceEnded = useStore(account.entitlement)?.hasGraceEnded;

  useWhenActive(() => recordGraceEnd(account), { enabled: useAccess() === 'lapsed' });
  useWhenActive(() => refreshEntitlement(account, billing), {
    enabled: online,
    every: isInGrace || hasGraceEnded ? MINUTE : HOUR,
  });
}

function useServerUpdates(): void {
  const account = useAccount();
  const { api, auth } = useBackend();
  const rereadAll = useRereadAll();
  const enabled = useOnline();

  useWhenActive(() => auth.syncAccount(api.account), { enabled });
  useWhenActive(async () => (await refreshCatalog(account, api)) && rereadAll(), { enabled });
}
