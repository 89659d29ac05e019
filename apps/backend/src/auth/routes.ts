import { getClientAddress } from '../http/clientAddress';
import type { Api } from '../http/shell';
import type { Services } from '../services';
import { requestCode } from './emailCodes';
import * as endpoints from './endpoints';
import { resetPassword } from './passwordReset';
import { logIn, signUp } from './passwordSignIn';
import { endSignIn, refreshSignIn } from './signIns';

export function addAuthRoutes(api: Api, services: Services): void {
  api.openapi(endpoints.signUp, async (c) => {
    const clientAddress = getClientAddress(c, services.settings);
    return c.json(await signUp(services, c.req.valid('json'), clientAddress), 201);
  });

  api.openapi(endpoints.logIn, async (c) =>
    c.json(await logIn(services, c.req.valid('json')), 200),
  );

  api.openapi(endpoints.refresh, async (c) =>
    c.json(await refreshSignIn(services, c.req.valid('json').refreshToken), 200),
  );

  api.openapi(endpoints.logOut, async (c) => {
    await endSignIn(services, c.req.valid('json').refreshToken);
    return c.body(null, 204);
  });

  api.openapi(endpoints.forgotPassword, async (c) => {
    const { email } = c.req.valid('json');
    const clientAddress = getClientAddress(c, services.settings);
    await requestCode(services, { email, purpose: 'reset-password', clientAddress });
    return c.body(null, 204);
  });

  api.openapi(endpoints.resetPassword, async (c) => {
    const clientAddress = getClientAddress(c, services.settings);
    return c.json(await resetPassword(services, c.req.valid('json'), clientAddress), 200);
  });
}
