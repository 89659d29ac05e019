import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SceneView } from '../../../queries/game/readScene';
import { space } from '../../../theme/tokens';
import { DoubleTapGuard, Button, Stack, Text, useScreenReaderFocus } from '../../../ui';
import { ObjectiveCard } from '../ObjectiveCard';
import { describeNextUnlock } from '../sceneText';

interface SceneEndingProps extends Pick<SceneView, 'scene' | 'story'> {
  onPlay(sceneId: string): void;
  onClose(): void;
}

export function SceneEnding({ scene, story, onPlay, onClose }: SceneEndingProps): ReactNode {
  const headingRef = useScreenReaderFocus(true);
  const isPrologue = scene.kind === 'prologue';
  const following = story.scenes[story.scenes.findIndex(({ id }) => id === scene.id) + 1];
  // The prologue plays on the Paywall, so it leads no further.
  const next = !isPrologue && following?.status !== 'locked' ? following : undefined;
  const chapter = scene.kind === 'chapter' ? story.chapters[scene.index] : undefined;
  const hint = isPrologue ? 'Your workouts unlock what happens next.' : describeNextUnlock(story);

  return (
    <DoubleTapGuard>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="xs">
          <Text ref={headingRef} variant="heading" role="heading" center>
            {next ? 'End of scene' : 'To be continued'}
          </Text>
          <Text tone="muted" center>
            {next ? `Next: ${next.title}` : hint}
          </Text>
        </Stack>
        {chapter?.status === 'active' && <ObjectiveCard chapter={chapter} />}
        <Stack gap="sm">
          {next && <Button label="Next scene" icon="play" onPress={() => onPlay(next.id)} />}
          <Button label="Done" variant={next ? 'secondary' : 'primary'} onPress={onClose} />
        </Stack>
      </Stack>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg } });
