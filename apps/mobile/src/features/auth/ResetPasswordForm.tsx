import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_MINUTES, resetPasswordSchema, type PasswordReset } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Stack, Text } from '../../ui';
import { useBackend, useServices, useTask } from '../data';
import { AuthField } from './AuthField';

export function ResetPasswordForm({ email }: { email: string }): ReactNode {
  const { api, auth } = useBackend();
  const { toast } = useServices();
  const [codeSent, setCodeSent] = useState(false);
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const sendCode = useTask(async () => {
    if (!(await trigger('email'))) return;
    await api.mailResetCode(getValues('email'));
    if (codeSent) toast('A new code is on its way.');
    setCodeSent(true);
  });
  const reset = useTask(async (values: PasswordReset) =>
    auth.accept(await api.resetPassword(values), false),
  );

  return (
    <Stack gap="md">
      <Text tone="muted">
        {codeSent
          ? `If this address has an account, a code is on its way. It works for ${EMAIL_CODE_MINUTES} minutes.`
          : 'We’ll e-mail you a code with which to choose a new password.'}
      </Text>
      <AuthField control={control} name="email" kind="email" />
      {codeSent && (
        <>
          <AuthField control={control} name="code" kind="code" />
          <AuthField control={control} name="password" kind="newPassword" label="New password" />
          <Button label="Save and sign in" busy={reset.busy} onPress={handleSubmit(reset.run)} />
        </>
      )}
      <Button
        label={codeSent ? 'Send a new code' : 'Send code'}
        variant={codeSent ? 'plain' : 'primary'}
        busy={sendCode.busy}
        onPress={sendCode.run}
      />
    </Stack>
  );
}
