import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';

import { readWorldId, type StartedAccount } from '../actions/startUp';
import { PasswordRemovedSheet } from '../features/auth/PasswordRemovedSheet';
import { AccountContext, useAlwaysRead, useCatalog, useLogError } from '../features/data';
import { CrashBoundary } from '../features/shell/CrashBoundary';
import { DatabaseRecovery } from '../features/shell/DatabaseRecovery';
import { Upkeep } from '../features/shell/Upkeep';
import { useStartedAccount } from '../features/shell/useStartedAccount';
import { BillingError } from '../services/billing';
import { WorldProvider } from '../theme/WorldProvider';
import { Spinner } from '../ui';
import { AppStack } from './AppStack';
import { NavigationRoot } from './NavigationRoot';

export const SignedIn = memo(function SignedIn({ userId }: { userId: string }): ReactNode {
  const logError = useLogError('read');
  function onError(error: unknown): void {
    // The Paywall explains a BillingError, which is no fault.
    if (!(error instanceof BillingError)) logError(error);
  }
  // A cache for each account, so that the next one on this phone sees nothing of it.
  const [queryClient] = useState(
    () => new QueryClient({ queryCache: new QueryCache({ onError }) }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <AccountRoot userId={userId} />
    </QueryClientProvider>
  );
});

function AccountRoot({ userId }: { userId: string }): ReactNode {
  const opening = useStartedAccount(userId);

  if (opening.status === 'waiting') return <Spinner />;
  if (opening.status === 'failed') {
    return (
      <NavigationRoot>
        <DatabaseRecovery
          userId={userId}
          error={opening.error}
          source={opening.source}
          onRetry={opening.retry}
        />
      </NavigationRoot>
    );
  }
  return (
    <CrashBoundary
      onError={(error) => opening.fail(error, 'render')}
      renderFallback={() => <Spinner />}
    >
      <AccountContext value={opening.value.account}>
        <InOwnWorld started={opening.value} />
      </AccountContext>
    </CrashBoundary>
  );
}

function InOwnWorld({ started }: { started: StartedAccount }): ReactNode {
  const world = useCatalog().theme(useAlwaysRead(readWorldId, started.themeId));
  return (
    <WorldProvider world={world}>
      <NavigationRoot>
        <AppStack firstRoute={started.themeId === null ? 'Onboarding' : 'Tabs'} />
        <PasswordRemovedSheet />
        <Upkeep idleResult={started.idleResult} />
      </NavigationRoot>
    </WorldProvider>
  );
}
