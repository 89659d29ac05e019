import { formatDuration, SECOND, type SessionHead } from '@tokkun/rules';

/** Null where an imported file did not say how long the workout took. */
export function durationOf({
  startedAt,
  endedAt,
}: Pick<SessionHead, 'startedAt' | 'endedAt'>): string | null {
  return endedAt === null ? null : formatDuration((endedAt - startedAt) / SECOND);
}
