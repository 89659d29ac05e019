import { EMAIL_CODE_LENGTH } from '@tokkun/contract';

import type { Mail } from '../../apps/backend/src/mail/mailer';

export interface CaughtMail extends Mail {
  code: string | null;
}

export interface Inbox {
  receive(mail: Mail): void;
  /** Newest first; everyone's mail if no address is given. */
  read(to?: string): CaughtMail[];
}

const CODE = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

export function createInbox({ quiet }: { quiet?: boolean }): Inbox {
  const caught: CaughtMail[] = [];
  return {
    receive(mail) {
      const code = mail.text.match(CODE)?.[0] ?? null;
      caught.unshift({ ...mail, code });
      if (!quiet) console.log(`Mail to ${mail.to}: "${mail.subject}", code ${code}`);
    },
    read: (to) => caught.filter((mail) => !to || mail.to === to.toLowerCase()),
  };
}
