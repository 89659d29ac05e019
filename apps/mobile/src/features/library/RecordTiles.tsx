import { formatRecord, type RecordKind } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readExerciseRecords } from '../../queries/library/exerciseHistory';
import { Card, Icon, Row, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useRead, useUnit } from '../data';

const RECORD_NAMES: Record<RecordKind, string> = {
  weight: 'Heaviest',
  reps: 'Most reps',
  seconds: 'Longest',
};

export function RecordTiles({ exerciseId }: { exerciseId: string }): ReactNode {
  const unit = useUnit();
  return (
    <Loaded read={useRead(readExerciseRecords, exerciseId)}>
      {(records) => (
        <Card
          role="group"
          aria-label="Your records"
          padding="md"
          tone={records.length > 0 ? 'gold' : undefined}
        >
          {records.length > 0 ? (
            <Row gap="md">
              <Icon name="trophy" size={26} tone="gold" />
              {records.map(({ kind, value, day }) => (
                <Stack key={kind} grow accessible>
                  <Text variant="label" tone="gold">
                    {RECORD_NAMES[kind]}
                  </Text>
                  <Text variant="heading">{formatRecord(kind, value, unit)}</Text>
                  <Text variant="caption">{formatDate(day, 'D MMM YYYY')}</Text>
                </Stack>
              ))}
            </Row>
          ) : (
            <Row gap="md">
              <Icon name="trophy-outline" tone="muted" />
              <Text tone="muted" grow>
                Log a set for your first record.
              </Text>
            </Row>
          )}
        </Card>
      )}
    </Loaded>
  );
}
