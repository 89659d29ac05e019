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
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const sendCode = useTask(async () => {
    if (!(await trigger('email'))) return;
    await api.mailResetCode(getValues('email'));
    if (isEnteringCode) toast('New code requested. Check your inbox and spam folder.');
    setIsEnteringCode(true);
  });
  const reset = useTask(async (values: PasswordReset) =>
    auth.accept(await api.resetPassword(values), false),
  );

  return (
    <Stack gap="md">
      <Text tone="muted">
        {isEnteringCode
          ? `If this address has an account, look for a code in its inbox. It works for ${EMAIL_CODE_MINUTES} minutes. If none arrives, ask for a new one.`
          : 'Ask for a code by e-mail, then choose a new password.'}
      </Text>
      <AuthField control={control} name="email" kind="email" />
      {isEnteringCode && (
        <>
          <AuthField control={control} name="code" kind="code" />
          <AuthField control={control} name="password" kind="newPassword" label="New password" />
          <Button label="Save and sign in" busy={reset.busy} onPress={handleSubmit(reset.run)} />
        </>
      )}
      <Button
        label={isEnteringCode ? 'Send a new code' : 'Send code'}
        variant={isEnteringCode ? 'plain' : 'primary'}
        busy={sendCode.busy}
        onPress={sendCode.run}
      />
      {!isEnteringCode && (
        <Button
          label="I already have a code"
          variant="plain"
          onPress={() => setIsEnteringCode(true)}
        />
      )}
    </Stack>
  );
}
