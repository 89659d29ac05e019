import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';

interface ExitGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Asks before a form's screen is left with changes, and goes back once the form is saved. */
export function ExitGuard({ hasChanges, isSaved }: ExitGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setPendingAction(data.action));
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    pendingAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
