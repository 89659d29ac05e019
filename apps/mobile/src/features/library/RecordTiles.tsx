import type { ReactNode } from 'react';

import { readExerciseRecords } from '../../queries/library/exerciseHistory';
import { Card, Icon, Row, Text } from '../../ui';
import { Loaded, useRead } from '../data';
import { RecordLines } from '../progress/RecordLines';

export function RecordTiles({ exerciseId }: { exerciseId: string }): ReactNode {
  return (
    <Loaded read={useRead(readExerciseRecords, exerciseId)}>
      {(records) => (
        <Card
          role="group"
          aria-label="Your records"
          gap="sm"
          padding="md"
          tone={records.length > 0 ? 'gold' : undefined}
        >
          {records.length > 0 ? (
            <>
              <Row gap="sm">
                <Icon name="trophy" size={16} tone="gold" />
                <Text variant="label" tone="gold">
                  Your records
                </Text>
              </Row>
              <RecordLines records={records} />
            </>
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
