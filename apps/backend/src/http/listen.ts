import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { SECOND } from '../time';

const SHUTDOWN_GRACE = 10 * SECOND;
/** Longer than the usual load balancer's 60 s, so that it never reuses a closing connection. */
const KEEP_ALIVE = 65 * SECOND;

export type FetchHandler = Parameters<typeof getRequestListener>[0];

export interface Listener {
  port: number;
  /** Takes no more connections and lets the requests under way finish. */
  close(): Promise<void>;
}

export async function listen(fetch: FetchHandler, host: string, port: number): Promise<Listener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE, requestTimeout: 30 * SECOND },
    getRequestListener(fetch),
  );
  await once(server.listen({ host, port, backlog: 2_048 }), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
