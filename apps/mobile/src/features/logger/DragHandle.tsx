import type { ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../ui';

/** Out of reach of screen readers and keyboards, which have Move up and Move down in the menu. */
export function DragHandle({ name }: { name: string }): ReactNode {
  const drag = useReorderableDrag();
  return (
    <IconButton
      icon="reorder-three"
      tone="muted"
      label={`Drag ${name}`}
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      // With onPressIn, a tap could end before its drag began, and leave the card lifted.
      onLongPress={drag}
      delayLongPress={100}
    />
  );
}
