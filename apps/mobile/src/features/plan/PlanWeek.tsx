import { useNavigation } from '@react-navigation/native';
import { findTrainingDay, weekdayOf, type LocalDate, type Weekday } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import type { PlanView } from '../../queries/plan/readPlan';
import { BelowFold, Button, PageTitle, Screen, Section } from '../../ui';
import { WeekPlanCard } from '../weekPlan/WeekPlanCard';
import { ClashCard } from './ClashCard';
import { DayActions } from './DayActions';
import { DayNote } from './DayNote';
import { MoveSheet } from './MoveSheet';
import { OmissionsCard } from './OmissionsCard';
import { PlanUpkeep } from './PlanUpkeep';
import { RestDay } from './RestDay';
import { VolumeCard } from './VolumeCard';
import { WeekPager } from './WeekPager';
import { describeProfile } from './wording';
import { WorkoutDay } from './WorkoutDay';

export function PlanWeek({ view }: { view: PlanView }): ReactNode {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const [moving, setMoving] = useState(false);
  const { profile, plan, today, clashes, trainedWeeks } = view;
  const days = [...view.week, ...view.nextWeek];
  const date = days.find((day) => day.date === chosen)?.date ?? view.nextDate;
  const selectedDay = days.find((day) => day.date === date);
  const routine = selectedDay?.routine;
  const weekday = weekdayOf(date);
  const trainingDay = routine ? findTrainingDay(plan.schedule, routine.id, weekday) : undefined;

  function followMove(to: Weekday): void {
    setChosen(days.find((day) => day.date >= today && weekdayOf(day.date) === to)?.date ?? null);
    setMoving(false);
  }

  return (
    <Screen footer={selectedDay && routine && <DayActions day={selectedDay} onMoved={setChosen} />}>
      <PageTitle
        title="Plan"
        subtitle={describeProfile(profile)}
        right={
          <Button
            label="Exercise library"
            icon="search"
            variant="secondary"
            small
            onPress={() => navigation.navigate('Library')}
          />
        }
      />
      <WeekPager view={view} selected={date} onSelect={setChosen} />
      {selectedDay && <DayNote day={selectedDay} />}
      <ClashCard clashes={clashes.filter(({ weekdays }) => weekdays.includes(weekday))} />
      {routine ? (
        <WorkoutDay
          routine={routine}
          nextTargets={view.getNextTargets(routine)}
          profile={profile}
          onMove={trainingDay && (() => setMoving(true))}
        />
      ) : (
        <RestDay />
      )}
      <BelowFold>
        <WeekPlanCard plan={view.weekPlan} />
        <Section title="Your programme">
          <OmissionsCard plan={plan} profile={profile} />
          <VolumeCard plan={plan} trainedWeeks={trainedWeeks} />
          <PlanUpkeep plan={plan} profile={profile} />
        </Section>
      </BelowFold>
      {moving && routine && trainingDay && (
        <MoveSheet
          plan={plan}
          name={routine.name}
          day={trainingDay}
          onMoved={followMove}
          onClose={() => setMoving(false)}
        />
      )}
    </Screen>
  );
}
