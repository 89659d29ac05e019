import { useNavigation } from '@react-navigation/native';

import type { TabParams } from '../../navigation/types';
import { useAccess } from '../data';

/** Someone who has never subscribed gets the Paywall instead. */
export function useOpenBattles(section: NonNullable<TabParams['Battles']>['section']): () => void {
  const navigation = useNavigation();
  const locked = useAccess() === 'locked';
  return () =>
    locked
      ? navigation.navigate('Paywall')
      : navigation.navigate('Tabs', { screen: 'Battles', params: { section } });
}
