import { createTransport } from 'nodemailer';

import { isLoopback } from '../settings/fields';
import { SECOND } from '../time';
import type { Mailer } from './mailer';

type SmtpError = Error & {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
};

/** Replies and envelope errors can name the recipient in any form, so only their codes are kept. */
function throwRedactedError(error: SmtpError): never {
  const { code, command, response, responseCode } = error;
  if (!response && code !== 'EENVELOPE') throw error;
  throw new Error(`SMTP ${command} failed: ${code}, reply code ${responseCode ?? 'none'}`);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const defaults = {
    requireTLS: !isLoopback(smtpUrl),
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 5 * SECOND,
    socketTimeout: 10 * SECOND,
  };
  // Nodemailer reads its options from the query, where the operator's own take precedence.
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(throwRedactedError);
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
