import { useNavigation } from '@react-navigation/native';
import { listScheduledRoutines, type Plan, type Routine } from '@tokkun/rules';
import partition from 'lodash/partition';
import union from 'lodash/union';
import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, Text } from '../../ui';
import { ImportedPlanRow } from './imported/ImportedPlanRow';
import { RoutineCard } from './RoutineCard';
import { describeSchedule } from './wording';

export function RoutineList({ plan }: { plan: Plan }): ReactNode {
  const navigation = useNavigation();
  const [ownRoutines, generatedRoutines] = partition(
    union(listScheduledRoutines(plan), plan.routines),
    ({ origin }) => origin === 'own',
  );
  const renderCard = (routine: Routine): ReactNode => (
    <RoutineCard key={routine.id} plan={plan} routine={routine} />
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Schedule"
          subtitle={describeSchedule(plan.schedule)}
          onPress={() => navigation.navigate('Schedule')}
        />
      </ListGroup>
      {ownRoutines.length === 0 && <ImportedPlanRow />}
      <Section title="Your own">
        {ownRoutines.length > 0 ? (
          ownRoutines.map(renderCard)
        ) : (
          <Text tone="muted">
            Follow a programme already? Add its days with New routine, or edit one of those below.
          </Text>
        )}
      </Section>
      {generatedRoutines.length > 0 && (
        <Section title="Made for you">{generatedRoutines.map(renderCard)}</Section>
      )}
    </>
  );
}
