import { socialReturnSchema, type SocialProvider } from '@tokkun/contract';
import { SECOND } from '@tokkun/rules';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { UserError } from '../../actions/errors';
import type { Backend } from '../../auth/backend';
import type { AuthBrowser } from '../../services/authBrowser';

export async function socialSignIn(
  { api, auth }: Backend,
  browser: AuthBrowser,
  provider: SocialProvider,
): Promise<void> {
  const failure = new UserError(`${provider.name} could not sign you in. Try again.`);
  // The verifier never passes through the browser, so an intercepted ticket is useless.
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const startUrl = api.socialStartUrl(provider.id, { challenge, returnTo: browser.redirectUri });
  const returnUrl = await browser.open(startUrl).catch(() => Promise.reject(failure));
  if (returnUrl === null) return;

  const answer = socialReturnSchema
    .catch({ error: 'failed' })
    .parse(Object.fromEntries(new URL(returnUrl).searchParams));
  if ('error' in answer) {
    if (answer.error === 'cancelled') return;
    throw failure;
  }
  const reply = await api.exchangeSocial({ ticket: answer.ticket, verifier });
  // Both times are the server's, so the phone's clock plays no part.
  const accountAge = Date.parse(reply.entitlement.checkedAt) - Date.parse(reply.user.createdAt);
  await auth.accept(reply, accountAge < 2 * SECOND);
}
