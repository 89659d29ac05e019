import { themes } from '@tokkun/content';
import { CHAPTER_COUNT, RANKS } from '@tokkun/contract';
import { DAYS_PER_WEEK, sessionXp, takeTurn } from '@tokkun/rules';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { format } from 'prettier';

import { chapterWeeks, questShare, weekOfRank } from './measures';
import type { Habit, PlayedWeek } from './playWeek';
import { HABITS, playYear } from './playYear';

type Cell = string | number | null;

function beginnersYear(daysPerWeek: number, habit: Habit): PlayedWeek[] {
  return playYear(
    {
      goal: 'general',
      experience: 'beginner',
      equipment: [],
      daysPerWeek,
      maxMinutes: null,
      limits: [],
    },
    habit,
  );
}

function section(heading: string, columns: Cell[], rows: Cell[][]): string {
  const lines = [columns, columns.map(() => '-'), ...rows].map(
    (cells) => `| ${cells.map((cell) => cell ?? '–').join(' | ')} |`,
  );
  return `### ${heading}\n\n${lines.join('\n')}\n`;
}

function ranksSection(): string {
  const ranks = RANKS.slice(1);
  const rows = Object.entries(HABITS).flatMap(([name, habit]) =>
    DAYS_PER_WEEK.map((days) => {
      const weeks = beginnersYear(days, habit);
      return [
        name,
        days,
        ...ranks.map((rank) => weekOfRank(weeks, rank)),
        weeks.filter(({ won }) => won).length,
        `${Math.round(100 * questShare(weeks))}%`,
      ];
    }),
  );
  const columns = ['Trainee', 'Days a week', ...ranks, 'Bosses beaten', 'XP from quests'];
  return section('Week in which each rank is reached', columns, rows);
}

function formatPlanDamageSection(): string {
  const rows = DAYS_PER_WEEK.map((days) => {
    const weeks = beginnersYear(days, HABITS['Plan only']);
    const cells = RANKS.map((rank) => {
      const week = weeks.find(({ fight }) => fight.rank === rank);
      if (!week) return null;
      const meanXp = meanBy(week.sessions, (session) => sessionXp(session).total);
      const damagePercent = 100 * (1 - week.fight.hp / week.fight.maxHp);
      return `${Math.round(meanXp)}, ${Math.round(damagePercent)}%`;
    });
    return [days, ...cells];
  });
  const heading = "Mean XP of a planned session, and the plan's damage to each rank's first boss";
  return section(heading, ['Days a week', ...RANKS], rows);
}

function missionsSection(): string {
  const rows = DAYS_PER_WEEK.map((days) => {
    const weeks = beginnersYear(days, HABITS['Follows the forecast']);
    const needed = RANKS.map((rank) => {
      const forecast = weeks.find(({ fight }) => fight.rank === rank)?.forecast;
      if (!forecast) return null;
      return `${forecast.missions}${forecast.outlook === 'out-of-reach' ? ', out of reach' : ''}`;
    });
    return [days, ...needed];
  });
  return section("Missions needed for each rank's first boss", ['Days a week', ...RANKS], rows);
}

function chaptersSection(): string {
  const theme = takeTurn(themes, 0);
  return section(
    'Week in which each chapter ends',
    ['Days a week', ...range(1, CHAPTER_COUNT + 1)],
    DAYS_PER_WEEK.map((days) => [
      days,
      ...chapterWeeks(beginnersYear(days, HABITS['Plan only']), theme),
    ]),
  );
}

/** Markdown, as it stands at the end of docs/product-rules.md. */
export function balanceReport(): Promise<string> {
  const sections = [
    ranksSection(),
    formatPlanDamageSection(),
    missionsSection(),
    chaptersSection(),
  ];
  return format(sections.join('\n'), { parser: 'markdown' });
}
