import { addDays } from '@tokkun/rules';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { createImportedSession } from '../../../../../../dev/scenarios/body';
import { HOME_BEGINNER, onboard } from '../../../../../../dev/scenarios/onboarding';
import { exerciseOf } from '../../../../../../dev/scenarios/sessions';
import { insertFinishedSessions } from '../../../actions/workout';

/** A new account on Monday 2 March 2026. */
export async function openAthlete(goal = 'general') {
  const account = await openNodeAccount();
  await onboard(account, { ...HOME_BEGINNER, goal });

  /** Imports a workout of one set, and returns its id. */
  async function importSet(dayOffset, exerciseId, values) {
    const day = addDays(account.today(), dayOffset);
    const session = createImportedSession(day, [exerciseOf(account, exerciseId, 1, values)]);
    const [sessionId] = await account.db.write((sql) => insertFinishedSessions(sql, [session]));
    return sessionId;
  }
  const importRun = (dayOffset, distanceMeters, seconds) =>
    importSet(dayOffset, 'outdoor-run', { distanceMeters, seconds });
  return { ...account, importSet, importRun };
}
