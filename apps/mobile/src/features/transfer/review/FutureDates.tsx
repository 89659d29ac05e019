import min from 'lodash/min';
import type { ReactNode } from 'react';

import { ListGroup, ListRow, ToggleRow } from '../../../ui';
import { formatNonBreakingDate } from '../formatNonBreakingDate';
import { formatImportCounts } from '../importWording';
import type { ReviewSectionProps } from './reviewProps';

export function FutureDates({ preview, onChange }: ReviewSectionProps): ReactNode {
  const workouts = preview.reconciliation.added.filter(({ day }) => day > preview.today);
  const measurements = preview.newMeasurements.filter(({ day }) => day > preview.today);
  const firstDay = min([...workouts, ...measurements].map(({ day }) => day));
  if (!firstDay) return null;
  const counts = { workouts: workouts.length, measurements: measurements.length, corrections: 0 };
  return (
    <ListGroup>
      <ListRow
        icon="warning-outline"
        tone="danger"
        title={`${formatImportCounts(counts)} dated in the future`}
        subtitle={`The first is on ${formatNonBreakingDate(firstDay)}. Check the file, and this phone’s date.`}
      />
      <ToggleRow
        title="Leave out future dates"
        value={preview.choices.skipsFuture}
        onChange={(skipsFuture) => onChange({ skipsFuture })}
      />
    </ListGroup>
  );
}
