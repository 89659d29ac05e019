import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { space } from '../../../theme/tokens';
import { useWorld } from '../../../theme/WorldProvider';
import { calculateWave, useIdleLoop, Icon, Text, useAnnouncement, useTimeline } from '../../../ui';
import { describePicture, type Frame } from '../buildFrames';
import { NameTag } from './NameTag';
import { ScenePanel } from './ScenePanel';

const TEXT_FADE_MS = 200;
const ARROW_LOOP_MS = 1400;

interface DialogueProps {
  frame: Frame;
  showsHint: boolean;
  onAdvance(): void;
}

/** One beat's words. A tap on them, or on the picture above them, advances. */
export function Dialogue({ frame, showsHint, onAdvance }: DialogueProps): ReactNode {
  const { speaker, text } = frame;
  const spokenText = speaker ? `${speaker.name}: ${text}` : text;
  useAnnouncement(spokenText);
  const phase = useIdleLoop(ARROW_LOOP_MS);
  const bobStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: calculateWave(phase.get(), 1) * 3 }],
  }));

  return (
    <>
      <Pressable
        role="img"
        aria-label={describePicture(frame, useWorld())}
        onPress={onAdvance}
        style={styles.picture}
      />
      {speaker && <NameTag {...speaker} />}
      <ScenePanel contentKey={text}>
        <Pressable
          role="button"
          aria-label={spokenText}
          accessibilityHint="Continues the scene"
          onPress={onAdvance}
          style={styles.box}
        >
          <BeatText key={text} text={speaker ? `“${text}”` : text} />
        </Pressable>
        <View aria-hidden style={styles.prompt}>
          {showsHint && <Text variant="caption">Tap to continue</Text>}
          <Animated.View style={bobStyle}>
            <Icon name="caret-down" size={16} tone="accent" />
          </Animated.View>
        </View>
      </ScenePanel>
    </>
  );
}

function BeatText({ text }: { text: string }): ReactNode {
  const time = useTimeline(TEXT_FADE_MS, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: time.get() }));
  return (
    <Animated.View style={fadeStyle}>
      <Text variant="prose">{text}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 96 },
  box: {
    minHeight: 164,
    paddingHorizontal: space.xl,
    paddingTop: space.xxl,
    paddingBottom: 36,
  },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    position: 'absolute',
    right: space.xl,
    bottom: space.md,
    pointerEvents: 'none',
    gap: space.xs,
  },
});
