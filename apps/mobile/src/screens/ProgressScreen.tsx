import type { ReactNode } from 'react';

import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen } from '../ui';

export function ProgressScreen({ navigation }: TabProps<'Progress'>): ReactNode {
  return (
    <Screen>
      <PageTitle
        title="Progress"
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
