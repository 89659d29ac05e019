import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, withAlpha } from '../../../theme/tokens';
import { usePalette } from '../../../theme/WorldProvider';

/** The dark box over the picture. It grows with its content, and scrolls once it has no more room. */
export function ScenePanel({ children }: { children: ReactNode }): ReactNode {
  const borderColor = withAlpha(usePalette().accent, 0.6);
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={[styles.panel, { borderColor }]}>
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
