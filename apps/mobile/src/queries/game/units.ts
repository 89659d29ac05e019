import type { ObjectiveType, QuestType } from '@tokkun/contract';

const UNITS = {
  sessions: { one: 'workout', many: 'workouts' },
  sets: { one: 'set', many: 'sets' },
  reps: { one: 'rep', many: 'reps' },
  minutes: { one: 'min', many: 'min' },
  streak: { one: 'day', many: 'days' },
  weeks: { one: 'week', many: 'weeks' },
};

/** The word after a quest's or a chapter's figure, as in "60 / 100 reps". */
export function getUnit(type: QuestType | ObjectiveType, count: number): string {
  return UNITS[type][count === 1 ? 'one' : 'many'];
}
