import type { ObjectiveType, QuestType, World } from '@tokkun/contract';

/** The word after a quest's or a chapter's figure, as in "0 / 1 hunt" or "60 / 100 reps". */
export function unitOf(theme: World, type: QuestType | ObjectiveType, count: number): string {
  const units = {
    sessions: { one: theme.terms.workout, many: theme.terms.workouts },
    sets: { one: 'set', many: 'sets' },
    reps: { one: 'rep', many: 'reps' },
    minutes: { one: 'min', many: 'min' },
    streak: { one: 'day', many: 'days' },
    weeks: { one: 'week', many: 'weeks' },
  };
  return units[type][count === 1 ? 'one' : 'many'];
}
