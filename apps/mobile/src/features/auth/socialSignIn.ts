import { socialReturnSchema, type SocialError, type SocialProvider } from '@tokkun/contract';
import { SECOND } from '@tokkun/rules';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { UserError } from '../../actions/errors';
import type { Backend } from '../../auth/backend';
import type { AuthBrowser } from '../../services/authBrowser';

function createSocialError(
  error: Exclude<SocialError, 'cancelled'>,
  providerName: string,
): UserError {
  const messages = {
    expired: `Signing in with ${providerName} took too long. Try again.`,
    rate_limited: 'Too many attempts. Try again in a minute.',
    failed: `${providerName} could not sign you in. Try again.`,
  };
  return new UserError(messages[error]);
}

/**
 * Opens the provider's page, and returns the redirect URL, or null if the user left the page. The
 * attempt stays stored either way, because on Android they can go back to that page and finish.
 */
export async function beginSocialSignIn(
  { api, auth }: Backend,
  browser: AuthBrowser,
  provider: SocialProvider,
): Promise<string | null> {
  // The verifier never passes through the browser, so an intercepted ticket is useless.
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  await auth.setSocialAttempt({ providerName: provider.name, verifier });
  const startUrl = api.socialStartUrl(provider.id, { challenge, returnTo: browser.redirectUri });
  return browser.open(startUrl).catch(() => {
    throw createSocialError('failed', provider.name);
  });
}

/**
 * Ignores a repeated link, and any link while no attempt is stored. A failure keeps the attempt,
 * because a recreated Android activity replays the link that first launched it.
 */
export async function finishSocialSignIn(
  { api, auth }: Backend,
  redirectUrl: string,
): Promise<void> {
  const attempt = auth.state.getState().socialAttempt;
  if (!attempt || attempt.lastRedirectUrl === redirectUrl) return;
  await auth.setSocialAttempt({ ...attempt, lastRedirectUrl: redirectUrl });

  const result = socialReturnSchema
    .catch({ error: 'failed' })
    .parse(Object.fromEntries(new URL(redirectUrl).searchParams));
  if ('error' in result) {
    if (result.error === 'cancelled') return;
    throw createSocialError(result.error, attempt.providerName);
  }
  const reply = await api.exchangeSocial({ ticket: result.ticket, verifier: attempt.verifier });
  // Both times are the server's, so the phone's clock plays no part.
  const accountAge = Date.parse(reply.entitlement.checkedAt) - Date.parse(reply.user.createdAt);
  await auth.accept(reply, accountAge < 2 * SECOND);
}
