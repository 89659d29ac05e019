import type { SocialProvider } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { Button, Stack, Text, type IconName } from '../../ui';
import { useBackend, useServerConfig, useServices, useTask } from '../data';
import { socialSignIn } from './socialSignIn';

const LOGOS: Record<string, IconName> = { apple: 'logo-apple', google: 'logo-google' };

export function SocialButtons(): ReactNode {
  const providers = useServerConfig()?.providers ?? [];
  if (providers.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="label" center>
        or
      </Text>
      {providers.map((provider) => (
        <SocialButton key={provider.id} provider={provider} />
      ))}
    </Stack>
  );
}

function SocialButton({ provider }: { provider: SocialProvider }): ReactNode {
  const backend = useBackend();
  const { authBrowser } = useServices();
  const signIn = useTask(() => socialSignIn(backend, authBrowser, provider));
  return (
    <Button
      label={`Continue with ${provider.name}`}
      icon={LOGOS[provider.id] ?? 'key-outline'}
      variant="secondary"
      busy={signIn.busy}
      onPress={signIn.run}
    />
  );
}
