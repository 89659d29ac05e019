import type { StoryScene } from '@tokkun/rules';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space, withAlpha } from '../../../theme/tokens';
import { IconButton, Row, Stack, Text, Touchable } from '../../../ui';
import { useSceneLabel } from '../sceneText';

const SCRIM = [
  withAlpha(colors.page, 0.9),
  withAlpha(colors.page, 0.62),
  withAlpha(colors.page, 0),
] as const;

interface SceneHeaderProps {
  scene: StoryScene;
  /** Undefined once the scene has ended. */
  onSkip?(): void;
  onClose(): void;
}

export function SceneHeader({ scene, onSkip, onClose }: SceneHeaderProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: useSafeAreaInsets().top + space.sm }]}>
      <LinearGradient colors={SCRIM} locations={[0, 0.6, 1]} style={styles.scrim} />
      <IconButton icon="close" label="Close" onPress={onClose} />
      <Stack grow>
        <Text variant="label" tone="accent">
          {useSceneLabel(scene)}
        </Text>
        <Text variant="figure" role="heading" numberOfLines={2}>
          {scene.title}
        </Text>
      </Stack>
      {onSkip && (
        <Touchable onPress={onSkip} style={styles.skip}>
          <Text variant="strong">Skip</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -48, pointerEvents: 'none' },
  skip: { justifyContent: 'center', paddingHorizontal: space.md },
});
