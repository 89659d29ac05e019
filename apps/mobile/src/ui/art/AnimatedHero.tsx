import { PORTRAIT_VIEW_BOXES } from '@tokkun/art';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useHeroLayers, type HeroArtProps } from './useHeroLayers';
import { calculateWave, useIdleLoop } from './useIdleLoop';
import { VectorArt } from './VectorArt';

const { full: FULL_BOX, eyes: EYES_BOX } = PORTRAIT_VIEW_BOXES;
/** Width divided by height. */
export const HERO_ASPECT_RATIO = FULL_BOX[2] / FULL_BOX[3];

const LOOP = { durationMs: 8000, breathCount: 2, flickerCount: 7 };
/** As fractions of the loop: a single blink, then a double one. */
const BLINKS = { starts: [0.28, 0.76, 0.8], length: 0.016 };

/** The hero, breathing and blinking. Only the views around the drawings are animated. Decorative. */
export function AnimatedHero(props: HeroArtProps): ReactNode {
  const { width } = props;
  const { aura, figure, closedEyes } = useHeroLayers(props);
  const isAfterFirstRender = useDeferredValue(true, false);
  const phase = useIdleLoop(LOOP.durationMs);

  const breathStyle = useAnimatedStyle(() => {
    const breath = calculateWave(phase.get(), LOOP.breathCount);
    return { transform: [{ scaleX: 1 + breath * 0.006 }, { scaleY: 1 + breath * 0.016 }] };
  });
  const flickerStyle = useAnimatedStyle(() => {
    const flicker = calculateWave(phase.get(), LOOP.flickerCount);
    return { opacity: 1 - flicker * 0.2, transform: [{ scaleY: 1 + flicker * 0.035 }] };
  });
  const blinkStyle = useAnimatedStyle(() => {
    const now = phase.get();
    const isClosed = BLINKS.starts.some((start) => now >= start && now < start + BLINKS.length);
    return { opacity: isClosed ? 1 : 0 };
  });

  const scale = width / FULL_BOX[2];
  const eyesPosition = {
    left: (EYES_BOX[0] - FULL_BOX[0]) * scale,
    top: (EYES_BOX[1] - FULL_BOX[1]) * scale,
  };
  return (
    <View aria-hidden style={[styles.frame, { width, height: width / HERO_ASPECT_RATIO }]}>
      {aura && (
        <Animated.View style={[styles.layer, flickerStyle]}>
          <VectorArt drawing={aura} viewBox={FULL_BOX} width={width} />
        </Animated.View>
      )}
      <Animated.View style={[styles.layer, breathStyle]}>
        <VectorArt drawing={figure} viewBox={FULL_BOX} width={width} />
        {closedEyes && isAfterFirstRender && (
          <Animated.View style={[styles.layer, eyesPosition, blinkStyle]}>
            <VectorArt drawing={closedEyes} viewBox={EYES_BOX} width={EYES_BOX[2] * scale} />
          </Animated.View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  layer: { position: 'absolute', transformOrigin: 'bottom' },
});
