import type { SocialReturn } from '@tokkun/contract';

import { randomToken } from '../secrets';
import type { Settings } from '../settings/settings';

export function isAllowedReturnUrl(
  { APP_RETURN_URLS, CORS_ORIGINS }: Settings,
  url: string,
): boolean {
  if (APP_RETURN_URLS.includes(url)) return true;
  return CORS_ORIGINS.some((origin) => url === origin || url.startsWith(`${origin}/`));
}

export function buildReturnUrl(returnTo: string, outcome: SocialReturn): string {
  const url = new URL(returnTo);
  url.search = new URLSearchParams(outcome).toString();
  return url.href;
}

/** The state carries `returnTo`, so a callback can redirect after its attempt's row is deleted. */
export function createState(returnTo: string): string {
  return `${randomToken()}.${Buffer.from(returnTo).toString('base64url')}`;
}

/** The result is untrusted: check it with `isAllowedReturnUrl`. */
export function parseReturnUrl(state: string): string {
  return Buffer.from(state.split('.')[1] ?? '', 'base64url').toString();
}
