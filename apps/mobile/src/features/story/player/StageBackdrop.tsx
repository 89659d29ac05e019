import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { Backdrop } from '../../../ui';

const FADE_MS = 450;

interface StageBackdropProps {
  backdropId: string | undefined;
  isActive: boolean;
}

/** Fades in on top of the previous backdrop, which stays opaque until it is covered. */
export const StageBackdrop = memo(function StageBackdrop({
  backdropId,
  isActive,
}: StageBackdropProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isActive
      ? withTiming(1, { duration: FADE_MS })
      : withDelay(FADE_MS, withTiming(0, { duration: FADE_MS })),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { zIndex: Number(isActive) }, fadeStyle]}>
      <Backdrop backdropId={backdropId} />
    </Animated.View>
  );
});
