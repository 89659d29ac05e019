import { SECOND, type Instant } from '@tokkun/rules';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/**
 * A coarse value that follows the clock, such as today's date or whole seconds left. It renders
 * again only when that value changes. Polling also notices a changed clock or time zone.
 */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: Instant) => Value,
  period = SECOND,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, period);
      const foreground = AppState.addEventListener('change', check);
      return () => {
        clearInterval(timer);
        foreground.remove();
      };
    },
    [period],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}
