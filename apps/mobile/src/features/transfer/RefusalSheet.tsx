import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../ui';

interface RefusalSheetProps {
  title: string;
  reason: string;
  onPickAnother(): void;
  onClose(): void;
}

export function RefusalSheet({ reason, onPickAnother, ...sheet }: RefusalSheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...sheet}
      message={`${reason} Nothing on this phone was changed.`}
      confirmLabel="Choose another file"
      onConfirm={onPickAnother}
    />
  );
}
