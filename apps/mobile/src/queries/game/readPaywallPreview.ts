import { listDueWorkouts, type Fight, type ScheduledWorkout } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readGame } from './gameState';

export interface PaywallPreview {
  /** The next one. Null while training is paused. */
  workout: ScheduledWorkout | null;
  fight: Fight;
}

export function readPaywallPreview(account: Account): Promise<PaywallPreview> {
  return readGame(account, ({ agenda, fight }) => ({
    workout: listDueWorkouts(agenda)[0] ?? null,
    fight,
  }));
}
