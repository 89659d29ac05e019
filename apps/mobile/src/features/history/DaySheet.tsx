import type { LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { readDay } from '../../queries/progress/history';
import { Button, Sheet, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useRead } from '../data';
import { LogWorkoutSheet } from './LogWorkoutSheet';
import { WorkoutCard } from './WorkoutCard';

export function DaySheet({ day, onClose }: { day: LocalDate; onClose(): void }): ReactNode {
  const [isLogging, setIsLogging] = useState(false);
  const read = useRead(readDay, day);
  if (isLogging) return <LogWorkoutSheet day={day} onClose={onClose} />;
  return (
    <Sheet
      title={formatDate(day, 'dddd D MMMM')}
      onClose={onClose}
      footer={
        <Button
          label="Log a workout"
          icon="add"
          variant="secondary"
          onPress={() => setIsLogging(true)}
        />
      }
    >
      <Loaded read={read}>
        {(workouts) =>
          workouts.length === 0 ? (
            <Text tone="muted">Nothing is logged on this day.</Text>
          ) : (
            workouts.map((workout) => <WorkoutCard key={workout.sessionId} workout={workout} />)
          )
        }
      </Loaded>
    </Sheet>
  );
}
