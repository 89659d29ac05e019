import type { ReactNode } from 'react';

import { useTerms } from '../../../theme/useTerms';
import { formatCount } from '../../../utils/format';
import { useOpenBattles } from '../useOpenBattles';
import { PromptCard, type PromptProps } from './PromptCard';

export function RewardsPrompt({ home, fallback }: PromptProps): ReactNode {
  const { bosses, quests } = home.unclaimed;
  const { term } = useTerms();
  const open = useOpenBattles(bosses > 0 ? 'boss' : 'quests');
  if (bosses + quests === 0) return fallback;
  return (
    <PromptCard
      icon="gift"
      title={`${formatCount(bosses + quests, 'reward')} waiting`}
      message={
        bosses > 0
          ? `A defeated ${term('boss')} owes you XP and a title.`
          : `Collect the XP from your ${term('quests')} before it expires.`
      }
      onPress={open}
    />
  );
}
