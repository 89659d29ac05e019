import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Button, Notice, Screen } from '../../ui';

export const CRASH_NOTICE = {
  title: 'Something went wrong',
  message: 'Everything you logged is saved, a workout in progress included.',
};

interface RecoveryProps {
  title: string;
  message: string;
  onRetry(): void;
  /** A button below Try again. */
  secondAction?: ReactNode;
  /** Further options, below the message. */
  children?: ReactNode;
}

export function Recovery({
  title,
  message,
  onRetry,
  secondAction,
  children,
}: RecoveryProps): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {secondAction}
        </>
      }
    >
      <Notice icon="bandage-outline" title={title} message={message} />
      {children}
    </Screen>
  );
}
