import { useNavigation } from '@react-navigation/native';
import { formatVolume } from '@tokkun/rules';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import type { PastWorkout } from '../../db/historyRepo';
import { useTerms } from '../../theme/useTerms';
import { Badge, Card, Row, Stack, Text } from '../../ui';
import { formatCount, formatDate } from '../../utils/format';
import { useCatalog, useUnit } from '../data';
import { durationOf } from './durationOf';

export const WorkoutCard = memo(function WorkoutCard({
  workout,
}: {
  workout: PastWorkout;
}): ReactNode {
  const navigation = useNavigation();
  const unit = useUnit();
  const catalog = useCatalog();
  const { capitalTerm } = useTerms();
  const { sessionId, kind, name, day, setCount, volumeKg, xp, recordCount } = workout;
  const when = [formatDate(day, 'ddd D MMM'), durationOf(workout)];
  const work = [
    kind === 'mission' && capitalTerm('mission'),
    formatCount(setCount, 'set'),
    volumeKg > 0 && formatVolume(volumeKg, unit),
  ];

  return (
    <Card gap="xs" padding="md" onPress={() => navigation.navigate('SessionDetail', { sessionId })}>
      <Row gap="sm" align="stretch">
        <Stack grow>
          <Text variant="figure" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{compact(when).join(' · ')}</Text>
          <Text variant="caption">{compact(work).join(' · ')}</Text>
        </Stack>
        <Stack gap="xs" align="flex-end" justify="space-between">
          {xp === null ? (
            <Badge label={kind === 'imported' ? 'Imported' : 'No XP'} tone="muted" />
          ) : (
            <Text variant="figure" tone="accent">
              +{xp} XP
            </Text>
          )}
          {recordCount > 0 && (
            <Badge icon="trophy" tone="gold" label={formatCount(recordCount, 'record')} />
          )}
        </Stack>
      </Row>
      <Text numberOfLines={2}>
        {workout.exerciseIds.map((id) => catalog.exercise(id).name).join(', ')}
      </Text>
    </Card>
  );
});
