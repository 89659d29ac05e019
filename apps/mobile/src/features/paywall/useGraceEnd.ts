import { getGraceEnd, type Instant } from '@tokkun/rules';
import { useStore } from 'zustand';

import { useAccount, useClock } from '../data';

/** When the offline grace period ends, or null if none is running. */
export function useGraceEnd(): Instant | null {
  const entitlement = useStore(useAccount().entitlement);
  return useClock((now) => getGraceEnd(entitlement, now));
}
