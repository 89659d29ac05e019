import type { ReactNode } from 'react';

import { DoubleTapGuard, Button } from '../../ui';

/** It appears where Finish or Claim just was. */
export function DoneButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    <DoubleTapGuard>
      <Button label="Done" onPress={onPress} />
    </DoubleTapGuard>
  );
}
