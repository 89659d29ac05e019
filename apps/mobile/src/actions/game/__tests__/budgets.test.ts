import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { tableScans } from '../../../__tests__/support/tableScans';
import { readStreakCalendar, readWeeklyXp } from '../../../queries/game/progress';
import { readBoss, readPastFights } from '../../../queries/game/readBoss';
import { readGear } from '../../../queries/game/readGear';
import { readHome } from '../../../queries/game/readHome';
import { readQuests } from '../../../queries/game/readQuests';
import { readStory } from '../../../queries/game/readStory';
import { readTitles } from '../../../queries/game/readTitles';
import { readReminders } from '../../../queries/settings/readReminders';
import { pauseTraining, rescheduleWorkout } from '../../plan';
import { abandonSession, deleteSession, finishIdleSession, finishSession } from '../../workout';
import { changeTheme } from '../changeTheme';
import { claimBoss, claimQuest } from '../claims';
import { rollPeriods } from '../rollPeriods';
import {
  beginSquats,
  defeatBoss,
  logPastSquats,
  march,
  openPlayer,
  redate,
  trainOn,
} from './player';

const GROWING = [
  'rewards',
  'fights',
  'quests',
  'sessions',
  'session_credits',
  'credit',
  'day_overrides',
  'trained_days',
  'trained_months',
];

let account;
let monday;
beforeEach(async () => {
  account = await openPlayer();
  [monday] = await trainOn(account, [2, 4]);
  await defeatBoss(account);
  await beginSquats(account);
});

async function expectCheap(statements, budget) {
  expect(statements.length).toBeLessThanOrEqual(budget);
  expect(await tableScans(account, statements, GROWING)).toEqual([]);
}

test.each([
  ['claiming a quest', 19, 4, () => claimQuest(account, `daily:${march(4)}:sessions`)],
  ['claiming a boss in a new week', 24, 9, () => claimBoss(account, march(2))],
  ['changing world', 19, 5, () => changeTheme(account, 'inkbound')],
  ['finishing', 40, 4, () => finishSession(account)],
  ["deleting a streak's first day", 35, 9, () => deleteSession(account, monday.sessionId)],
  ['finishing an idle session', 48, 9, () => finishIdleSession(account)],
  [
    'logging a past workout',
    48,
    4,
    () => logPastSquats(account, march(3), { routineId: 'full-body-c' }),
  ],
  ['changing a date', 72, 4, () => redate(account, monday.sessionId, march(3))],
  ['moving a workout', 36, 6, () => rescheduleWorkout(account, { from: march(6), to: march(7) })],
  ['pausing', 36, 6, () => pauseTraining(account, { firstDay: march(6), lastDay: null })],
])('%s is all or nothing, in %i statements at most', async (_, budget, date, action) => {
  account.setNow(`${march(date)}T20:00`);
  await expectCheap(await failEachStatement(account, action), budget);
});

test('rolling into a new week is all or nothing, in 20 statements at most', async () => {
  await abandonSession(account);
  account.setNow(`${march(9)}T20:00`);
  await expectCheap(await failEachStatement(account, () => rollPeriods(account)), 20);
});

test.each([
  ['Home', 18, () => readHome(account)],
  ['the boss', 15, () => readBoss(account)],
  ['past fights', 1, () => readPastFights(account, null)],
  ['quests', 14, () => readQuests(account)],
  ['the story', 2, () => readStory(account)],
  ['reminders', 11, () => readReminders(account)],
  ['gear', 2, () => readGear(account)],
  ['titles', 2, () => readTitles(account, null)],
  ['the XP chart', 1, () => account.db.read((sql) => readWeeklyXp(sql, march(4)))],
  ['the calendar', 5, () => account.db.read((sql) => readStreakCalendar(sql, march(4), march(4)))],
])('reading %s takes %i statements at most, and scans no history', async (_, budget, query) => {
  await expectCheap(await account.watch(query), budget);
});
