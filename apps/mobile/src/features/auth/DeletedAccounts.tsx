import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { backUpDeletedAccount } from '../../actions/deleteAccount';
import type { LocalAccount } from '../../auth/localAccounts';
import { Button, Card, ConfirmSheet, Row, Text } from '../../ui';
import { useBackend, useServices, useTask } from '../data';
import { useProgress } from '../transfer/useProgress';
import { WorkingSheet } from '../transfer/WorkingSheet';

/** The accounts that were deleted elsewhere, and whose training is still on this phone. */
export function DeletedAccounts(): ReactNode {
  return useStore(useBackend().localAccounts.state)
    .filter(({ status }) => status === 'deleted')
    .map((account) => <DeletedAccountCard key={account.id} account={account} />);
}

function DeletedAccountCard({ account }: { account: LocalAccount }): ReactNode {
  const services = useServices();
  const backend = useBackend();
  const progress = useProgress();
  const [isConfirming, setIsConfirming] = useState(false);
  const backUp = useTask(async () => {
    const isSaved = await backUpDeletedAccount(services, backend, account.id, progress.begin());
    services.toast(isSaved ? 'Your backup is saved.' : 'No backup was saved.');
  });
  const erase = useTask(() => backend.localAccounts.setStatus(account, 'erasure-pending'));

  return (
    <Card tone="gold" padding="md" gap="sm">
      <Text variant="strong">
        {account.email ? `The account ${account.email}` : 'An earlier account'} was deleted
      </Text>
      <Text variant="caption">
        Its training is still on this phone. Back it up to restore in a new account, or erase it.
      </Text>
      <Row gap="sm">
        <Button label="Back up" small grow onPress={backUp.run} />
        <Button
          label="Erase"
          variant="secondary"
          small
          grow
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {backUp.busy && <WorkingSheet title="Backing up" progress={progress} />}
      {isConfirming && (
        <ConfirmSheet
          title="Erase this training?"
          message={`Everything that ${account.email ?? 'this account'} kept on this phone is removed for good. Only a backup file can bring it back.`}
          confirmLabel="Erase for good"
          danger
          busy={erase.busy}
          onConfirm={erase.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
