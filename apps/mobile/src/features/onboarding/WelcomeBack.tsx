import type { ReactNode } from 'react';

import { Button, Notice, Screen } from '../../ui';
import { SignedInAs } from '../auth/SignedInAs';
import { RestoreSheet } from '../transfer/RestoreSheet';
import { useRestore } from '../transfer/useRestore';

interface WelcomeBackProps {
  onRestored(): void;
  onStartAfresh(): void;
}

export function WelcomeBack({ onRestored, onStartAfresh }: WelcomeBackProps): ReactNode {
  const restore = useRestore(onRestored);
  return (
    <Screen
      footer={
        <>
          <Button label="Restore a backup" onPress={restore.pickFile} />
          <Button label="Set up a new plan" variant="secondary" onPress={onStartAfresh} />
          <SignedInAs />
        </>
      }
    >
      <Notice
        icon="phone-portrait-outline"
        title="Welcome back"
        message="Your training is kept on your phone, and this one has none yet. If you made a backup, restore it to carry on where you left off."
      />
      <RestoreSheet restore={restore} />
    </Screen>
  );
}
