import { once } from 'node:events';
import { createServer } from 'node:net';

export async function requireFreePort(port: number, setting: string): Promise<void> {
  // On macOS a wildcard address can be bound while the loopback one is taken, so both are tried.
  for (const host of [undefined, '127.0.0.1']) {
    const probe = createServer().listen({ port, host });
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
