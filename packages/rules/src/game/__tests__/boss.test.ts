import { themes } from '@tokkun/content';
import { RANKS } from '@tokkun/contract';

import {
  NO_STATS,
  bossHp,
  bossReward,
  currentFight,
  damageOf,
  fightStatus,
  forecastFight,
  titleText,
  withDamage,
} from '..';

const [MONDAY, SUNDAY, NEXT_MONDAY] = ['2026-03-02', '2026-03-08', '2026-03-09'];
const setting = { today: MONDAY, theme: themes[0], rank: 'E', daysPerWeek: 3 };
const fight = currentFight(null, setting);

test('HP is a whole number: three days at rank D is 360', () => {
  expect(RANKS.map((rank) => bossHp(3, rank))).toEqual([300, 360, 420, 480, 540, 600]);
});

test('a session worth 50 XP defeats a boss with 20 HP', () => {
  const wounded = withDamage(fight, 280, MONDAY);
  expect(wounded.hp).toBe(20);
  expect(fightStatus(withDamage(wounded, 280 + damageOf(50), SUNDAY), SUNDAY)).toBe('defeated');
});

test('a boss with HP left escapes when Sunday is over, and no damage wins after that', () => {
  expect(fightStatus(fight, SUNDAY)).toBe('active');
  expect(fightStatus(withDamage(fight, 1_000, NEXT_MONDAY), NEXT_MONDAY)).toBe('escaped');
});

test('no world sends the same boss two weeks running', () => {
  for (const theme of themes) {
    for (const rank of RANKS) {
      const first = currentFight(null, { ...setting, theme, rank });
      const second = currentFight(first, { ...setting, theme, rank, today: NEXT_MONDAY });
      expect(second.boss.id).not.toBe(first.boss.id);
    }
  }
});

test('a victory raises the two lowest stats, with ties in the usual order', () => {
  const raised = (statPoints) =>
    bossReward(fight, { statPoints, statBonuses: NO_STATS }, 0).statBonuses;
  expect(raised(NO_STATS)).toEqual({ ...NO_STATS, strength: 1, agility: 1 });
  expect(raised({ strength: 40, agility: 19, endurance: 10, vitality: 25, willpower: 3 })).toEqual({
    ...NO_STATS,
    willpower: 1,
    agility: 1,
  });
});

test.each([
  [1, 'Breaker'],
  [2, 'Breaker II'],
  [4, 'Breaker IV'],
  [249, 'Breaker CCXLIX'],
])('victory %i over one boss is titled %s', (number, text) => {
  expect(titleText({ name: 'Breaker', number })).toBe(text);
});

describe('the forecast', () => {
  const workout = { sets: 25, reps: 200, seconds: 600 };
  const missions = [20, 24].map((sets) => ({ steps: [{ sets, seconds: 30 }] }));
  const forecast = (input) =>
    forecastFight({
      today: MONDAY,
      workouts: [],
      trainingWeekdays: [0, 2, 4],
      missions,
      missionsDoneToday: 0,
      ...input,
    });

  test('asks for no mission when the plan is enough', () => {
    expect(forecast({ hp: 65, workouts: [workout] })).toEqual({
      outlook: 'plan',
      workoutsLeft: 1,
      planDamage: 65,
      missions: 0,
      missionsToday: 0,
    });
  });

  test('counts on the weakest mission', () => {
    const week = { hp: 300, workouts: [workout, workout, workout] };
    expect(forecast(week)).toMatchObject({ outlook: 'missions', planDamage: 195, missions: 3 });
  });

  test('spreads missions over the days left, rest days first', () => {
    const today = (input) => forecast(input).missionsToday;
    expect([4, 5, 11, 12].map((needed) => today({ hp: needed * 50 }))).toEqual([0, 1, 1, 2]);
    expect(today({ hp: 100, today: '2026-03-03' })).toBe(1);
    expect(today({ hp: 50, today: '2026-03-03', missionsDoneToday: 1 })).toBe(0);
  });

  test('never asks for more than two missions a day', () => {
    expect(forecast({ hp: 100, today: SUNDAY })).toMatchObject({
      outlook: 'missions',
      missionsToday: 2,
    });
    for (const tooMuch of [
      { hp: 101 },
      { hp: 51, missionsDoneToday: 1 },
      { hp: 1, missionsDoneToday: 5 },
    ]) {
      expect(forecast({ ...tooMuch, today: SUNDAY })).toMatchObject({
        outlook: 'out-of-reach',
        missionsToday: 0,
      });
    }
  });
});
