import type { ReactNode } from 'react';

import { CredentialsForm } from '../features/auth/CredentialsForm';
import { DeletedAccounts } from '../features/auth/DeletedAccounts';
import { LegalLinks } from '../features/auth/LegalLinks';
import { SocialButtons } from '../features/auth/SocialButtons';
import { WelcomeHero } from '../features/auth/WelcomeHero';
import { useAuthState } from '../features/data';
import { Card, Screen, Stack, Text } from '../ui';

export function WelcomeScreen(): ReactNode {
  const { endedFor } = useAuthState();
  return (
    <Screen hero={<WelcomeHero />}>
      <Stack gap="sm">
        <DeletedAccounts />
        {endedFor !== null && (
          <Card tone="gold" padding="md">
            <Text>Please sign in again. Your training is still on this phone.</Text>
          </Card>
        )}
        <SocialButtons />
        <CredentialsForm key={endedFor} />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
