import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { Loaded } from '../features/data';
import { RunningWorkout } from '../features/logger/RunningWorkout';
import { useOpenLogger } from '../features/logger/useOpenLogger';
import { SessionView } from '../features/player/SessionView';
import type { ScreenProps } from '../navigation/types';
import { Header, Notice, Screen } from '../ui';

export function LoggerScreen({ navigation }: ScreenProps<'Logger'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const read = useOpenLogger();

  if (read.data) {
    return (
      <RunningWorkout logger={read.data}>
        <SessionView onFinished={(result) => navigation.replace('Results', { result })} />
      </RunningWorkout>
    );
  }
  return (
    <Screen header={<Header title="Workout" />}>
      <Loaded read={read}>
        {() => (
          <Notice
            icon="barbell-outline"
            title="No workout is running"
            message="Go back to Home to start one."
          />
        )}
      </Loaded>
    </Screen>
  );
}
