import { missions } from '@tokkun/content/missions';
import type { Account } from '@tokkun/mobile/src/account/account';
import { introduceFight } from '@tokkun/mobile/src/actions/game/introduceFight';
import { rollPeriods } from '@tokkun/mobile/src/actions/game/rollPeriods';
import { updateHeroRow } from '@tokkun/mobile/src/db/heroRepo';
import {
  HOUR,
  MINUTE,
  addDays,
  localDateOf,
  mondayOf,
  startOfDay,
  takeTurn,
  type Instant,
} from '@tokkun/rules';

import { seedFatLoss } from './body';
import { playWeeks, type WeekKind } from './history';
import { GYM_BEGINNER, GYM_REGULAR, HOME_BEGINNER, onboard, onboardWeeksAgo } from './onboarding';
import { exerciseOf, logSession, type Trainee } from './sessions';

export interface Scenario {
  label: string;
  /** Takes an empty account with an active subscription, and leaves the clock where it found it. */
  play(account: Account, setNow: (time: Instant) => void): Promise<void>;
}

function scenario(
  label: string,
  script: (trainee: Trainee, now: Instant) => Promise<void>,
): Scenario {
  return {
    label,
    async play(account, setNow) {
      const now = account.now();
      await script({ ...account, setNow }, now).finally(() => setNow(now));
      await rollPeriods(account);
      await introduceFight(account);
    },
  };
}

const CIRCUIT = ['bodyweight-squat', 'push-up', 'glute-bridge', 'reverse-lunge', 'sumo-squat'];
const REAL_LIFE: WeekKind[] = ['steady', 'hunting', 'steady', 'busy', 'hunting', 'steady'];

/** Worth 50 XP, and 15 more for each round. */
async function logCircuit(
  trainee: Trainee,
  rounds: number,
  from: Instant,
  until: Instant,
): Promise<void> {
  await logSession(trainee, {
    source: { kind: 'empty' },
    perform: () => CIRCUIT.map((id) => exerciseOf(trainee, id, rounds, { reps: 10 })),
    from,
    until,
  });
}

export const scenarios = {
  subscribed: scenario('New beginner at home', (trainee) => onboard(trainee, HOME_BEGINNER)),

  gym: scenario('New lifter in a gym', (trainee) => onboard(trainee, GYM_REGULAR)),

  'no-hero': scenario('No hero chosen yet', async (trainee) => {
    await onboard(trainee, HOME_BEGINNER);
    await trainee.db.write((sql) => updateHeroRow(sql, { identity: null }));
  }),

  'xp-990': scenario('990 XP', async (trainee) => {
    await onboardWeeksAgo(trainee, HOME_BEGINNER, 3);
    for (let session = 0; session < 9; session += 1) {
      const from = startOfDay(addDays(trainee.today(), 2)) + 18 * HOUR;
      await logCircuit(trainee, 4, from, from + 35 * MINUTE);
    }
  }),

  'squat-60': scenario('Best squat of 60 kg', async (trainee, now) => {
    await onboardWeeksAgo(trainee, GYM_REGULAR, 1);
    const from = startOfDay(addDays(localDateOf(now), -3)) + 18 * HOUR;
    await logSession(trainee, {
      source: { kind: 'empty' },
      perform: () => [exerciseOf(trainee, 'barbell-back-squat', 3, { weightKg: 60, reps: 8 })],
      from,
      until: from + 20 * MINUTE,
    });
  }),

  'boss-20': scenario('Boss at 20 HP', async (trainee, now) => {
    const monday = startOfDay(mondayOf(trainee.today()));
    // Four hits of 70 leave 20 of 300, and must fit into however much of the week has passed.
    const spacing = Math.floor((now - monday) / 5);
    trainee.setNow(monday);
    await onboard(trainee, HOME_BEGINNER);
    for (let hit = 1; hit <= 4; hit += 1) {
      const from = monday + hit * spacing;
      await logCircuit(trainee, 6, from, from + Math.min(spacing, 45 * MINUTE));
    }
  }),

  'quest-complete': scenario('A daily quest to claim', async (trainee, now) => {
    await onboard(trainee, HOME_BEGINNER);
    await logSession(trainee, {
      source: { kind: 'mission', missionId: takeTurn(missions, 0).id },
      from: Math.max(startOfDay(trainee.today()), now - 12 * MINUTE),
      until: now,
    });
  }),

  'chapter-5': scenario('On chapter 5', async (trainee, now) => {
    await onboardWeeksAgo(trainee, HOME_BEGINNER, 4);
    await playWeeks(trainee, mondayOf(localDateOf(now)), ['steady']);
  }),

  'story-end': scenario('One workout from the finale', async (trainee, now) => {
    await onboardWeeksAgo(trainee, HOME_BEGINNER, 33);
    await playWeeks(trainee, mondayOf(localDateOf(now)), ['steady']);
  }),

  'six-months': scenario('Six months in', async (trainee, now) => {
    await onboardWeeksAgo(trainee, GYM_BEGINNER, 26);
    await playWeeks(trainee, localDateOf(now), REAL_LIFE);
  }),

  'fat-loss': scenario('Ten weeks of weigh-ins and runs', async (trainee, now) => {
    await onboardWeeksAgo(trainee, { ...HOME_BEGINNER, goal: 'fat-loss' }, 10);
    await seedFatLoss(trainee, localDateOf(now));
  }),

  lapsed: scenario('Two months, then ten days away', async (trainee, now) => {
    await onboardWeeksAgo(trainee, GYM_BEGINNER, 10);
    await playWeeks(trainee, addDays(localDateOf(now), -9), REAL_LIFE);
  }),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof scenarios;
