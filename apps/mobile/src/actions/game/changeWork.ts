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
import { updateStreak } from './trainedDays';

interface WorkChange {
  /** The date on which the change takes effect, which decides whether `fight` is open. */
  today: LocalDate;
  character: Character;
  /** The one that the session counts for, if any. */
  fight: Fight | null;
  scheduledDay: LocalDate | null;
  /** As it was; `NO_WORK` for a session being finished. */
  credit: Credit;
  /** As it is now; `NO_WORK` for a session being deleted. */
  work: Work;
}

interface ChangedGame extends StoryAdvance {
  fight: Fight | null;
  /** The session's day joined the trained days, or left them. */
  dayChanged: boolean;
}

/** Moves every total by the change in one session's work. Finish, edit and delete all come here. */
export async function changeWork(
  sql: Sql,
  account: Account,
  { today, character, fight, scheduledDay, credit, work }: WorkChange,
): Promise<ChangedGame> {
  const others = await readOtherCredits(sql, credit);
  const existed = credit.work.sets > 0;
  const exists = work.sets > 0;
  await (exists ? saveCredit(sql, { ...credit, work }) : deleteCredit(sql, credit.sessionId));

  const dayChanged = exists !== existed && others.sessionsThatDay === 0;
  const earlyDay = scheduledDay && scheduledDay > credit.day ? scheduledDay : null;
  if (dayChanged || earlyDay) await updateStreak(sql, today, [credit.day, earlyDay ?? credit.day]);

  const totalDamage = others.fightDamage + damageOf(sessionXp(work).total);
  const hitFight = fight && withDamage(fight, totalDamage, today);
  if (hitFight) await saveFight(sql, hitFight);

  const isAloneInWeek = others.storySessionsThatWeek === 0;
  const story =
    credit.storyNumber === character.story.number
      ? storyWithWork(character.story, credit.work, work, isAloneInWeek)
      : character.story;
  const worked = { ...withWork(character, credit.work, work), story };
  const advance = await advanceStory(sql, account, worked);
  await saveCharacter(sql, advance.character);
  return { ...advance, fight: hitFight, dayChanged };
}
