import type { ReactNode } from 'react';

import { MissionList } from '../features/missions/MissionList';
import { useTerms } from '../theme/useTerms';
import { Header, Screen } from '../ui';

export function MissionsScreen(): ReactNode {
  return (
    <Screen header={<Header title={`Light ${useTerms().term('missions')}`} />}>
      <MissionList />
    </Screen>
  );
}
