import { useEffect, useState } from 'react';

type Outcome<Value> =
  { status: 'waiting' } | { status: 'failed'; error: unknown } | { status: 'done'; value: Value };

/** Runs a step of start-up, and again on `retry`. `release` frees what it gave. */
export function useAttempt<Value>(
  open: () => Promise<Value>,
  release?: (value: Value) => unknown,
): Outcome<Value> & { retry(): void } {
  const [outcome, setOutcome] = useState<Outcome<Value>>({ status: 'waiting' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const opening = open().then(
      (value): Outcome<Value> => ({ status: 'done', value }),
      (error: unknown): Outcome<Value> => ({ status: 'failed', error }),
    );
    void opening.then(setOutcome);
    return () => void opening.then((result) => result.status === 'done' && release?.(result.value));
  }, [open, release, tries]);

  return {
    ...outcome,
    retry() {
      setOutcome({ status: 'waiting' });
      setTries(tries + 1);
    },
  };
}
