import { requireAccount, identifyCaller } from '../auth/caller';
import { getClientAddress } from '../http/clientAddress';
import { ApiError } from '../http/errors';
import type { Api } from '../http/shell';
import type { Services } from '../services';
import { describeAccount, findAccountById } from './accounts';
import { confirmEmail, resendConfirmation } from './confirmEmail';
import { deleteAccount } from './deleteAccount';
import * as endpoints from './endpoints';

export function addAccountRoutes(api: Api, services: Services): void {
  api.openapi(endpoints.show, async (c) => {
    const account = await requireAccount(services, c);
    return c.json(describeAccount(account, services.now()), 200);
  });

  api.openapi(endpoints.status, async (c) => {
    const account = await findAccountById(services.db, c.req.valid('json').userId);
    return c.json({ exists: account !== undefined }, 200);
  });

  api.openapi(endpoints.remove, async (c) => {
    const { userId, account } = await identifyCaller(services, c);
    // Idempotent: an ended sign-in is an error only while its account still exists.
    if (account) await deleteAccount(services, userId);
    else if (await findAccountById(services.db, userId)) throw new ApiError('sign_in_ended');
    return c.body(null, 204);
  });

  api.openapi(endpoints.resendConfirmation, async (c) => {
    const { user } = await requireAccount(services, c);
    await resendConfirmation(services, user, getClientAddress(c, services.settings));
    return c.body(null, 204);
  });

  api.openapi(endpoints.confirmEmail, async (c) => {
    const account = await requireAccount(services, c);
    const clientAddress = getClientAddress(c, services.settings);
    const confirmed = await confirmEmail(
      services,
      account,
      c.req.valid('json').code,
      clientAddress,
    );
    return c.json(describeAccount(confirmed, services.now()), 200);
  });
}
