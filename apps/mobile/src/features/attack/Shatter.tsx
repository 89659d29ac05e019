import type { Fight } from '@tokkun/rules';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Keyframed } from '../../ui';
import { BossImage } from '../boss/BossImage';
import { FragmentFrame, PictureFragment } from '../boss/PictureFragment';
import { TIMING } from './timing';

const { shatter } = TIMING;
/** The slices hang in place for this long before they fly off. */
const HOLD_MS = 220;
const DURATION_MS = 420;
const SLICE_COUNT = 11;
/** The rotated frame needs this much of the picture's size to cover it. */
const SPAN = 1.2;
const SLICES = range(SLICE_COUNT).map((index) => {
  const height = SPAN / SLICE_COUNT;
  const start = (1 - SPAN) / 2;
  const y = start + index * height;
  return {
    bounds: { x: start, y, width: SPAN, height },
    offsetX: (-1) ** index * (1 + (index % 3) * 0.3),
    offsetY: y + height / 2 - 0.5,
  };
});

interface ShatterProps {
  fight: Fight;
  time: SharedValue<number>;
  size: number;
}

/** The boss's picture, cut into diagonal slices that fly apart. Its parent must centre it. */
export function Shatter({ fight, time, size }: ShatterProps): ReactNode {
  return (
    <Keyframed
      time={time}
      frames={[
        { at: shatter, opacity: 0 },
        { at: shatter + 1, opacity: 1 },
        { at: shatter + DURATION_MS - 100, opacity: 1 },
        { at: shatter + DURATION_MS, opacity: 0 },
      ]}
      style={styles.layer}
    >
      <FragmentFrame size={size}>
        {SLICES.map(({ bounds, offsetX, offsetY }, index) => (
          <Keyframed
            key={index}
            time={time}
            frames={[
              { at: shatter, x: 0, y: 0 },
              { at: shatter + HOLD_MS, x: offsetX * size * 0.07, y: offsetY * size * 0.3 },
              { at: shatter + DURATION_MS, x: offsetX * size, y: offsetY * size * 0.7 },
            ]}
            style={StyleSheet.absoluteFill}
          >
            <PictureFragment size={size} bounds={bounds}>
              <BossImage fight={fight} size={size} />
            </PictureFragment>
          </Keyframed>
        ))}
      </FragmentFrame>
    </Keyframed>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
