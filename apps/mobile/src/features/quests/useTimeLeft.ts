import type { Instant } from '@tokkun/rules';

import { useClock } from '../data';
import { formatTimeLeft } from './timeLeft';

export function useTimeLeft(deadline: Instant): string {
  return useClock((now) => formatTimeLeft(deadline - now));
}
