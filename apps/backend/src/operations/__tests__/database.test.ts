import { sql } from 'drizzle-orm';

import { createScratchDatabase } from '../../../../../dev/server/databases';
import { atOnce, eventually, failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { inTransaction, withDatabase } from '../../db/connection';
import { migrateDatabase } from '../../db/migrate';
import journal from '../../db/migrations/meta/_journal.json';
import { openAttempt } from '../../social/attempts';
import { DAY, HOUR, later } from '../../time';
import { deleteExpiredRows } from '../cleanUp';

const backend = useBackend();

test('instances that start together apply each migration once', async () => {
  const { url, drop } = await createScratchDatabase();
  try {
    await atOnce(4, () => migrateDatabase(url));
    const applied = await withDatabase(url, (db) =>
      db.execute('TABLE drizzle.__drizzle_migrations'),
    );
    expect(applied.rowCount).toBe(journal.entries.length);
  } finally {
    await drop();
  }
});

test('clean-up deletes rows once they have expired, and no sooner', async () => {
  await backend.mailedCode((await backend.signUp()).user.email, 1);
  await openAttempt(backend.services, 'local', { challenge: 'abc', returnTo: 'tokkun://auth' });
  const tables = ['users', 'sign_ins', 'email_codes', 'social_attempts', 'rate_limits'];
  async function filledAfter(wait: number) {
    await deleteExpiredRows(backend.services.db, later(new Date(), wait));
    const rows = await Promise.all(tables.map((table) => backend.query(`TABLE ${table}`)));
    return tables.filter((_, index) => rows[index]!.length > 0);
  }
  expect(await filledAfter(0)).toEqual(tables);
  expect(await filledAfter(HOUR)).toEqual(['users', 'sign_ins']);
  expect(await filledAfter(181 * DAY)).toEqual(['users']);
});

test('transactions that lose their connections leave the pool whole', async () => {
  const { db, settings } = backend.services;
  const cutItself = sql`SELECT pg_terminate_backend(pg_backend_pid())`;
  await atOnce(2 * settings.DATABASE_POOL_SIZE, () =>
    expect(inTransaction(db, (tx) => tx.execute(cutItself))).rejects.toThrow(),
  );
  expect(db.$client.totalCount).toBe(db.$client.idleCount);
  await eventually(async () => expect((await backend.get('/ready')).status).toBe(200));
});

test('while the database refuses connections the server is alive, not ready, and signs nobody out', async () => {
  const signIn = await backend.signUp();
  const url = new URL(backend.services.settings.DATABASE_URL);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  const administer = (statement: string) => withDatabase(url.href, (db) => db.execute(statement));

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  await eventually(() => expect(backend.services.db.$client.totalCount).toBe(0));
  expect((await backend.get('/health')).status).toBe(200);
  for (const reply of [
    backend.get('/ready'),
    backend.refresh(signIn),
    backend.account(signIn),
    backend.logIn(signIn.user.email),
  ]) {
    expect(await reply).toMatchObject(failure('unavailable'));
  }

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect((await backend.get('/ready')).status).toBe(200);
  expect((await backend.refresh(signIn)).status).toBe(200);
});
