import { PORTRAIT_VIEW_BOXES } from '@tokkun/art';
import { LinearGradient } from 'expo-linear-gradient';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { HeroPortrait, Keyframed, OutlinedText } from '../../ui';
import { useHero } from '../hero/useHero';
import { TIMING } from './timing';

/** As fractions of the screen's width. The band overhangs so that its rotated ends stay hidden. */
const OVERHANG = 0.1;
const NAME_WIDTH = 0.47;
/** The width of an upper-case letter divided by the font size. */
const LETTER_WIDTH = 0.72;
const STREAKS_PATH = range(16)
  .map((index) => `M${(index * 53) % 150} ${3 + ((index * 37) % 94)}l70 -1.2v2.4Z`)
  .join('');

interface CutInProps {
  techniqueName: string;
  time: SharedValue<number>;
  exitMs: number;
  width: number;
  height: number;
}

/** A slanted band with the hero's shouting face and the name of the technique. */
export function CutIn({ techniqueName, time, exitMs, width, height }: CutInProps): ReactNode {
  const hero = useHero();
  const { accent, glow } = usePalette();
  const shout = `${techniqueName.replace(/!$/, '')}!`;
  const longestWordLength = Math.max(...shout.split(' ').map((word) => word.length));
  const nameWidth = width * NAME_WIDTH;
  const fontSize = Math.min(height * 0.21, nameWidth / (longestWordLength * LETTER_WIDTH));
  const bandWidth = width * (1 + 2 * OVERHANG);
  const start = TIMING.cutIn;

  return (
    <View style={styles.slant}>
      <Keyframed
        time={time}
        frames={[
          { at: start, x: -bandWidth },
          { at: start + 130, x: -width * 0.1, scaleY: 0.12 },
          { at: start + 240, x: 0, scaleY: 1.08 },
          { at: start + 320, scaleY: 1 },
          { at: exitMs - 160, x: 0, scaleY: 1 },
          { at: exitMs, x: bandWidth, scaleY: 0.3 },
        ]}
        style={[styles.band, { width: bandWidth, height }]}
      >
        <LinearGradient
          start={{ x: 0.35, y: 0 }}
          end={{ x: 1, y: 0 }}
          colors={[glow, accent]}
          style={StyleSheet.absoluteFill}
        />
        <Keyframed
          time={time}
          frames={[
            { at: start, x: 0 },
            { at: exitMs, x: -bandWidth },
          ]}
          style={styles.streaks}
        >
          <Svg
            width={bandWidth * 2}
            height={height}
            viewBox="0 0 200 100"
            preserveAspectRatio="none"
          >
            <Path d={STREAKS_PATH} fill={colors.text} opacity={0.3} />
          </Svg>
        </Keyframed>
        <Keyframed
          time={time}
          frames={[
            { at: start + 100, x: width * 0.5 },
            { at: start + 300, x: 12 },
            { at: exitMs, x: -6 },
          ]}
          style={[styles.layer, { left: width * (OVERHANG + 0.76) - height }]}
        >
          {hero && (
            <HeroPortrait
              hero={hero}
              expression="shouting"
              viewBox={PORTRAIT_VIEW_BOXES.cutIn}
              width={height * 2}
            />
          )}
        </Keyframed>
        <Keyframed
          time={time}
          frames={[
            { at: start + 180, opacity: 0, scale: 2.6 },
            { at: start + 300, opacity: 1, scale: 0.94 },
            { at: start + 380, scale: 1 },
          ]}
          style={[styles.layer, { left: width * (OVERHANG + 0.02), width: nameWidth }]}
        >
          <OutlinedText size={fontSize} color={colors.text}>
            {shout}
          </OutlinedText>
        </Keyframed>
      </Keyframed>
    </View>
  );
}

const styles = StyleSheet.create({
  slant: { position: 'absolute', transform: [{ rotate: '-10deg' }] },
  band: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopWidth: 4,
    borderBottomWidth: 4,
    borderColor: colors.text,
  },
  streaks: { position: 'absolute', left: 0 },
  layer: { position: 'absolute' },
});
