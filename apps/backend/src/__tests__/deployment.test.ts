import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createScratchDatabase, type ScratchDatabase } from '../../../../dev/server/databases';
import { createInbox } from '../../../../dev/server/inbox';
import { LOCAL_ENVIRONMENT } from '../../../../dev/server/localEnvironment';
import { startMailCatcher } from '../../../../dev/server/mailCatcher';
import type { RunningServer } from '../../../../dev/server/site';
import manifest from '../../package.json';
import { publishCatalog } from '../catalog/publish';
import { withDatabase } from '../db/connection';
import { PASSWORD, atOnce, createClient, eventually, newEmail } from './support/client';
import { CHECKOUT, runNode, runScript } from './support/programs';

const release = mkdtempSync(path.join(tmpdir(), 'tokkun-release-'));
const catalog = {
  revision: 1,
  exercises: [{ id: 'squat', logging: 'time' }],
  themes: [{ id: 'riftfall' }],
};
const inbox = createInbox({ quiet: true });
const children: ChildProcess[] = [];
let database: ScratchDatabase;
let mailCatcher: RunningServer;
let first: Awaited<ReturnType<typeof startInstance>>;
let second: typeof first;

/** From the release folder, only the declared production dependencies can be required. */
function linkProductionDependencies() {
  for (const name of Object.keys(manifest.dependencies)) {
    const link = path.join(release, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.join(CHECKOUT, 'node_modules', name), link, 'junction');
  }
}

async function startInstance() {
  const env = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.url,
    MEDIA_DIR: release,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const child = spawn(process.execPath, ['dist/main.js'], { cwd: release, env });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const logged = (message: string) =>
    eventually(() => expect(output).toContain(`"msg":"${message}"`));
  await logged('listening');
  return { ...createClient(`http://127.0.0.1:${output.match(/"port":(\d+)/)![1]}`), child, logged };
}

beforeAll(async () => {
  [database, mailCatcher] = await Promise.all([createScratchDatabase(), startMailCatcher(inbox)]);
  expect(await runScript(['apps/backend/build.ts', release])).toMatchObject({ status: 0 });
  linkProductionDependencies();
  [first, second] = await Promise.all([startInstance(), startInstance()]);
  await withDatabase(database.url, (db) => publishCatalog(db, catalog));
});

afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await Promise.all([mailCatcher.stop(), database.drop()]);
  rmSync(release, { recursive: true });
});

test('the build holds the backend and the contract, and nothing else', () => {
  const { sources } = JSON.parse(readFileSync(path.join(release, 'dist/main.js.map'), 'utf8'));
  expect(sources.length).toBeGreaterThan(0);
  for (const source of sources)
    expect(source).toMatch(/(apps\/backend|packages\/contract)\/src\/(?!.*__tests__)/);
});

test('two instances on one database share sign-ins and serve the same catalog', async () => {
  const signIn = await first.signUp();
  expect((await second.logIn(signIn.user.email)).status).toBe(200);
  expect((await first.account((await second.refresh(signIn)).body)).status).toBe(200);
  await second.post('/auth/logout', { refreshToken: signIn.refreshToken });
  expect((await first.account(signIn)).body.code).toBe('sign_in_ended');

  const { body, headers } = await first.get('/catalog/exercises');
  expect(body).toEqual(catalog.exercises);
  expect(
    (await second.get('/catalog/exercises', { 'If-None-Match': headers.get('ETag')! })).status,
  ).toBe(304);
});

test('both recover by themselves when their connections are cut under load', async () => {
  const signIn = await first.signUp();
  const traffic = atOnce(60, (index) => (index % 2 ? first : second).refresh(signIn));
  const cut = await withDatabase(database.url, (db) =>
    db.execute(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`),
  );
  expect(cut.rowCount).toBeGreaterThan(0);
  for (const { status } of await traffic) expect([200, 503]).toContain(status);

  for (const instance of [first, second]) {
    await eventually(async () =>
      expect((await instance.logIn(signIn.user.email)).status).toBe(200),
    );
    expect((await instance.get('/catalog/themes')).body).toEqual(catalog.themes);
  }
});

test("the operator's command runs from the build", async () => {
  const signIn = await first.signUp();
  const grant = ['dist/entitlement.js', 'grant', signIn.user.email];
  expect(await runNode(grant, { DATABASE_URL: database.url }, release)).toMatchObject({
    status: 0,
  });
  expect((await second.account(signIn)).body.entitlement.active).toBe(true);
});

test('with no settings it refuses to start, and says which it needs', async () => {
  const { status, stderr } = await runNode(['dist/main.js'], {}, release);
  expect(status).toBe(1);
  expect(stderr).toContain('SECRET_KEY: must be set');
});

test('on SIGTERM it finishes the request under way and its mail, then exits cleanly', async () => {
  const { url, child, logged, get } = await startInstance();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const underWay = request(`${url}/auth/signup`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const exited = once(child, 'exit');
  child.kill('SIGTERM');
  await logged('stopping');
  await eventually(() => expect(get('/health')).rejects.toThrow());

  const email = newEmail();
  const [response] = await once(
    underWay.end(JSON.stringify({ email, password: PASSWORD })),
    'response',
  );
  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toEqual([0, null]);
  expect(inbox.read(email)).toHaveLength(1);
  await logged('stopped');
});
