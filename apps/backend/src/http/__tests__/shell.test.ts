import fc from 'fast-check';

import { PASSWORD, failure, newEmail } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const ORIGIN = 'https://app.tokkun.test';
const backend = useBackend(() => ({ CORS_ORIGINS: ORIGIN }));

const JSON_PATHS = [
  '/auth/signup',
  '/auth/login',
  '/auth/refresh',
  '/auth/logout',
  '/auth/social',
  '/auth/password/forgot',
  '/auth/password/reset',
  '/account/email/confirm',
];
const FIELDS = ['email', 'password', 'refreshToken', 'code', 'ticket', 'verifier'];
const everyField = (value: unknown) => Object.fromEntries(FIELDS.map((field) => [field, value]));

const postRaw = (path: string, body: BodyInit, type = 'application/json') =>
  backend.send(path, {
    method: 'POST',
    body,
    headers: { 'Content-Type': type },
    duplex: 'half',
  } as RequestInit);

describe('bad input', () => {
  test.each(JSON_PATHS)('%s refuses malformed JSON, wrong types and NUL bytes', async (path) => {
    const wrongValues = [7, null, ['a'], { a: 1 }, 'nul\0@tokkun.test'];
    const bodies = [
      '',
      '{',
      'null',
      '[]',
      '"text"',
      '{}',
      '\0',
      ...wrongValues.map((value) => JSON.stringify(everyField(value))),
    ];
    for (const body of bodies) {
      expect(await postRaw(path, body)).toMatchObject(failure('invalid_request'));
    }
    expect(await postRaw(path, '{}', 'text/plain')).toMatchObject(
      failure('unsupported_media_type'),
    );
  });

  test('a NUL byte in a password or a query is refused', async () => {
    const replies = [
      await backend.post('/auth/signup', { email: newEmail(), password: `${PASSWORD}\0` }),
      await backend.get('/auth/social/local/callback?state=a&code=%00'),
      await backend.get('/auth/social/%00/callback?state=a&code=a'),
    ];
    for (const reply of replies) expect(reply).toMatchObject(failure('invalid_request'));
  });

  test('no JSON body causes a server error', async () => {
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a@tokkun.test', '123456', 'x'.repeat(43)),
    );
    const body = fc.dictionary(fc.constantFrom(...FIELDS), value, { minKeys: 3 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...JSON_PATHS), body, async (path, sent) => {
        expect((await backend.post(path, sent)).status).toBeLessThan(500);
      }),
      { seed: 6, numRuns: 150 },
    );
  });

  test('a body over 64 KB gets 413, whether or not its length is declared', async () => {
    const padded = (bytes: number) => '{"refreshToken":"a"}'.padEnd(bytes);
    expect((await postRaw('/auth/logout', padded(65_536))).status).toBe(204);
    for (const body of [padded(65_537), new Blob([padded(65_537)]).stream()]) {
      expect(await postRaw('/auth/logout', body)).toMatchObject(failure('body_too_large'));
    }
  });
});

describe('errors and logs', () => {
  test('the request id is in the body, the header and the log, and the query is not logged', async () => {
    const reply = await backend.get('/nowhere?code=secret-code');
    expect(reply).toMatchObject(failure('not_found'));
    const { requestId } = reply.body;
    expect(reply.headers.get('X-Request-Id')).toBe(requestId);
    const line = backend.logLines.find((logged) => logged.includes(requestId))!;
    expect(JSON.parse(line)).toMatchObject({ method: 'GET', path: '/nowhere', status: 404 });
    expect(line).not.toContain('secret-code');
  });

  test("a caller's request id is kept only if it is plain", async () => {
    const echo = async (id: string) =>
      (await backend.get('/nowhere', { 'X-Request-Id': id })).body.requestId;
    expect(await echo('edge-42')).toBe('edge-42');
    expect(await echo('"not plain"')).toMatch(/^[0-9a-f-]{36}$/);
  });

  test('a failed query is logged without its parameters, and the user sees no detail', async () => {
    const email = newEmail();
    await backend.query('ALTER TABLE users ADD CONSTRAINT broken CHECK (false) NOT VALID');
    const reply = await backend.post('/auth/signup', { email, password: PASSWORD });
    await backend.query('ALTER TABLE users DROP CONSTRAINT broken');
    expect(reply).toMatchObject(failure('internal_error'));
    expect(reply.body.message).not.toContain('broken');
    const log = backend.logLines.join('');
    expect(log).toContain('violates check constraint');
    expect(log).not.toContain(email);
    expect(log).not.toContain('argon2id');
  });
});

describe('CORS', () => {
  test('a listed origin may send tokens and validators, and read the ETag', async () => {
    const asked = {
      'Access-Control-Request-Method': 'DELETE',
      'Access-Control-Request-Headers': 'authorization,if-none-match',
    };
    const preflight = await backend.send('/account', {
      method: 'OPTIONS',
      headers: { Origin: ORIGIN, ...asked },
    });
    expect(Object.fromEntries(preflight.headers)).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-methods': 'GET,POST,DELETE',
      'access-control-allow-headers': 'authorization,if-none-match',
    });
    const { headers } = await backend.get('/catalog/themes', { Origin: ORIGIN });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(ORIGIN);
    expect(headers.get('Access-Control-Expose-Headers')).toContain('ETag');
  });

  test('any other origin gets no permission', async () => {
    const { headers } = await backend.get('/health', { Origin: 'https://other.test' });
    expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
  });
});

test("the OpenAPI document has the routes, with the contract's limits", async () => {
  const { status, body } = await backend.get('/openapi.json');
  expect(status).toBe(200);
  expect(Object.keys(body.paths)).toEqual(
    expect.arrayContaining([
      ...JSON_PATHS,
      '/account',
      '/catalog/themes',
      '/catalog/videos/{videoId}',
    ]),
  );
  const { schema } = body.paths['/auth/signup'].post.requestBody.content['application/json'];
  expect(schema.properties.password).toMatchObject({ minLength: 8, maxLength: 128 });
  const list = body.paths['/catalog/exercises'].get.responses[200].content['application/json'];
  expect(list.schema.items.required).toContain('videoId');
});
