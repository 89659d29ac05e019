import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ResetPasswordForm } from '../features/auth/ResetPasswordForm';
import type { SignedOutParams } from '../navigation/types';
import { Header, Screen } from '../ui';

export function ResetPasswordScreen({
  route,
}: NativeStackScreenProps<SignedOutParams, 'ResetPassword'>): ReactNode {
  return (
    <Screen header={<Header title="Reset password" />}>
      <ResetPasswordForm email={route.params.email} />
    </Screen>
  );
}
