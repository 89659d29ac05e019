import { createScratchDatabase } from '../../../../../dev/server/databases';
import { createInbox } from '../../../../../dev/server/inbox';
import { LOCAL_ENVIRONMENT } from '../../../../../dev/server/localEnvironment';
import { startMailCatcher } from '../../../../../dev/server/mailCatcher';
import { openSite } from '../../../../../dev/server/site';
import { openBackend } from '../../backend';
import { createLogger } from '../../operations/logger';
import type { Environment } from '../../settings/fields';
import { readSettings } from '../../settings/settings';
import { createClient, eventually } from './client';

/** A backend on its own port, database and SMTP server, with a clock that tests can move. */
export async function startTestBackend(environment: Environment = {}) {
  const database = environment.DATABASE_URL ? undefined : await createScratchDatabase();
  const inbox = createInbox({ quiet: true });
  const mailCatcher = await startMailCatcher(inbox);
  const site = await openSite({ port: 0, hostname: '127.0.0.1' });
  const settings = readSettings({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: database?.url,
    SMTP_URL: mailCatcher.url,
    PUBLIC_URL: site.url,
    MEDIA_DIR: __dirname,
    RATE_LIMIT_MULTIPLIER: '1000',
    CATALOG_POLL_SECONDS: '3600',
    ...environment,
  });

  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  let clockOffset = 0;
  const backend = await openBackend(settings, logger, () => new Date(Date.now() + clockOffset));
  site.serve(backend.api);
  const client = createClient(site.url);

  /** The code in the nth mail to an address, counting from 1. */
  const mailedCode = (email: string, nth: number) =>
    eventually(async () => {
      expect(inbox.read(email)).toHaveLength(nth);
      // A code is stored just after its mail is accepted.
      await backend.services.background.flush();
      return inbox.read(email)[0]!.code!;
    });

  return {
    ...client,
    services: backend.services,
    inbox,
    logLines,
    mailedCode,
    setSmtpFault: mailCatcher.setFault,
    async requestResetCode(email: string, mailsSoFar = 1) {
      if (mailsSoFar > 0) await mailedCode(email, mailsSoFar);
      await client.post('/auth/password/forgot', { email });
      return mailedCode(email, mailsSoFar + 1);
    },
    advanceClock: (milliseconds: number) => (clockOffset += milliseconds),
    query: async (text: string) => (await backend.services.db.$client.query(text)).rows,
    /** Every row of every table, as text. */
    async dumpDatabase(): Promise<string> {
      const [{ dump }] = await this.query(
        "SELECT schema_to_xml('public', true, false, '') AS dump",
      );
      return dump;
    },
    async stop() {
      await site.stop();
      await backend.close();
      await Promise.all([mailCatcher.stop(), database?.drop()]);
    },
  };
}
export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts a backend before the tests of a file or block, and stops it after them. */
export function useBackend(environment: () => Environment = () => ({})) {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(environment()));
  });
  afterAll(() => backend.stop());
  return backend;
}
