import type { AgendaDay } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Card, Text } from '../../ui';
import { formatDate } from '../../utils/format';

function describeDay({ date, status, doneOn }: AgendaDay): string | null {
  if (status === 'paused') return 'Training is paused on this day.';
  if (status === 'missed') return 'You missed this one. You can still make it up.';
  if (!doneOn || doneOn === date) return null;
  const weekday = formatDate(doneOn, 'dddd');
  return doneOn < date
    ? `Done early, on ${weekday}. This is now a rest day.`
    : `Made up on ${weekday}.`;
}

/** Says what became of a day that did not go as planned. */
export function DayNote({ day }: { day: AgendaDay }): ReactNode {
  const note = describeDay(day);
  if (!note) return null;
  return (
    <Card padding="md">
      <Text>{note}</Text>
    </Card>
  );
}
