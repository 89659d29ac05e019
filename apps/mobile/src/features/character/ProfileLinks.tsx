import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWorld } from '../../theme/WorldProvider';
import { ListGroup, ListRow } from '../../ui';

export function ProfileLinks(): ReactNode {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="planet-outline"
        title="Change world"
        subtitle={useWorld().name}
        onPress={() => navigation.navigate('ChangeWorld')}
      />
      <ListRow
        icon="barbell-outline"
        title="Training settings"
        subtitle="Goal, experience, days and equipment"
        onPress={() => navigation.navigate('TrainingSettings')}
      />
      <ListRow
        icon="settings-outline"
        title="Settings"
        subtitle="Reminder, subscription, data and account"
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
}
