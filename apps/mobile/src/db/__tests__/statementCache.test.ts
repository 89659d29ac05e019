import BetterSqlite from 'better-sqlite3';

import type { SqlValue } from '../../services/sqlite';
import { createStatementCache } from '../statementCache';

const PARSE_JSON = 'SELECT json(?) AS value';

function createCache() {
  const database = new BetterSqlite(':memory:');
  const finalize = jest.fn(() => Promise.resolve());
  const prepare = jest.fn(async (sqlText: string) => {
    const statement = database.prepare(sqlText);
    return { query: async <Row>(params: SqlValue[]) => statement.all(params) as Row[], finalize };
  });
  return { cache: createStatementCache(prepare), prepare, finalize };
}

test('reuses a statement with new parameters', async () => {
  const { cache, prepare } = createCache();
  await cache.query(PARSE_JSON, ['1']);

  expect(await cache.query(PARSE_JSON, ['2'])).toEqual([{ value: '2' }]);
  expect(prepare).toHaveBeenCalledTimes(1);
});

test('does not share a statement between concurrent queries', async () => {
  const { cache, prepare } = createCache();
  await cache.query(PARSE_JSON, ['1']);
  await Promise.all([cache.query(PARSE_JSON, ['2']), cache.query(PARSE_JSON, ['3'])]);

  expect(prepare).toHaveBeenCalledTimes(2);
});

test('replaces a statement that failed', async () => {
  const { cache, prepare, finalize } = createCache();
  await expect(cache.query(PARSE_JSON, ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });
  await cache.query(PARSE_JSON, ['1']);

  expect(finalize).toHaveBeenCalledTimes(1);
  expect(prepare).toHaveBeenCalledTimes(2);
});

test('reports the execution error when finalize also fails', async () => {
  const { cache, finalize } = createCache();
  finalize.mockRejectedValue(new Error('finalize failed'));

  await expect(cache.query(PARSE_JSON, ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });
});

test('finalizes every cached statement', async () => {
  const { cache, finalize } = createCache();
  await cache.query(PARSE_JSON, ['1']);
  await cache.query('SELECT 1', []);
  await cache.finalizeAll();

  expect(finalize).toHaveBeenCalledTimes(2);
});
