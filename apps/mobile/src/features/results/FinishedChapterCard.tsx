import type { ReactNode } from 'react';

import type { FinishedChapter } from '../../actions/game/advanceStory';
import { useTerms } from '../../theme/useTerms';
import { Crest, Row, Stack, Text } from '../../ui';
import { rewardText } from '../story/rewardText';
import { SummarySection } from './RewardSummary';

export function FinishedChapterCard({ number, title, reward }: FinishedChapter): ReactNode {
  const { capitalTerm } = useTerms();
  return (
    <SummarySection>
      <Row gap="md">
        <Crest icon="book" />
        <Stack grow>
          <Text variant="label" tone="accent">
            {capitalTerm('chapter')} {number} complete
          </Text>
          <Text variant="figure">{title}</Text>
          <Text variant="caption" tone={reward ? 'gold' : 'muted'}>
            {reward ? rewardText(reward) : 'You earned its reward on an earlier visit.'}
          </Text>
        </Stack>
      </Row>
    </SummarySection>
  );
}
