import type { Profile, Weekday } from '@tokkun/rules';

import type { Account } from '../account/account';
import { beginGame } from './game/beginGame';
import { createTraining } from './plan/createTraining';

export interface OnboardingAnswers {
  themeId: string;
  profile: Profile;
  /** Defaults to the usual weekdays for `profile.daysPerWeek`. */
  weekdays?: readonly Weekday[];
}

export function completeOnboarding(
  account: Account,
  { themeId, profile, weekdays }: OnboardingAnswers,
): Promise<void> {
  return account.db.write(async (sql) => {
    await createTraining(sql, account, profile, weekdays);
    await beginGame(sql, account, themeId);
  });
}
