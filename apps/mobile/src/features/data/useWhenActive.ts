import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { UserError } from '../../actions/errors';
import { useLogError } from './useLogError';

interface When {
  enabled?: boolean;
  /** Also repeats at this period while the app stays open. */
  every?: number;
}

/** Runs background work now and on each return to the foreground. A failure waits for next time. */
export function useWhenActive(
  work: () => Promise<unknown>,
  { enabled = true, every }: When = {},
): void {
  const logError = useLogError('background');
  const run = useEffectEvent(() => {
    work().catch((error: unknown) => {
      // An unreachable server is expected, and would push real faults out of the log.
      if (!(error instanceof UserError)) logError(error);
    });
  });
  useEffect(() => {
    if (!enabled) return;
    run();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && run());
    const timer = every ? setInterval(() => run(), every) : undefined;
    return () => {
      foreground.remove();
      clearInterval(timer);
    };
  }, [enabled, every]);
}
