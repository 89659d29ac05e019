import { storyCount, type StoryScene } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import type { StoryView } from '../../queries/game/readStory';
import { getUnit } from '../../queries/game/units';
import { useTerms } from '../../theme/useTerms';
import { formatNumber } from '../../utils/format';

export const SPEAKER_TONES = {
  hero: 'accent',
  cast: 'gold',
  boss: 'danger',
  voice: 'text',
} as const;

/** "Episode 3", "Interlude" */
export function useSceneLabel({ kind, chapterNumber }: StoryScene): string {
  const { capitalTerm } = useTerms();
  return kind === 'chapter' ? `${capitalTerm('chapter')} ${chapterNumber}` : upperFirst(kind);
}

/** Null once every scene is unlocked. */
export function describeNextUnlock(story: StoryView): string | null {
  const requirement = story.scenes.find(({ status }) => status === 'locked')?.requirement;
  if (!requirement) return null;
  if (story.paused) return 'Renew your subscription to unlock more scenes.';
  const remaining = requirement.target - storyCount(story, requirement.type);
  return `The next scene unlocks after ${formatNumber(remaining)} more ${getUnit(requirement.type, remaining)}.`;
}
