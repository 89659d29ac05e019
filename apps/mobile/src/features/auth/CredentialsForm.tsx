import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { credentialsSchema, loginSchema, type Credentials } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Segmented, Stack } from '../../ui';
import { useAuthState, useBackend, useTask } from '../data';
import { AuthField } from './AuthField';

const MODES = [
  { value: 'signUp', label: 'New here' },
  { value: 'logIn', label: 'I have an account' },
] as const;

export function CredentialsForm(): ReactNode {
  const navigation = useNavigation();
  const { api, auth } = useBackend();
  const { endedFor } = useAuthState();
  const [mode, setMode] = useState<'signUp' | 'logIn'>(endedFor === null ? 'signUp' : 'logIn');
  const isNew = mode === 'signUp';
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(isNew ? credentialsSchema : loginSchema),
    defaultValues: { email: endedFor ?? '', password: '' },
  });
  const send = useTask(async (credentials: Credentials) =>
    auth.accept(await api[mode](credentials), isNew),
  );
  const submit = (): Promise<void> => handleSubmit(send.run)();

  return (
    <Stack gap="md">
      <Segmented label="Account" options={MODES} value={mode} onChange={setMode} />
      <AuthField
        control={control}
        name="email"
        kind="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <AuthField
        control={control}
        name="password"
        kind={isNew ? 'newPassword' : 'password'}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={isNew ? 'Sign up' : 'Sign in'} busy={send.busy} onPress={submit} />
      {!isNew && (
        <Button
          label="Forgot your password?"
          variant="plain"
          small
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      )}
    </Stack>
  );
}
