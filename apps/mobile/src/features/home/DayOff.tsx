import { useNavigation } from '@react-navigation/native';
import { WEEKDAYS, daysBetween, estimateDayMinutes } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NextWorkout, TodayView } from '../../queries/game/todayView';
import { colors, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Icon, Row, Stack, Text, Touchable } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAccess, useAccount, useCatalog } from '../data';
import { ExtraRow, QueuedExtras } from '../weekPlan/ExtraRow';
import { OtherWorkouts } from './OtherWorkouts';
import { StartButton } from './StartButton';

/** Leads with light work, since more lifting is not what a day off is for. */
export function DayOff({ today: { workout, extras } }: { today: TodayView }): ReactNode {
  const [firstExtra, ...laterExtras] = extras;
  return (
    <Stack gap="sm" style={styles.options}>
      <Row gap="xs">
        <Stack grow>{firstExtra ? <ExtraRow session={firstExtra} /> : <MissionsRow />}</Stack>
        <OtherWorkouts />
      </Row>
      <QueuedExtras sessions={laterExtras} />
      {workout && <NextWorkoutRow workout={workout} />}
    </Stack>
  );
}

function MissionsRow(): ReactNode {
  const navigation = useNavigation();
  const { capitalTerm } = useTerms();
  const isLocked = useAccess() === 'locked';
  return (
    <Touchable
      onPress={() => navigation.navigate(isLocked ? 'Paywall' : 'Missions')}
      style={styles.missions}
    >
      <Text variant="figure" grow>
        {capitalTerm('missions')}
      </Text>
      {isLocked ? (
        <Icon name="lock-closed" tone="gold" />
      ) : (
        <Icon name="arrow-forward-circle" size={44} tone="accent" />
      )}
    </Touchable>
  );
}

function NextWorkoutRow({ workout }: { workout: NextWorkout }): ReactNode {
  const minutes = estimateDayMinutes(workout, useCatalog().exercise);
  const isWithinWeek = daysBetween(useAccount().today(), workout.date) < WEEKDAYS.length;
  return (
    <Row gap="md" style={styles.next}>
      <Stack grow>
        <Text variant="figure">{workout.name}</Text>
        <Text variant="caption">
          Next: {formatDate(workout.date, isWithinWeek ? 'dddd' : 'ddd D MMM')} ·{' '}
          {workout.isExtra ? 'an extra if done today' : `${minutes} min`}
        </Text>
      </Stack>
      <StartButton source={{ kind: 'planned', routineId: workout.id }} variant="secondary" small />
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: space.xs },
  missions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  next: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.control },
});
