import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PastWorkout } from '../../db/historyRepo';
import { readHistoryPage } from '../../queries/progress/history';
import { space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Button, Notice, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { PagedCards } from '../character/PagedCards';
import { usePagedRead } from '../data';
import { LogWorkoutSheet } from './LogWorkoutSheet';
import { WorkoutCard } from './WorkoutCard';

const monthOf = ({ day }: PastWorkout): string => formatDate(day, 'MMMM YYYY');

function LogWorkoutButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Log a past workout"
        icon="add"
        variant="secondary"
        small
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LogWorkoutSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function HistoryList(): ReactNode {
  const { term } = useTerms();
  const history = usePagedRead(readHistoryPage);
  return (
    <PagedCards
      read={history}
      keyExtractor={({ sessionId }) => String(sessionId)}
      windowSize={7}
      ListHeaderComponent={LogWorkoutButton}
      renderItem={({ item: workout, index }) => {
        const above = history.data?.[index - 1];
        return (
          <Stack gap="sm">
            {(!above || monthOf(above) !== monthOf(workout)) && (
              <Text variant="label" role="heading" style={above && styles.laterMonth}>
                {monthOf(workout)}
              </Text>
            )}
            <WorkoutCard workout={workout} />
          </Stack>
        );
      }}
      ListEmptyComponent={
        <Notice
          icon="time-outline"
          title={`No ${term('workouts')} yet`}
          message="Start one from Home. Everything you finish is kept here, to look back on, correct or repeat."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ laterMonth: { marginTop: space.md } });
