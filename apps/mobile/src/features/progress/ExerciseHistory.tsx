import type { Exercise } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { readPastSetsPage } from '../../queries/library/exerciseHistory';
import { Card, Icon, Notice, Row, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { PagedCards } from '../character/PagedCards';
import { usePagedRead } from '../data';
import { SetLines } from '../history/SetLines';
import { RecordTiles } from '../library/RecordTiles';
import { TrendCard } from './TrendCard';

interface ExerciseHistoryProps {
  exercise: Exercise;
  /** Makes each past workout's card tappable. */
  onOpenSession?(sessionId: number): void;
}

/** One exercise's records, charts and past sets. */
export function ExerciseHistory({ exercise, onOpenSession }: ExerciseHistoryProps): ReactNode {
  const pastSets = usePagedRead(readPastSetsPage, exercise.id);
  if (pastSets.data?.length === 0) {
    return (
      <Notice
        icon="trending-up"
        title="Nothing logged yet"
        message="Log this exercise, and its records, charts and past sets will gather here."
      />
    );
  }

  return (
    <PagedCards
      read={pastSets}
      ListHeaderComponent={
        <Stack gap="lg">
          <RecordTiles exerciseId={exercise.id} />
          <TrendCard exercise={exercise} />
          <Text variant="label" role="heading">
            Past sets
          </Text>
        </Stack>
      }
      renderItem={({ item: past }) => (
        <Card gap="sm" onPress={onOpenSession && (() => onOpenSession(past.sessionId))}>
          <Row gap="sm">
            <Stack grow>
              <Text variant="strong">{formatDate(past.day)}</Text>
              <Text variant="caption">{past.workoutName}</Text>
            </Stack>
            {onOpenSession && <Icon name="chevron-forward" size={16} tone="muted" />}
          </Row>
          <SetLines exercise={{ ...past, exerciseId: exercise.id }} />
        </Card>
      )}
    />
  );
}
