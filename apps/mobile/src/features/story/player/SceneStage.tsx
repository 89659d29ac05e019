import findLast from 'lodash/findLast';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../theme/tokens';
import {
  calculateWave,
  useIdleLoop,
  EdgeFade,
  IMAGE_ASPECT_RATIOS,
  useColumnWidth,
  useTimeline,
  type HeroAppearance,
} from '../../../ui';
import type { Figure, Frame } from '../buildFrames';
import { StageBackdrop } from './StageBackdrop';
import { StageFigure } from './StageFigure';

const LOOP = { durationMs: 32_000, breathCount: 8 };
const FADE_IN_MS = 400;
/** Puts the figures' flat bottom edge behind the dialogue box. */
const FLOOR_HEIGHT = 140;
const HEADER_HEIGHT = 44;
const MAX_FIGURE_WIDTH_RATIO = 1.25;

const listFigures = (frames: Frame[]): Figure[] => frames.flatMap(({ figure }) => figure ?? []);

interface SceneStageProps {
  frames: Frame[];
  index: number;
  hero: HeroAppearance;
  showsFigure: boolean;
}

/** Fills the screen with the picture of `frames[index]`. Decorative. */
export function SceneStage({ frames, index, hero, showsFigure }: SceneStageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const floorHeight = insets.bottom + FLOOR_HEIGHT;
  const freeHeight = useWindowDimensions().height - floorHeight - insets.top - HEADER_HEIGHT;
  const figureWidth = Math.min(
    useColumnWidth() * MAX_FIGURE_WIDTH_RATIO,
    freeHeight * IMAGE_ASPECT_RATIOS.cast,
  );

  const entrance = useTimeline(FADE_IN_MS, 0);
  const phase = useIdleLoop(LOOP.durationMs);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + calculateWave(phase.get(), 1) * 0.06 }],
  }));
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: calculateWave(phase.get(), LOOP.breathCount) * 4 }],
  }));

  const frame = frames[index];
  const figures = listFigures(frames);
  const figuresSoFar = listFigures(frames.slice(0, index + 1));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.stage, fadeStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        {uniq(frames.map(({ backdropId }) => backdropId)).map((id) => (
          <StageBackdrop key={String(id)} backdropId={id} isActive={id === frame?.backdropId} />
        ))}
      </Animated.View>
      <View style={styles.figures}>
        <Animated.View style={[StyleSheet.absoluteFill, breathStyle]}>
          {uniqBy(figures, 'id').map((first) => (
            <StageFigure
              key={first.id}
              figure={findLast(figuresSoFar, { id: first.id }) ?? first}
              expressions={uniq(
                figures.flatMap(({ id, expression }) => (id === first.id ? expression : [])),
              )}
              hero={hero}
              isActive={showsFigure && first.id === frame?.figure?.id}
              width={figureWidth}
            />
          ))}
        </Animated.View>
        <EdgeFade edge="bottom" size={120} />
      </View>
      <View style={[styles.floor, { height: floorHeight }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', pointerEvents: 'none' },
  figures: { flex: 1 },
  // The overlap closes a seam at fractional pixel sizes.
  floor: { marginTop: -1, backgroundColor: colors.page },
});
