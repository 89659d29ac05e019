import { exercises, missions, themes } from '@tokkun/content';
import { BUNDLED_REVISION } from '@tokkun/content/bundled';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { dumpTables, failEachStatement } from '../../__tests__/support/faultSweep';
import { installBundledCatalog, readCatalog } from '../../account/catalog';
import { createApi } from '../../api/api';
import { readWorldStory } from '../../db/catalogRepo';
import { refreshCatalog } from '../refreshCatalog';

const neededIds = new Set([
  ...exercises.flatMap(({ easier, harder }) => [easier, harder]),
  ...missions.flatMap(({ steps }) => steps.map((step) => step.exerciseId)),
]);
const retired = exercises.find(({ id }) => !neededIds.has(id));
const nextExercises = exercises.filter((exercise) => exercise !== retired);
const [firstExercise] = exercises;
const getIds = (entries) => entries.map(({ id }) => id);
const changeEntries = (entries, ...changes) =>
  entries.map((entry, index) => ({ ...entry, ...changes[index] }));

let account;
beforeEach(async () => {
  account = await openNodeAccount();
});
const getCatalog = () => account.catalog.getState();

/** A body is a list, or the raw text to send. */
function createServer({ revision = BUNDLED_REVISION + 1, ...bodies } = {}) {
  const etag = `"${revision}"`;
  return jest.fn(async (url, request) => {
    if (request.headers['If-None-Match'] === etag) return new Response(null, { status: 304 });
    const body = { exercises: nextExercises, themes, ...bodies }[url.split('/').pop()];
    const headers = { ETag: etag, ...(revision !== null && { 'Catalog-Revision': revision }) };
    return new Response(typeof body === 'string' ? body : JSON.stringify(body), { headers });
  });
}

const refreshFrom = (fetch) => refreshCatalog(account, createApi({ fetch }, ''));
const refresh = (served) => refreshFrom(createServer(served));

test('a newer catalog is stored once', async () => {
  expect([await refresh(), await refresh()]).toEqual([true, false]);
  expect(getIds(getCatalog().exercises)).toEqual(getIds(nextExercises));
});

test('a retired exercise can still be looked up', async () => {
  await refresh();
  expect(getCatalog().exercise(retired.id)).toMatchObject({ name: retired.name, retired: true });
});

test.each([
  ['cut short', { exercises: JSON.stringify(nextExercises).slice(0, 9000) }],
  ['a fragment', { exercises: nextExercises.slice(0, 40) }],
  ['empty', { exercises: [] }],
  ['listing an id twice', { themes: [themes[0], themes[0]] }],
  ['a Wi-Fi sign-in page', { themes: '<html></html>' }],
  ['without one usable entry', { themes: [{ ...themes[0], chapters: [] }] }],
])('a download that is %s replaces nothing', async (_, bodies) => {
  const before = await dumpTables(account);
  await expect(refresh(bodies)).rejects.toThrow();
  expect(await dumpTables(account)).toEqual(before);
});

test('a catalog is stored whole or not at all', async () => {
  expect(await failEachStatement(account, () => refresh())).toContain('COMMIT');
});

describe('revisions', () => {
  test.each([
    ['no revision', null],
    ['an unreadable revision', 'latest'],
    ['a lower revision', BUNDLED_REVISION - 1],
    ['the same revision', BUNDLED_REVISION],
  ])('a list with %s does not replace the bundled one', async (_, revision) => {
    expect(await refresh({ revision, themes: themes.slice(1) })).toBe(false);
    expect(getIds(getCatalog().themes)).toEqual(getIds(themes));
  });

  test('an older list does not replace a downloaded one', async () => {
    await refresh({ revision: BUNDLED_REVISION + 2 });
    await refresh({ revision: BUNDLED_REVISION + 1, themes: themes.slice(1) });
    expect(getIds(getCatalog().themes)).toEqual(getIds(themes));
  });

  test('an older list is downloaded only once', async () => {
    const server = createServer({ revision: BUNDLED_REVISION });
    await refreshFrom(server);
    await refreshFrom(server);
    expect((await server.mock.results.at(-1).value).status).toBe(304);
  });
});

describe('an entry that this version cannot use', () => {
  test('keeps its stored copy, while the other worlds are updated', async () => {
    await refresh({
      themes: changeEntries(themes, { classTitle: 'Pilot', name: 'Skipped' }, { name: 'Updated' }),
    });
    expect(getCatalog().themes.map(({ name }) => name)).toEqual(
      changeEntries(themes, {}, { name: 'Updated' }).map(({ name }) => name),
    );
  });

  test('keeps its stored story', async () => {
    await refresh({ themes: changeEntries(themes, { chapters: [] }) });
    const story = await account.db.read((sql) => readWorldStory(sql, themes[0].id));
    expect(story.chapters).toEqual(themes[0].chapters);
  });

  test('is left out if it was never stored', async () => {
    await refresh({ themes: [...themes, { ...themes[0], id: 'mecha', classTitle: 'Pilot' }] });
    expect(getIds(getCatalog().themes)).toEqual(getIds(themes));
  });

  test('is not offered as a harder version', async () => {
    const unusable = { ...firstExercise, id: 'sled-squat', equipment: ['sled'] };
    await refresh({
      exercises: [...changeEntries(exercises, { name: 'Updated', harder: unusable.id }), unusable],
    });
    expect(getCatalog().exercise(firstExercise.id)).toMatchObject({
      name: 'Updated',
      harder: null,
    });
  });

  test('includes an exercise whose logging kind changed', async () => {
    await refresh({ exercises: changeEntries(exercises, { logging: 'time' }) });
    expect(getCatalog().exercises[0]).toMatchObject(firstExercise);
  });
});

describe('a new version of the app', () => {
  async function updateApp() {
    await installBundledCatalog(account.db, '2.0.0');
    return account.db.read(readCatalog);
  }
  const runSql = (statement) => account.db.write((sql) => sql.run(statement));

  test('installs its bundle once', async () => {
    await updateApp();
    expect(await account.watch(() => installBundledCatalog(account.db, '2.0.0'))).toHaveLength(1);
  });

  test('replaces an earlier bundle of the same revision', async () => {
    await runSql("UPDATE themes SET data = json_set(data, '$.name', 'Earlier')");
    expect((await updateApp()).themes[0].name).toBe(themes[0].name);
  });

  test('keeps a newer downloaded list', async () => {
    await refresh();
    expect(getIds((await updateApp()).exercises)).toEqual(getIds(nextExercises));
  });

  test('takes from its bundle an entry that the earlier version stored incomplete', async () => {
    await refresh();
    await runSql("UPDATE exercises SET data = json_remove(data, '$.perSide')");
    expect((await updateApp()).exercises).toMatchObject(nextExercises);
  });

  test('takes from its bundle an entry that the earlier version skipped', async () => {
    await refresh();
    await runSql('DELETE FROM themes WHERE position = 0');
    expect(getIds((await updateApp()).themes)).toContain(themes[0].id);
  });

  test('downloads the stored revision again', async () => {
    await refresh();
    await updateApp();
    expect(await refresh()).toBe(true);
  });
});
