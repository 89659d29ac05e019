import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { RoutineList } from '../features/routines/RoutineList';
import type { ScreenProps } from '../navigation/types';
import { readCurrentTraining } from '../queries/settings/readCurrentTraining';
import { Button, Header, Screen } from '../ui';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>): ReactNode {
  return (
    <Screen
      header={<Header title="Routines" />}
      footer={
        <Button
          label="New routine"
          icon="add"
          onPress={() => navigation.navigate('EditRoutine', { kind: 'blank' })}
        />
      }
    >
      <Loaded read={useRead(readCurrentTraining)}>
        {({ plan }) => <RoutineList plan={plan} />}
      </Loaded>
    </Screen>
  );
}
