import type { ReactNode } from 'react';

import { Notice } from '../../ui';

export function LockedNotice(): ReactNode {
  return (
    <Notice
      icon="lock-closed-outline"
      title="Still locked"
      message="Finish more workouts to reach this part of the story."
    />
  );
}
