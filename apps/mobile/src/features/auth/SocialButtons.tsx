import type { SocialProvider } from '@tokkun/contract';
import { useEffect, type ReactNode } from 'react';

import { Sheet, Spinner, Stack, Text } from '../../ui';
import { useBackend, useServerConfig, useServices, useTask } from '../data';
import { ProviderButton } from './ProviderButton';
import { beginSocialSignIn, finishSocialSignIn } from './socialSignIn';

export function SocialButtons(): ReactNode {
  const backend = useBackend();
  const { authBrowser } = useServices();
  const providers = useServerConfig()?.providers ?? [];
  const finish = useTask((redirectUrl: string) => finishSocialSignIn(backend, redirectUrl));
  const begin = useTask(async (provider: SocialProvider) => {
    const redirectUrl = await beginSocialSignIn(backend, authBrowser, provider);
    if (redirectUrl) await finish.run(redirectUrl);
  });
  useEffect(() => authBrowser.watchRedirects(finish.run), [authBrowser, finish.run]);

  if (providers.length === 0) return null;
  return (
    <Stack gap="sm">
      {providers.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} onPress={() => begin.run(provider)} />
      ))}
      <Text variant="label" center>
        or
      </Text>
      {finish.busy && (
        <Sheet title="Signing you in">
          <Spinner />
        </Sheet>
      )}
    </Stack>
  );
}
