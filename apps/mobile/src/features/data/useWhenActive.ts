import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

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
  const run = useEffectEvent(() => void work().catch(console.warn));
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
