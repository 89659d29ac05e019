import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, fonts } from '../../theme/tokens';

const OUTLINE_ANGLES = range(8).map((index) => (index * Math.PI) / 4);
/** In outline widths. The last one is a drop shadow. */
const OFFSETS = [
  ...OUTLINE_ANGLES.map((angle) => ({ x: Math.cos(angle), y: Math.sin(angle) })),
  { x: 1, y: 1.9 },
];

interface OutlinedTextProps {
  size: number;
  color?: string;
  children: string;
}

/** Comic lettering. React Native has no text stroke, so the outline is offset copies. Decorative. */
export function OutlinedText({
  size,
  color = colors.gold,
  children,
}: OutlinedTextProps): ReactNode {
  const outlineWidth = size / 18;
  const font = [styles.text, { fontSize: size, lineHeight: size * 1.15 }];
  return (
    <View aria-hidden>
      {OFFSETS.map(({ x, y }, index) => {
        const transform = [{ translateX: x * outlineWidth }, { translateY: y * outlineWidth }];
        return (
          <Text key={index} allowFontScaling={false} style={[font, styles.outline, { transform }]}>
            {children}
          </Text>
        );
      })}
      <Text allowFontScaling={false} style={[font, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.display, textAlign: 'center', textTransform: 'uppercase' },
  outline: { position: 'absolute', inset: 0, color: '#1A0A14' },
});
