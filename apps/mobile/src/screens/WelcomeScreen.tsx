import type { ReactNode } from 'react';

import { CredentialsForm } from '../features/auth/CredentialsForm';
import { LegalLinks } from '../features/auth/LegalLinks';
import { SocialButtons } from '../features/auth/SocialButtons';
import { WelcomeHero } from '../features/auth/WelcomeHero';
import { Screen, Stack } from '../ui';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen hero={<WelcomeHero />}>
      <Stack gap="sm">
        <CredentialsForm />
        <SocialButtons />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
