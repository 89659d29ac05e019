import type { Exercise } from '@tokkun/contract';
import { describeDose } from '@tokkun/mobile/src/features/plan/wording';
import { weekdayName } from '@tokkun/mobile/src/utils/format';
import { estimateDayMinutes, getPlanDays, lookupIn, plannedWork, sessionXp } from '@tokkun/rules';
import type { ExerciseLookup, Plan, PlanDay, PlanItem } from '@tokkun/rules';

const COLUMNS = { Part: 9, Exercise: 40, Sets: 19, Rest: 5, Muscle: 11, Equipment: 0 };

function line(cells: readonly string[]): string {
  const widths = Object.values(COLUMNS);
  return `  ${cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ')}`.trimEnd();
}

function itemLine(item: PlanItem, exercise: Exercise): string {
  const rest = item.restSeconds > 0 ? `${item.restSeconds} s` : '';
  const [muscle = ''] = exercise.muscles;
  return line([
    item.part,
    item.superset === null ? exercise.name : `[${item.superset}] ${exercise.name}`,
    describeDose(item, exercise, 'kg'),
    rest,
    muscle,
    exercise.equipment.join(', '),
  ]);
}

function formatHeading(day: PlanDay, exerciseOf: ExerciseLookup): string {
  const xp = sessionXp(plannedWork(day)).total;
  return `${weekdayName(day.weekday)}: ${day.name} (${estimateDayMinutes(day, exerciseOf)} min, ${xp} XP)`;
}

export function planTable(plan: Plan, exercises: readonly Exercise[]): string {
  const exerciseOf = lookupIn(exercises);
  const blocks = getPlanDays(plan).map((day) => [
    formatHeading(day, exerciseOf),
    line(Object.keys(COLUMNS)),
    ...day.items.map((item) => itemLine(item, exerciseOf(item.exerciseId))),
  ]);
  return blocks.map((lines) => lines.join('\n')).join('\n\n');
}
