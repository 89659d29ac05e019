import { timingSafeEqual } from 'node:crypto';

import { keyedHash, type Keys } from '../secrets';
import { HOUR, SECOND } from '../time';

export type LinkQuery = { expires: string; signature: string };

function sign(keys: Keys, file: string, expires: string): string {
  return keyedHash(keys.videoLinks, JSON.stringify([file, expires]));
}

/** Links made in the same hour are identical, so a player's cache can serve a repeat viewing. */
export function signLink(keys: Keys, file: string, now: Date): LinkQuery {
  const hour = Math.floor(now.getTime() / HOUR);
  const expires = String(((hour + 2) * HOUR) / SECOND);
  return { expires, signature: sign(keys, file, expires) };
}

/** Answers 0 for a link that has expired or was changed. */
export function linkSecondsLeft(keys: Keys, file: string, link: LinkQuery, now: Date): number {
  const expected = Buffer.from(sign(keys, file, link.expires));
  const given = Buffer.from(link.signature);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 0;
  return Math.max(0, Math.floor(Number(link.expires) - now.getTime() / SECOND));
}
