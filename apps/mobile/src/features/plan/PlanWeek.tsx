import { useNavigation } from '@react-navigation/native';
import type { PlanDay, Weekday } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import type { PlanView } from '../../queries/plan/readPlan';
import { Button, PageTitle, Screen, Section } from '../../ui';
import { StartButton } from '../home/StartButton';
import { ClashCard } from './ClashCard';
import { MoveSheet } from './MoveSheet';
import { PlanUpkeep } from './PlanUpkeep';
import { RestDay } from './RestDay';
import { VolumeCard } from './VolumeCard';
import { WeekStrip } from './WeekStrip';
import { describeProfile } from './wording';
import { WorkoutDay } from './WorkoutDay';

export function PlanWeek({ view }: { view: PlanView }): ReactNode {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Weekday | null>(null);
  const [moving, setMoving] = useState<PlanDay | null>(null);
  const { profile, plan, week, clashes, trainedWeeks } = view;
  const weekday = chosen ?? view.nextWeekday;
  const workout = week[weekday]?.workout;

  function followMove(to: Weekday): void {
    setChosen(to);
    setMoving(null);
  }

  return (
    <Screen footer={workout && <StartButton source={{ kind: 'planned', weekday }} />}>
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
      <WeekStrip week={week} selected={weekday} onSelect={setChosen} />
      <ClashCard clashes={clashes.filter(({ weekdays }) => weekdays.includes(weekday))} />
      {workout ? (
        <WorkoutDay day={workout} profile={profile} onMove={() => setMoving(workout)} />
      ) : (
        <RestDay />
      )}
      <Section title="Your programme">
        <VolumeCard plan={plan} trainedWeeks={trainedWeeks} />
        <PlanUpkeep profile={profile} />
      </Section>
      {moving && (
        <MoveSheet view={view} day={moving} onMoved={followMove} onClose={() => setMoving(null)} />
      )}
    </Screen>
  );
}
