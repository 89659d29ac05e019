import type { Api } from '../http/shell';
import type { Services } from '../services';
import * as endpoints from './endpoints';
import { beginSocialSignIn, finishSocialSignIn, receiveProviderAnswer } from './flow';

export function addSocialRoutes(api: Api, services: Services): void {
  api.openapi(endpoints.start, async (c) => {
    const { provider } = c.req.valid('param');
    return c.redirect(await beginSocialSignIn(services, provider, c.req.valid('query')), 303);
  });

  api.openapi(endpoints.queryCallback, async (c) => {
    const { provider } = c.req.valid('param');
    return c.redirect(await receiveProviderAnswer(services, provider, c.req.valid('query')), 303);
  });

  api.openapi(endpoints.formCallback, async (c) => {
    const { provider } = c.req.valid('param');
    return c.redirect(await receiveProviderAnswer(services, provider, c.req.valid('form')), 303);
  });

  api.openapi(endpoints.exchange, async (c) =>
    c.json(await finishSocialSignIn(services, c.req.valid('json')), 200),
  );
}
