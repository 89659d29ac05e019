import { domainToASCII, domainToUnicode } from 'node:url';

import { emailSchema } from '@tokkun/contract';

const NON_ASCII_DOMAIN = /(?<=@).*[^ -~].*/;
const PUNYCODE_DOMAIN = /(?<=@).*xn--.*/;

/** Outputs the stored form, with the domain in Punycode, so that one mailbox has one account. */
export const canonicalEmailSchema = emailSchema
  .transform((email) => email.replace(NON_ASCII_DOMAIN, (domain) => domainToASCII(domain)))
  .pipe(emailSchema);

/** Returns a stored address as its owner writes it. */
export function formatEmail(email: string): string {
  return email.replace(PUNYCODE_DOMAIN, (domain) => domainToUnicode(domain) || domain);
}
