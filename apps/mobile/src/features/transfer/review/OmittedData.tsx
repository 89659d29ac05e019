import type { FileHistory, SkippedRow } from '@tokkun/transfer';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Card, ListRow, Section, Text } from '../../../ui';
import { formatCount, formatNumber } from '../../../utils/format';
import { formatNonBreakingDate } from '../formatNonBreakingDate';
import { LongList } from '../LongList';

function renderSkippedRow({ line, day, subject, reason }: SkippedRow, index: number): ReactNode {
  const title = compact([subject, day && formatNonBreakingDate(day)]).join(' · ');
  return (
    <ListRow key={index} title={title || 'No name or date'} subtitle={`Line ${line}: ${reason}`} />
  );
}

/** The rows and columns of the file that will not be imported. */
export function OmittedData({ history }: { history: FileHistory }): ReactNode {
  const { skipped, skippedCount, unusedColumns } = history;
  return (
    <>
      {skippedCount > 0 && (
        <Section title={`${formatCount(skippedCount, 'row')} skipped`}>
          {skippedCount > skipped.length && (
            <Text tone="muted">These are the first {formatNumber(skipped.length)}.</Text>
          )}
          <LongList items={skipped} plural="rows" renderRow={renderSkippedRow} />
        </Section>
      )}
      {unusedColumns.length > 0 && (
        <Section title={`${formatCount(unusedColumns.length, 'column')} not used`}>
          <Card gap="xs">
            <Text variant="strong">{unusedColumns.join(', ')}</Text>
            <Text variant="caption">This data is not imported. Keep the file if you need it.</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
