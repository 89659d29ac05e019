import type { Plan, Profile } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter, saveCharacter } from '../../db/characterRepo';
import { readTraining, saveTraining } from '../../db/trainingRepo';
import { catchUp } from '../game/rollPeriods';
import { rejudgeStreak } from '../game/trainedDays';

/** The plan is at its starting volume. */
interface Programme {
  profile: Profile;
  plan: Plan;
}

/** Every change to the plan or the training settings goes through here, as one transaction. */
export function revise(account: Account, change: (before: Programme) => Programme): Promise<void> {
  return account.db.write(async (sql) => {
    const today = account.today();
    // This week's fight and the current quests are frozen from the plan as it was.
    const { character } = await catchUp(sql, account, await readCharacter(sql));
    await saveCharacter(sql, character);

    const before = await readTraining(sql, today);
    const { profile, plan } = change({ profile: before.profile, plan: before.basePlan });
    await saveTraining(sql, profile, plan, today);
    await rejudgeStreak(sql, today);
  });
}
