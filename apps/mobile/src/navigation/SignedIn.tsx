import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { memo, useCallback, useState, type ReactNode } from 'react';

import { readWorldId, startUp, type StartedAccount } from '../actions/startUp';
import { AccountContext, useAlwaysRead, useCatalog, useServices } from '../features/data';
import { DatabaseRecovery } from '../features/shell/DatabaseRecovery';
import { Upkeep } from '../features/shell/Upkeep';
import { useAttempt } from '../features/shell/useAttempt';
import { WorldProvider } from '../theme/WorldProvider';
import { Spinner } from '../ui';
import { AppStack } from './AppStack';
import { NavigationRoot } from './NavigationRoot';

const closeAccount = ({ account }: StartedAccount): Promise<void> => account.db.close();

export const SignedIn = memo(function SignedIn({ userId }: { userId: string }): ReactNode {
  const services = useServices();
  // A cache for each account, so that the next one on this phone sees nothing of it.
  const [queryClient] = useState(() => new QueryClient());
  const opening = useAttempt(
    useCallback(() => startUp(services, userId), [services, userId]),
    closeAccount,
  );

  if (opening.status === 'waiting') return <Spinner />;
  if (opening.status === 'failed') {
    return (
      <NavigationRoot>
        <DatabaseRecovery userId={userId} error={opening.error} onRetry={opening.retry} />
      </NavigationRoot>
    );
  }
  return (
    <AccountContext value={opening.value.account}>
      <QueryClientProvider client={queryClient}>
        <InOwnWorld openingThemeId={opening.value.themeId} />
      </QueryClientProvider>
    </AccountContext>
  );
});

function InOwnWorld({ openingThemeId }: { openingThemeId: string | null }): ReactNode {
  const world = useCatalog().theme(useAlwaysRead(readWorldId, openingThemeId));
  return (
    <WorldProvider world={world}>
      <NavigationRoot>
        <AppStack firstRoute={openingThemeId === null ? 'Onboarding' : 'Tabs'} />
        <Upkeep />
      </NavigationRoot>
    </WorldProvider>
  );
}
