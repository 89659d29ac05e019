import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES } from '@tokkun/contract';

import type { Mail } from './mailer';

const WORDING = {
  'confirm-email': {
    subject: 'Confirm your e-mail for Tokkun',
    opening: 'Welcome to Tokkun. Enter this code in the app to confirm your e-mail address:',
    closing: 'If you did not sign up for Tokkun, you can ignore this message.',
  },
  'reset-password': {
    subject: 'Reset your Tokkun password',
    opening: 'Enter this code in Tokkun to choose a new password:',
    closing: 'If you did not ask for it, ignore this message. Your password has not changed.',
  },
  'delete-account': {
    subject: 'Delete your Tokkun account',
    opening: 'Enter this code on the deletion page to delete your Tokkun account for good:',
    closing: 'If you did not ask for it, ignore this message. Your account stays as it is.',
  },
};
export type CodePurpose = keyof typeof WORDING;

export function randomCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

export function writeCodeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const { subject, opening, closing } = WORDING[purpose];
  const terms = `It works once, for ${EMAIL_CODE_MINUTES} minutes. Do not share it with anyone.`;
  return { to, subject, text: [opening, code, terms, closing].join('\n\n') };
}
