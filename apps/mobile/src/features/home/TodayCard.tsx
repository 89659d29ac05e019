import { useNavigation } from '@react-navigation/native';
import { estimateDayMinutes, weekdayOf } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HomeView } from '../../queries/game/readHome';
import type { NextWorkout, TodayView } from '../../queries/game/todayView';
import { colors, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatCount, weekdayName } from '../../utils/format';
import { StreakBadge } from '../character/StreakBadge';
import { useAccess, useCatalog } from '../data';
import { OtherWorkouts } from './OtherWorkouts';
import { StartButton } from './StartButton';
import { playerOf } from './useStartSession';

export function TodayCard({ home }: { home: HomeView }): ReactNode {
  const { today, activeSession, streak } = home;
  const { term, capitalTerm } = useTerms();
  const headings = {
    workout: `Today’s ${term('workout')}`,
    rest: `${capitalTerm('restDay')} today`,
    trained: 'Done for today',
  };
  const offer =
    today.kind === 'workout' && today.workout ? (
      <TrainingDay workout={today.workout} />
    ) : (
      <DayOff today={today} />
    );

  return (
    <Card tone="accent" gap="xs">
      <Row gap="sm">
        <Text variant="label" role="heading" grow>
          {activeSession ? 'In progress' : headings[today.kind]}
        </Text>
        {streak > 0 && <StreakBadge days={streak} trained={today.trained} />}
      </Row>
      {activeSession ? <Running session={activeSession} /> : offer}
    </Card>
  );
}

function Running({ session }: { session: NonNullable<HomeView['activeSession']> }): ReactNode {
  const navigation = useNavigation();
  const { name, kind, tickedSets, totalSets } = session;
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="heading">{name}</Text>
        <Text tone="muted">
          {tickedSets} of {formatCount(totalSets, 'set')} done
        </Text>
        <ProgressBar fraction={tickedSets / Math.max(1, totalSets)} height={4} />
      </Stack>
      <Button label="Resume" icon="play" onPress={() => navigation.navigate(playerOf(kind))} />
    </Stack>
  );
}

function TrainingDay({ workout }: { workout: NextWorkout }): ReactNode {
  const minutes = estimateDayMinutes(workout, useCatalog().exercise);
  return (
    <Stack gap="md">
      <Stack>
        <Text variant="heading">{workout.name}</Text>
        <Text tone="muted">
          {formatCount(workout.items.length, 'exercise')} · {minutes} min · about {workout.xp} XP
        </Text>
      </Stack>
      <Row gap="xs">
        <StartButton source={{ kind: 'planned', routineId: workout.id }} grow />
        <OtherWorkouts />
      </Row>
    </Stack>
  );
}

/** Leads with light work, since more lifting is not what a day off is for. */
function DayOff({ today: { kind, restLine, workout } }: { today: TodayView }): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const locked = useAccess() === 'locked';
  return (
    <Stack gap="md">
      <Text>{kind === 'rest' ? restLine : 'Good work. You grow stronger while you rest.'}</Text>
      <Row gap="xs">
        <Button
          label={`Light ${term('missions')}`}
          icon={locked ? 'lock-closed' : 'leaf'}
          grow
          onPress={() => navigation.navigate(locked ? 'Paywall' : 'Missions')}
        />
        <OtherWorkouts />
      </Row>
      {workout && <NextWorkoutRow workout={workout} />}
    </Stack>
  );
}

function NextWorkoutRow({ workout }: { workout: NextWorkout }): ReactNode {
  const minutes = estimateDayMinutes(workout, useCatalog().exercise);
  return (
    <Row gap="md" style={styles.next}>
      <Stack grow>
        <Text variant="figure">{workout.name}</Text>
        <Text variant="caption">
          Next: {weekdayName(weekdayOf(workout.date))} · {minutes} min
        </Text>
      </Stack>
      <StartButton source={{ kind: 'planned', routineId: workout.id }} variant="secondary" small />
    </Row>
  );
}

const styles = StyleSheet.create({
  next: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.control },
});
