import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { ScheduleForm } from '../features/routines/schedule/ScheduleForm';
import { readCurrentTraining } from '../queries/settings/readCurrentTraining';
import { Header, Screen } from '../ui';

export function ScheduleScreen(): ReactNode {
  const read = useRead(readCurrentTraining);
  if (read.data) return <ScheduleForm plan={read.data.plan} />;
  return (
    <Screen header={<Header title="Schedule" />}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
