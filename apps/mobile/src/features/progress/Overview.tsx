import { localDateOf } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readOverview } from '../../queries/progress/overview';
import { Loaded, useClock, useRead } from '../data';
import { StreakCard } from './StreakCard';
import { WeekMusclesCard } from './WeekMusclesCard';
import { WeeklyXpCard } from './WeeklyXpCard';

export function Overview(): ReactNode {
  const today = useClock(localDateOf);
  return (
    <Loaded read={useRead(readOverview, today)}>
      {({ weeks, muscles }) => (
        <>
          <WeeklyXpCard weeks={weeks} />
          <StreakCard today={today} />
          <WeekMusclesCard muscles={muscles} />
        </>
      )}
    </Loaded>
  );
}
