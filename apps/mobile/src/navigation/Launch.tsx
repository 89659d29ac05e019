import { useCallback, type ReactNode } from 'react';

import { loadBackend } from '../auth/backend';
import { useBackendUpkeep } from '../features/auth/useBackendUpkeep';
import { BackendContext, useAuthState, useServices } from '../features/data';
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
        message="This phone’s storage could not be read. Nothing has been erased."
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
  const userId = useAuthState().signIn?.user.id;
  useBackendUpkeep();
  return userId ? <SignedIn key={userId} userId={userId} /> : <SignedOut />;
}
