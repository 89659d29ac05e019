import { HOUR, MINUTE } from '@tokkun/rules';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { rollPeriods } from '../../actions/game/rollPeriods';
import { refreshEntitlement } from '../../actions/recordEntitlement';
import { refreshCatalog } from '../../actions/refreshCatalog';
import {
  useAccess,
  useAccount,
  useBackend,
  useClock,
  useOnline,
  useReportFailure,
  useRereadAll,
  useWhenActive,
} from '../data';
import { useBilling } from '../paywall/useBilling';
import { useScheduledReminders } from '../settings/useScheduledReminders';

/** What the app keeps current by itself while someone is signed in. */
export function Upkeep(): null {
  useRolledPeriods();
  useCheckedEntitlement();
  useServerUpdates();
  useScheduledReminders();
  return null;
}

function useRolledPeriods(): void {
  const account = useAccount();
  const rereadAll = useRereadAll();
  const reportFailure = useReportFailure();
  const situation = `${useClock(account.today)} ${useAccess()}`;
  // Start-up has rolled for the situation that the app opened in.
  const rolledFor = useRef(situation);

  useEffect(() => {
    if (rolledFor.current === situation) return;
    rolledFor.current = situation;
    void rollPeriods(account).catch(reportFailure).then(rereadAll);
  }, [account, situation, rereadAll, reportFailure]);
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
