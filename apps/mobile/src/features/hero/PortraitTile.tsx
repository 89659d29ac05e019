import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, withAlpha } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { HeroPortrait, Icon, Stack, Text, Touchable } from '../../ui';

const BORDER_WIDTH = 2;

interface PortraitTileProps extends ComponentProps<typeof HeroPortrait> {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress(): void;
}

/** An option that shows the hero with that option applied. `viewBox` must be square. */
export function PortraitTile(props: PortraitTileProps): ReactNode {
  const { role, label, detail, isSelected, isLocked, onPress, width, ...portrait } = props;
  const { accent } = usePalette();
  const selectedStyle = { borderColor: accent, backgroundColor: withAlpha(accent, 0.3) };
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={onPress}
      style={{ width, gap: space.xs }}
    >
      <View style={[styles.frame, isSelected && selectedStyle]}>
        <View needsOffscreenAlphaCompositing style={isLocked && styles.locked}>
          <HeroPortrait {...portrait} width={width - 2 * BORDER_WIDTH} />
        </View>
        {(isSelected || isLocked) && (
          <View style={[styles.marker, { backgroundColor: isLocked ? colors.muted : accent }]}>
            <Icon name={isLocked ? 'lock-closed' : 'checkmark'} size={12} tone="onBright" />
          </View>
        )}
      </View>
      <Stack aria-hidden>
        <Text variant="caption" tone={isSelected ? 'accent' : 'text'} {...CAPTION_PROPS}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" {...CAPTION_PROPS}>
            {detail}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const CAPTION_PROPS = { center: true, maxFontSizeMultiplier: 1.1 };

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  locked: { opacity: 0.35 },
  marker: { position: 'absolute', right: 3, bottom: 3, padding: 3, borderRadius: radius.round },
});
