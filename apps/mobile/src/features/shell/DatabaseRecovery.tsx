import { useState, type ReactNode } from 'react';

import { databaseNameOf } from '../../account/account';
import { NewerDatabaseError } from '../../db/migrate';
import { Button, ConfirmSheet } from '../../ui';
import { useBackend, useServices, useTask } from '../data';
import { Recovery } from './Recovery';

interface DatabaseRecoveryProps {
  userId: string;
  error: unknown;
  onRetry(): void;
}

function adviceFor(error: unknown): string {
  if (error instanceof NewerDatabaseError)
    return 'A newer version of Tokkun saved it. Update the app to carry on.';
  return 'Close Tokkun wherever it is open, then start it again.';
}

export function DatabaseRecovery({ userId, error, onRetry }: DatabaseRecoveryProps): ReactNode {
  const { sqlite } = useServices();
  const [confirming, setConfirming] = useState(false);
  const signOut = useTask(useBackend().auth.signOut);
  const erase = useTask(() => sqlite.remove(databaseNameOf(userId)).then(onRetry));

  return (
    <Recovery
      title="Your training data won’t open"
      message={`Nothing has been erased. ${adviceFor(error)}`}
      onRetry={onRetry}
    >
      <Button label="Sign out" variant="secondary" onPress={signOut.run} />
      <Button
        label="Erase and start again"
        variant="plainDanger"
        small
        onPress={() => setConfirming(true)}
      />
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
