import type { ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../ui';

/** Hides a control from screen readers and keyboards, which have Move up and Move down instead. */
export const TOUCH_ONLY_PROPS = {
  accessible: false,
  importantForAccessibility: 'no',
  tabIndex: -1,
} as const;

export function DragHandle({ name }: { name: string }): ReactNode {
  const drag = useReorderableDrag();
  return (
    <IconButton
      icon="reorder-three"
      tone="muted"
      label={`Drag ${name}`}
      {...TOUCH_ONLY_PROPS}
      // With onPressIn, a tap could end before its drag began, and leave the card lifted.
      onLongPress={drag}
      delayLongPress={100}
    />
  );
}
