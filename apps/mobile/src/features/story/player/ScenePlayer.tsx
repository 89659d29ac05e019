import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HeroView } from '../../../queries/game/readHero';
import type { SceneView } from '../../../queries/game/readScene';
import { colors, space } from '../../../theme/tokens';
import { useWorld } from '../../../theme/WorldProvider';
import { Button, IconButton, Row, Stack, Text } from '../../../ui';
import { buildFrames } from '../buildFrames';
import { Transcript } from '../Transcript';
import { Dialogue } from './Dialogue';
import { SceneEnding } from './SceneEnding';
import { SceneHeader } from './SceneHeader';
import { ScenePanel } from './ScenePanel';
import { SceneStage } from './SceneStage';

interface ScenePlayerProps extends SceneView {
  hero: HeroView;
  /** The scene was played to its end, skipped, or opened as text. */
  onSeen(): void;
  /** Replaces the usual ending. */
  onEnd?(): void;
  onPlay(sceneId: string): void;
  onClose(): void;
}

export function ScenePlayer({
  scene,
  script,
  story,
  hero,
  onSeen,
  onEnd,
  onPlay,
  onClose,
}: ScenePlayerProps): ReactNode {
  const world = useWorld();
  const frames = useMemo(() => buildFrames(script, world, hero.name), [script, world, hero.name]);
  // One past the last frame is the ending.
  const [index, setIndex] = useState(0);
  const [isTextMode, setIsTextMode] = useState(false);
  const frame = frames[index];
  const stageIndex = Math.min(index, frames.length - 1);

  function goToFrame(nextIndex: number): void {
    if (nextIndex === frames.length) {
      onSeen();
      if (onEnd) return onEnd();
    }
    setIndex(nextIndex);
    setIsTextMode(false);
  }

  function toggleTextMode(): void {
    onSeen();
    setIsTextMode(!isTextMode);
  }

  const skip = (): void => goToFrame(frames.length);

  return (
    <View style={[styles.player, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <SceneStage
        frames={frames}
        index={stageIndex}
        hero={hero}
        showsFigure={!!frame && !isTextMode}
      />
      <SceneHeader scene={scene} onSkip={frame && skip} onClose={onClose} />
      <View style={styles.body}>
        {isTextMode && (
          <ScenePanel>
            <Stack gap="xl" style={styles.transcript}>
              <Transcript frames={frames} />
              <Button label="Continue" onPress={skip} />
            </Stack>
          </ScenePanel>
        )}
        {!isTextMode && frame && (
          <Dialogue frame={frame} showsHint={index === 0} onAdvance={() => goToFrame(index + 1)} />
        )}
        {!isTextMode && !frame && (
          <ScenePanel>
            <SceneEnding scene={scene} story={story} onPlay={onPlay} onClose={onClose} />
          </ScenePanel>
        )}
      </View>
      <Row style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Back"
          accessibilityHint="Shows the previous line"
          disabled={index === 0}
          onPress={() => goToFrame(index - 1)}
        />
        <IconButton icon="refresh" label="Replay" onPress={() => goToFrame(0)} />
        <Text variant="caption" grow style={styles.counter}>
          {stageIndex + 1} of {frames.length}
        </Text>
        <Button
          label={isTextMode ? 'Play as scene' : 'Read as text'}
          variant="plain"
          small
          onPress={toggleTextMode}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.md },
  transcript: { padding: space.xl },
  controls: { padding: space.xs },
  counter: { paddingLeft: space.sm },
});
