import { themes } from '@tokkun/content';
import { CHAPTER_COUNT, RANKS } from '@tokkun/contract';
import { isExtraSession, takeTurn } from '@tokkun/rules';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { format } from 'prettier';

import { chapterWeeks, questShare, weekOfRank } from './measures';
import { summarizeRun, type Run } from './runs';

type Cell = string | number | null;

function formatSection(heading: string, columns: Cell[], rows: Cell[][]): string {
  const lines = [columns, columns.map(() => '-'), ...rows].map(
    (cells) => `| ${cells.map((cell) => cell ?? '–').join(' | ')} |`,
  );
  return `### ${heading}\n\n${lines.join('\n')}\n`;
}

function formatRanks(runs: readonly Run[]): string {
  const ranks = RANKS.slice(1);
  const rows = runs.map((run) => [
    run.trainee,
    run.daysPerWeek,
    ...ranks.map((rank) => weekOfRank(run.weeks, rank)),
    summarizeRun(run).wins,
    `${Math.round(100 * questShare(run.weeks))}%`,
  ]);
  const columns = ['Trainee', 'Days a week', ...ranks, 'Wins', 'XP from quests'];
  return formatSection('Week in which each rank is reached', columns, rows);
}

function formatExtras(runs: readonly Run[]): string {
  const rows = runs.map(({ daysPerWeek, weeks }) => {
    const cells = RANKS.map((rank) => {
      const week = weeks.find(({ fight }) => fight.rank === rank);
      if (!week) return null;
      const extras = week.weekPlan.sessions.filter(isExtraSession);
      return `${extras.length} (${sumBy(extras, 'minutes')})`;
    });
    return [daysPerWeek, ...cells];
  });
  const heading = "Extras (and their total minutes) for each rank's first boss";
  return formatSection(heading, ['Days a week', ...RANKS], rows);
}

function formatChapters(runs: readonly Run[]): string {
  const theme = takeTurn(themes, 0);
  return formatSection(
    'Week in which each chapter ends',
    ['Days a week', ...range(1, CHAPTER_COUNT + 1)],
    runs.map(({ daysPerWeek, weeks }) => [daysPerWeek, ...chapterWeeks(weeks, theme)]),
  );
}

/** Markdown tables, which docs/product-rules.md quotes in part. */
export function formatReport(runs: readonly Run[]): Promise<string> {
  const homeRuns = runs.filter(({ trainee }) => trainee === 'follows-home');
  const sections = [formatRanks(runs), formatExtras(homeRuns), formatChapters(homeRuns)];
  return format(sections.join('\n'), { parser: 'markdown' });
}
