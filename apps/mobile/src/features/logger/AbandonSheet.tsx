import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { abandonSession } from '../../actions/workout';
import { useTerms } from '../../theme/useTerms';
import { ConfirmSheet } from '../../ui';
import { useAction, useLogError, useServices } from '../data';

interface AbandonSheetProps {
  kind: 'workout' | 'mission';
  onClose(): void;
}

/** Discards the running session and leaves its screen. */
export function AbandonSheet({ kind, onClose }: AbandonSheetProps): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const { restAlert } = useServices();
  const logError = useLogError('background');
  const abandon = useAction(abandonSession, () => {
    restAlert.cancel().catch(logError);
    navigation.goBack();
  });
  return (
    <ConfirmSheet
      danger
      title={`Abandon this ${term(kind)}?`}
      message="Its sets are discarded and earn no XP. This cannot be undone."
      confirmLabel="Abandon"
      cancelLabel="Keep training"
      busy={abandon.busy}
      onConfirm={abandon.run}
      onClose={onClose}
    />
  );
}
