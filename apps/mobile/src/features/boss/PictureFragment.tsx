import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';

const CUT_DEGREES = 24;

/** Holds the fragments of a square picture. It is rotated, so that their edges run diagonally. */
export function FragmentFrame({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}): ReactNode {
  const transform = [{ rotate: `${-CUT_DEGREES}deg` }];
  return <View style={{ width: size, height: size, transform }}>{children}</View>;
}

interface PictureFragmentProps {
  size: number;
  /** The visible part, in fractions of `size`. */
  bounds: LayoutRectangle;
  style?: ComponentProps<typeof Animated.View>['style'];
  /** The whole picture. */
  children: ReactNode;
}

export function PictureFragment({
  size,
  bounds,
  style,
  children,
}: PictureFragmentProps): ReactNode {
  const left = Math.round(bounds.x * size);
  const top = Math.round(bounds.y * size);
  const width = Math.ceil(bounds.width * size);
  const height = Math.ceil(bounds.height * size);
  return (
    <Animated.View style={[styles.clip, { left, top, width, height }, style]}>
      <View style={[styles.picture, { left: -left, top: -top, width: size, height: size }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  picture: { position: 'absolute', transform: [{ rotate: `${CUT_DEGREES}deg` }] },
});
