import { authenticate, isCallerDeleted } from '../auth/authenticate';
import type { Api } from '../http/shell';
import type { Services } from '../services';
import { describeAccount, findAccountById } from './accounts';
import { confirmEmail, resendConfirmation } from './confirmEmail';
import { deleteAccount } from './deleteAccount';
import * as endpoints from './endpoints';

export function addAccountRoutes(api: Api, services: Services): void {
  api.openapi(endpoints.show, async (c) => {
    const account = await authenticate(services, c);
    return c.json(describeAccount(account, services.now()), 200);
  });

  api.openapi(endpoints.status, async (c) => {
    const account = await findAccountById(services.db, c.req.valid('json').userId);
    return c.json({ exists: account !== undefined }, 200);
  });

  api.openapi(endpoints.remove, async (c) => {
    // Idempotent: the app erases its local data only on a 204, and retries if the response is lost.
    if (await isCallerDeleted(services, c)) return c.body(null, 204);
    const { user } = await authenticate(services, c);
    await deleteAccount(services, user.id);
    return c.body(null, 204);
  });

  api.openapi(endpoints.resendConfirmation, async (c) => {
    const { user } = await authenticate(services, c);
    await resendConfirmation(services, user);
    return c.body(null, 204);
  });

  api.openapi(endpoints.confirmEmail, async (c) => {
    const account = await authenticate(services, c);
    const confirmed = await confirmEmail(services, account, c.req.valid('json').code);
    return c.json(describeAccount(confirmed, services.now()), 200);
  });
}
