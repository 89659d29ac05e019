import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { readPastWorkoutChoices } from '../../queries/plan/readPastWorkoutChoices';
import { ListGroup, ListRow, Sheet, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useAccess, useRead } from '../data';

interface LogWorkoutSheetProps {
  /** Omit to suggest a recent day. */
  day?: LocalDate;
  onClose(): void;
}

export function LogWorkoutSheet({ day: chosenDay, onClose }: LogWorkoutSheetProps): ReactNode {
  const navigation = useNavigation();
  const isSubscribed = useAccess() === 'active';

  function openForm(day: LocalDate, routineId: string | null): void {
    onClose();
    if (isSubscribed) navigation.navigate('LogWorkout', { day, routineId });
    else navigation.navigate('Paywall');
  }

  return (
    <Sheet title="Log a past workout" onClose={onClose}>
      <Text tone="muted">What did you do? You can change the date and the sets next.</Text>
      <Loaded read={useRead(readPastWorkoutChoices, chosenDay ?? null)}>
        {({ day, routines, scheduledId }) => (
          <ListGroup>
            {sortBy(routines, ({ id }) => id !== scheduledId).map(({ id, name }) => (
              <ListRow
                key={id}
                icon="barbell-outline"
                title={name}
                subtitle={
                  id === scheduledId ? `Planned for ${formatDate(day, 'ddd D MMM')}` : undefined
                }
                onPress={() => openForm(day, id)}
              />
            ))}
            <ListRow
              icon="add-circle-outline"
              title="Empty workout"
              subtitle="Add your own exercises"
              onPress={() => openForm(day, null)}
            />
          </ListGroup>
        )}
      </Loaded>
    </Sheet>
  );
}
