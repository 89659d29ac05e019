import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '../../theme/tokens';
import type { Tone } from '../../theme/useTone';
import { FIXED_TEXT_MAX_SCALE, Row, Stack, Text, useIsCompact } from '../../ui';

interface DialProps {
  value: string;
  caption: ReactNode;
  tone?: Tone;
  role?: 'timer';
  /** For a dial that shares its card with another. */
  isSmall?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

/** A figure that can be read from the floor, between two controls. */
export function Dial({ value, caption, tone, role, isSmall, left, right }: DialProps): ReactNode {
  const fontSize = (useIsCompact() ? 36 : 56) * (isSmall ? 0.75 : 1);
  return (
    <Row gap="sm">
      {left}
      <Stack accessible grow align="center" role={role}>
        <Text
          tone={tone}
          allowFontScaling={false}
          style={[styles.value, { fontSize, lineHeight: fontSize * 1.1 }]}
        >
          {value}
        </Text>
        {typeof caption === 'string' ? (
          <Text variant="caption" center maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
            {caption}
          </Text>
        ) : (
          caption
        )}
      </Stack>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.display, fontVariant: ['tabular-nums'] },
});
