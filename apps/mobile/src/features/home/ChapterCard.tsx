import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { HomeView } from '../../queries/game/readHome';
import { useTerms } from '../../theme/useTerms';
import { Card, Row, Stack, Text } from '../../ui';
import { Medal } from '../character/Medal';
import { useAccess } from '../data';
import { Tally } from '../quests/Tally';
import { WayIn } from './WayIn';

export function ChapterCard({ chapter }: { chapter: NonNullable<HomeView['chapter']> }): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const locked = useAccess() === 'locked';
  const { number, title, progress, objective, unit } = chapter;
  return (
    <Card
      padding="md"
      onPress={() =>
        locked ? navigation.navigate('Paywall') : navigation.navigate('Chapter', { number })
      }
    >
      <Row gap="md">
        <Medal mark={String(number)} status="active" />
        <Stack gap="xs" grow>
          <Row gap="xs">
            <Text variant="label" grow>
              Your {term('story')}
            </Text>
            <WayIn />
          </Row>
          <Text variant="figure">{title}</Text>
          <Tally progress={progress} target={objective.target} unit={unit} />
        </Stack>
      </Row>
    </Card>
  );
}
