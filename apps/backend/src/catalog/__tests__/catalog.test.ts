import { eventually, failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { publishCatalog } from '../publish';

const backend = useBackend();
const createExercise = (id, logging = 'time') => ({ id, logging });
const catalog = {
  revision: 1,
  exercises: [createExercise('squat'), createExercise('plié')],
  themes: [{ id: 'riftfall' }],
};

async function publish(changes = {}) {
  const { changed } = await publishCatalog(backend.services.db, { ...catalog, ...changes });
  await backend.services.catalog.refresh();
  return changed;
}

const etagOf = async (name: string) => (await backend.get(`/catalog/${name}`)).headers.get('ETag')!;
const getRevision = async (name: string) =>
  Number((await backend.get(`/catalog/${name}`)).headers.get('Catalog-Revision'));

describe('on an instance that starts before anything is published', () => {
  const early = useBackend(() => ({ CATALOG_POLL_SECONDS: '1' }));

  test('the catalog is unavailable, not empty, and each publish is noticed', async () => {
    expect(await early.get('/catalog/exercises')).toMatchObject(failure('unavailable'));
    await publishCatalog(early.services.db, catalog);
    expect((await early.get('/catalog/exercises')).body).toEqual(catalog.exercises);
    for (const exercises of [[createExercise('lunge')], [createExercise('plank')]]) {
      await publishCatalog(early.services.db, { ...catalog, exercises });
      await eventually(async () =>
        expect((await early.get('/catalog/exercises')).body).toEqual(exercises),
      );
    }
  });
});

describe('once published', () => {
  beforeEach(() => publish());

  test.each([
    ['br', 'br'],
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('anyone who accepts "%s" gets it encoded as %s', async (accepted, encoding) => {
    for (const name of ['exercises', 'themes']) {
      const { body, headers } = await backend.get(`/catalog/${name}`, {
        'Accept-Encoding': accepted,
      });
      expect(body).toEqual(catalog[name]);
      expect(headers.get('Content-Encoding')).toBe(encoding);
      expect(headers.get('Vary')).toContain('Accept-Encoding');
    }
  });

  test('an unchanged list is answered with 304, and neither answer takes a query', async () => {
    const statements = jest.spyOn(backend.services.db.$client, 'query');
    const etag = await etagOf('exercises');
    for (const known of [etag, etag.replace('W/', ''), `"other", ${etag}`]) {
      const reply = await backend.get('/catalog/exercises', { 'If-None-Match': known });
      expect(reply).toMatchObject({ status: 304, body: '' });
      expect(reply.headers.get('ETag')).toBe(etag);
      expect(reply.headers.get('Cache-Control')).toBe('public, no-cache');
    }
    expect(statements).not.toHaveBeenCalled();
    statements.mockRestore();
  });

  test('only a list that changed gets a new ETag', async () => {
    const [exercises, themes] = [await etagOf('exercises'), await etagOf('themes')];
    expect(await publish()).toEqual([]);
    expect(await publish({ exercises: [createExercise('lunge')] })).toEqual(['exercises']);
    expect((await backend.get('/catalog/exercises', { 'If-None-Match': exercises })).status).toBe(
      200,
    );
    expect(await etagOf('themes')).toBe(themes);
  });

  test('every change raises the revision, a return to earlier content included', async () => {
    const first = await getRevision('exercises');
    await publish({ exercises: [createExercise('lunge')] });
    expect(await getRevision('exercises')).toBe(first + 1);
    await publish();
    expect(await getRevision('exercises')).toBe(first + 2);
  });

  test('publishing the same content keeps the revision', async () => {
    const first = await getRevision('exercises');
    await publish();
    expect(await getRevision('exercises')).toBe(first);
  });

  test('a change is newer than the bundle that it was edited from', async () => {
    await publish({ revision: 500, themes: [{ id: 'other' }] });
    expect(await getRevision('themes')).toBe(501);
  });

  test('concurrent publications get different revisions', async () => {
    const publications = await Promise.all(
      ['a', 'b', 'c'].map((id) =>
        publishCatalog(backend.services.db, { ...catalog, themes: [{ id }] }),
      ),
    );
    expect(new Set(publications.map(({ revision }) => revision)).size).toBe(3);
  });

  test('a change of logging kind is refused, and nothing is published', async () => {
    await expect(
      publish({ exercises: [createExercise('squat', 'weight-reps')], themes: [{ id: 'other' }] }),
    ).rejects.toThrow('squat: logging cannot change from "time" to "weight-reps"');
    expect(await publish()).toEqual([]);
  });

  test('a retired exercise cannot return with another logging kind', async () => {
    await publish({ exercises: [createExercise('lunge')] });
    await expect(publish({ exercises: [createExercise('squat', 'weight-reps')] })).rejects.toThrow(
      'logging cannot change',
    );
  });

  test('a publish that fails half way changes nothing', async () => {
    await backend.query(
      "ALTER TABLE catalog_documents ADD CONSTRAINT broken CHECK (name <> 'themes') NOT VALID",
    );
    await expect(
      publish({ exercises: [createExercise('lunge')], themes: [{ id: 'other' }] }),
    ).rejects.toThrow();
    await backend.query('ALTER TABLE catalog_documents DROP CONSTRAINT broken');
    expect(await publish()).toEqual([]);
  });
});
