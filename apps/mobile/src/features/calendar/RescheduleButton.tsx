import { addDays, type LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { rescheduleWorkout } from '../../actions/plan';
import { readMoveTargets } from '../../queries/plan/calendarChanges';
import { Button, ListGroup, ListRow, Sheet, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useAccount, useAction, useRead, useServices } from '../data';
import { PauseRow } from './PauseRow';

interface RescheduleProps {
  name: string;
  date: LocalDate;
  onMoved?(date: LocalDate): void;
}

export function RescheduleButton(props: RescheduleProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.date === useAccount().today() ? 'Not today' : 'Not that day';
  return (
    <>
      <Button label={label} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && <RescheduleSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RescheduleSheet({
  name,
  date,
  onMoved,
  onClose,
}: RescheduleProps & { onClose(): void }): ReactNode {
  const { toast } = useServices();
  const today = useAccount().today();
  const relativeNames = { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' };
  const move = useAction(rescheduleWorkout, (to) => {
    onClose();
    onMoved?.(to);
    toast(`Moved to ${formatDate(to, 'dddd')}.`);
  });

  return (
    <Sheet title={`Move ${name}`} onClose={onClose}>
      <Loaded read={useRead(readMoveTargets, date)}>
        {(targets) => (
          <>
            <Text tone="muted">
              {targets.length > 0
                ? `Just this once. ${relativeNames[date] ?? formatDate(date, 'dddd')} becomes a rest day, so your streak is safe.`
                : 'No free day is left in this week. A pause keeps your streak safe.'}
            </Text>
            <ListGroup>
              {targets.map((to) => (
                <ListRow
                  key={to}
                  icon="calendar-outline"
                  title={formatDate(to, 'dddd')}
                  subtitle={relativeNames[to] ?? formatDate(to, 'D MMMM')}
                  onPress={() => move.run({ from: date, to })}
                />
              ))}
              <PauseRow onOpen={onClose} />
            </ListGroup>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
