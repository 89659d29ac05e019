import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { deleteAccount } from '../../actions/deleteAccount';
import type { AccountOwner } from '../../auth/localAccounts';
import { ConfirmSheet, ListGroup, ListRow, Section } from '../../ui';
import { ConfirmEmailSheet } from '../auth/ConfirmEmailSheet';
import { useAuthState, useBackend, useOnline, useTask } from '../data';
import { UnconfirmedDeletionSheet } from './UnconfirmedDeletionSheet';

export function AccountSection(): ReactNode {
  const backend = useBackend();
  const user = useAuthState().signIn?.user;
  const [sheet, setSheet] = useState<'confirm' | 'sign-out' | 'delete' | 'unconfirmed' | null>(
    null,
  );
  const close = (): void => setSheet(null);
  const signOut = useTask(backend.auth.signOut);
  const isOnline = useOnline();
  const remove = useTask(async (owner: AccountOwner) => {
    const outcome = await deleteAccount(backend, owner, { isOnline });
    if (outcome === 'unconfirmed') setSheet('unconfirmed');
  });
  const isDeletionPending = useStore(backend.localAccounts.state, (accounts) =>
    accounts.some(({ id, status }) => id === user?.id && status === 'deletion-sent'),
  );
  if (!user) return null;

  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          icon="mail-outline"
          title={user.email}
          subtitle={user.emailConfirmed ? 'Confirmed' : 'Confirm your e-mail'}
          onPress={user.emailConfirmed ? undefined : () => setSheet('confirm')}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setSheet('sign-out')} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          subtitle={isDeletionPending ? 'Not confirmed yet' : undefined}
          tone="danger"
          onPress={() => setSheet(isDeletionPending ? 'unconfirmed' : 'delete')}
        />
      </ListGroup>
      {sheet === 'confirm' && <ConfirmEmailSheet email={user.email} onClose={close} />}
      {sheet === 'sign-out' && (
        <ConfirmSheet
          title="Sign out?"
          message="Your training stays on this phone, ready for when you sign in again. Reminders stop until then."
          confirmLabel="Sign out"
          onConfirm={signOut.run}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete your account?"
          message="Your account and all its training on this phone are erased for good. This does not cancel a subscription: the store keeps billing until you cancel it there."
          confirmLabel="Delete for good"
          danger
          busy={remove.busy}
          onConfirm={() => remove.run(user)}
          onClose={close}
        />
      )}
      {sheet === 'unconfirmed' && (
        <UnconfirmedDeletionSheet isPending={isDeletionPending} onClose={close} />
      )}
    </Section>
  );
}
