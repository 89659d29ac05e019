import type { World } from '@tokkun/contract';
import {
  questId,
  questStanding,
  takeTurn,
  weekNumber,
  weekdayOf,
  type Quest,
  type QuestStatus,
  type QuestWork,
} from '@tokkun/rules';
import without from 'lodash/without';

import type { GameState } from './gameState';
import { getUnit } from './units';

export interface QuestView extends Omit<Quest, 'claimed'> {
  /** What `claimQuest` takes. */
  id: string;
  name: string;
  line: string;
  /** "Do 100 reps today". */
  objective: string;
  /** The word after "60 / 100". */
  unit: string;
  /** Never above the target. */
  progress: number;
  status: QuestStatus;
}

/** A daily quest never shares its name with that week's weekly one. */
function wordingOf(theme: World, quest: Quest): Pick<QuestView, 'name' | 'line'> {
  const wordings = theme.quests[quest.type];
  const weekly = takeTurn(wordings, weekNumber(quest.periodStart));
  if (quest.scope === 'weekly') return weekly;
  // Training days tend to be two apart, so the wording moves on every second day.
  return takeTurn(without(wordings, weekly), Math.floor(weekdayOf(quest.periodStart) / 2));
}

function objectiveOf({ type, target, scope }: Quest): string {
  const amount = `${target} ${getUnit(type, target)}`;
  const tasks = {
    sessions: `Finish ${amount}`,
    reps: `Do ${amount}`,
    minutes: `Do ${amount} of timed work`,
    streak: `Add ${amount} to your streak`,
  };
  return `${tasks[type]} ${scope === 'daily' ? 'today' : 'this week'}`;
}

/** Today's quests and then the week's. */
export function questViews(
  state: GameState,
  sessions: readonly QuestWork[] = state.sessions,
): QuestView[] {
  return state.quests.map((quest) => {
    const { claimed, ...frozen } = quest;
    return {
      ...frozen,
      ...wordingOf(state.theme, quest),
      ...questStanding(quest, sessions, state.calendar),
      id: questId(quest),
      objective: objectiveOf(quest),
      unit: getUnit(quest.type, quest.target),
    };
  });
}
