import { SOURCE_NAMES } from '@tokkun/transfer';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import type { ImportPreview } from '../../actions/transfer';
import { Badge, Card, Row, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { formatNonBreakingDate } from './formatNonBreakingDate';
import { ImportFigures } from './ImportFigures';

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { source, fileName, knownWorkouts, summary } = preview;
  const span = uniq(compact([summary.firstDate, summary.lastDate]))
    .map(formatNonBreakingDate)
    .join(' to ');

  return (
    <>
      <Card tone="accent" gap="xs">
        <Row gap="sm">
          <Text variant="caption" grow numberOfLines={2}>
            {fileName}
          </Text>
          <Badge label={SOURCE_NAMES[source]} />
        </Row>
        <Text variant="heading">{span || 'Nothing new'}</Text>
        {knownWorkouts > 0 && (
          <Text>Already in your history: {formatCount(knownWorkouts, 'workout')}.</Text>
        )}
        {summary.workouts > 0 && (
          <Text tone="muted">Imported workouts count for records and charts, and earn no XP.</Text>
        )}
      </Card>
      {summary.workouts > 0 && <ImportFigures summary={summary} />}
    </>
  );
}
