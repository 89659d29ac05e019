import { useNavigation } from '@react-navigation/native';
import { damageOf, estimateDayMinutes, type Pause } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HomeView } from '../../queries/game/readHome';
import type { NextWorkout } from '../../queries/game/todayView';
import { space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { describePause, EndPauseButton } from '../calendar/PauseStatus';
import { RescheduleButton } from '../calendar/RescheduleButton';
import { StreakBadge } from '../character/StreakBadge';
import { useAccess, useAccount, useCatalog } from '../data';
import { QueuedExtras } from '../weekPlan/ExtraRow';
import { describeOutlook } from '../weekPlan/weekPlanText';
import { DayOff } from './DayOff';
import { OtherWorkouts } from './OtherWorkouts';
import { StartButton } from './StartButton';

export function TodayCard({ home }: { home: HomeView }): ReactNode {
  const { today, activeSession, streak } = home;
  const { term, capitalTerm } = useTerms();
  const { summary } = describeOutlook(home.weekPlan);
  const headings = {
    workout: `Today’s ${term('workout')}`,
    rest: `${capitalTerm('restDay')} today`,
    trained: today.extras.length > 0 ? 'If you feel like more' : 'Done for today',
    paused: 'Taking a break',
  };

  return (
    <Card tone="accent" gap="xs" padding="md">
      <Row gap="sm">
        <Text variant="label" role="heading" grow>
          {activeSession ? 'In progress' : headings[today.kind]}
        </Text>
        {streak > 0 && <StreakBadge days={streak} trained={today.trained} />}
      </Row>
      {activeSession ? <Running session={activeSession} /> : <Offer home={home} />}
      {summary && !activeSession && today.kind !== 'paused' && (
        <Text variant="caption" style={styles.summary}>
          {summary}
        </Text>
      )}
    </Card>
  );
}

function Running({ session }: { session: NonNullable<HomeView['activeSession']> }): ReactNode {
  const navigation = useNavigation();
  const { name, tickedSets, totalSets } = session;
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="heading">{name}</Text>
        <Text tone="muted">
          {tickedSets} of {formatCount(totalSets, 'set')} done
        </Text>
        <ProgressBar fraction={tickedSets / Math.max(1, totalSets)} height={4} />
      </Stack>
      <Button label="Resume" icon="play" onPress={() => navigation.navigate('Logger')} />
    </Stack>
  );
}

function Offer({ home }: { home: HomeView }): ReactNode {
  const { today } = home;
  if (today.kind === 'workout' && today.workout) {
    return <TrainingDay home={home} workout={today.workout} />;
  }
  if (today.kind === 'paused' && today.pause) return <PausedDay pause={today.pause} />;
  return <DayOff today={today} />;
}

function TrainingDay({ home, workout }: { home: HomeView; workout: NextWorkout }): ReactNode {
  const { extras } = home.today;
  const reward = home.fight.hp > 0 ? `${damageOf(workout.xp)} damage` : `about ${workout.xp} XP`;
  const minutes = estimateDayMinutes(workout, useCatalog().exercise);
  const isLocked = useAccess() === 'locked';
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Stack grow>
          <Text variant="heading">{workout.name}</Text>
          <Text tone="muted">
            {formatCount(workout.items.length, 'exercise')} · {minutes} min · {reward}
          </Text>
        </Stack>
        <OtherWorkouts routine={workout} />
      </Row>
      <Row gap="sm">
        <StartButton source={{ kind: 'planned', routineId: workout.id }} grow />
        {!isLocked && <RescheduleButton name={workout.name} date={workout.date} />}
      </Row>
      <QueuedExtras sessions={extras} />
    </Stack>
  );
}

function PausedDay({ pause }: { pause: Pause }): ReactNode {
  return (
    <Stack gap="md">
      <Text>{describePause(pause, useAccount().today())}. Your streak is safe.</Text>
      <Row gap="xs">
        <EndPauseButton pause={pause} grow />
        <OtherWorkouts />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: space.xs } });
