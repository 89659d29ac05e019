import type { ReactNode } from 'react';

import { XpBar } from '../features/character/XpBar';
import { DoneButton } from '../features/results/DoneButton';
import { Headline } from '../features/results/Headline';
import { NewTitleCard } from '../features/results/NewTitleCard';
import { RankUpHero } from '../features/results/RankUpHero';
import { RewardSummary, SummarySection } from '../features/results/RewardSummary';
import { StatGains } from '../features/results/StatGains';
import { Unlocks } from '../features/results/Unlocks';
import { XpHero } from '../features/results/XpHero';
import type { ScreenProps } from '../navigation/types';
import { Screen } from '../ui';

export function RewardScreen({ navigation, route }: ScreenProps<'Reward'>): ReactNode {
  const { xp, title, rankUp, before, after, statGains } = route.params.claim;
  return (
    <Screen
      hero={rankUp ? <RankUpHero rankUp={rankUp} /> : <XpHero xp={xp} tone="gold" />}
      footer={
        <DoneButton
          shareSubject={rankUp ? { kind: 'rankUp', rankUp } : undefined}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Headline
        label={`${xp} XP claimed`}
        title={rankUp?.name ?? 'The spoils are yours'}
        line={rankUp?.line}
      />
      <RewardSummary>
        {title && <NewTitleCard {...title} />}
        <Unlocks growth={route.params.claim} />
        <SummarySection>
          <XpBar progress={after} before={before} />
        </SummarySection>
        <StatGains gains={statGains} />
      </RewardSummary>
    </Screen>
  );
}
