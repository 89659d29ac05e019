import type { Term } from '@tokkun/contract';

export const PLAIN_WORDS = {
  workout: 'workout',
  workouts: 'workouts',
  quest: 'quest',
  quests: 'quests',
  boss: 'boss',
  bosses: 'bosses',
  mission: 'easy session',
  missions: 'easy sessions',
  story: 'story',
  chapter: 'chapter',
  streak: 'streak',
  restDay: 'rest day',
  battles: 'battles',
} satisfies Record<Term, string>;

/** Undefined if `worldTerm` already contains the plain word. */
export function findPlainWord(key: Term, worldTerm: string): string | undefined {
  const plainWord = PLAIN_WORDS[key];
  return worldTerm.includes(plainWord) ? undefined : plainWord;
}

/** "hunt (workout)", "duty streak" */
export function formatTerm(key: Term, worldTerm: string): string {
  const plainWord = findPlainWord(key, worldTerm);
  return plainWord ? `${worldTerm} (${plainWord})` : worldTerm;
}
