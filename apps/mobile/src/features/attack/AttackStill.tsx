import { ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { GameOutcome } from '../../actions/game/creditSession';
import { AttackStage } from './AttackStage';
import { TIMING } from './timing';
import { useCues, type Cue } from './useCues';

const WINDOW_HEIGHT_RATIO = 0.56;
const CUES: Cue[] = [{ at: 0, sound: 'hit', haptic: ImpactFeedbackStyle.Heavy }];

/** One frame of the attack, which replaces the animation under reduced motion. */
export function AttackStill({ game }: { game: GameOutcome }): ReactNode {
  const time = useSharedValue<number>(TIMING.still);
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  useCues(CUES);
  return <AttackStage game={game} time={time} height={height} isStill />;
}
