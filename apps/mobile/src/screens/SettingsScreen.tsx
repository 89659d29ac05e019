import type { ReactNode } from 'react';

import { BodySettings } from '../features/body/BodySettings';
import { useBackend, useOpenLink, useServices } from '../features/data';
import { AccountSection } from '../features/settings/AccountSection';
import { ErrorLogRow } from '../features/settings/ErrorLogRow';
import { ReminderSection } from '../features/settings/ReminderSection';
import { SoundSection } from '../features/settings/SoundSection';
import { SubscriptionSection } from '../features/settings/SubscriptionSection';
import { DataSection } from '../features/transfer/DataSection';
import type { ScreenProps } from '../navigation/types';
import { Header, ListGroup, ListRow, Screen } from '../ui';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useServices();
  const { api } = useBackend();
  const openLink = useOpenLink();
  return (
    <Screen header={<Header title="Settings" />}>
      <ReminderSection />
      <SoundSection />
      <BodySettings />
      <DataSection />
      <SubscriptionSection />
      <AccountSection />
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          title="Help and support"
          subtitle="Opens in your browser"
          onPress={() => openLink(api.supportUrl)}
        />
        <ErrorLogRow />
        <ListRow
          icon="information-circle-outline"
          title="Credits and legal"
          subtitle={`Tokkun ${appVersion}`}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
    </Screen>
  );
}
