import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Button, Notice, Screen } from '../../ui';

interface RecoveryProps {
  title: string;
  message: string;
  onRetry(): void;
  /** Further ways out. */
  children?: ReactNode;
}

export function Recovery({ title, message, onRetry, children }: RecoveryProps): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {children}
        </>
      }
    >
      <Notice icon="bandage-outline" title={title} message={message} />
    </Screen>
  );
}
