import { exercises, themes } from '@tokkun/content';

import { runScript } from '../../../apps/backend/src/__tests__/support/programs';
import { useBackend } from '../../../apps/backend/src/__tests__/support/testBackend';

const backend = useBackend();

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

  expect(await publish('content')).toMatchObject({ status: 0 });
  expect((await backend.get('/catalog/exercises')).body).toEqual(exercises);
  expect((await backend.get('/catalog/themes')).body).toEqual(themes);
});
