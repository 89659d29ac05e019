import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Drawing, Scene, Stack, Text } from '../../ui';
import { LOGO_PATH } from '../../ui/art/logo';

export function WelcomeHero(): ReactNode {
  const { accent } = usePalette();
  const height = Math.min(250, useWindowDimensions().height * 0.27);
  return (
    <Stack>
      <Scene
        sealSize={height * 0.74}
        sealTop={height * 0.44}
        figure={<Drawing path={LOGO_PATH} size={height * 0.5} color={accent} />}
        style={{ height }}
      />
      <Stack style={styles.words}>
        <Text variant="title" center style={styles.name}>
          Tokkun
        </Text>
        <Text tone="muted" center>
          Your training arc starts today.
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg, paddingTop: space.sm },
  name: { fontSize: 36, lineHeight: 42, letterSpacing: 5, textTransform: 'uppercase' },
});
