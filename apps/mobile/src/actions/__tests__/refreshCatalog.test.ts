import { exercises, themes } from '@tokkun/content';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { dumpTables, failEachStatement } from '../../__tests__/support/faultSweep';
import { installBundledCatalog } from '../../account/catalog';
import { createApi } from '../../api/api';
import { refreshCatalog } from '../refreshCatalog';

const pointedAt = new Set(exercises.flatMap(({ easier, harder }) => [easier, harder]));
const retired = exercises.find(({ id, equipment }) => equipment.length > 0 && !pointedAt.has(id));
const nextExercises = exercises.filter((exercise) => exercise !== retired);

function serving(bodies) {
  const all = {
    exercises: JSON.stringify(nextExercises),
    themes: JSON.stringify(themes),
    ...bodies,
  };
  const fetch = async (url, { headers }) =>
    headers['If-None-Match'] === '"2"'
      ? new Response(null, { status: 304 })
      : new Response(all[url.split('/').pop()], { headers: { ETag: '"2"' } });
  return createApi({ fetch }, '');
}

test('a new catalog is stored once, and a retired exercise can still be looked up', async () => {
  const account = await openNodeAccount();
  expect(await refreshCatalog(account, serving())).toBe(true);
  expect(await refreshCatalog(account, serving())).toBe(false);

  const catalog = account.catalog.getState();
  expect(catalog.exercises.map(({ id }) => id)).toEqual(nextExercises.map(({ id }) => id));
  expect(catalog.exercise(retired.id)).toMatchObject({ name: retired.name, retired: true });
});

test.each([
  ['cut short', { exercises: JSON.stringify(nextExercises).slice(0, 9000) }],
  ['a fragment', { exercises: JSON.stringify(nextExercises.slice(0, 40)) }],
  ['empty', { exercises: '[]' }],
  ['a Wi-Fi sign-in page', { themes: '<html></html>' }],
  ['a world without chapters', { themes: JSON.stringify([{ ...themes[0], chapters: [] }]) }],
])('a download that is %s replaces nothing', async (_, bodies) => {
  const account = await openNodeAccount();
  const before = await dumpTables(account);
  await expect(refreshCatalog(account, serving(bodies))).rejects.toThrow();
  expect(await dumpTables(account)).toEqual(before);
});

test('a catalog is stored whole or not at all', async () => {
  const account = await openNodeAccount();
  expect(await failEachStatement(account, () => refreshCatalog(account, serving()))).toContain(
    'COMMIT',
  );
});

test('the bundled catalog is written once for each version of the app', async () => {
  const account = await openNodeAccount();
  const install = (version) => account.watch(() => installBundledCatalog(account.db, version));
  expect(await install(account.services.appVersion)).toHaveLength(1);
  expect(await install('2.0.0')).toContain('COMMIT');
});
