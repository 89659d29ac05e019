import { findFinishingChance, fightStatus } from '@tokkun/rules';
import type { Profile, TrainingCalendar } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { findLatestFight } from '../../db/fightRepo';
import { readWeekSessions } from '../../db/questRepo';
import type { DatedReminder } from '../../services/reminders';
import { getMissions } from '../workout/readMissions';

/** The fight's one reminder that a single mission would defeat the boss, or null. */
export async function readFinishingReminder(
  sql: Sql,
  account: Account,
  calendar: TrainingCalendar,
  profile: Profile,
): Promise<DatedReminder | null> {
  if (account.access() !== 'active') return null;
  const fight = await findLatestFight(sql, calendar.today);
  if (!fight || fightStatus(fight, calendar.today) !== 'active') return null;

  const sessions = await readWeekSessions(sql, calendar.today);
  const missions = getMissions(account, profile.limits);
  const chance = findFinishingChance({ fight, sessions, calendar, profile, missions });
  if (!chance) return null;
  return {
    date: chance.date,
    title: 'One more hit wins the fight',
    body: `${fight.boss.name}: ${fight.hp} HP left. One easy ${chance.minutes}-minute session would finish it.`,
  };
}
