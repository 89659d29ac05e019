import type { ReactNode } from 'react';

import { claimQuest } from '../../actions/game/claims';
import type { QuestView } from '../../queries/game/questView';
import { useTerms } from '../../theme/useTerms';
import { ListGroup, ListRow, Section } from '../../ui';
import { QUEST_ICONS } from '../quests/QuestCard';
import { ClaimButton } from './ClaimButton';
import { useClaim } from './useClaim';

interface CompletedQuestsProps {
  quests: QuestView[];
  claimedIds: string[];
}

export function CompletedQuests({ quests, claimedIds }: CompletedQuestsProps): ReactNode {
  return (
    <Section title={`${useTerms().capitalTerm('quests')} completed`}>
      <ListGroup>
        {quests.map((quest) => (
          <QuestRow key={quest.id} quest={quest} claimed={claimedIds.includes(quest.id)} />
        ))}
      </ListGroup>
    </Section>
  );
}

function QuestRow({ quest, claimed }: { quest: QuestView; claimed: boolean }): ReactNode {
  const claim = useClaim(claimQuest);
  return (
    <ListRow
      icon={QUEST_ICONS[quest.type]}
      title={quest.name}
      subtitle={`${quest.objective} · ${quest.rewardXp}\u00A0XP`}
      right={
        <ClaimButton
          subject={quest.name}
          claimed={claimed}
          small
          onPress={() => claim.run(quest.id)}
        />
      }
    />
  );
}
