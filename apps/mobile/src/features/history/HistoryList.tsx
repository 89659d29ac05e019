import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PastWorkout } from '../../db/historyRepo';
import { readHistoryPage } from '../../queries/progress/history';
import { space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import { Notice, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { usePagedRead } from '../data';
import { PagedList } from './PagedList';
import { WorkoutCard } from './WorkoutCard';

const monthOf = ({ day }: PastWorkout): string => formatDate(day, 'MMMM YYYY');

export function HistoryList(): ReactNode {
  const { term } = useTerms();
  return (
    <PagedList
      read={usePagedRead(readHistoryPage)}
      keyOf={({ sessionId }) => sessionId}
      empty={
        <Notice
          icon="time-outline"
          title={`No ${term('workouts')} yet`}
          message="Start one from Home. Everything you finish is kept here, to look back on, correct or repeat."
        />
      }
    >
      {(workout, above) => (
        <>
          {(!above || monthOf(above) !== monthOf(workout)) && (
            <Text variant="label" role="heading" style={above && styles.laterMonth}>
              {monthOf(workout)}
            </Text>
          )}
          <WorkoutCard workout={workout} />
        </>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ laterMonth: { marginTop: space.md } });
