/** @jest-environment ./dev/node/timeZoneEnvironment.js */
import { HOUR, WEEKDAYS } from '@tokkun/rules';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { readBoss } from '../../../queries/game/readBoss';
import { changeTheme } from '../changeTheme';
import { claimBoss, claimQuest } from '../claims';
import { rollPeriods } from '../rollPeriods';
import { calendarMoves } from './calendarMoves';
import { GameModel } from './gameModel';
import { characterOf, openPlayer, questsOf } from './player';
import { sessionMoves } from './sessionMoves';

// Near the end of a month, so that streaks soon cross into the next.
const START = '2026-03-26T09:00';
const ZONES = ['America/Los_Angeles', 'Australia/Sydney', 'Europe/Berlin'];
const FOUR_YEARS = 4 * 365 * 24 * HOUR;

const work = fc.record({
  lifts: fc.integer({ min: 1, max: 40 }),
  reps: fc.integer({ min: 0, max: 90 }),
  holds: fc.integer({ min: 0, max: 5 }),
  seconds: fc.integer({ min: 1, max: 600 }),
});

const session = { work, pick: fc.nat() };
const daysAgo = fc.integer({ min: -1, max: 12 });

/** Checks that a claim is paid, ignored or refused as it should be. True if it was paid. */
async function attemptClaim({ account, model }, key, earned, claim) {
  const due = earned && !model.paid.has(key);
  if (account.access() !== 'active' || !earned) {
    await expect(claim(account, key)).rejects.toThrow();
    return false;
  }
  const result = await claim(account, key);
  expect(result !== null).toBe(due);
  return due;
}

/** A move that changes a session returns the week whose fight it could win. */
const moves = {
  ...sessionMoves,
  ...calendarMoves,
  async claimQuests(game, { scope }) {
    for (const { id, status, rewardXp } of await questsOf(game.account, scope)) {
      if (await attemptClaim(game, id, status !== 'open', claimQuest)) game.model.pay(id, rewardXp);
    }
  },
  async claimBosses(game) {
    const { fight, unclaimed } = await readBoss(game.account);
    for (const { weekStart, hp } of [fight, ...unclaimed]) {
      const lowest = sortBy((await characterOf(game.account)).stats, 'level').slice(0, 2);
      if (!(await attemptClaim(game, weekStart, hp === 0, claimBoss))) continue;
      game.model.pay(weekStart, 300);
      for (const { stat } of lowest) game.model.bonuses[stat] += 1;
    }
  },
  async changeWorld({ account, model }, { themeId }) {
    await changeTheme(account, themeId);
    if (themeId !== model.story.themeId) model.story = { themeId, chaptersDone: 0 };
  },
  async changeAccess({ account }, { access }) {
    await account.setAccess(access);
    await rollPeriods(account);
  },
  async moveClock({ account }, { hours, rolls }) {
    account.setNow(account.now() + hours * HOUR);
    if (rolls) await rollPeriods(account);
  },
  async toggleYear({ account }) {
    account.setNow(account.now() + (account.today() < '2029' ? FOUR_YEARS : -FOUR_YEARS));
    await rollPeriods(account);
  },
};

const move = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const anyMove = fc.oneof(
  move(14, 'finish', { ...session, waitHours: fc.nat(40), hours: fc.nat(8) }),
  move(4, 'leave', { ...session, hours: fc.integer({ min: 25, max: 200 }) }),
  move(3, 'makeUp', { work }),
  move(5, 'logPast', { ...session, daysAgo }),
  move(5, 'redate', { ...session, daysAgo }),
  move(4, 'reschedule', { pick: fc.nat(), weekday: fc.nat(6) }),
  move(2, 'pause', { delayDays: fc.nat(3), days: fc.option(fc.nat(9)) }),
  move(3, 'resume'),
  move(2, 'chooseWeekdays', {
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 2, maxLength: 6 }),
  }),
  move(2, 'fly', { zone: fc.constantFrom(...ZONES) }),
  move(4, 'edit', { pick: fc.nat(), work }),
  move(4, 'delete', { pick: fc.nat() }),
  move(3, 'claimQuests', { scope: fc.constantFrom('daily', 'weekly') }),
  move(2, 'claimBosses'),
  move(1, 'changeWorld', { themeId: fc.constantFrom('riftfall', 'lantern-road') }),
  move(2, 'changePlan', { days: fc.integer({ min: 2, max: 6 }) }),
  move(2, 'changeAccess', { access: fc.constantFrom('active', 'active', 'active', 'lapsed') }),
  move(6, 'moveClock', { hours: fc.integer({ min: -170, max: 170 }), rolls: fc.boolean() }),
  move(1, 'toggleYear'),
);

test('whatever is done, totals match a recount, rank never falls and nothing pays twice', async () => {
  const scripts = fc.array(anyMove, { maxLength: 100, size: 'max' });
  const property = fc.asyncProperty(scripts, async (script) => {
    setTimeZone(ZONES[0]);
    const game = {
      account: await openPlayer({ now: START }),
      model: new GameModel(START.slice(0, 10)),
    };
    for (const step of script) {
      await game.model.check(game.account, await moves[step.name](game, step));
    }
    await game.account.db.close();
  });
  // Shrinking a hundred moves on a real database would take many minutes.
  await fc.assert(property, { seed: 20260302, numRuns: 25, endOnFailure: true });
});
