import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Inbox } from './inbox';
import type { RunningServer } from './site';

/** A real SMTP server that delivers everything to one inbox. */
export async function startMailCatcher(inbox: Inbox): Promise<RunningServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) inbox.receive({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
