import { withDatabase } from '../db/connection';
import { readDatabaseUrl } from '../settings/fields';
import { applyEntitlementOrder, parseEntitlementOrder } from './entitlementOrder';
import { runCommand } from './process';

runCommand(async () => {
  const order = parseEntitlementOrder(process.argv.slice(2));
  const url = readDatabaseUrl(process.env);
  console.log(await withDatabase(url, (db) => applyEntitlementOrder(db, order, new Date())));
});
