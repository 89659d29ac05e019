import { useState, type ReactNode } from 'react';

import { eraseTrainingData } from '../../account/accountBase';
import type { ErrorSource } from '../../actions/errorLog';
import { repairCatalog } from '../../actions/repairCatalog';
import { isCorruptionError, isStorageFullError } from '../../db/errors';
import { NewerDatabaseError } from '../../db/migrate';
import { ConfirmSheet, ListGroup, ListRow } from '../../ui';
import { useBackend, useLogError, useServices, useTask } from '../data';
import { ErrorLogRow } from '../settings/ErrorLogRow';
import { CRASH_NOTICE, Recovery } from './Recovery';
import { RecoveryRestore } from './RecoveryRestore';

interface DatabaseRecoveryProps {
  userId: string;
  error: unknown;
  source: ErrorSource;
  onRetry(): void;
}

function getAdvice(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'A newer version of Tokkun saved it. Update the app to carry on.';
  }
  if (isCorruptionError(error))
    return 'Part of it is damaged. Try again, and if that fails, restore a backup.';
  if (isStorageFullError(error)) return 'Your phone’s storage is full. Free some, then try again.';
  return 'Close Tokkun wherever it is open, then start it again.';
}

function getNotice(error: unknown, source: ErrorSource): { title: string; message: string } {
  if (source === 'render' && !isCorruptionError(error)) return CRASH_NOTICE;
  return {
    title: 'Your training data won’t open',
    message: `${getAdvice(error)} Nothing has been erased.`,
  };
}

export function DatabaseRecovery({
  userId,
  error,
  source,
  onRetry,
}: DatabaseRecoveryProps): ReactNode {
  const services = useServices();
  const [confirming, setConfirming] = useState(false);
  const signOut = useTask(useBackend().auth.signOut);
  const erase = useTask(() => eraseTrainingData(services, userId).then(onRetry));
  const logError = useLogError('open');
  const retry = useTask(async () => {
    if (isCorruptionError(error)) await repairCatalog(services, userId).catch(logError);
    onRetry();
  });

  return (
    <Recovery
      {...getNotice(error, source)}
      onRetry={retry.run}
      secondAction={<RecoveryRestore userId={userId} onRestored={onRetry} />}
    >
      <ListGroup>
        <ErrorLogRow />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut.run} />
        <ListRow
          icon="trash-outline"
          title="Erase and start again"
          tone="danger"
          onPress={() => setConfirming(true)}
        />
      </ListGroup>
      {confirming && (
        <ConfirmSheet
          title="Erase your training data?"
          message="Your plan, history and character are removed from this phone for good. Only a backup file can bring them back."
          confirmLabel="Erase everything"
          danger
          busy={erase.busy}
          onConfirm={erase.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </Recovery>
  );
}
