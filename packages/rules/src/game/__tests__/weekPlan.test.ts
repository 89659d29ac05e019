import { missions } from '@tokkun/content';
import { RANKS } from '@tokkun/contract';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import {
  bossHp,
  estimateMissionMinutes,
  findFinisherOffer,
  getMissionDamage,
  isExtraSession,
  planWeek,
  selectFinisher,
} from '..';
import { DAYS_PER_WEEK } from '../../plan';
import { exerciseOf, planFor, profileOf } from '../../plan/__tests__/plans';
import { buildAgenda } from '../../trainingCalendar';
import { createCalendar, march } from '../../trainingCalendar/__tests__/builders';

const PLANS = new Map(DAYS_PER_WEEK.map((daysPerWeek) => [daysPerWeek, planFor({ daysPerWeek })]));

/** The week of Monday 2 March, after the listed sessions in `done`. */
function createInput({ maxHp, today = march(2), done = [], pauses = [], ...changes }) {
  const profile = profileOf({ daysPerWeek: 3, ...changes });
  const plan = PLANS.get(profile.daysPerWeek);
  const calendar = createCalendar({
    today,
    pauses,
    schedules: [{ ...plan.schedule, since: march(2) }],
    sessions: done.map(({ kind, id, date }) =>
      kind === 'workout' ? { day: date, routineId: id, scheduledDay: date } : { day: date },
    ),
  });
  return {
    fight: { maxHp, hp: Math.max(0, maxHp - sumBy(done, 'damage')) },
    sessions: done.map(({ kind, date, damage }) => ({
      day: date,
      kind: kind === 'workout' ? 'planned' : 'mission',
      damage,
    })),
    calendar,
    agenda: buildAgenda(calendar, { plan, lastRotationId: null }, [march(2), march(8)]),
    profile,
    missions,
    getExercise: exerciseOf,
  };
}

const getPlan = (setting) => planWeek(createInput(setting));
const listExtras = (setting) => getPlan(setting).sessions.filter(isExtraSession);
const WORKOUTS = getPlan({ maxHp: 1 }).sessions;
const PLAN_DAMAGE = sumBy(WORKOUTS, 'damage');

test('lists no extra when the workouts are enough', () => {
  expect(getPlan({ maxHp: PLAN_DAMAGE })).toMatchObject({
    outlook: 'workouts',
    sessions: WORKOUTS,
  });
});

test('closes a small gap with a finisher after the next workout', () => {
  expect(listExtras({ maxHp: PLAN_DAMAGE + 1 })).toMatchObject([
    { kind: 'finisher', date: march(2), minutes: 6 },
  ]);
});

test('puts long missions on rest days first', () => {
  const dates = listExtras({ maxHp: PLAN_DAMAGE + 4 * 67 }).map(({ date }) => date);
  expect(dates).toEqual([3, 5, 7, 8].map(march));
});

test('matches an exhaustive search for the fewest sessions, then the fewest minutes', () => {
  const options = [[], ...uniqBy(missions, getMissionDamage).map((mission) => [mission])];
  const combinations = options
    .flatMap((a) => options.flatMap((b) => options.map((c) => [...a, ...b, ...c])))
    .map((combination) => ({
      count: combination.length,
      minutes: sumBy(combination, estimateMissionMinutes),
      damage: sumBy(combination, getMissionDamage),
    }))
    .sort((a, b) => a.count - b.count || a.minutes - b.minutes);

  for (const gap of range(1, 3 * 67 + 1)) {
    const expected = combinations.find(({ damage }) => damage >= gap);
    const extras = listExtras({ maxHp: PLAN_DAMAGE + gap });
    expect(sumBy(extras, 'damage')).toBeGreaterThanOrEqual(gap);
    expect(extras).toHaveLength(expected.count);
    // Missions of equal damage are interchangeable, and differ by a minute at most.
    expect(sumBy(extras, 'minutes')).toBeLessThanOrEqual(expected.minutes + expected.count);
  }
});

