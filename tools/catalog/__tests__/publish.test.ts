import { exercises, themes } from '@tokkun/content';
import { BUNDLED_REVISION } from '@tokkun/content/bundled';

import { runScript } from '../../../apps/backend/src/__tests__/support/programs';
import { useBackend } from '../../../apps/backend/src/__tests__/support/testBackend';
import { contentCopy } from './contentCopy';

const backend = useBackend();
// Publishing writes revision.json into its directory.
const content = contentCopy();

function publish(folder: string) {
  const { DATABASE_URL } = backend.services.settings;
  return runScript(['tools/catalog/publish.ts', folder], { DATABASE_URL });
}

test('content with faults is refused, and checked content is served', async () => {
  expect(await publish(__dirname)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Nothing was published.'),
  });
  expect(await backend.query('TABLE catalog_documents')).toEqual([]);

  expect(await publish(content.folder())).toMatchObject({ status: 0 });
  expect((await backend.get('/catalog/exercises')).body).toEqual(exercises);
  expect((await backend.get('/catalog/themes')).body).toEqual(themes);
});

test('publishing records the served revision beside the content', async () => {
  await publish(content.folder());
  const { headers } = await backend.get('/catalog/themes');
  expect(Number(headers.get('Catalog-Revision'))).toBe(BUNDLED_REVISION + 1);
  expect(content.read('revision.json')).toEqual({ revision: BUNDLED_REVISION + 1 });
});
