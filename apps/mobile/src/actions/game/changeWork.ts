import {
  damageOf,
  sessionXp,
  storyWithWork,
  withDamage,
  withWork,
  type Character,
  type Fight,
  type LocalDate,
  type Work,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { saveCharacter } from '../../db/characterRepo';
import { deleteCredit, readOtherCredits, saveCredit, type Credit } from '../../db/creditRepo';
import type { Sql } from '../../db/database';
import { saveFight } from '../../db/fightRepo';
import { advanceStory, type StoryAdvance } from './advanceStory';
import { setDayTrained } from './trainedDays';

interface WorkChange {
  today: LocalDate;
  character: Character;
  /** The one that the session counts for. */
  fight: Fight;
  /** As it was; `NO_WORK` for a session being finished. */
  credit: Credit;
  /** As it is now; `NO_WORK` for a session being deleted. */
  work: Work;
}

interface ChangedGame extends StoryAdvance {
  fight: Fight;
  /** The session's day joined the trained days, or left them. */
  dayChanged: boolean;
}

/** Moves every total by the change in one session's work. Finish, edit and delete all come here. */
export async function changeWork(
  sql: Sql,
  account: Account,
  { today, character, fight, credit, work }: WorkChange,
): Promise<ChangedGame> {
  const others = await readOtherCredits(sql, credit);
  const existed = credit.work.sets > 0;
  const exists = work.sets > 0;
  await (exists ? saveCredit(sql, { ...credit, work }) : deleteCredit(sql, credit.sessionId));

  const dayChanged = exists !== existed && others.sessionsThatDay === 0;
  if (dayChanged) await setDayTrained(sql, credit.day, exists);

  const hitFight = withDamage(fight, others.fightDamage + damageOf(sessionXp(work).total), today);
  await saveFight(sql, hitFight);

  const story =
    credit.storyNumber === character.story.number
      ? storyWithWork(character.story, credit.work, work, others.storySessionsThatWeek === 0)
      : character.story;
  const worked = { ...withWork(character, credit.work, work), story };
  const advance = await advanceStory(sql, account, worked);
  await saveCharacter(sql, advance.character);
  return { ...advance, fight: hitFight, dayChanged };
}
