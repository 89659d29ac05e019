import pino from 'pino';

import { openBackend } from './backend';
import { runCommand, stopRequested } from './commands/process';
import { listen } from './http/listen';
import { createLogger } from './operations/logger';
import { readSettings } from './settings/settings';

runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL, pino.destination({ sync: false }));
  const backend = await openBackend(settings, logger);
  const listener = await listen(backend.api.fetch, settings.HOST, settings.PORT);
  logger.info({ host: settings.HOST, port: listener.port }, 'listening');

  logger.info({ signal: await stopRequested() }, 'stopping');
  await listener.close();
  await backend.close();
  logger.info('stopped');
});
