import { useNavigation } from '@react-navigation/native';
import { WEEKDAYS, daysBetween, estimateDayMinutes } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NextWorkout, TodayView } from '../../queries/game/todayView';
import { colors, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Button, Row, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAccess, useAccount, useCatalog } from '../data';
import { ExtraRow } from '../weekPlan/ExtraRow';
import { OtherWorkouts } from './OtherWorkouts';
import { StartButton } from './StartButton';

/** Leads with light work, since more lifting is not what a day off is for. */
export function DayOff({ today: { workout, extras } }: { today: TodayView }): ReactNode {
  const navigation = useNavigation();
  const { capitalTerm } = useTerms();
  const locked = useAccess() === 'locked';
  return (
    <Stack gap="md" style={styles.options}>
      <Row gap="xs">
        <Stack gap="xs" grow>
          {extras.map((session, index) => (
            <ExtraRow key={index} session={session} />
          ))}
          {extras.length === 0 && (
            <Button
              label={capitalTerm('missions')}
              icon={locked ? 'lock-closed' : 'leaf'}
              small
              onPress={() => navigation.navigate(locked ? 'Paywall' : 'Missions')}
            />
          )}
        </Stack>
        <OtherWorkouts />
      </Row>
      {workout && <NextWorkoutRow workout={workout} />}
    </Stack>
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
  next: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.control },
});
