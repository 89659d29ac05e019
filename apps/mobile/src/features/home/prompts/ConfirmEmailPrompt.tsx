import { useState, type ReactNode } from 'react';

import { Button } from '../../../ui';
import { ConfirmEmailSheet } from '../../auth/ConfirmEmailSheet';
import { useAuthState, useBackend, useTask } from '../../data';
import { PromptCard, type PromptProps } from './PromptCard';

export function ConfirmEmailPrompt({ fallback }: PromptProps): ReactNode {
  const { auth } = useBackend();
  const { signIn } = useAuthState();
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = useTask(() => auth.setFlags({ isEmailPromptDismissed: true }));
  if (!signIn || signIn.user.emailConfirmed || signIn.isEmailPromptDismissed) return fallback;

  return (
    <>
      <PromptCard
        icon="mail"
        title="Confirm your e-mail"
        message="It keeps your account and password yours."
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
