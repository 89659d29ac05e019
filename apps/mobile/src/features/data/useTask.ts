import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { SubscriptionRequiredError, UserError } from '../../actions/errors';
import { isCorruptionError, isStorageFullError } from '../../db/errors';
import { useLogError } from './useLogError';
import { useServices } from './useServices';

export interface Task<Args extends unknown[]> {
  /** Keeps its identity, never rejects, and does nothing while an earlier run is under way. */
  run(...args: Args): Promise<void>;
  busy: boolean;
}

function describeUnexpectedError(error: unknown): string {
  if (isStorageFullError(error))
    return 'That was not saved. Check your free storage and try again.';
  if (isCorruptionError(error)) return 'That did not work. Part of your training data is damaged.';
  return 'That did not work. Try again, or share the error log from Settings.';
}

/** Tells the user why something failed, or opens the Paywall where that is the answer. */
export function useReportFailure(): (error: unknown) => void {
  const { toast } = useServices();
  const navigation = useNavigation();
  const logError = useLogError('action');
  return useCallback(
    (error) => {
      if (error instanceof SubscriptionRequiredError) return navigation.navigate('Paywall');
      if (error instanceof UserError) return toast(error.message);
      logError(error);
      toast(describeUnexpectedError(error));
    },
    [navigation, toast, logError],
  );
}

/** Work that a tap starts: a double tap counts once, and a failure is reported. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Task<Args> {
  const reportFailure = useReportFailure();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latestWork = useRef(work);
  useLayoutEffect(() => {
    latestWork.current = work;
  });

  const run = useCallback(
    async (...args: Args) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await latestWork.current(...args);
      } catch (error) {
        reportFailure(error);
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [reportFailure],
  );
  return { run, busy };
}
