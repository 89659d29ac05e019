import { formatRecord, type NewRecord } from '@tokkun/rules';
import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';

import { Button, Icon, Row, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useCatalog, useUnit } from '../data';
import { ShareButton } from '../sharing/ShareButton';
import { SummarySection } from './RewardSummary';

const ALWAYS_SHOWN = 2;

/** Every beaten record shows. First records, of which a first workout has a dozen, fold away. */
export function Records({ records }: { records: NewRecord[] }): ReactNode {
  const catalog = useCatalog();
  const [unfolded, setUnfolded] = useState(false);
  const [firsts, beaten] = partition(records, ({ previous }) => previous === null);
  const count = unfolded ? records.length : Math.max(ALWAYS_SHOWN, beaten.length);
  const folded = records.length - count;

  return (
    <SummarySection role="group" aria-label="Records">
      {[...beaten, ...firsts].slice(0, count).map((record) => (
        <Row key={`${record.exerciseId} ${record.kind}`}>
          <RecordRow {...record} />
          <ShareButton
            variant="icon"
            label={`Share record: ${catalog.exercise(record.exerciseId).name}`}
            subject={{ kind: 'record', record }}
          />
        </Row>
      ))}
      {folded > 0 && (
        <Button
          label={`Show ${formatCount(folded, 'more record')}`}
          variant="secondary"
          small
          onPress={() => setUnfolded(true)}
        />
      )}
    </SummarySection>
  );
}

function RecordRow({ exerciseId, kind, value, previous }: NewRecord): ReactNode {
  const unit = useUnit();
  return (
    <Row accessible gap="md" grow>
      <Icon name={previous === null ? 'trophy-outline' : 'trophy'} size={24} tone="gold" />
      <Stack grow>
        <Text variant="label" tone="gold">
          {previous === null ? 'First record' : 'New record'}
        </Text>
        <Text variant="strong">{useCatalog().exercise(exerciseId).name}</Text>
      </Stack>
      <Stack align="flex-end">
        <Text variant="figure">{formatRecord(kind, value, unit)}</Text>
        {previous !== null && (
          <Text variant="caption">was {formatRecord(kind, previous, unit)}</Text>
        )}
      </Stack>
    </Row>
  );
}
