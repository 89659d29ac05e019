import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { runScript } from '../../../apps/backend/src/__tests__/support/programs';

async function withServer(
  onConnection: (socket: Socket) => void,
  use: (port: number) => Promise<void>,
) {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await use((server.address() as AddressInfo).port).finally(() => server.close());
}

const hangUp = (socket: Socket) => socket.destroy();
const staySilent = (socket: Socket) => socket.resume();

test.each([
  ['hangs up', hangUp],
  ['never answers', staySilent],
])('a database server that %s gets one message, with the fix and no password', (_, behave) =>
  withServer(behave, async (port) => {
    const DATABASE_URL = `postgres://trainer:hunter2@127.0.0.1:${port}/tokkun_dev`;
    const { status, stdout, stderr } = await runScript(['dev/run/full.ts'], { DATABASE_URL });
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain(
      `Cannot use PostgreSQL at postgres://trainer@127.0.0.1:${port}/tokkun_dev`,
    );
    expect(stderr).toMatch(/export DATABASE_URL=.*\n.*npm run dev:app\n$/);
    expect(stderr).not.toContain('hunter2');
  }),
);

test('a busy port gets one message that names its setting', () =>
  withServer(hangUp, async (port) => {
    const { status, stderr } = await runScript(['dev/run/appOnly.ts'], { API_PORT: String(port) });
    expect(status).toBe(1);
    expect(stderr).toContain(`Port ${port} is in use. Stop what is using it, or set API_PORT`);
  }));
