import { zodResolver } from '@hookform/resolvers/zod';
import { confirmEmailSchema, EMAIL_CODE_MINUTES } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Sheet, Text } from '../../ui';
import { useBackend, useServices, useTask } from '../data';
import { AuthField } from './AuthField';

interface ConfirmEmailSheetProps {
  email: string;
  /** Further buttons, below the form. */
  children?: ReactNode;
  onClose(): void;
}

export function ConfirmEmailSheet({ email, children, onClose }: ConfirmEmailSheetProps): ReactNode {
  const { api, auth } = useBackend();
  const { toast } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmEmailSchema),
    defaultValues: { code: '' },
  });
  const resend = useTask(async () => {
    await auth.withToken(api.mailConfirmationCode);
    toast('New code requested. Check your inbox and spam folder.');
  });
  const confirm = useTask(async ({ code }: { code: string }) => {
    await auth.syncAccount((token) => api.confirmEmail(token, code));
    toast('Your e-mail is confirmed.');
    onClose();
  });

  return (
    <Sheet title="Confirm your e-mail" onClose={onClose}>
      <Text tone="muted">
        This keeps your account and password yours. Look for Tokkun’s code in the inbox of {email}.
        A code works for {EMAIL_CODE_MINUTES} minutes, so you may need a new one.
      </Text>
      <AuthField control={control} name="code" kind="code" />
      <Button label="Confirm" busy={confirm.busy} onPress={handleSubmit(confirm.run)} />
      <Button
        label="Send a new code"
        variant="plain"
        small
        busy={resend.busy}
        onPress={resend.run}
      />
      {children}
    </Sheet>
  );
}
