import type { Chapter } from '@tokkun/contract';

import { labelOf } from '../../utils/labels';

/** "Title: Night Hire", "+2 Agility" */
export function rewardText(reward: Chapter['reward']): string {
  return reward.kind === 'title'
    ? `Title: ${reward.name}`
    : `+${reward.amount} ${labelOf(reward.stat)}`;
}
