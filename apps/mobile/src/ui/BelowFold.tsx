import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { waitForPaint } from '../utils/waitForPaint';

/** Becomes true after the first render is painted, in a render that input can interrupt. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    void waitForPaint().then(() => startTransition(() => setIsPainted(true)));
  }, []);
  return isPainted;
}

/** Mounts `children` after the content above them is painted. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}
