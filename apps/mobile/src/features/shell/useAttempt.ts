import { useCallback, useEffect, useState } from 'react';

import { logError, type ErrorSource } from '../../actions/errorLog';
import { useServices } from '../data';

type Outcome<Value> =
  | { status: 'waiting' }
  | { status: 'failed'; error: unknown; source: ErrorSource }
  | { status: 'done'; value: Value };

export type Attempt<Value> = Outcome<Value> & {
  retry(): void;
  /** For a value that proves unusable after it was opened. Keeps its identity. */
  fail(error: unknown, source: ErrorSource): void;
};

/** Runs a step of start-up, and again on `retry`. `release` frees what it gave. */
export function useAttempt<Value>(
  open: () => Promise<Value>,
  release?: (value: Value) => unknown,
): Attempt<Value> {
  const services = useServices();
  const [outcome, setOutcome] = useState<Outcome<Value>>({ status: 'waiting' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const opening = open().then(
      (value): Outcome<Value> => ({ status: 'done', value }),
      (error: unknown): Outcome<Value> => ({ status: 'failed', error, source: 'open' }),
    );
    void opening.then(setOutcome);
    return () => void opening.then((result) => result.status === 'done' && release?.(result.value));
  }, [open, release, tries]);

  useEffect(() => {
    if (outcome.status === 'failed') void logError(services, outcome.source, outcome.error);
  }, [outcome, services]);

  return {
    ...outcome,
    fail: useCallback((error, source) => setOutcome({ status: 'failed', error, source }), []),
    retry() {
      setOutcome({ status: 'waiting' });
      setTries(tries + 1);
    },
  };
}
