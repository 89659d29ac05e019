import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApi } from '../api';

const credentials = { email: 'mei@tokkun.test', password: 'long enough' };
let server;

async function apiAnswering(handler) {
  server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApi({ fetch }, `http://127.0.0.1:${server.address().port}/`);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('a refusal carries the server’s code and message', async () => {
  const api = await apiAnswering((_, response) =>
    response
      .writeHead(409)
      .end(JSON.stringify({ code: 'email_taken', message: 'Taken.', requestId: '1' })),
  );
  await expect(api.signUp(credentials)).rejects.toMatchObject({
    code: 'email_taken',
    message: 'Taken.',
  });
});

test.each([200, 401, 502])('a %i with HTML is neither a success nor a refusal', async (status) => {
  const api = await apiAnswering((_, response) =>
    response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>'),
  );
  for (const call of [() => api.logIn(credentials), () => api.deleteAccount('token')]) {
    await expect(call()).rejects.toThrow('Tokkun did not answer');
  }
});

test('an unreachable server is named as such', async () => {
  const api = await apiAnswering((request) => request.destroy());
  await expect(api.config()).rejects.toThrow('Can’t reach Tokkun');
});

test.each([
  ['before it answers', () => {}],
  ['in the middle of its answer', (_, response) => response.write('{')],
])('a server that hangs %s is given 15 seconds', async (_, handler) => {
  const api = await apiAnswering(handler);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  let message;
  const call = api.logIn(credentials).catch((error) => (message = error.message));
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(message).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(message).toMatch('taking too long');
});
