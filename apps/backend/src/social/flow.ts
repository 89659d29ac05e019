import type { SocialExchange, SocialReply, SocialStart } from '@tokkun/contract';

import { startSignIn } from '../auth/signIns';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { answerAttempt, openAttempt, takeAttempt } from './attempts';
import type { ProviderAnswer } from './endpoints';
import { linkIdentity } from './linkIdentity';
import { sendDuePasswordNotices } from './passwordNotices';
import type { Provider } from './provider';
import { buildReturnUrl, isAllowedReturnUrl } from './returnUrl';

/** The standard's word for it, and Apple's. */
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

function findProvider({ providers }: Services, id: string): Provider {
  const provider = providers.get(id);
  if (!provider) throw new ApiError('not_found', { message: 'That sign-in is not offered.' });
  return provider;
}

/** Returns the provider's authorization URL. */
export async function beginSocialSignIn(
  services: Services,
  providerId: string,
  start: SocialStart,
): Promise<string> {
  const provider = findProvider(services, providerId);
  if (!isAllowedReturnUrl(services.settings, start.returnTo)) {
    throw new ApiError('invalid_request', { message: 'That return address is not allowed.' });
  }
  const { state, attempt } = await openAttempt(services, providerId, start);
  return provider.authorizationUrl(state, attempt);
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
  if (answer.code) return buildReturnUrl(attempt.returnTo, { ticket: attempt.ticket });
  const error = CANCELLATIONS.includes(answer.error ?? '') ? 'cancelled' : 'failed';
  return buildReturnUrl(attempt.returnTo, { error });
}

export async function finishSocialSignIn(
  services: Services,
  exchange: SocialExchange,
): Promise<SocialReply> {
  const attempt = await takeAttempt(services, exchange);
  if (!attempt?.providerCode) throw new ApiError('social_failed');
  const provider = findProvider(services, attempt.providerId);
  const identity = await provider
    .exchange(attempt.providerCode, attempt)
    .catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError('social_failed', { cause });
    });
  const { account, passwordRemoved } = await linkIdentity(services, identity, provider.name);
  if (passwordRemoved) {
    services.background.run('mail password notices', () => sendDuePasswordNotices(services));
  }
  return { ...(await startSignIn(services, account)), passwordRemoved };
}
