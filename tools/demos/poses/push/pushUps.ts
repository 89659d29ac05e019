import {
  BENCH_TOP,
  INSET,
  KNEE_HEIGHT,
  bottoms,
  flatBench,
  highPlank,
  locksOut,
  mat,
  offset,
  rep,
  straightBody,
  type Demo,
  type Demos,
  type Landmark,
  type Pose,
  type Prop,
  type View,
} from '../../language';

interface PushUp {
  top: Pose;
  bottom?: Pose;
  /** What the straight body turns on. */
  pivot?: Landmark;
  props?: Prop[];
  view?: View;
  /** The most that the chest stops above the hands. */
  depth?: number;
}

function pushUp({
  top,
  bottom = {},
  pivot = 'ankles',
  props = [mat()],
  view = [50, 11],
  depth = 0.16,
}: PushUp): Demo {
  return {
    view,
    motion: rep({ base: [highPlank, top], to: [{ arms: { elbow: 116 } }, bottom] }),
    props,
    form: [
      straightBody(pivot),
      locksOut('elbow'),
      bottoms('height of the chest', offset('y', 'chest', 'hands'), [0.02, depth]),
    ],
    poster: 0,
  };
}

const archerPushUp = pushUp({
  top: {
    solve: ['pitch', 'yaw'],
    place: { ankles: { x: 0 } },
    legs: { at: [0.06, 0, -0.78], tilt: 76 },
    arms: { at: [0.58, 0, 0.55], fingersTo: [1, 0, 0.5], elbowTo: [0.3, -1, -0.6] },
  },
  bottom: { legs: { tilt: 82 }, leftArm: { elbow: 125 }, rightArm: { elbow: 6 } },
  view: [22, 13],
});

export const pushUps: Demos = {
  'push-up': pushUp({ top: { arms: { at: [0.27, 0, 0.5] } }, bottom: { legs: { tilt: 82 } } }),
  'knee-push-up': pushUp({
    top: {
      pitch: 58,
      legs: { kneeAt: [0.09, KNEE_HEIGHT, -0.3], shinTo: [0, 0.05, -1], ankle: 66 },
    },
    pivot: 'knees',
  }),
  'incline-push-up': pushUp({
    top: { pitch: 52, legs: { tilt: 48 }, arms: { at: [0.28, BENCH_TOP, 0.48] } },
    bottom: { legs: { tilt: 62 }, arms: { elbow: 124 } },
    props: [flatBench([0, BENCH_TOP, 0.55], { yaw: 90 })],
    view: [62, 10],
  }),
  'decline-push-up': {
    ...pushUp({
      top: {
        pitch: 88,
        nod: -20,
        legs: { at: [0.09, BENCH_TOP, -0.78], tilt: 82 },
        arms: { at: [0.27, 0, 0.62] },
      },
      bottom: { legs: { tilt: 92 }, arms: { elbow: 120 } },
      props: [flatBench([0, BENCH_TOP, -0.8], { yaw: 90 })],
      view: [58, 3],
      depth: 0.22,
    }),
    inset: INSET.chest,
  },
  'diamond-push-up': pushUp({
    top: { arms: { at: [0.085, 0, 0.48], fingersTo: [-0.6, 0, 1], elbowTo: [0.45, -1, -0.4] } },
    bottom: { legs: { tilt: 82 } },
    view: [36, 14],
  }),
  'archer-push-up': { ...archerPushUp, poster: 1, workingSide: 'left', inset: INSET.chest },
};
