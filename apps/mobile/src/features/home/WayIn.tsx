import type { ReactNode } from 'react';

import { Icon } from '../../ui';
import { useAccess } from '../data';

/** Marks a card that leads somewhere, or would with a subscription. */
export function WayIn(): ReactNode {
  return useAccess() === 'locked' ? (
    <Icon name="lock-closed" size={14} tone="gold" />
  ) : (
    <Icon name="chevron-forward" size={14} tone="muted" />
  );
}
