import type { Logger } from 'pino';

import { createApi } from './api';
import { migrateDatabase } from './db/migrate';
import type { Api } from './http/shell';
import { deleteExpiredRows } from './operations/cleanUp';
import { createServices, type Services } from './services';
import type { Settings } from './settings/settings';
import { sendDuePasswordNotices } from './social/passwordNotices';
import { revokeDueGrants } from './social/revocations';
import { HOUR, MINUTE, SECOND, type Clock } from './time';

export interface Backend {
  api: Api;
  services: Services;
  /** Waits for mail that is on its way, then closes the database. */
  close(): Promise<void>;
}

/** Migrates the database and starts the periodic jobs. The caller puts `api` on a port. */
export async function openBackend(
  settings: Settings,
  logger: Logger,
  now: Clock = () => new Date(),
): Promise<Backend> {
  await migrateDatabase(settings.DATABASE_URL);
  const services = await createServices(settings, logger, now);
  const { db, catalog, background } = services;

  const cleanUp = (): Promise<void> => deleteExpiredRows(db, now());
  await catalog.refresh();
  background.run('delete expired rows', cleanUp);
  background.repeat('delete expired rows', HOUR, cleanUp);
  background.repeat('revoke provider grants', MINUTE, () => revokeDueGrants(services));
  background.repeat('mail password notices', MINUTE, () => sendDuePasswordNotices(services));
  background.repeat('refresh catalog', settings.CATALOG_POLL_SECONDS * SECOND, catalog.refresh);

  return {
    api: createApi(services),
    services,
    async close() {
      await background.stop();
      await db.$client.end();
    },
  };
}
