import type { AuthReply } from '@tokkun/contract';

import * as accountEndpoints from '../../apps/backend/src/account/endpoints';
import { describeEntitlement } from '../../apps/backend/src/account/entitlements';
import { bearerToken } from '../../apps/backend/src/auth/caller';
import * as authEndpoints from '../../apps/backend/src/auth/endpoints';
import { ApiError } from '../../apps/backend/src/http/errors';
import type { Api } from '../../apps/backend/src/http/shell';
import { sha256 } from '../../apps/backend/src/secrets';
import { sampleAccounts } from '../sampleAccounts';
import { sampleEntitlement } from '../server/seedSampleAccounts';

/** Nothing is stored: `email` determines the user's id, and serves as both tokens. */
function createAuthReply(email: string): AuthReply {
  // A token from the real backend, left by `npm run dev`, is not an address.
  if (!email.includes('@')) throw new ApiError('sign_in_ended');
  const sample = sampleAccounts.find((account) => account.email === email);
  const id = sample?.id ?? `00000000-0000-4000-8000-${sha256(email).slice(0, 12)}`;
  const now = new Date();
  return {
    accessToken: email,
    refreshToken: email,
    user: { id, email, emailConfirmed: true, createdAt: now.toISOString() },
    entitlement: describeEntitlement(sampleEntitlement(sample?.scenario), now),
  };
}

/** Signs in any address with any password. */
export function addStandInAccountRoutes(api: Api): void {
  const { signUp, logIn, refresh, logOut } = authEndpoints;
  api.openapi(signUp, (c) => c.json(createAuthReply(c.req.valid('json').email), 201));
  api.openapi(logIn, (c) => c.json(createAuthReply(c.req.valid('json').email), 200));
  api.openapi(refresh, (c) => c.json(createAuthReply(c.req.valid('json').refreshToken), 200));
  api.openapi(logOut, (c) => c.body(null, 204));

  const { show, status, remove } = accountEndpoints;
  api.openapi(show, (c) => c.json(createAuthReply(bearerToken(c)), 200));
  api.openapi(status, (c) => c.json({ exists: true }, 200));
  api.openapi(remove, (c) => c.body(null, 204));

  api.on(['GET', 'POST'], ['/auth/password/*', '/account/delete'], () => {
    const message = 'This needs the real backend: run `npm run dev`. Here, any password signs in.';
    throw new ApiError('not_found', { message });
  });
}
