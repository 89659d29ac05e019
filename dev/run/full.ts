import pick from 'lodash/pick';

import { runCommand } from '../../apps/backend/src/commands/process';
import { devDatabaseUrl, ensureDatabase } from '../server/databases';
import { runWithApp } from './runWithApp';

const CONNECT_TIMEOUT = 2_000;
const ADJUSTABLE_SETTINGS = ['APP_RETURN_URLS', 'LOG_LEVEL', 'MEDIA_DIR', 'RATE_LIMIT_MULTIPLIER'];

runCommand(async () => {
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl, CONNECT_TIMEOUT);
  // Loaded only now, so that a missing database is reported without waiting for the backend's code.
  const { startDevBackend } = await import('../server/startDevBackend');
  const environment = pick(process.env, ADJUSTABLE_SETTINGS);
  await runWithApp((site) => startDevBackend({ ...site, databaseUrl, environment }));
});
