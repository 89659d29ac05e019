import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard(): void;
  onClose(): void;
}

/** Asks before typed changes are lost. */
export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
