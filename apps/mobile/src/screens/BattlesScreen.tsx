import type { ReactNode } from 'react';

import type { TabProps } from '../navigation/types';
import { IconButton, PageTitle, Screen } from '../ui';

export function BattlesScreen({ navigation }: TabProps<'Battles'>): ReactNode {
  return (
    <Screen>
      <PageTitle
        title="Battles"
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
