import type { AgendaDay, LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { IconButton, Row } from '../../ui';
import { RescheduleButton } from '../calendar/RescheduleButton';
import { StartButton } from '../home/StartButton';
import { JustTodaySheet } from '../places/JustTodaySheet';

interface DayActionsProps {
  day: AgendaDay;
  onMoved(date: LocalDate): void;
}

export function DayActions({
  day: { date, status, routine },
  onMoved,
}: DayActionsProps): ReactNode {
  const [isAdapting, setIsAdapting] = useState(false);
  if (!routine) return null;
  const isMissed = status === 'missed';
  const makeUpFor = isMissed ? date : undefined;
  return (
    <Row gap="sm">
      <StartButton
        label={isMissed ? 'Make it up' : 'Start'}
        source={{ kind: 'planned', routineId: routine.id, makeUpFor }}
        grow
      />
      {status === 'due' && <RescheduleButton name={routine.name} date={date} onMoved={onMoved} />}
      <IconButton
        icon="options-outline"
        label="Less time or another place"
        onPress={() => setIsAdapting(true)}
      />
      {isAdapting && (
        <JustTodaySheet
          routine={routine}
          makeUpFor={makeUpFor}
          onClose={() => setIsAdapting(false)}
        />
      )}
    </Row>
  );
}
