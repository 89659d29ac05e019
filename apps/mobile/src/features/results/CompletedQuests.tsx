import type { ReactNode } from 'react';

import { claimQuest } from '../../actions/game/claims';
import type { QuestView } from '../../queries/game/questView';
import { useTerms } from '../../theme/useTerms';
import { Icon, Row, Stack, Text } from '../../ui';
import { QUEST_ICONS } from '../quests/QuestCard';
import { ClaimButton } from './ClaimButton';
import { SummarySection } from './RewardSummary';
import { useClaim } from './useClaim';

interface CompletedQuestsProps {
  quests: QuestView[];
  claimedIds: string[];
}

export function CompletedQuests({ quests, claimedIds }: CompletedQuestsProps): ReactNode {
  return (
    <SummarySection title={`${useTerms().capitalTerm('quests')} completed`}>
      {quests.map((quest) => (
        <QuestRow key={quest.id} quest={quest} claimed={claimedIds.includes(quest.id)} />
      ))}
    </SummarySection>
  );
}

function QuestRow({ quest, claimed }: { quest: QuestView; claimed: boolean }): ReactNode {
  const claim = useClaim(claimQuest);
  return (
    <Row gap="md">
      <Icon name={QUEST_ICONS[quest.type]} size={24} tone="accent" />
      <Stack grow>
        <Text variant="strong">{quest.name}</Text>
        <Text variant="caption">{`${quest.objective} · ${quest.rewardXp}\u00A0XP`}</Text>
      </Stack>
      <ClaimButton
        subject={quest.name}
        claimed={claimed}
        small
        onPress={() => claim.run(quest.id)}
      />
    </Row>
  );
}
