import { isEnraged, type Fight } from '@tokkun/rules';
import { ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SessionResult } from '../../actions/workout';
import { colors, space } from '../../theme/tokens';
import {
  Button,
  DoubleTapGuard,
  Stack,
  Text,
  useAnnouncement,
  useBackButton,
  useElapsedTime,
} from '../../ui';
import { formatCount } from '../../utils/format';
import { AttackStage } from './AttackStage';
import { describeAttack } from './describeAttack';
import { TIMING } from './timing';
import { useCues, type Cue } from './useCues';

const { Light, Medium, Heavy } = ImpactFeedbackStyle;
const FOOTER_HEIGHT = 116;
/** The time from the start of the fanfare to its final chord. */
const FANFARE_LEAD_MS = 920;

const HIT_CUES: Cue[] = [
  { at: TIMING.cutIn, sound: 'cutIn', haptic: Light },
  { at: TIMING.impact, sound: 'hit', haptic: Heavy },
];
const RAGE_CUES: Cue[] = [...HIT_CUES, { at: TIMING.reply, haptic: Medium }];
const VICTORY_CUES: Cue[] = [
  ...HIT_CUES,
  { at: TIMING.victoryTitle - FANFARE_LEAD_MS, sound: 'victory' },
  { at: TIMING.shatter, haptic: Heavy },
  { at: TIMING.victoryTitle, haptic: Heavy },
];

function getCues(fight: Fight): Cue[] {
  if (fight.hp === 0) return VICTORY_CUES;
  return isEnraged(fight) ? RAGE_CUES : HIT_CUES;
}

interface AttackSceneProps {
  result: SessionResult;
  /** Called when the attack is over or skipped. */
  onEnd(): void;
}

/** Plays the attack on the whole screen. */
export function AttackScene({ result: { game, setCount }, onEnd }: AttackSceneProps): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const time = useElapsedTime(TIMING.end);
  const handleTimeout = useEffectEvent(onEnd);
  useCues(getCues(game.fight));
  useAnnouncement(describeAttack(game));
  useBackButton(onEnd);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), TIMING.end);
    return () => clearTimeout(timer);
  }, []);

  const padding = { top: insets.top, bottom: insets.bottom + FOOTER_HEIGHT };
  return (
    <View style={styles.screen}>
      <DoubleTapGuard>
        <Pressable accessible={false} tabIndex={-1} onPress={onEnd}>
          <AttackStage game={game} time={time} height={height} padding={padding} />
        </Pressable>
        <Stack gap="md" style={[styles.footer, { bottom: insets.bottom + space.lg }]}>
          <Text variant="subtitle" center>
            {formatCount(setCount, 'set')} · {game.xp.total} XP
          </Text>
          <Button label="Skip" spokenLabel="Skip the attack" variant="secondary" onPress={onEnd} />
        </Stack>
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
});
