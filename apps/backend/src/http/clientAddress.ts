import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

import type { Settings } from '../settings/settings';

/** Some proxies write `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function removePort(entry: string): string {
  return entry.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/(\.\d+):\d+$/, '$1');
}

/** Each proxy appends the address that it saw. Entries further left come from the client. */
function getForwardedAddress(c: Context, trustedProxies: number): string | undefined {
  if (trustedProxies === 0) return undefined;
  const entry = c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies);
  return entry && removePort(entry.trim());
}

/** The key for rate limits. An IPv6 customer holds a whole /64, so that counts as one client. */
export function getClientAddress(c: Context, { TRUSTED_PROXIES }: Settings): string {
  const remoteAddress =
    getForwardedAddress(c, TRUSTED_PROXIES) ?? getConnInfo(c).remote.address ?? '';
  const address = remoteAddress.replace(/^::ffff:/, '');
  return isIPv6(address) ? expandIPv6(address).split(':', 4).join(':') : address;
}
