import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { useScreenReaderFocus } from './screenReader';
import { useSheetStackEntry } from './SheetHost';
import { Row } from './Stack';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { SheetBusyContext } from './useSheetBusy';

export interface SheetProps {
  title: string;
  /** Leave out for a sheet that the user has to wait for. Never called while a button in it is busy. */
  onClose?(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling and padding to the content, for a long list. */
  ownScroll?: boolean;
}

/** Open while it is mounted. It steps aside when another screen covers the one that opened it. */
export function Sheet(props: SheetProps): ReactNode {
  const focused = useIsFocused();
  // Runs before the portal's content mounts, so a field in the sheet can still take the focus.
  useEffect(() => Keyboard.dismiss(), []);
  return focused ? (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  ) : null;
}

function SheetPanel({ title, onClose, children, footer, ownScroll }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(48);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const [busyCount, setBusyCount] = useState(0);
  const isBusy = busyCount > 0;
  const busyState = useMemo(() => ({ isBusy, setBusyCount }), [isBusy]);

  function dismissSheet(): void {
    if (!isBusy) onClose?.();
  }

  useBackButton(dismissSheet);
  const { isCovered } = useSheetStackEntry();
  const titleRef = useScreenReaderFocus(!isCovered);

  return (
    <View
      role="dialog"
      aria-modal
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      style={styles.layer}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismissSheet}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already has as padding.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.dock, { marginTop: insets.top + space.xxl }]}
      >
        <Animated.View
          style={[styles.panel, ownScroll && styles.fill, { paddingBottom: insets.bottom }, rise]}
        >
          <Row style={styles.heading}>
            <Text ref={titleRef} variant="heading" role="heading" grow numberOfLines={2}>
              {title}
            </Text>
            {onClose && (
              <IconButton
                icon="close"
                label="Close"
                tone="muted"
                disabled={isBusy}
                onPress={dismissSheet}
              />
            )}
          </Row>
          <SheetBusyContext value={busyState}>
            {ownScroll ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetBusyContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  heading: {
    minHeight: layout.touch + 2 * space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
