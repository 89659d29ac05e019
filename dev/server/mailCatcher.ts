import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Inbox } from './inbox';
import type { RunningServer } from './site';

type SmtpFault = 'unavailable' | 'unknown-recipient';

interface MailCatcher extends RunningServer {
  /** Fails every delivery until it is called with null. */
  setFault(fault: SmtpFault | null): void;
}

/** A real SMTP server that delivers everything to one inbox. */
export async function startMailCatcher(inbox: Inbox): Promise<MailCatcher> {
  let currentFault: SmtpFault | null = null;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onConnect(_, done) {
      done(currentFault === 'unavailable' ? new Error('Service not available') : undefined);
    },
    onRcptTo({ address }, _, done) {
      const reply = `<${address}>: no mailbox named ${address.split('@')[0]}`;
      done(currentFault === 'unknown-recipient' ? new Error(reply) : undefined);
    },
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
    setFault: (fault) => (currentFault = fault),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
