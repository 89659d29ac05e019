import { periodDeadline, type Instant, type QuestScope } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readGame, type GameState } from './gameState';
import { questViews, type QuestView } from './questView';

export interface QuestList {
  quests: QuestView[];
  /** Rewards not claimed by then are gone. */
  deadline: Instant;
}

function questList(state: GameState, scope: QuestScope): QuestList {
  return {
    quests: questViews(state).filter((quest) => quest.scope === scope),
    deadline: periodDeadline(scope, state.today),
  };
}

export function readQuests(account: Account): Promise<Record<QuestScope, QuestList>> {
  return readGame(account, (state) => ({
    daily: questList(state, 'daily'),
    weekly: questList(state, 'weekly'),
  }));
}
