import type { AuthReply, SocialExchange, SocialReturn, SocialStart } from '@tokkun/contract';

import { startSignIn } from '../auth/signIns';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import type { Settings } from '../settings/settings';
import { answerAttempt, openAttempt, takeAttempt } from './attempts';
import type { ProviderAnswer } from './endpoints';
import { linkIdentity } from './linkIdentity';
import type { Provider } from './provider';

/** The standard's word for it, and Apple's. */
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

function findProvider({ providers }: Services, id: string): Provider {
  const provider = providers.get(id);
  if (!provider) throw new ApiError('not_found', { message: 'That sign-in is not offered.' });
  return provider;
}

function belongsToApp({ APP_RETURN_URLS, CORS_ORIGINS }: Settings, address: string): boolean {
  if (APP_RETURN_URLS.includes(address)) return true;
  return CORS_ORIGINS.some((origin) => address === origin || address.startsWith(`${origin}/`));
}

function backToApp(returnTo: string, outcome: SocialReturn): string {
  const url = new URL(returnTo);
  url.search = new URLSearchParams(outcome).toString();
  return url.href;
}

/** Answers where to send the browser: to the provider, or back if the provider is down. */
export async function beginSocialSignIn(
  services: Services,
  providerId: string,
  start: SocialStart,
): Promise<string> {
  const provider = findProvider(services, providerId);
  if (!belongsToApp(services.settings, start.returnTo)) {
    throw new ApiError('invalid_request', { message: 'That return address is not allowed.' });
  }
  const { state, attempt } = await openAttempt(services, providerId, start);
  return provider.authorizationUrl(state, attempt).catch((error: Error) => {
    services.logger.error({ providerId, err: error.cause ?? error }, 'provider discovery failed');
    return backToApp(start.returnTo, { error: 'failed' });
  });
}

/** Answers the app's address, with a ticket or the reason that there is none. */
export async function receiveProviderAnswer(
  services: Services,
  providerId: string,
  answer: ProviderAnswer,
): Promise<string> {
  const attempt = await answerAttempt(services, providerId, answer);
  if (!attempt) {
    const message = 'This sign-in has expired. Close this page and try again.';
    throw new ApiError('social_failed', { message });
  }
  if (answer.code) return backToApp(attempt.returnTo, { ticket: attempt.ticket });
  const error = CANCELLATIONS.includes(answer.error ?? '') ? 'cancelled' : 'failed';
  return backToApp(attempt.returnTo, { error });
}

export async function finishSocialSignIn(
  services: Services,
  exchange: SocialExchange,
): Promise<AuthReply> {
  const attempt = await takeAttempt(services, exchange);
  if (!attempt?.providerCode) throw new ApiError('social_failed');
  const identity = await findProvider(services, attempt.providerId)
    .exchange(attempt.providerCode, attempt)
    .catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError('social_failed', { cause });
    });
  return startSignIn(services, await linkIdentity(services, identity));
}
