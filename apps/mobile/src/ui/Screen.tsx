import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space, withAlpha } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';

/** Room under a focused field for its error and the button after it. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Full-width art that takes the backdrop’s place, and scrolls away above the content. */
  hero?: ReactNode;
  /** The world's gradient behind the content. Defaults to true unless `hero` is given. */
  hasBackdrop?: boolean;
  /** The main action, under the thumb. */
  footer?: ReactNode;
  /** For a screen that brings its own list; pad it with `screenPadding`. */
  ownScroll?: boolean;
}

export function Screen({
  children,
  header,
  hero,
  hasBackdrop = !hero,
  footer,
  ownScroll,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { backdrop } = usePalette();

  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {hasBackdrop && (
        <LinearGradient colors={[...backdrop, colors.page]} style={styles.backdrop} />
      )}
      {header}
      {ownScroll ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={styles.stretch}
        >
          {hero}
          <View style={[screenPadding, styles.content]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <View style={styles.footer}>
          <LinearGradient colors={[withAlpha(colors.page, 0), colors.page]} style={styles.fade} />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export const screenPadding = { padding: space.lg } as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '60%' },
  fade: { position: 'absolute', top: -space.md, left: 0, right: 0, height: space.md },
  fill: { flex: 1 },
  stretch: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
