import {
  NO_WORK,
  currentStreak,
  damageOf,
  sessionXp,
  takeTurn,
  type LocalDate,
  type QuestWork,
  type Work,
  type XpBreakdown,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { readStreakFacts } from '../../db/streakRepo';
import { fightView, type FightView } from '../../queries/game/fightView';
import type { GameState } from '../../queries/game/gameState';
import { questViews, type QuestView } from '../../queries/game/questView';
import type { FinishedChapter } from './advanceStory';
import { changeWork } from './changeWork';
import { growthOf, type Growth } from './growth';
import { openPeriods } from './rollPeriods';

/** All that Results shows of the game, as plain JSON. */
export interface GameOutcome extends Growth {
  xp: XpBreakdown;
  damage: number;
  /** 0 when the boss had already fallen. */
  hpBefore: number;
  fight: FightView;
  questsCompleted: QuestView[];
  chaptersFinished: FinishedChapter[];
  /** A day's second session does not extend it. */
  streak: { days: number; extended: boolean };
  /** The world's word on a finished workout. */
  line: string;
}

function questsCompletedBy(state: GameState, session: QuestWork): QuestView[] {
  const before = questViews(state);
  return questViews(state, [session, ...state.sessions]).filter(
    ({ status }, index) => status !== before[index]?.status,
  );
}

/** Counts a session at Finish, inside the caller's transaction. `day` is the date it started. */
export async function creditSession(
  sql: Sql,
  account: Account,
  { sessionId, day, work }: { sessionId: number; day: LocalDate; work: Work },
): Promise<GameOutcome> {
  const state = await openPeriods(sql, account, await readCharacter(sql));
  const { today } = state;
  const storyNumber = account.access() === 'active' ? state.character.story.number : null;
  const credit = { sessionId, day, finishedOn: today, storyNumber, work: NO_WORK };
  const changed = await changeWork(sql, account, { ...state, credit, work });
  const { schedules, run } = await readStreakFacts(sql, today);

  const xp = sessionXp(work);
  return {
    ...growthOf(state, changed.character),
    xp,
    damage: damageOf(xp.total),
    hpBefore: state.fight.hp,
    fight: fightView(account, changed.fight, today),
    questsCompleted: questsCompletedBy(state, { ...work, day, finishedOn: today }),
    chaptersFinished: changed.chapters,
    streak: { days: currentStreak(schedules, run, today), extended: changed.dayChanged },
    line: takeTurn(state.theme.lines.finish, sessionId),
  };
}
