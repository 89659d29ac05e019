import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { RunningMission } from '../features/missions/RunningMission';
import type { ScreenProps } from '../navigation/types';
import { readMission } from '../queries/game/readMission';
import { useTerms } from '../theme/useTerms';
import { Header, Notice, Screen } from '../ui';

export function MissionPlayerScreen({ navigation }: ScreenProps<'MissionPlayer'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { term, capitalTerm } = useTerms();
  const read = useRead(readMission);

  return read.data ? (
    <RunningMission
      mission={read.data}
      onFinished={(result) => navigation.replace('Results', { result })}
    />
  ) : (
    <Screen header={<Header title={capitalTerm('mission')} />}>
      <Loaded read={read}>
        {() => (
          <Notice
            icon="leaf-outline"
            title={`No ${term('mission')} is running`}
            message="Go back to choose one."
          />
        )}
      </Loaded>
    </Screen>
  );
}
