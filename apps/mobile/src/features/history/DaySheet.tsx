import type { LocalDate } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readDay } from '../../queries/progress/history';
import { Sheet, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useRead } from '../data';
import { WorkoutCard } from './WorkoutCard';

export function DaySheet({ day, onClose }: { day: LocalDate; onClose(): void }): ReactNode {
  return (
    <Sheet title={formatDate(day, 'dddd D MMMM')} onClose={onClose}>
      <Loaded read={useRead(readDay, day)}>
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
