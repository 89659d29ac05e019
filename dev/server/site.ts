import { listen, type FetchHandler } from '../../apps/backend/src/http/listen';
import type { Api } from '../../apps/backend/src/http/shell';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

export interface DevApi extends RunningServer {
  /** Absent if the API sends no mail. */
  inboxUrl?: string;
}

export interface SiteOptions {
  /** 0 takes any free port. */
  port: number;
  /** The name by which the app reaches this computer. Any but localhost opens it to the network. */
  hostname?: string;
}

export interface Site extends RunningServer {
  /** Starts answering with `api`. */
  serve(api: Api): void;
}

export function interfaceFor(hostname: string): string {
  return ['localhost', '127.0.0.1'].includes(hostname) ? '127.0.0.1' : '0.0.0.0';
}

/** Takes a port first, because an API is built from settings that include its own address. */
export async function openSite({ port, hostname = 'localhost' }: SiteOptions): Promise<Site> {
  let answer: FetchHandler = () => new Response('Starting', { status: 503 });
  const listener = await listen((...request) => answer(...request), interfaceFor(hostname), port);
  const url = `http://${hostname}:${listener.port}`;
  return {
    url,
    stop: listener.close,
    serve(api) {
      api.get('/favicon.ico', (c) => c.body(null, 204));
      answer = api.fetch;
    },
  };
}
