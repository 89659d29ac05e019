import { SECOND } from '@tokkun/rules';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { checkAccountStatuses, eraseDeletedAccount } from '../../actions/deleteAccount';
import {
  useAuthState,
  useBackend,
  useLogError,
  useOnline,
  useServerConfig,
  useServices,
  useWhenActive,
} from '../data';

const CONFIG_RETRY_INTERVAL_MS = 5 * SECOND;
/** Longer than the request timeout, so that retries do not pile up. */
const RETRY_INTERVAL_MS = 30 * SECOND;

/** Background work that runs whether or not anyone is signed in. */
export function useBackendUpkeep(): void {
  useConfigRefresh();
  usePendingLogouts();
  useSignInRecord();
  useDeletionCheck();
  usePendingErasures();
}

function useConfigRefresh(): void {
  const { api, config } = useBackend();
  const hasConfig = useServerConfig() !== null;
  useWhenActive(() => api.config().then((latest) => config.update(() => latest)), {
    enabled: useOnline(),
    every: hasConfig ? undefined : CONFIG_RETRY_INTERVAL_MS,
  });
}

function usePendingLogouts(): void {
  const { auth } = useBackend();
  const { pendingLogouts } = useAuthState();
  useWhenActive(auth.sendPendingLogouts, {
    enabled: useOnline() && pendingLogouts.length > 0,
    every: RETRY_INTERVAL_MS,
  });
}

function useSignInRecord(): void {
  const { localAccounts } = useBackend();
  const logError = useLogError('background');
  const { id, email } = useAuthState().signIn?.user ?? {};
  useEffect(() => {
    if (id && email) localAccounts.recordSignIn({ id, email }).catch(logError);
  }, [localAccounts, id, email, logError]);
}

/** A signed-in user needs no check: a deletion elsewhere ends their sign-in first. */
function useDeletionCheck(): void {
  const backend = useBackend();
  const isSignedOut = useAuthState().signIn === null;
  const hasSentDeletion = useStore(backend.localAccounts.state, (accounts) =>
    accounts.some(({ status }) => status === 'deletion-sent'),
  );
  useWhenActive(() => checkAccountStatuses(backend), {
    enabled: useOnline() && (isSignedOut || hasSentDeletion),
    every: RETRY_INTERVAL_MS,
  });
}

function usePendingErasures(): void {
  const services = useServices();
  const backend = useBackend();
  const accounts = useStore(backend.localAccounts.state).filter(
    ({ status }) => status === 'erasure-pending',
  );
  useWhenActive(
    async () => {
      for (const { id } of accounts) await eraseDeletedAccount(services, backend, id);
      services.toast('Your account is deleted, and its training is erased.');
    },
    { enabled: accounts.length > 0, every: RETRY_INTERVAL_MS },
  );
}
