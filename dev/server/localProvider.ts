import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { providerPage } from './providerPage';
import { interfaceFor, type RunningServer } from './site';

export interface LocalProvider extends RunningServer {
  /** Tests listen to its events to see requests and to alter tokens. */
  service: OAuth2Service;
}

/** The backend pins Apple's paths, so they are aliases of the library's. */
const PATH_BY_APPLE_PATH: Record<string, string> = {
  '/auth/authorize': '/authorize',
  '/auth/keys': '/jwks',
  '/auth/revoke': '/revoke',
  '/auth/token': '/token',
};

function addressOf(request: IncomingMessage): URL {
  return new URL(request.url ?? '/', 'http://localhost');
}

/** The library signs everyone in as one user. This makes it whoever was typed on the page. */
function signInTypedAddress(service: OAuth2Service): void {
  const emailByCode = new Map<unknown, string | null>();

  service.on(
    Events.BeforeAuthorizeRedirect,
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const form = addressOf(request).searchParams;
      if (form.has('cancel')) {
        url.searchParams.delete('code');
        url.searchParams.set('error', 'access_denied');
      } else {
        emailByCode.set(url.searchParams.get('code'), form.get('email'));
      }
    },
  );

  service.on(
    Events.BeforeTokenSigning,
    ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
      const email = emailByCode.get(request.body.code);
      Object.assign(payload, { sub: email, email, email_verified: true });
    },
  );
}

export async function startLocalProvider(hostname = 'localhost'): Promise<LocalProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  signInTypedAddress(service);

  const server = createServer(async (request, response) => {
    const { pathname, search, searchParams } = addressOf(request);
    const path = PATH_BY_APPLE_PATH[pathname] ?? pathname;
    request.url = path + search;
    if (path === '/authorize' && !searchParams.has('email')) {
      response.setHeader('Content-Type', 'text/html').end(await providerPage(searchParams));
    } else {
      service.requestHandler(request, response);
    }
  });
  await once(server.listen(0, interfaceFor(hostname)), 'listening');
  issuer.url = `http://${hostname}:${(server.address() as AddressInfo).port}`;

  return {
    url: issuer.url,
    service,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
