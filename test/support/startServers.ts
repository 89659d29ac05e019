import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportDevApp, serveDevApp } from '../../dev/node/exportedApp';
import { createScratchDatabase } from '../../dev/server/databases';
import { startDevBackend } from '../../dev/server/startDevBackend';
import { startStandInApi } from '../../dev/stand-in-api';

export default async function startServers() {
  if (!process.env.E2E_REUSE_EXPORT) await exportDevApp({ minify: false });
  const tempDirectory = mkdtempSync(join(tmpdir(), 'tokkun-'));
  const scenarioDirectory = mkdtempSync(join(tempDirectory, 'scenarios-'));
  const app = await serveDevApp(scenarioDirectory);
  const database = await createScratchDatabase();
  const shared = { port: 0, appOrigins: [app.url] };
  const backend = await startDevBackend({
    ...shared,
    databaseUrl: database.url,
    rateLimitMultiplier: 10_000,
    quiet: true,
  });
  const standIn = await startStandInApi(shared);
  Object.assign(process.env, {
    E2E_APP_URL: app.url,
    E2E_BACKEND_URL: backend.url,
    E2E_SCENARIO_DIRECTORY: scenarioDirectory,
    E2E_STAND_IN_URL: standIn.url,
    E2E_TEMP_DIRECTORY: tempDirectory,
  });

  return async () => {
    await Promise.all([app.stop(), backend.stop(), standIn.stop()]);
    await database.drop();
    rmSync(tempDirectory, { recursive: true });
  };
}
