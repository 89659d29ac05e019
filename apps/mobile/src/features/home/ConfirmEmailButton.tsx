import { useState, type ReactNode } from 'react';

import { Button } from '../../ui';
import { ConfirmEmailSheet } from '../auth/ConfirmEmailSheet';
import { useAuthState, useBackend, useTask } from '../data';

/** Separate from `HomePrompt`, where a prompt that never ends would hide it. */
export function ConfirmEmailButton(): ReactNode {
  const { auth } = useBackend();
  const { signIn } = useAuthState();
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = useTask(() => auth.setFlags({ isEmailPromptDismissed: true }));
  if (!signIn || signIn.user.emailConfirmed || signIn.isEmailPromptDismissed) return null;

  return (
    <>
      <Button
        label="Confirm your e-mail"
        icon="mail-outline"
        variant="plain"
        small
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmEmailSheet email={signIn.user.email} onClose={() => setIsOpen(false)}>
          <Button label="Later, in Settings" variant="plain" small onPress={dismiss.run} />
        </ConfirmEmailSheet>
      )}
    </>
  );
}
