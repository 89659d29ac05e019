import type { AgendaDay, LocalDate } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Row } from '../../ui';
import { RescheduleButton } from '../calendar/RescheduleButton';
import { StartButton } from '../home/StartButton';

interface DayActionsProps {
  day: AgendaDay;
  onMoved(date: LocalDate): void;
}

export function DayActions({
  day: { date, status, routine },
  onMoved,
}: DayActionsProps): ReactNode {
  if (!routine) return null;
  const isMissed = status === 'missed';
  return (
    <Row gap="sm">
      <StartButton
        label={isMissed ? 'Make it up' : 'Start'}
        source={{ kind: 'planned', routineId: routine.id, makeUpFor: isMissed ? date : undefined }}
        grow
      />
      {status === 'due' && <RescheduleButton name={routine.name} date={date} onMoved={onMoved} />}
    </Row>
  );
}
