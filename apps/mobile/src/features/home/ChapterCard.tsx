import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { HomeView } from '../../queries/game/readHome';
import { useTerms } from '../../theme/useTerms';
import { Badge, Card, Row, Stack, Text } from '../../ui';
import { Medal } from '../character/Medal';
import { useAccess } from '../data';
import { Tally } from '../quests/Tally';
import { WayIn } from './WayIn';

export function ChapterCard({ chapter }: { chapter: NonNullable<HomeView['chapter']> }): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const locked = useAccess() === 'locked';
  const { number, title, progress, objective, unit, newScene } = chapter;

  function openStory(): void {
    if (locked) navigation.navigate('Paywall');
    else if (newScene) navigation.navigate('Scene', { sceneId: newScene.id });
    else navigation.navigate('Chapter', { number });
  }

  return (
    <Card padding="md" onPress={openStory}>
      <Row gap="md">
        <Medal mark={String(number)} status="active" />
        <Stack gap="xs" grow>
          <Row gap="xs">
            <Text variant="label" grow>
              Your {term('story')}
            </Text>
            {newScene && !locked ? <Badge icon="play" label="New scene" tone="gold" /> : <WayIn />}
          </Row>
          <Text variant="figure">{title}</Text>
          <Tally progress={progress} target={objective.target} unit={unit} />
        </Stack>
      </Row>
    </Card>
  );
}
