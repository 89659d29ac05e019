import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { waitForPaint } from '../utils/waitForPaint';

/** Mounts `children` after the content above them is painted, in a render that input can interrupt. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    void waitForPaint().then(() => startTransition(() => setIsMounted(true)));
  }, []);
  return isMounted && children;
}
