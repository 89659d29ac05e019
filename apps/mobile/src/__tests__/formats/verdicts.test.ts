import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';

import { rollPeriods } from '../../actions/game/rollPeriods';
import { updateStreak } from '../../actions/game/trainedDays';
import { changeTrainingSettings } from '../../actions/plan';
import { editSession } from '../../actions/workout';
import { readSessions } from '../../db/sessionReadRepo';
import { readHome } from '../../queries/game/readHome';
import { readPlan } from '../../queries/plan/readPlan';
import { readFixture, restoreBackupFixture } from './fixtures';
import { readFacts } from './readFacts';

// Version 1.0.0 wrote this backup and read its facts. It holds twelve weeks with five changes of
// schedule, missed days, and planned workouts done on other days than their own.
const NOW = '2026-03-31T20:00';
const releasedFacts = JSON.parse(readFixture('irregular-facts.json.gz').toString());

const CHANGES = {
  'the upgrade': rollPeriods,
  'a recount of every day': (account) =>
    account.db.write((sql) => updateStreak(sql, account.today(), ['2026-01-01', account.today()])),
  async 'an edit of every workout'(account) {
    for (const session of await account.db.read((sql) => readSessions(sql, ''))) {
      const timing = { day: session.day, time: '06:00' };
      await editSession(account, { ...session, sessionId: session.id, timing });
    }
  },
  async 'a change of weekdays'(account) {
    const { profile } = await readPlan(account);
    await changeTrainingSettings(account, { ...profile, daysPerWeek: 2 }, [3, 6]);
  },
};

test.each(Object.entries(CHANGES))(
  'past days, the streak and XP are the same after %s',
  async (_, change) => {
    const account = await restoreBackupFixture('irregular-backup-1.json.gz', NOW);
    await change(account);
    const facts = pick(await readFacts(account), Object.keys(releasedFacts));
    expect(omit(facts, 'character.stats')).toEqual(omit(releasedFacts, 'character.stats'));
  },
);

test('stats gain only the rewards of chapters whose retuned objective is already met', async () => {
  const account = await restoreBackupFixture('irregular-backup-1.json.gz', NOW);
  const rewards = await account.db.read((sql) =>
    sql.all("SELECT * FROM rewards WHERE source = 'story' AND day = ?", account.today()),
  );
  expect((await readFacts(account)).character.stats).toEqual(
    releasedFacts.character.stats.map((released) => ({
      ...released,
      level: released.level + sumBy(rewards, `${released.stat}_bonus`),
    })),
  );
});

test('the best streak is that of the released days', async () => {
  const account = await restoreBackupFixture('irregular-backup-1.json.gz', NOW);
  const runs = releasedFacts.pastDays.toSorted().join().split('missed');
  const runLengths = runs.map((run) => run.split('trained').length - 1);
  expect((await readHome(account)).bestStreak).toBe(Math.max(...runLengths));
});
