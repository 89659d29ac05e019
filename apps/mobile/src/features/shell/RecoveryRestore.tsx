import { useCallback, type ReactNode } from 'react';

import { loadAccountBase, type AccountBase } from '../../account/accountBase';
import { Button } from '../../ui';
import { useServices } from '../data';
import { RestoreSheet } from '../transfer/RestoreSheet';
import { useRestoreInto } from '../transfer/useRestore';
import { useAttempt } from './useAttempt';

interface RecoveryRestoreProps {
  userId: string;
  onRestored(): void;
}

/** Restores a backup over a database that will not open. */
export function RecoveryRestore({ userId, onRestored }: RecoveryRestoreProps): ReactNode {
  const services = useServices();
  const loading = useAttempt(
    useCallback(() => loadAccountBase(services, userId), [services, userId]),
  );
  if (loading.status !== 'done') return null;
  return <RestoreButton account={loading.value} onRestored={onRestored} />;
}

interface RestoreButtonProps {
  account: AccountBase;
  onRestored(): void;
}

function RestoreButton({ account, onRestored }: RestoreButtonProps): ReactNode {
  const restore = useRestoreInto({ ...account, db: null }, onRestored);
  return (
    <>
      <Button label="Restore a backup" variant="secondary" onPress={restore.pickFile} />
      <RestoreSheet restore={restore} />
    </>
  );
}
