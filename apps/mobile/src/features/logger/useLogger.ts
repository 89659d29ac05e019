import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useCallback, useRef, useSyncExternalStore } from 'react';

import { useProvided } from '../../utils/useProvided';
import { waitForPaint } from '../../utils/waitForPaint';
import type { LoggerState } from './loggerState';
import type { Logger } from './loggerStore';

export const LoggerContext = createContext<Logger | null>(null);
export const useLogger = (): Logger => useProvided(LoggerContext);

type Selector<Value> = (state: LoggerState) => Value;

function useSelection<Value>(
  subscribe: (onChange: () => void) => () => void,
  select: Selector<Value>,
): Value {
  const logger = useLogger();
  const last = useRef<Value>(undefined);
  return useSyncExternalStore(subscribe, () => {
    const value = replaceEqualDeep(last.current, select(logger.getState()));
    last.current = value;
    return value;
  });
}

/** Renders again only when the selected value differs in content. */
export function useLoggerState<Value>(select: Selector<Value>): Value {
  return useSelection(useLogger().subscribe, select);
}

/** Like `useLoggerState`, but follows a tick one frame late, so that its checkbox is painted first. */
export function useDeferredLoggerState<Value>(select: Selector<Value>): Value {
  const logger = useLogger();
  const subscribe = useCallback(
    (onChange: () => void) =>
      logger.subscribe(({ lastTick }, previous) => {
        if (lastTick === previous.lastTick) onChange();
        else void waitForPaint().then(onChange);
      }),
    [logger],
  );
  return useSelection(subscribe, select);
}