describe.each(DAYS_PER_WEEK)('at %i days a week', (daysPerWeek) => {
  const settings = RANKS.map((rank) => ({ daysPerWeek, maxHp: bossHp(daysPerWeek, rank) }));

  test('doing each listed session leaves the rest of the list unchanged', () => {
    for (const setting of settings) {
      const { sessions } = getPlan(setting);
      sessions.forEach(({ date: today }, index) => {
        for (const doneCount of [index, index + 1]) {
          const plan = getPlan({ ...setting, today, done: sessions.slice(0, doneCount) });
          expect(plan.sessions).toEqual(sessions.slice(doneCount));
        }
      });
    }
  });

  test('a start on any day keeps to the daily limit', () => {
    const dailyCounts = settings.flatMap((setting) =>
      range(2, 9).flatMap((date) =>
        Object.values(countBy(getPlan({ ...setting, today: march(date) }).sessions, 'date')),
      ),
    );
    expect(Math.max(...dailyCounts)).toBe(daysPerWeek >= 5 ? 3 : 2);
  });
});

test('sessions already done count towards the daily limit', () => {
  const done = [{ kind: 'mission', date: march(8), damage: 37 }];
  expect(getPlan({ maxHp: 37 + 67, today: march(8), done }).outlook).toBe('extras');
  expect(getPlan({ maxHp: 37 + 68, today: march(8), done }).outlook).toBe('out-of-reach');
});

test('no extra exceeds the time limit', () => {
  const minutes = listExtras({ maxHp: 420, maxMinutes: 15 }).map((extra) => extra.minutes);
  expect(minutes).not.toEqual([]);
  expect(Math.max(...minutes)).toBeLessThanOrEqual(15);
});

test('paused days list nothing', () => {
  const pauses = [{ firstDay: march(3), lastDay: march(6), isResumed: false }];
  const plan = getPlan({ maxHp: 300, pauses });
  expect(plan.outlook).toBe('extras');
  expect(Object.keys(countBy(plan.sessions, 'date'))).toEqual([2, 7, 8].map(march));
});

test('an open pause sets no goal', () => {
  const pauses = [{ firstDay: march(2), lastDay: null, isResumed: false }];
  expect(getPlan({ maxHp: 300, pauses })).toMatchObject({ outlook: 'paused', sessions: [] });
});

test('a fight that is out of reach asks for one session a day', () => {
  expect(getPlan({ maxHp: 600, today: march(6) })).toMatchObject({
    outlook: 'out-of-reach',
    sessions: [WORKOUTS[2], { date: march(7), minutes: 6 }, { date: march(8), minutes: 6 }],
    damageGoal: WORKOUTS[2].damage + 2 * 37,
  });
});

describe('the finisher', () => {
  const friday = { today: march(6), done: [WORKOUTS[2]] };

  test.each([
    ['chest-cool-down', ['push-up']],
    ['back-cool-down', ['pull-up']],
    ['upper-body-cool-down', ['push-up', 'pull-up']],
    ['leg-cool-down', ['arm-circles', 'bodyweight-squat']],
  ])('is %s after %j', (expectedId, exerciseIds) => {
    const workout = exerciseIds.map((exerciseId) => ({ exerciseId, sets: 3 }));
    expect(selectFinisher(missions, workout, exerciseOf).id).toBe(expectedId);
  });

  test('gives way to a longer mission that the victory depends on', () => {
    const input = createInput({ ...friday, maxHp: WORKOUTS[2].damage + 5 * 67 });
    expect(findFinisherOffer(input, [])).toMatchObject({ kind: 'mission', minutes: 20 });
  });

  test('is not offered at the daily limit', () => {
    const done = [...friday.done, { kind: 'mission', date: march(6), damage: 37 }];
    expect(findFinisherOffer(createInput({ ...friday, done, maxHp: 300 }), [])).toBeNull();
  });
});
