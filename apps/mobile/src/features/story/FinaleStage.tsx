import { PORTRAIT_VIEW_BOXES } from '@tokkun/art';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorld } from '../../theme/WorldProvider';
import {
  Backdrop,
  EdgeFade,
  HeroPortrait,
  useColumnWidth,
  WorldImage,
  type HeroAppearance,
} from '../../ui';

/** As fractions of the screen's width. */
const LAYOUT = { height: 0.64, heroWidth: 0.72, castWidth: 0.56, castOffset: -0.09, castTop: 0.02 };

/** The hero between the mentor and the rival. Decorative. */
export function FinaleStage({ hero }: { hero: HeroAppearance | undefined }): ReactNode {
  const { cast = [] } = useWorld();
  const width = useColumnWidth();
  const offset = width * LAYOUT.castOffset;
  const sideStyles = {
    mentor: { right: offset },
    rival: { left: offset, transform: [{ scaleX: -1 }] },
  };
  return (
    <View aria-hidden style={[styles.stage, { height: width * LAYOUT.height }]}>
      <Backdrop positionY={0.2} />
      <EdgeFade edge="top" size={40} />
      {cast.map(
        ({ id, role }) =>
          role !== 'supporting' && (
            <View
              key={id}
              style={[{ position: 'absolute', top: width * LAYOUT.castTop }, sideStyles[role]]}
            >
              <WorldImage kind="cast" name={`${id}-happy`} width={width * LAYOUT.castWidth} />
            </View>
          ),
      )}
      {hero && (
        <View>
          <HeroPortrait
            viewBox={PORTRAIT_VIEW_BOXES.torso}
            hero={hero}
            expression="happy"
            width={width * LAYOUT.heroWidth}
          />
        </View>
      )}
      <EdgeFade edge="bottom" size={72} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'center', overflow: 'hidden' } });
