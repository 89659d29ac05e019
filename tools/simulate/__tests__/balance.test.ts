import { themes } from '@tokkun/content';
import { GOALS } from '@tokkun/contract';
import { DAYS_PER_WEEK } from '@tokkun/rules';

import { chapterWeeks, questShare } from '../measures';
import { HABITS, playYear } from '../playYear';

const oneMissionADay = (day) => Math.min(1, HABITS['Follows the forecast'](day));

describe.each(GOALS)('a beginner whose goal is %s', (goal) => {
  const year = (daysPerWeek, habit) =>
    playYear(
      { goal, experience: 'beginner', equipment: [], daysPerWeek, maxMinutes: null, limits: [] },
      habit,
    );

  test.each(DAYS_PER_WEEK)(
    'at %i days beats the first boss with one mission a day at most',
    (days) => {
      const [first] = year(days, oneMissionADay);
      expect(first).toMatchObject({ forecast: { outlook: 'missions' }, won: true });
    },
  );

  test.each(DAYS_PER_WEEK)('at %i days defeats no boss with the plan alone', (days) => {
    expect(year(days, HABITS['Plan only']).filter(({ won }) => won)).toHaveLength(0);
  });

  test.each(DAYS_PER_WEEK)('at %i days gets 20 to 30 percent of all XP from quests', (days) => {
    for (const habit of Object.values(HABITS)) {
      const share = questShare(year(days, habit));
      expect(share).toBeGreaterThanOrEqual(0.2);
      expect(share).toBeLessThanOrEqual(0.3);
    }
  });

  test('at three days ends chapter 5 near week 5 and the story in month 8 or 9, in every world', () => {
    const weeks = year(3, HABITS['Plan only']);
    const firstSession = [{ ...weeks[0], sessions: weeks[0].sessions.slice(0, 1) }];
    for (const theme of themes) {
      expect(chapterWeeks(firstSession, theme)).toEqual([1]);
      const endedIn = chapterWeeks(weeks, theme);
      expect([4, 5, 6]).toContain(endedIn[4]);
      expect([8, 9]).toContain(Math.ceil((endedIn[14] * 12) / 52));
    }
  });

  test('at three days ends each of chapters 3 to 15 in a different week, in every world', () => {
    const weeks = year(3, HABITS['Plan only']);
    for (const theme of themes) {
      const completionWeeks = chapterWeeks(weeks, theme).slice(2);
      expect(completionWeeks).toEqual([...new Set(completionWeeks)]);
    }
  });
});
