import { QUEST_TYPES, type World } from '@tokkun/contract';
import {
  QUEST_SCOPES,
  buildAgenda,
  currentFight,
  getHpDefeatedLastWeek,
  getPeriodEnd,
  listDueWorkouts,
  newQuests,
  plannedWork,
  type AgendaDay,
  type Character,
  type DateRange,
  type Fight,
  type LocalDate,
  type Quest,
} from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

import type { Account } from '../../account/account';
import { getCurrentRange, readCalendar, type StoredCalendar } from '../../db/calendarRepo';
import { readCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { findLatestFight } from '../../db/fightRepo';
import { readQuestBoard, type QuestBoard } from '../../db/questRepo';
import { readTraining, type Training } from '../../db/trainingRepo';

/** The game as it stands today, which every game query and action starts from. */
export interface GameState extends QuestBoard {
  today: LocalDate;
  character: Character;
  theme: World;
  training: Training;
  calendar: StoredCalendar;
  /** From six days ago to the end of next week. */
  agenda: AgendaDay[];
  fight: Fight;
  /** What rolling has yet to store. Until it does, screens show it as a preview. */
  unsaved: { fight: boolean; quests: Quest[] };
}

export async function readGameState(
  sql: Sql,
  account: Account,
  character: Character,
  today: LocalDate = account.today(),
  extraCalendarRange?: DateRange,
): Promise<GameState> {
  const theme = account.catalog.getState().theme(character.themeId);
  const training = await readTraining(sql, today);
  const calendar = await readCalendar(sql, today, extraCalendarRange);
  const latestFight = await findLatestFight(sql, today);
  const { quests, sessions } = await readQuestBoard(sql, today);

  const agenda = buildAgenda(calendar, training, getCurrentRange(today));
  const { daysPerWeek } = training.profile;
  const fight = currentFight(latestFight, { today, theme, rank: character.rank, daysPerWeek });
  // Weekly quests are stored with the week's fight, so `latestFight` is an earlier one until then.
  const defeatedHp = getHpDefeatedLastWeek(latestFight, today);
  const unsavedQuests = QUEST_SCOPES.filter((scope) =>
    quests.every((quest) => quest.scope !== scope),
  ).flatMap((scope) => {
    const workouts = listDueWorkouts(agenda, getPeriodEnd(scope, today));
    return newQuests(scope, today, workouts.map(plannedWork), defeatedHp);
  });

  return {
    today,
    character,
    theme,
    training,
    calendar,
    agenda,
    fight,
    sessions,
    quests: sortBy([...quests, ...unsavedQuests], 'scope', ({ type }) => QUEST_TYPES.indexOf(type)),
    unsaved: { fight: fight !== latestFight, quests: unsavedQuests },
  };
}

export function readGame<View>(
  account: Account,
  view: (state: GameState, sql: Sql) => View | Promise<View>,
): Promise<View> {
  return account.db.read(async (sql) =>
    view(await readGameState(sql, account, await readCharacter(sql)), sql),
  );
}
