import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../db/connection';
import { rateLimits } from '../db/schema';
import { ApiError } from '../http/errors';
import { keyedHash } from '../secrets';
import { DAY, HOUR, MINUTE, SECOND } from '../time';

interface RateLimit {
  /** Counts one use, and throws `rate_limited` when the allowance is spent. */
  spend(subject: string): Promise<void>;
  /** Takes back one use. */
  refund(subject: string): Promise<void>;
  reset(subject: string): Promise<void>;
}

export type RateLimits = Record<
  | 'requestsPerClient'
  | 'loginsPerEmail'
  | 'mailsPerClient'
  | 'mailsPerEmail'
  | 'codeTriesPerClient'
  | 'codeTriesPerEmail',
  RateLimit
>;

function tooManyAttempts(wait: number): ApiError {
  const words = new Intl.RelativeTimeFormat('en');
  const when =
    wait > HOUR
      ? words.format(Math.ceil(wait / HOUR), 'hour')
      : words.format(Math.ceil(wait / MINUTE), 'minute');
  return new ApiError('rate_limited', {
    message: `Too many attempts. Try again ${when}.`,
    headers: { 'Retry-After': String(Math.ceil(wait / SECOND)) },
  });
}

/** The counters are in PostgreSQL, so instances share them. They hold no readable address. */
export function createRateLimits(db: Database, key: Uint8Array, multiplier: number): RateLimits {
  function limit(name: string, uses: number, window: number): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: uses * multiplier,
      duration: window / SECOND,
    });
    return {
      async spend(subject) {
        await limiter.consume(keyedHash(key, subject)).catch((refusal: unknown) => {
          if (!(refusal instanceof RateLimiterRes)) throw refusal;
          throw tooManyAttempts(Math.max(refusal.msBeforeNext, SECOND));
        });
      },
      async refund(subject) {
        await limiter.reward(keyedHash(key, subject));
      },
      async reset(subject) {
        await limiter.delete(keyedHash(key, subject));
      },
    };
  }

  return {
    requestsPerClient: limit('client', 60, MINUTE),
    loginsPerEmail: limit('login', 10, 15 * MINUTE),
    mailsPerClient: limit('client-mail', 5, HOUR),
    mailsPerEmail: limit('mail', 20, HOUR),
    codeTriesPerClient: limit('client-code', 10, DAY),
    codeTriesPerEmail: limit('code', 50, DAY),
  };
}
