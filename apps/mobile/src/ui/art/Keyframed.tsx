import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const DEFAULT_POSE = { opacity: 1, x: 0, y: 0, rotate: 0, scale: 1, scaleX: 1, scaleY: 1 };
type Pose = typeof DEFAULT_POSE;

/** `at` is in milliseconds, `x` and `y` in points, and `rotate` in degrees. */
export type Keyframe = Partial<Pose> & { at: number };

interface Track {
  times: number[];
  values: number[];
  constantValue: number;
}

function createTrack(frames: readonly Keyframe[], property: keyof Pose): Track {
  const trackFrames = sortBy(frames, 'at').filter((frame) => frame[property] !== undefined);
  const values = trackFrames.flatMap((frame) => frame[property] ?? []);
  const constantValue = values[0] ?? DEFAULT_POSE[property];
  return { times: trackFrames.map(({ at }) => at), values, constantValue };
}

function sampleTrack({ times, values, constantValue }: Track, time: number): number {
  'worklet';
  return times.length > 1 ? interpolate(time, times, values, 'clamp') : constantValue;
}

/** Milliseconds since mounting, up to `durationMs`. With reduced motion it starts there. */
export function useElapsedTime(durationMs: number): SharedValue<number> {
  const time = useSharedValue(useReducedMotion() ? durationMs : 0);
  useEffect(
    () => time.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear })),
    [time, durationMs],
  );
  return time;
}

const SHAKE_STEP_MS = 40;

/** Keyframes for `x`, whose amplitude goes from `startAmplitude` to `endAmplitude`. */
export function createShake(
  startMs: number,
  durationMs: number,
  [startAmplitude, endAmplitude]: [number, number],
): Keyframe[] {
  const stepCount = Math.floor(durationMs / SHAKE_STEP_MS);
  return range(stepCount + 1).map((step) => {
    const amplitude = startAmplitude + ((endAmplitude - startAmplitude) * step) / stepCount;
    const isAtRest = step === 0 || step === stepCount;
    return { at: startMs + step * SHAKE_STEP_MS, x: isAtRest ? 0 : amplitude * (-1) ** step };
  });
}

interface KeyframedProps {
  time: SharedValue<number>;
  /** Each property is interpolated between the frames that set it. */
  frames: readonly Keyframe[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A view that follows `frames` on the UI thread, without rendering again. */
export function Keyframed({ time, frames, style, children }: KeyframedProps): ReactNode {
  const tracks = mapValues(DEFAULT_POSE, (_, key) => createTrack(frames, key as keyof Pose));
  const animatedStyle = useAnimatedStyle(() => {
    const now = time.get();
    const scale = sampleTrack(tracks.scale, now);
    return {
      opacity: sampleTrack(tracks.opacity, now),
      transform: [
        { translateX: sampleTrack(tracks.x, now) },
        { translateY: sampleTrack(tracks.y, now) },
        { rotate: `${sampleTrack(tracks.rotate, now)}deg` },
        { scaleX: scale * sampleTrack(tracks.scaleX, now) },
        { scaleY: scale * sampleTrack(tracks.scaleY, now) },
      ],
    };
  });
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
