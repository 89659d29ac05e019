import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '../../ui';

const WORDINGS = {
  pending: {
    title: 'Deletion not confirmed',
    message:
      'Tokkun did not answer, so your account may already be deleted. If it is, all its training on this phone is erased once you are online. If it is not, nothing changes.',
  },
  failed: {
    title: 'Your account was not deleted',
    message: 'The request did not go through, and nothing was erased. You can try again.',
  },
};

interface UnconfirmedDeletionSheetProps {
  /** False once the server has said that the account still exists. */
  isPending: boolean;
  onClose(): void;
}

export function UnconfirmedDeletionSheet({
  isPending,
  onClose,
}: UnconfirmedDeletionSheetProps): ReactNode {
  const { title, message } = WORDINGS[isPending ? 'pending' : 'failed'];
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Got it" onPress={onClose} />}>
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
