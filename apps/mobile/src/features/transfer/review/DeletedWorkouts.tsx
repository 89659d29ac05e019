import type { ReactNode } from 'react';

import { ListGroup, Section, ToggleRow } from '../../../ui';
import { formatCount } from '../../../utils/format';
import { formatNonBreakingDate } from '../formatNonBreakingDate';
import type { ReviewSectionProps } from './reviewProps';

const MAX_NAMED_WORKOUTS = 5;

export function DeletedWorkouts({ preview, onChange }: ReviewSectionProps): ReactNode {
  const { deleted } = preview.reconciliation;
  if (deleted.length === 0) return null;
  const lines = deleted
    .slice(0, MAX_NAMED_WORKOUTS)
    .map(({ name, day }) => `${name} · ${formatNonBreakingDate(day)}`);
  if (deleted.length > lines.length) lines.push(`and ${deleted.length - lines.length} more`);
  return (
    <Section title={`${formatCount(deleted.length, 'workout')} that you deleted`}>
      <ListGroup>
        <ToggleRow
          title={deleted.length === 1 ? 'Bring it back' : 'Bring them back'}
          subtitle={lines.join('\n')}
          value={preview.choices.restoresDeleted}
          onChange={(restoresDeleted) => onChange({ restoresDeleted })}
        />
      </ListGroup>
    </Section>
  );
}
