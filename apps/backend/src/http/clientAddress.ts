import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** Each proxy appends the address that it saw. Entries further left are the client's own word. */
function forwardedAddress(c: Context, trustedProxies: number): string | undefined {
  if (trustedProxies === 0) return undefined;
  return c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies)?.trim();
}

/** Who is calling, for rate limits. An IPv6 customer holds a whole /64, so that counts as one. */
export function clientAddress(c: Context, trustedProxies: number): string {
  const seen = forwardedAddress(c, trustedProxies) ?? getConnInfo(c).remote.address ?? '';
  const address = seen.replace(/^::ffff:/, '');
  return isIPv6(address) ? expandIPv6(address).split(':', 4).join(':') : address;
}
