import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { TrainingSettingsForm } from '../features/plan/TrainingSettingsForm';
import { readCurrentTraining } from '../queries/settings/readCurrentTraining';
import { Header, Screen } from '../ui';

export function TrainingSettingsScreen(): ReactNode {
  const read = useRead(readCurrentTraining);
  if (read.data) {
    const { profile, plan } = read.data;
    return <TrainingSettingsForm profile={profile} plan={plan} />;
  }
  return (
    <Screen header={<Header title="Training settings" />}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
