import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { introduceFight } from '../../actions/game/introduceFight';
import { readWeekOpening } from '../../queries/game/readWeekOpening';
import { useAccount, useLogError, useRead } from '../data';

/** Opens the new week once, when its screen has focus and no session is running. */
export function NewWeekTrigger(): null {
  const account = useAccount();
  const navigation = useNavigation();
  const logError = useLogError('background');
  const pendingOpening = useRead(readWeekOpening).data;
  useFocusEffect(
    useCallback(() => {
      if (!pendingOpening) return;
      // The read may be stale, so the action decides.
      introduceFight(account)
        .then((opening) => opening && navigation.navigate('NewWeek', opening))
        .catch(logError);
    }, [account, navigation, logError, pendingOpening]),
  );
  return null;
}
