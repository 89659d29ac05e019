import { HOUR, type Instant } from '@tokkun/rules';

import type { ScenarioName } from '.';

const DAY = 24 * HOUR;

/** When the annual subscription of a scenario that is opened at `now` ends, or ended. */
export function getSubscriptionExpiry(scenario: ScenarioName, now: Instant): Instant {
  return scenario === 'lapsed' ? now - 9 * DAY : now + 180 * DAY;
}
