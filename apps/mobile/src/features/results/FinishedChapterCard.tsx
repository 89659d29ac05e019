import { useNavigation } from '@react-navigation/native';
import { CHAPTER_COUNT } from '@tokkun/contract';
import type { ReactNode } from 'react';

import type { FinishedChapter } from '../../actions/game/advanceStory';
import { useTerms } from '../../theme/useTerms';
import { Button, Card, Crest, Row, Stack, Text } from '../../ui';
import { rewardText } from '../story/rewardText';

export function FinishedChapterCard({ number, title, reward }: FinishedChapter): ReactNode {
  const navigation = useNavigation();
  const { term, capitalTerm } = useTerms();
  // Most people train before they have found the story, so it opens at its start the first time.
  const toRead = number === 1 ? number : Math.min(number + 1, CHAPTER_COUNT);
  return (
    <Card tone="accent" padding="md">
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
      <Button
        label={`Read ${term('chapter')} ${toRead}`}
        variant="secondary"
        small
        onPress={() => navigation.navigate('Chapter', { number: toRead })}
      />
    </Card>
  );
}
