import type { ReactNode } from 'react';

import { Button, DoubleTapGuard, Row } from '../../ui';
import { ShareButton } from '../sharing/ShareButton';
import type { ShareSubject } from '../sharing/ShareCard';

interface DoneButtonProps {
  /** Adds a Share button beside it. */
  shareSubject?: ShareSubject;
  onPress(): void;
}

/** It appears where Finish, Skip or Claim just was. */
export function DoneButton({ shareSubject, onPress }: DoneButtonProps): ReactNode {
  return (
    <DoubleTapGuard>
      <Row gap="sm">
        {shareSubject && <ShareButton subject={shareSubject} />}
        <Button label="Done" grow onPress={onPress} />
      </Row>
    </DoubleTapGuard>
  );
}
