import { SOURCE_NAMES } from '@tokkun/transfer';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import type { ImportPreview } from '../../actions/transfer';
import { Badge, Card, Row, Text } from '../../ui';
import { formatNonBreakingDate } from './formatNonBreakingDate';
import { ImportFigures } from './ImportFigures';
import type { ImportOutcome } from './importOutcome';
import { formatImportCounts } from './importWording';

interface ImportSummaryProps {
  preview: ImportPreview;
  outcome: ImportOutcome;
}

function getHeading({ preview, outcome }: ImportSummaryProps): string {
  const { inOtherUnit, changed } = preview.reconciliation;
  if (outcome.workouts === 0 && inOtherUnit.length > 0) return 'Same workouts, another unit';
  if (outcome.workouts === 0 && changed.length > 0) return 'This file has changes';
  return uniq(outcome.dates).map(formatNonBreakingDate).join(' to ') || 'Nothing new';
}

export function ImportSummary({ preview, outcome }: ImportSummaryProps): ReactNode {
  const { source, fileName, reconciliation, measurements, newMeasurements } = preview;
  const known = {
    workouts: reconciliation.knownCount,
    measurements: measurements.length - newMeasurements.length,
    corrections: 0,
  };

  return (
    <>
      <Card tone="accent" gap="xs">
        <Row gap="sm">
          <Text variant="caption" grow numberOfLines={2}>
            {fileName}
          </Text>
          <Badge label={SOURCE_NAMES[source]} />
        </Row>
        <Text variant="heading">{getHeading({ preview, outcome })}</Text>
        {known.workouts + known.measurements > 0 && (
          <Text>Already in your history: {formatImportCounts(known)}.</Text>
        )}
        {outcome.workouts > 0 && (
          <Text tone="muted">Imported workouts count for records and charts, and earn no XP.</Text>
        )}
      </Card>
      {/* A tile that appeared with each choice would move the list under the user's finger. */}
      <ImportFigures outcome={{ ...outcome, corrections: 0, measurements: 0 }} />
    </>
  );
}
