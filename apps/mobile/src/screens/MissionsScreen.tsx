import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { MissionList } from '../features/missions/MissionList';
import { readMissions } from '../queries/workout/readMissions';
import { useTerms } from '../theme/useTerms';
import { Header, Screen } from '../ui';

export function MissionsScreen(): ReactNode {
  return (
    <Screen header={<Header title={useTerms().capitalTerm('missions')} />}>
      <Loaded read={useRead(readMissions)}>{(view) => <MissionList {...view} />}</Loaded>
    </Screen>
  );
}
