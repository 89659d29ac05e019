import type { MiddlewareHandler } from 'hono';

import { addAccountRoutes } from './account/routes';
import { addAuthRoutes } from './auth/routes';
import { addCatalogRoutes } from './catalog/routes';
import { getClientAddress } from './http/clientAddress';
import { createShell, type Api } from './http/shell';
import { addMediaRoutes } from './media/routes';
import { addOperationsRoutes } from './operations/routes';
import { addDeletionPages } from './pages/deletionRoutes';
import { addInformationPages } from './pages/informationRoutes';
import type { Services } from './services';
import { redirectErrorsToApp } from './social/redirectErrors';
import { addSocialRoutes } from './social/routes';

/**
 * Whatever can be guessed at, or costs a password hash, a mail or a call to a provider. A refresh
 * token cannot be guessed, and counting a refresh would cost as much as serving it.
 */
const LIMITED_PATHS = [
  '/auth/signup',
  '/auth/login',
  '/auth/password/*',
  '/auth/social/*',
  '/account/email/*',
];

export function limitPerClient({ limits, settings }: Services): MiddlewareHandler {
  return async (c, next) => {
    await limits.requestsPerClient.spend(getClientAddress(c, settings));
    await next();
  };
}

export function createApi(services: Services): Api {
  const { logger, settings } = services;
  const api = createShell(logger, (origin) => settings.CORS_ORIGINS.includes(origin));
  api.use('/auth/social/:provider/*', redirectErrorsToApp(settings));
  for (const path of LIMITED_PATHS) api.use(path, limitPerClient(services));
  addAuthRoutes(api, services);
  addSocialRoutes(api, services);
  addAccountRoutes(api, services);
  addCatalogRoutes(api, services.catalog);
  addMediaRoutes(api, services);
  addOperationsRoutes(api, services);
  addInformationPages(api, settings);
  addDeletionPages(api, services);
  return api;
}
