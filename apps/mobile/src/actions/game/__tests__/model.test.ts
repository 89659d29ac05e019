import { HOUR } from '@tokkun/rules';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { exerciseOf, logSession } from '../../../../../../dev/scenarios/sessions';
import { readBoss } from '../../../queries/game/readBoss';
import { deleteSession, editSession } from '../../workout';
import { changeTheme } from '../changeTheme';
import { claimBoss, claimQuest } from '../claims';
import { rollPeriods } from '../rollPeriods';
import { GameModel } from './gameModel';
import { changeDays, characterOf, openPlayer, questsOf, select } from './player';
import { weekOf } from './recount';

// Near the end of a month, so that streaks soon cross into the next.
const START = '2026-03-26T09:00';
const FOUR_YEARS = 4 * 365 * 24 * HOUR;

const work = fc.record({
  lifts: fc.integer({ min: 1, max: 40 }),
  reps: fc.integer({ min: 0, max: 90 }),
  holds: fc.integer({ min: 0, max: 5 }),
  seconds: fc.integer({ min: 1, max: 600 }),
});

const exercisesOf = (account, { lifts, reps, holds, seconds }) => [
  exerciseOf(account, lifts % 2 ? 'push-up' : 'reverse-lunge', lifts, { reps }),
  exerciseOf(account, 'plank', holds, { seconds }),
];

async function pickSession(account, pick) {
  const sessions = await select(account, 'SELECT id FROM sessions');
  return sessions[pick % sessions.length]?.id;
}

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

/** A move that changes a session gives its id. */
const moves = {
  async finish({ account, model }, { work, waitHours, hours }) {
    if (account.access() !== 'active') return;
    const from = account.now() + waitHours * HOUR;
    const { sessionId } = await logSession(account, {
      source: { kind: 'empty' },
      perform: () => exercisesOf(account, work),
      from,
      until: from + hours * HOUR,
    });
    const finishedOn = account.today();
    model.finishes.set(sessionId, { finishedOn, week: weekOf(finishedOn), story: model.story });
    return sessionId;
  },
  async edit({ account }, { pick, work }) {
    const sessionId = await pickSession(account, pick);
    const exercises = exercisesOf(account, work);
    if (sessionId) await editSession(account, { sessionId, name: 'Edited', note: '', exercises });
    return sessionId;
  },
  async delete({ account }, { pick }) {
    const sessionId = await pickSession(account, pick);
    if (sessionId) await deleteSession(account, sessionId);
    return sessionId;
  },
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
  async changePlan({ account }, { days }) {
    await changeDays(account, days);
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
  move(14, 'finish', { work, waitHours: fc.nat(40), hours: fc.nat(8) }),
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
    const game = { account: await openPlayer({ now: START }), model: new GameModel() };
    for (const step of script) {
      await game.model.check(game.account, await moves[step.name](game, step));
    }
    await game.account.db.close();
  });
  // Shrinking a hundred moves on a real database would take many minutes.
  await fc.assert(property, { seed: 20260302, numRuns: 25, endOnFailure: true });
});
