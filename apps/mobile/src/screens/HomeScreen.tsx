import type { ReactNode } from 'react';

import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen } from '../ui';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  return (
    <Screen>
      <PageTitle
        title="Home"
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
