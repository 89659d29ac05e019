import type { Instant } from '@tokkun/rules';

export interface Clock {
  now(): Instant;
}
