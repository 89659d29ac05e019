import { themes } from '@tokkun/content';
import { RANKS } from '@tokkun/contract';

import {
  NO_STATS,
  bossHp,
  bossReward,
  currentFight,
  damageOf,
  fightStatus,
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
