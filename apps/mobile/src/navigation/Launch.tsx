import { useCallback, type ReactNode } from 'react';

import { loadBackend } from '../auth/backend';
import {
  BackendContext,
  useAuthState,
  useBackend,
  useOnline,
  useServices,
  useWhenActive,
} from '../features/data';
import { loadFonts } from '../features/shell/loadFonts';
import { Recovery } from '../features/shell/Recovery';
import { useAttempt } from '../features/shell/useAttempt';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';

export function Launch(): ReactNode {
  const services = useServices();
  const launch = useAttempt(
    useCallback(() => Promise.all([loadBackend(services), loadFonts()]), [services]),
  );

  if (launch.status === 'waiting') return null;
  if (launch.status === 'failed') {
    return (
      <Recovery
        title="Tokkun could not start"
        message="Your sign-in could not be read. Nothing has been erased."
        onRetry={launch.retry}
      />
    );
  }
  return (
    <BackendContext value={launch.value[0]}>
      <CurrentUser />
    </BackendContext>
  );
}

function CurrentUser(): ReactNode {
  const { api, config } = useBackend();
  const userId = useAuthState().signIn?.user.id;
  useWhenActive(() => api.config().then((latest) => config.update(() => latest)), {
    enabled: useOnline(),
  });
  return userId ? <SignedIn key={userId} userId={userId} /> : <SignedOut />;
}
