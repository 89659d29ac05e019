import { formatVolume, supersetLetters } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { SessionDetail } from '../../queries/progress/history';
import { Badge, Card, FigureTile, Row, Stack, Text } from '../../ui';
import { formatDate, formatNumber } from '../../utils/format';
import { useUnit } from '../data';
import { durationOf } from './durationOf';
import { LoggedExerciseCard } from './LoggedExerciseCard';

export function SessionSummary({ session }: { session: SessionDetail }): ReactNode {
  const unit = useUnit();
  const { day, startTime, xp, damage, setCount, volumeKg, note, exercises, records } = session;
  const duration = durationOf(session);
  const letters = supersetLetters(exercises);

  return (
    <Stack gap="md">
      <Text tone="muted">
        {formatDate(day, 'dddd D MMMM YYYY')} · {startTime.slice(0, 'HH:mm'.length)}
      </Text>
      <Row gap="sm" wrap>
        {xp === null ? (
          <Badge icon="download-outline" tone="muted" label="Imported · earns no XP" />
        ) : (
          <Badge icon="sparkles" label={`+${xp} XP`} />
        )}
        {damage ? <Badge icon="flash" tone="danger" label={`${damage} damage`} /> : null}
      </Row>
      <Row gap="sm" align="stretch" wrap>
        {duration !== null && <FigureTile label="Time" value={duration} />}
        <FigureTile label="Sets" value={formatNumber(setCount)} />
        {volumeKg > 0 && <FigureTile label="Volume" value={formatVolume(volumeKg, unit)} />}
      </Row>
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
          superset={letters[index]}
          records={records.filter(({ exerciseId }) => exerciseId === logged.exerciseId)}
        />
      ))}
    </Stack>
  );
}
