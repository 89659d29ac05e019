import { getMeasurementScale, MEASUREMENT_KINDS, type Measurement } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, Text } from '../../../ui';
import { formatCount } from '../../../utils/format';
import { useUnit } from '../../data';
import { formatNonBreakingDate } from '../formatNonBreakingDate';

/** Takes `measurements` oldest first, and shows the latest of each kind. */
export function NewMeasurements({
  measurements,
}: {
  measurements: readonly Measurement[];
}): ReactNode {
  const unit = useUnit();
  if (measurements.length === 0) return null;
  return (
    <Section title={formatCount(measurements.length, 'measurement')}>
      <ListGroup>
        {MEASUREMENT_KINDS.map((kind) => {
          const values = measurements.filter((measurement) => measurement.kind === kind);
          const latest = values.at(-1);
          if (!latest) return null;
          return (
            <ListRow
              key={kind}
              title={upperFirst(kind.replace('-', ' '))}
              subtitle={`${formatCount(values.length, 'day')} · latest ${formatNonBreakingDate(latest.day)}`}
              right={
                <Text variant="figure">{getMeasurementScale(kind, unit).format(latest.value)}</Text>
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
