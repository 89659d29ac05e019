import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccess } from '../features/data';
import { colors, fonts, radius, space, withAlpha } from '../theme/tokens';
import { useTerms } from '../theme/useTerms';
import { usePalette } from '../theme/WorldProvider';
import { Icon, Row, Text, Touchable } from '../ui';
import type { TabParams } from './types';

const ICONS = {
  Home: 'home',
  Plan: 'calendar',
  Battles: 'flame',
  Progress: 'stats-chart',
  Profile: 'person',
} as const;
const OPEN_TO_ALL = ['Home', 'Profile'];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { accent } = usePalette();
  const { splitTerm } = useTerms();
  const neverSubscribed = useAccess() === 'locked';

  return (
    <Row
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
    >
      {state.routes.map(({ name }, index) => {
        const selected = index === state.index;
        const locked = neverSubscribed && !OPEN_TO_ALL.includes(name);
        const icon = ICONS[name as keyof TabParams];
        const { label, caption } =
          name === 'Battles' ? splitTerm('battles') : { label: name, caption: undefined };
        const tone = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={locked ? `${label}, locked` : label}
            accessibilityHint={caption}
            onPress={() => navigation.navigate(locked ? 'Paywall' : name)}
            style={[styles.tab, selected && { backgroundColor: withAlpha(accent, 0.14) }]}
          >
            <View>
              <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
              {locked && (
                <View style={styles.lock}>
                  <Icon name="lock-closed" size={11} tone="gold" />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.1}
              numberOfLines={caption ? 2 : 1}
              style={[styles.label, caption ? styles.twoLineLabel : null]}
            >
              {caption ? `${label}\n(${caption.toLowerCase()})` : label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 6,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.md,
  },
  label: { fontFamily: fonts.strong, fontSize: 11 },
  // The margins keep two lines from making the bar taller.
  twoLineLabel: { lineHeight: 12, marginTop: -3, marginBottom: -5, textAlign: 'center' },
  lock: { position: 'absolute', top: -3, right: -11 },
});
