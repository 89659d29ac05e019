import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, withAlpha } from '../../../theme/tokens';
import { usePalette } from '../../../theme/WorldProvider';

interface ScenePanelProps {
  /** A change scrolls back to the top, without the remount that would move a screen reader's focus. */
  contentKey?: string;
  children: ReactNode;
}

/** The dark box over the picture. It grows with its content, and scrolls once it has no more room. */
export function ScenePanel({ contentKey, children }: ScenePanelProps): ReactNode {
  const borderColor = withAlpha(usePalette().accent, 0.6);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.panel, { borderColor }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderWidth: 1,
    borderRadius: radius.xl,
    backgroundColor: withAlpha(colors.card, 0.95),
  },
});
