import type { ReactNode } from 'react';

import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen } from '../ui';

export function PlanScreen({ navigation }: TabProps<'Plan'>): ReactNode {
  return (
    <Screen>
      <PageTitle
        title="Plan"
        right={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
    </Screen>
  );
}
