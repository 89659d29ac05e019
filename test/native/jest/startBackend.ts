import {
  applyEntitlementOrder,
  parseEntitlementOrder,
} from '../../../apps/backend/src/commands/entitlementOrder';
import { withDatabase } from '../../../apps/backend/src/db/connection';
import { createScratchDatabase } from '../../../dev/server/databases';
import { startDevBackend } from '../../../dev/server/startDevBackend';

export async function startBackend() {
  const database = await createScratchDatabase();
  const backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    appOrigins: [],
    rateLimitMultiplier: 1000,
    quiet: true,
  });
  return {
    url: backend.url,
    /** Takes the arguments of `npm run entitlement`. */
    runEntitlementCommand: (...args: string[]) =>
      withDatabase(database.url, (db) =>
        applyEntitlementOrder(db, parseEntitlementOrder(args), new Date()),
      ),
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
