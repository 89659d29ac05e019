import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useRef, useSyncExternalStore } from 'react';

import { useProvided } from '../../utils/useProvided';
import type { LoggerState } from './loggerState';
import type { Logger } from './loggerStore';

export const LoggerContext = createContext<Logger | null>(null);
export const useLogger = (): Logger => useProvided(LoggerContext);

/** Renders again only when the selected value differs in content. */
export function useLoggerState<Value>(select: (state: LoggerState) => Value): Value {
  const logger = useLogger();
  const last = useRef<Value>(undefined);
  return useSyncExternalStore(logger.subscribe, () => {
    const value = replaceEqualDeep(last.current, select(logger.getState()));
    last.current = value;
    return value;
  });
}
