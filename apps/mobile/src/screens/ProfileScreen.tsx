import type { ReactNode } from 'react';

import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen } from '../ui';

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactNode {
  return (
    <Screen>
      <PageTitle
        title="Profile"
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
