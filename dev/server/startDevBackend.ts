import path from 'node:path';

import { exercises, themes } from '@tokkun/content';
import { BUNDLED_REVISION } from '@tokkun/content/bundled';

import { openBackend } from '../../apps/backend/src/backend';
import { publishCatalog } from '../../apps/backend/src/catalog/publish';
import { publishedExercises } from '../../apps/backend/src/db/schema';
import { createLogger } from '../../apps/backend/src/operations/logger';
import type { Environment } from '../../apps/backend/src/settings/fields';
import { readSettings } from '../../apps/backend/src/settings/settings';
import { ensureDatabase } from './databases';
import { createInbox } from './inbox';
import { LOCAL_ENVIRONMENT } from './localEnvironment';
import { startLocalProvider } from './localProvider';
import { startMailCatcher } from './mailCatcher';
import { seedSampleAccounts } from './seedSampleAccounts';
import { openSite, type DevApi, type SiteOptions } from './site';

export interface DevBackendOptions extends SiteOptions {
  databaseUrl: string;
  /** Pages that may call the API, and to which a social sign-in may return. */
  appOrigins: string[];
  rateLimitMultiplier?: number;
  /** Prints no mail. */
  quiet?: boolean;
  /** Backend settings that replace the dev ones. */
  environment?: Environment;
}

const LOCAL_CLIENT = {
  id: 'local',
  name: 'Local ID',
  kind: 'standard',
  clientId: 'tokkun',
  clientSecret: 'local-secret',
} as const;

/** The real backend with a local mail server and provider, the catalog and the sample accounts. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevApi> {
  await ensureDatabase(options.databaseUrl);
  const site = await openSite(options);
  const inbox = createInbox(options);
  const mailCatcher = await startMailCatcher(inbox);
  const provider = await startLocalProvider(options.hostname);

  const settings = readSettings({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: options.databaseUrl,
    // The catcher shares this event loop, which a native test's render can block for seconds.
    SMTP_URL: `${mailCatcher.url}?connectionTimeout=60000&greetingTimeout=60000&socketTimeout=60000`,
    MEDIA_DIR: path.join(__dirname, '../../content/videos'),
    CORS_ORIGINS: options.appOrigins.join(),
    RATE_LIMIT_MULTIPLIER: options.rateLimitMultiplier?.toString(),
    LOG_LEVEL: 'warn',
    ...options.environment,
  });
  // A phone reaches these over plain HTTP, which the settings refuse, so they are handed in after.
  const addresses = {
    PUBLIC_URL: site.url,
    OIDC_PROVIDERS: [{ ...LOCAL_CLIENT, issuer: provider.url }],
  };
  const backend = await openBackend(
    { ...settings, ...addresses },
    createLogger(settings.LOG_LEVEL),
  );

  const { db, catalog } = backend.services;
  // An exercise that is still being written may change its logging kind between runs.
  await db.delete(publishedExercises);
  const content = { exercises, themes, revision: BUNDLED_REVISION };
  await Promise.all([publishCatalog(db, content), seedSampleAccounts(db)]);
  await catalog.refresh();
  backend.api.get('/dev/inbox', (c) => c.json(inbox.read(c.req.query('to'))));
  site.serve(backend.api);

  return {
    url: site.url,
    inboxUrl: `${site.url}/dev/inbox`,
    async stop() {
      await site.stop();
      await backend.close();
      await Promise.all([mailCatcher.stop(), provider.stop()]);
    },
  };
}
