import {
  OVERHAND,
  barbell,
  dumbbells,
  elbowBend,
  flatBench,
  inclineBench,
  locksOut,
  peaks,
  rack,
  reclined,
  rep,
  type Demo,
  type Demos,
  type Prop,
  type Vec,
} from '../../language';

/** The hands' path in the chest's axes, from lockout to the chest. */
type HandPath = readonly [top: Vec, middle: Vec, bottom: Vec];

function benchPress(back: number, [top, middle, bottom]: HandPath, props: Prop[]): Demo {
  return {
    view: [60, 20],
    motion: rep({
      base: [
        reclined(back),
        { arms: { ...OVERHAND, on: 'chest', at: top, elbowTo: [0.8, -0.7, -0.5] } },
      ],
      via: [{ arms: { at: middle } }],
      to: { arms: { at: bottom } },
    }),
    props,
    form: [locksOut('elbow'), peaks('elbow bend', elbowBend(), [90, 140])],
    poster: 1,
  };
}

export const benchPresses: Demos = {
  'barbell-bench-press': benchPress(
    0,
    [
      [0.34, -0.01, 0.618],
      [0.34, -0.08, 0.38],
      [0.34, -0.13, 0.13],
    ],
    [barbell(), flatBench(), rack({ z: -0.78, hooks: 1.02 })],
  ),
  'dumbbell-bench-press': benchPress(
    0,
    [
      [0.19, -0.02, 0.65],
      [0.35, -0.08, 0.44],
      [0.39, -0.12, 0.2],
    ],
    [dumbbells(), flatBench()],
  ),
  'incline-dumbbell-bench-press': benchPress(
    30,
    [
      [0.19, 0.33, 0.56],
      [0.35, 0.15, 0.39],
      [0.38, 0, 0.18],
    ],
    [dumbbells(), inclineBench(30)],
  ),
};
