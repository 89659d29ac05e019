import type { Profile } from '@tokkun/rules';

import type { Account } from '../account/account';
import { beginGame } from './game/beginGame';
import { createTraining } from './plan/createTraining';

export interface OnboardingAnswers {
  themeId: string;
  profile: Profile;
}

export function completeOnboarding(
  account: Account,
  { themeId, profile }: OnboardingAnswers,
): Promise<void> {
  return account.db.write(async (sql) => {
    await createTraining(sql, account, profile);
    await beginGame(sql, account, themeId);
  });
}
