import { sql } from 'drizzle-orm';

import { ApiError } from '../http/errors';
import type { Api } from '../http/shell';
import { describeSite } from '../pages/site';
import type { Services } from '../services';
import * as endpoints from './endpoints';

export function addOperationsRoutes(api: Api, { db, settings }: Services): void {
  api.openapi(endpoints.health, (c) => c.json({ status: 'ok' as const }, 200));

  api.openapi(endpoints.ready, async (c) => {
    await db.execute(sql`SELECT 1`).catch((cause: unknown) => {
      throw new ApiError('unavailable', { cause });
    });
    return c.json({ status: 'ok' as const }, 200);
  });

  api.openapi(endpoints.config, (c) => {
    const providers = settings.OIDC_PROVIDERS.map(({ id, name }) => ({ id, name }));
    const { termsUrl, privacyUrl } = describeSite(settings);
    return c.json({ providers, termsUrl, privacyUrl }, 200);
  });

  api.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Tokkun API', version: '1' },
    servers: [{ url: settings.PUBLIC_URL }],
  });
}
