import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { claimQuest } from '../../actions/game/claims';
import type { QuestView } from '../../queries/game/questView';
import { fonts } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Card, Icon, ProgressBar, Row, Section, Text } from '../../ui';
import { useAccess } from '../data';
import { QUEST_TONES } from '../quests/QuestCard';
import { tallyText } from '../quests/Tally';
import { useClaim } from '../results/useClaim';
import { useOpenBattles } from './useOpenBattles';

export function QuestChips({ quests }: { quests: QuestView[] }): ReactNode {
  const { term } = useTerms();
  return (
    <Section
      title={`Daily ${term('quests')}`}
      right={useAccess() === 'locked' && <Icon name="lock-closed" size={14} tone="gold" />}
    >
      <Row gap="sm" align="stretch">
        {quests.map((quest) => (
          <QuestChip key={quest.id} quest={quest} />
        ))}
      </Row>
    </Section>
  );
}

function QuestChip({ quest }: { quest: QuestView }): ReactNode {
  const openQuests = useOpenBattles('quests');
  const claim = useClaim(claimQuest);
  const { status } = quest;
  const claimable = status === 'complete';
  const texts = {
    open: quest.task,
    complete: `Claim ${quest.rewardXp} XP`,
    claimed: 'Claimed',
  };
  return (
    <Card
      aria-label={`${texts[status]}: ${quest.name}, ${tallyText(quest)}`}
      tone={claimable ? 'gold' : undefined}
      gap="sm"
      padding="md"
      onPress={claimable ? () => claim.run(quest.id) : openQuests}
      style={styles.chip}
    >
      <Text
        variant="caption"
        tone={status === 'open' ? 'text' : QUEST_TONES[status]}
        style={styles.text}
      >
        {texts[status]}
      </Text>
      <ProgressBar fraction={quest.progress / quest.target} tone={QUEST_TONES[status]} height={4} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 10 },
  text: { fontFamily: fonts.strong },
});
