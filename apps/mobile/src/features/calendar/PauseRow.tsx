import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readPause } from '../../queries/plan/calendarChanges';
import { ListRow } from '../../ui';
import { useAccount, useRead } from '../data';
import { describePause } from './PauseStatus';

/** `onOpen` is called before the Pause screen opens. */
export function PauseRow({ onOpen }: { onOpen?(): void }): ReactNode {
  const navigation = useNavigation();
  const today = useAccount().today();
  const pause = useRead(readPause).data;
  return (
    <ListRow
      icon="pause-circle-outline"
      title="Pause training"
      subtitle={pause ? describePause(pause, today) : 'For illness, injury or travel'}
      onPress={() => {
        onOpen?.();
        navigation.navigate('Pause');
      }}
    />
  );
}
