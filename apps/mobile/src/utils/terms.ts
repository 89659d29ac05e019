import type { Term } from '@tokkun/contract';

/** `chapter` always comes with its number, and `battles` only names a tab, so neither has one. */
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
  chapter: undefined,
  streak: 'streak',
  restDay: 'rest day',
  battles: undefined,
} satisfies Record<Term, string | undefined>;

/** Undefined if `worldTerm` already contains the plain word. */
export function findPlainWord(key: Term, worldTerm: string): string | undefined {
  const plainWord = PLAIN_WORDS[key];
  return plainWord && !worldTerm.includes(plainWord) ? plainWord : undefined;
}

/** "hunt (workout)", "duty streak" */
export function formatTerm(key: Term, worldTerm: string): string {
  const plainWord = findPlainWord(key, worldTerm);
  return plainWord ? `${worldTerm} (${plainWord})` : worldTerm;
}
