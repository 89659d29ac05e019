import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../ui';

/** Out of reach of screen readers and keyboards, which have Move up and Move down in the menu. */
export function DragHandle({ name }: { name: string }): ReactNode {
  const drag = useReorderableDrag();
  // A browser takes a touch for a scroll unless it is claimed at once. On a phone, a tap could end
  // before its drag began, and leave the card lifted.
  const grip =
    Platform.OS === 'web'
      ? { onPressIn: drag, style: { touchAction: 'none' } as ViewStyle }
      : { onLongPress: drag, delayLongPress: 100 };
  return (
    <IconButton
      icon="reorder-three"
      tone="muted"
      label={`Drag ${name}`}
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      {...grip}
    />
  );
}
