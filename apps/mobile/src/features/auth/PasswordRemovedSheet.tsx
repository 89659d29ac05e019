import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '../../ui';
import { useAuthState, useBackend, useTask } from '../data';

export function PasswordRemovedSheet(): ReactNode {
  const { auth } = useBackend();
  const { signIn } = useAuthState();
  const acknowledge = useTask(() => auth.setFlags({ passwordRemoved: false }));
  if (!signIn?.passwordRemoved) return null;

  return (
    <Sheet
      title="Your password was removed"
      onClose={acknowledge.run}
      footer={<Button label="Got it" onPress={acknowledge.run} />}
    >
      <Text tone="muted">
        {signIn.user.email} had never been confirmed, so anyone could have set that password. Your
        training has not changed.
      </Text>
      <Text tone="muted">
        Next time, sign in the way you just did, or choose “Forgot your password?” to set a new one.
      </Text>
    </Sheet>
  );
}
