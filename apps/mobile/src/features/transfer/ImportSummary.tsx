import { formatVolume } from '@tokkun/rules';
import { SOURCE_NAMES } from '@tokkun/transfer';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import type { ImportPreview } from '../../actions/transfer';
import { Badge, Card, FigureTile, Row, Text } from '../../ui';
import { formatCount, formatDate, formatNumber } from '../../utils/format';
import { useUnit } from '../data';

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { source, fileName, knownWorkouts, summary } = preview;
  const unit = useUnit();
  const span = uniq(compact([summary.firstDate, summary.lastDate]))
    .map((day) => formatDate(day, 'D MMM YYYY'))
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
      {summary.workouts > 0 && (
        <Row gap="sm" align="stretch" wrap>
          <FigureTile label="Workouts" value={formatNumber(summary.workouts)} tone="accent" />
          <FigureTile label="Sets" value={formatNumber(summary.sets)} />
          <FigureTile label="Volume" value={formatVolume(summary.volumeKg, unit)} />
        </Row>
      )}
    </>
  );
}
