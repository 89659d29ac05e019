import { SECOND, formatClock, restSecondsLeft, type Rest } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Text } from '../../ui';
import { useClock } from '../data';

/** Looks several times a second, so that no second is skipped or shown late. */
export function useSecondsLeft(timer: Rest): number {
  return useClock((now) => restSecondsLeft(timer, now), SECOND / 4);
}

export function TimeLeft({ timer }: { timer: Rest }): ReactNode {
  return (
    <Text role="timer" variant="figure" tone="accent">
      {formatClock(useSecondsLeft(timer))}
    </Text>
  );
}
