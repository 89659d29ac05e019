import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useRef } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '../../utils/useProvided';
import type { LoggerState } from './loggerState';
import type { Logger } from './loggerStore';

export const LoggerContext = createContext<Logger | null>(null);
export const useLogger = (): Logger => useProvided(LoggerContext);

/** Renders again only when the selected value differs in content. */
export function useLoggerState<Value>(select: (state: LoggerState) => Value): Value {
  const last = useRef<Value>(undefined);
  return useStore(useLogger(), (state) => {
    const value = replaceEqualDeep(last.current, select(state));
    last.current = value;
    return value;
  });
}
