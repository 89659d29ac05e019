import { findRecordHolder, formatVolume, getSupersetLabels, hasStartTime } from '@tokkun/rules';
import pickBy from 'lodash/pickBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SessionDetail } from '../../queries/progress/history';
import { Badge, Card, Row, Stack, Text } from '../../ui';
import { formatDate, formatNumber } from '../../utils/format';
import { useUnit } from '../data';
import { durationOf } from './durationOf';
import { LoggedExerciseCard } from './LoggedExerciseCard';

export function SessionSummary({ session }: { session: SessionDetail }): ReactNode {
  const unit = useUnit();
  const { day, startTime, xp, damage, setCount, volumeKg, note, exercises, records } = session;
  const figures = {
    Time: durationOf(session),
    Sets: formatNumber(setCount),
    Volume: volumeKg > 0 && formatVolume(volumeKg, unit),
  };
  const isImported = session.kind === 'imported';
  const supersetLabels = getSupersetLabels(exercises);

  return (
    <Stack gap="md">
      <Text tone="muted">
        {formatDate(day, 'dddd D MMMM YYYY')}
        {hasStartTime(session) && ` · ${startTime.slice(0, 'HH:mm'.length)}`}
      </Text>
      <Row gap="sm" wrap>
        {xp === null ? (
          <Badge
            icon={isImported ? 'download-outline' : 'time-outline'}
            tone="muted"
            label={isImported ? 'Imported · earns no XP' : 'Before you subscribed · no XP'}
          />
        ) : (
          <Badge icon="sparkles" label={`+${xp} XP`} />
        )}
        {damage && !session.isAfterVictory ? (
          <Badge icon="flash" tone="danger" label={`${damage} damage`} />
        ) : null}
      </Row>
      <Card padding="md">
        <Row gap="md" wrap>
          {Object.entries(pickBy(figures)).map(([label, value]) => (
            <Stack key={label} accessible style={styles.figure}>
              <Text variant="label">{label}</Text>
              <Text variant="heading">{value}</Text>
            </Stack>
          ))}
        </Row>
      </Card>
      {note !== '' && (
        <Card gap="xs" padding="md">
          <Text variant="label">Note</Text>
          <Text>{note}</Text>
        </Card>
      )}
      {exercises.map((logged, index) => (
        <LoggedExerciseCard
          key={logged.id}
          logged={logged}
          superset={supersetLabels[index]}
          records={records.filter((record) => findRecordHolder(exercises, record) === logged)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
