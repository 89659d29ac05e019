import { themes } from '@tokkun/content';
import { CHAPTER_COUNT, RANKS } from '@tokkun/contract';
import { DAYS_PER_WEEK } from '@tokkun/rules';
import range from 'lodash/range';
import { format } from 'prettier';

import { chapterWeeks, questShare, weekOfRank } from './measures';
import type { Habit, PlayedWeek } from './playWeek';
import { HABITS, playYear } from './playYear';

type Cell = string | number | null;

function beginnersYear(daysPerWeek: number, habit: Habit): PlayedWeek[] {
  return playYear({ goal: 'general', experience: 'beginner', equipment: [], daysPerWeek }, habit);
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

function missionsSection(): string {
  const rows = DAYS_PER_WEEK.map((days) => {
    const weeks = beginnersYear(days, HABITS['Follows the forecast']);
    const needed = RANKS.map((rank) => {
      const forecast = weeks.find(({ bossRank }) => bossRank === rank)?.forecast;
      if (!forecast) return null;
      return `${forecast.missions}${forecast.outlook === 'out-of-reach' ? ', out of reach' : ''}`;
    });
    return [days, ...needed];
  });
  return section("Missions needed for each rank's first boss", ['Days a week', ...RANKS], rows);
}

function chaptersSection(): string {
  const weeks = beginnersYear(3, HABITS['Plan only']);
  return section(
    'Week in which each chapter ends, on a three-day plan alone',
    ['World', ...range(1, CHAPTER_COUNT + 1)],
    themes.map((theme) => [theme.name, ...chapterWeeks(weeks, theme)]),
  );
}

/** Markdown, as it stands at the end of docs/product-rules.md. */
export function balanceReport(): Promise<string> {
  const sections = [ranksSection(), missionsSection(), chaptersSection()];
  return format(sections.join('\n'), { parser: 'markdown' });
}
