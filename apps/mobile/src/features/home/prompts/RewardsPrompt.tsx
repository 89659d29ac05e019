import type { ReactNode } from 'react';

import { formatCount } from '../../../utils/format';
import { useOpenBattles } from '../useOpenBattles';
import { PromptCard, type PromptProps } from './PromptCard';

export function RewardsPrompt({ home, fallback }: PromptProps): ReactNode {
  const { bosses, quests } = home.unclaimed;
  const open = useOpenBattles(bosses > 0 ? 'boss' : 'quests');
  if (bosses + quests === 0) return fallback;
  return (
    <PromptCard
      icon="gift"
      title={`${formatCount(bosses + quests, 'reward')} waiting`}
      message={
        bosses > 0
          ? 'A defeated boss owes you XP and a title.'
          : 'Collect the XP from your quests before it expires.'
      }
      onPress={open}
    />
  );
}
