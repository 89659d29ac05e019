import { ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, space } from '../../theme/tokens';
import {
  Button,
  createShake,
  DoubleTapGuard,
  EdgeFade,
  Keyframed,
  OutlinedText,
  Screen,
  useColumnWidth,
  useElapsedTime,
  type Keyframe,
} from '../../ui';
import { useCues, type Cue } from '../attack/useCues';
import { Arena } from '../boss/Arena';
import { BossHeading } from '../boss/BossHeading';
import { BossImage } from '../boss/BossImage';
import { Breathing } from '../boss/Breathing';

const WINDOW_HEIGHT_RATIO = 0.58;
/** The room that the heading and the button need under the stage. */
const MIN_CONTENT_HEIGHT = 310;
/** These match the stomps in the sound. */
const STOMPS_MS = [200, 520, 840] as const;
const REVEAL_MS = 1150;
const END_MS = 1700;

const CUES: Cue[] = [
  { at: STOMPS_MS[0], sound: 'bossEntrance' },
  ...STOMPS_MS.map((at) => ({ at, haptic: ImpactFeedbackStyle.Heavy })),
];
const APPROACH: Keyframe[] = [
  ...STOMPS_MS.flatMap((at, index) => [
    { at: at - 130, y: -26, scale: 0.3 + index * 0.2 },
    { at, y: 0, scale: 0.45 + index * 0.2 },
    ...createShake(at, 200, [6 + index * 4, 0]),
  ]),
  { at: REVEAL_MS - 80, scale: 0.85 },
  { at: REVEAL_MS + 60, scale: 1.14 },
  { at: END_MS, scale: 1 },
];
const createFade = (opacity: number, delayMs = 0): Keyframe[] => [
  { at: REVEAL_MS + delayMs, opacity: 1 - opacity },
  { at: REVEAL_MS + delayMs + 160, opacity },
];
const BANNER: Keyframe[] = [
  ...createFade(1),
  { at: REVEAL_MS, scale: 3, rotate: -5 },
  { at: REVEAL_MS + 180, scale: 1 },
];

/** The boss stomps closer as a silhouette, and then the light falls on it. */
export function BossEntrance({ fight, onDone }: { fight: FightView; onDone(): void }): ReactNode {
  const width = useColumnWidth();
  const windowHeight = useWindowDimensions().height;
  const height = Math.round(
    Math.min(windowHeight * WINDOW_HEIGHT_RATIO, windowHeight - MIN_CONTENT_HEIGHT),
  );
  const bossSize = Math.min(width, height * 0.84);
  const time = useElapsedTime(END_MS);
  useCues(CUES);

  const stage = (
    <View accessible role="img" aria-label="A new boss appears" style={[styles.stage, { height }]}>
      <Arena width={width} height={height} focusY={height - bossSize / 2} />
      <EdgeFade edge="top" size={40} />
      <EdgeFade edge="bottom" size="22%" />
      <Keyframed time={time} frames={APPROACH}>
        <Breathing health={1}>
          <BossImage fight={fight} size={bossSize} />
          <Keyframed time={time} frames={createFade(0)} style={StyleSheet.absoluteFill}>
            <BossImage fight={fight} size={bossSize} tintColor={colors.page} />
          </Keyframed>
        </Breathing>
      </Keyframed>
      <Keyframed time={time} frames={BANNER} style={styles.banner}>
        <OutlinedText size={height * 0.11} color={colors.text}>
          New boss
        </OutlinedText>
      </Keyframed>
    </View>
  );

  return (
    <Screen
      hero={stage}
      footer={
        <DoubleTapGuard>
          <Button label="Start the week" onPress={onDone} />
        </DoubleTapGuard>
      }
    >
      <Keyframed time={time} frames={createFade(1, 250)}>
        <BossHeading fight={fight} />
      </Keyframed>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  banner: { position: 'absolute', top: space.lg },
});
