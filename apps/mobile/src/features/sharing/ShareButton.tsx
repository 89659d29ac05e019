import { useState, type ReactNode } from 'react';

import { Button, IconButton, ListRow } from '../../ui';
import type { ShareSubject } from './ShareCard';
import { SHARE_LABELS, ShareSheet } from './ShareSheet';

interface ShareButtonProps {
  subject: ShareSubject;
  variant?: 'button' | 'icon' | 'row';
  /** Defaults to the title of the preview. */
  label?: string;
}

/** Opens the preview of a share card. */
export function ShareButton({
  subject,
  variant = 'button',
  label = SHARE_LABELS[subject.kind],
}: ShareButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const control = { icon: 'share-outline', onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {variant === 'button' && (
        <Button {...control} label="Share" spokenLabel={label} variant="secondary" />
      )}
      {variant === 'icon' && <IconButton {...control} label={label} tone="gold" />}
      {variant === 'row' && <ListRow {...control} title={label} />}
      {isOpen && <ShareSheet subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
