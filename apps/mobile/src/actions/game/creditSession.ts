import { CHAPTER_COUNT, type Reaction } from '@tokkun/contract';
import {
  NO_WORK,
  currentStreak,
  damageOf,
  findUnlockedSceneId,
  getSessionSituation,
  periodStartOf,
  selectAttack,
  selectReaction,
  sessionXp,
  type Attack,
  type LocalDate,
  type QuestWork,
  type Work,
  type XpBreakdown,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar, widenRange } from '../../db/calendarRepo';
import { readCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { readStreakSummary } from '../../db/streakRepo';
import { fightView, type FightView } from '../../queries/game/fightView';
import type { GameState } from '../../queries/game/gameState';
import { questViews, type QuestView } from '../../queries/game/questView';
import { listGearByRequirement, readMilestoneGear } from '../../queries/game/readGear';
import type { FinishedChapter } from './advanceStory';
import { changeWork } from './changeWork';
import { fulfilWorkout, type CalendarEntry } from './fulfilWorkout';
import { calculateGrowth, type Growth } from './growth';
import { openPeriods } from './periods';
import { getCreditedStoryNumber } from './storyCredit';

/** All that Results shows of the game, as plain JSON. */
export interface GameOutcome extends Growth {
  xp: XpBreakdown;
  damage: number;
  /** 0 when the boss had already fallen, or the session counts for no fight. */
  hpBefore: number;
  fight: FightView;
  /** Without those whose reward has expired. */
  questsCompleted: QuestView[];
  unlockedSceneId: string | null;
  chaptersFinished: FinishedChapter[];
  /** A day's second session does not extend it. */
  streak: { days: number; extended: boolean };
  attack: Attack;
  reaction: Reaction | null;
}

function questsCompletedBy(state: GameState, session: QuestWork): QuestView[] {
  const before = questViews(state);
  return questViews(state, [session, ...state.sessions]).filter(
    ({ status }, index) => status !== before[index]?.status,
  );
}

interface NewCredit {
  session: CalendarEntry;
  work: Work;
  /** The date whose fight and quests it counts for, even if they have closed. Null for none. */
  finishedOn: LocalDate | null;
  beatsRecord?: boolean;
}

/** Counts a session that was just finished or logged, inside the caller's transaction. */
export async function creditSession(
  sql: Sql,
  account: Account,
  { session, work, finishedOn, beatsRecord = false }: NewCredit,
): Promise<GameOutcome> {
  const today = account.today();
  const { id: sessionId, day } = session;
  const state = await openPeriods(sql, account, await readCharacter(sql), finishedOn ?? today);
  const calendar =
    finishedOn === today ? state.calendar : await readCalendar(sql, today, widenRange([day, day]));
  const { scheduledDay, completesWeek } = await fulfilWorkout(sql, calendar, session);
  const storyNumber = getCreditedStoryNumber(account, state.character.story, session.kind);
  const credit = { sessionId, day, finishedOn, storyNumber, work: NO_WORK };
  const fight = finishedOn ? state.fight : null;
  const changed = await changeWork(sql, account, { ...state, fight, scheduledDay, credit, work });
  const { run } = await readStreakSummary(sql, today);
  const sessions = [...calendar.sessions, { ...session, scheduledDay }];
  const quests = finishedOn ? questsCompletedBy(state, { ...work, day, finishedOn }) : [];

  const endsStory = changed.chapters.some(
    ({ number, reward }) => number === CHAPTER_COUNT && reward,
  );
  const newGear = [
    ...(completesWeek ? await readMilestoneGear(sql, 'weeks') : []),
    ...(endsStory ? listGearByRequirement({ source: 'story', worldId: state.theme.id }) : []),
  ];
  const facts = { day, scheduledDay, beatsRecord, completesWeek };
  const situation = getSessionSituation(calendar, calendar.run, facts);

  const growth = calculateGrowth(state, changed.character, newGear);
  const xp = sessionXp(work);
  return {
    ...growth,
    xp,
    damage: fight ? damageOf(xp.total) : 0,
    hpBefore: fight?.hp ?? 0,
    fight: fightView(account, changed.fight ?? state.fight, today),
    questsCompleted: quests.filter(
      ({ scope, periodStart }) => periodStart === periodStartOf(scope, today),
    ),
    unlockedSceneId: findUnlockedSceneId(
      state.theme,
      state.character.story,
      changed.character.story,
    ),
    chaptersFinished: changed.chapters,
    streak: { days: currentStreak({ ...calendar, sessions }, run), extended: changed.dayChanged },
    attack: selectAttack(state.theme, growth.statGains, sessionId),
    reaction: selectReaction(state.theme, situation, sessionId),
  };
}
