import { formatDistance, fromMeters, type LocalDate } from '@tokkun/rules';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';

import { readTrainingWeeks, type TrainingWeek } from '../../queries/progress/weeks';
import { formatCount } from '../../utils/format';
import { Loaded, useCatalog, useRead, useUnit } from '../data';
import { WeeklyBarsCard } from './WeeklyBarsCard';

export function TrainingWeeks({ today }: { today: LocalDate }): ReactNode {
  return (
    <Loaded read={useRead(readTrainingWeeks, today)}>
      {(weeks) => (
        <>
          <WorkoutsCard weeks={weeks} />
          <DistanceCard weeks={weeks} />
        </>
      )}
    </Loaded>
  );
}

function WorkoutsCard({ weeks }: { weeks: TrainingWeek[] }): ReactNode {
  const fullWeeks = weeks.filter(
    ({ workouts, plannedWorkouts }) => plannedWorkouts > 0 && workouts >= plannedWorkouts,
  );
  const record = fullWeeks.length > 0 ? `${formatCount(fullWeeks.length, 'full week')}. ` : '';
  return (
    <WeeklyBarsCard
      title="Workouts"
      valueName="Workouts"
      minAxisMax={4}
      weeks={weeks.map(({ weekStart, workouts, plannedWorkouts }) => ({
        weekStart,
        value: workouts,
        target: plannedWorkouts,
        headline:
          plannedWorkouts > 0
            ? `${workouts} of ${plannedWorkouts} planned`
            : formatCount(workouts, 'workout'),
        caption: `${record}Grey is the rest of your plan.`,
      }))}
    />
  );
}

function DistanceCard({ weeks }: { weeks: TrainingWeek[] }): ReactNode {
  const catalog = useCatalog();
  const unit = useUnit();
  const bars = weeks.map(({ weekStart, metersByExercise }) => {
    const meters = sum(Object.values(metersByExercise));
    const parts = Object.entries(metersByExercise).map(
      ([id, exerciseMeters]) =>
        `${catalog.exercise(id).name} ${formatDistance(exerciseMeters, unit)}`,
    );
    return {
      weekStart,
      value: fromMeters(meters, unit),
      headline: formatDistance(meters, unit),
      caption: parts.join(' · ') || 'No distance logged',
    };
  });
  if (bars.every(({ value }) => value === 0)) return null;
  return <WeeklyBarsCard title="Distance" valueName="Distance" minAxisMax={2} weeks={bars} />;
}
