import { DEFAULT_HERO } from '@tokkun/art';
import type { Profile, Weekday } from '@tokkun/rules';

import type { Account } from '../account/account';
import { updateHeroRow, type HeroIdentity } from '../db/heroRepo';
import { beginGame } from './game/beginGame';
import { createTraining } from './plan/createTraining';

export interface OnboardingAnswers {
  themeId: string;
  hero?: HeroIdentity;
  profile: Profile;
  /** Defaults to the usual weekdays for `profile.daysPerWeek`. */
  weekdays?: readonly Weekday[];
}

export function completeOnboarding(
  account: Account,
  { themeId, hero = DEFAULT_HERO, profile, weekdays }: OnboardingAnswers,
): Promise<void> {
  return account.db.write(async (sql) => {
    await createTraining(sql, account, profile, weekdays);
    await updateHeroRow(sql, { identity: hero });
    await beginGame(sql, account, themeId);
  });
}
