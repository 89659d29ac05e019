import {
  questId,
  questStanding,
  selectQuestWording,
  type Quest,
  type QuestStatus,
  type QuestWork,
} from '@tokkun/rules';

import { formatCount } from '../../utils/format';
import type { GameState } from './gameState';
import { getUnit } from './units';

export interface QuestView extends Omit<Quest, 'claimed'> {
  /** What `claimQuest` takes. */
  id: string;
  name: string;
  line: string;
  /** "Do 100 reps". */
  task: string;
  /** "Do 100 reps today". */
  objective: string;
  /** The word after "60 / 100". */
  unit: string;
  /** Never above the target. */
  progress: number;
  status: QuestStatus;
}

function describeTask({ type, target }: Quest): string {
  const tasks = {
    sessions: target === 1 ? 'Train once' : `Train ${target} times`,
    reps: `Do ${formatCount(target, 'rep')}`,
    minutes: `Do ${target} min of timed exercise`,
    streak: target === 1 ? 'Train to grow your streak' : `Grow your streak by ${target} days`,
  };
  return tasks[type];
}

/** Today's quests and then the week's. */
export function questViews(
  state: GameState,
  sessions: readonly QuestWork[] = state.sessions,
): QuestView[] {
  return state.quests.map((quest) => {
    const { claimed, ...frozen } = quest;
    const task = describeTask(quest);
    return {
      ...frozen,
      ...selectQuestWording(state.theme, quest),
      ...questStanding(quest, sessions, state.calendar),
      id: questId(quest),
      task,
      objective: `${task} ${quest.scope === 'daily' ? 'today' : 'this week'}`,
      // Missions count for this quest, so its unit is not workouts.
      unit: quest.type === 'sessions' ? 'done' : getUnit(quest.type, quest.target),
    };
  });
}
