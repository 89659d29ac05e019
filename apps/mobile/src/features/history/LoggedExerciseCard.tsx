import { useNavigation } from '@react-navigation/native';
import { formatRecord, type PersonalRecord, type SessionExercise } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Badge, Card, Icon, Row, Stack, Text } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { ExercisePoster } from '../library';
import { SetLines } from './SetLines';

interface LoggedExerciseCardProps {
  logged: SessionExercise;
  superset?: string | null;
  records: PersonalRecord[];
}

export function LoggedExerciseCard({
  logged,
  superset,
  records,
}: LoggedExerciseCardProps): ReactNode {
  const navigation = useNavigation();
  const unit = useUnit();
  const { exerciseId } = logged;
  const exercise = useCatalog().exercise(exerciseId);

  return (
    <Card
      gap="sm"
      padding="md"
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, section: 'history' })}
    >
      <Row gap="md">
        <ExercisePoster exercise={exercise} size={44} />
        <Stack grow>
          <Text variant="subtitle">{exercise.name}</Text>
          {superset ? (
            <Text variant="label" tone="accent">
              {superset}
            </Text>
          ) : null}
        </Stack>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
      <SetLines exercise={logged} />
      {records.length > 0 && (
        <Row gap="sm" wrap>
          {records.map(({ kind, value }) => (
            <Badge
              key={kind}
              icon="trophy"
              tone="gold"
              label={`Record ${formatRecord(kind, value, unit)}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
