import type { ChapterStatus } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, withAlpha } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Stack, Text } from '../../ui';

export const MEDAL_SIZE = 38;
const INK = { done: 'accent', active: 'onBright', locked: 'muted' } as const;

/** One step of a ladder, such as a rank or a chapter. */
export function Medal({ mark, status }: { mark: string; status: ChapterStatus }): ReactNode {
  const { accent } = usePalette();
  const looks = {
    done: { borderColor: accent, backgroundColor: withAlpha(accent, 0.12) },
    active: { borderColor: accent, backgroundColor: accent },
    locked: { borderColor: colors.control, backgroundColor: colors.card },
  };
  return (
    <Stack align="center" justify="center" style={styles.box}>
      <Stack align="center" justify="center" style={[styles.diamond, looks[status]]}>
        <View style={styles.upright}>
          <Text variant="figure" tone={INK[status]} allowFontScaling={false}>
            {mark}
          </Text>
        </View>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { width: MEDAL_SIZE, height: MEDAL_SIZE },
  diamond: {
    width: 30,
    height: 30,
    borderWidth: 1,
    borderRadius: 6,
    transform: [{ rotate: '45deg' }],
  },
  upright: { transform: [{ rotate: '-45deg' }] },
});
