import type { ErrorCode, SocialError } from '@tokkun/contract';
import type { Context, MiddlewareHandler } from 'hono';

import { toApiError } from '../http/errors';
import type { Settings } from '../settings/settings';
import { buildReturnUrl, isAllowedReturnUrl, parseReturnUrl } from './returnUrl';

const SOCIAL_ERRORS: Partial<Record<ErrorCode, SocialError>> = {
  rate_limited: 'rate_limited',
  social_failed: 'expired',
};

async function readReturnUrl({ req }: Context): Promise<string> {
  const state =
    req.method === 'POST' ? new URLSearchParams(await req.text()).get('state') : req.query('state');
  return state ? parseReturnUrl(state) : (req.query('returnTo') ?? '');
}

/** For the routes that an auth browser opens, where a JSON error would be shown to the user. */
export function redirectErrorsToApp(settings: Settings): MiddlewareHandler {
  return async (c, next) => {
    const returnTo = await readReturnUrl(c);
    await next();
    if (!c.error || !isAllowedReturnUrl(settings, returnTo)) return;
    const error = SOCIAL_ERRORS[toApiError(c.error).code] ?? 'failed';
    c.res = c.redirect(buildReturnUrl(returnTo, { error }), 303);
  };
}
