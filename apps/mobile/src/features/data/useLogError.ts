import { useCallback } from 'react';

import { logError, type ErrorSource } from '../../actions/errorLog';
import { useServices } from './useServices';

/** Returns a stable function that adds an unexpected error to the local error log. */
export function useLogError(source: ErrorSource): (error: unknown) => void {
  const services = useServices();
  return useCallback((error) => void logError(services, source, error), [services, source]);
}
