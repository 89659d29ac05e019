import {
  allFours,
  bottoms,
  flatBack,
  locksOut,
  mat,
  offset,
  palmOnFloor,
  rep,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';

function pikePushUp(base: Pose, bottom: Pose): Demo {
  return {
    view: [72, 12],
    motion: rep({
      base: [
        base,
        { arms: { ...palmOnFloor([0.25, 0, 0.44]), elbow: 6, elbowTo: [0.3, -1, 0.4] } },
      ],
      to: bottom,
    }),
    props: [mat()],
    form: [
      flatBack,
      locksOut('elbow'),
      bottoms('height of the head', offset('y', 'head'), [0.11, 0.19]),
    ],
    poster: 1,
  };
}

export const pikePushUps: Demos = {
  'pike-push-up': pikePushUp(
    {
      pitch: 138,
      near: [0, 0.9, -0.1],
      legs: { at: [0.1, 0, -0.5], tilt: 38, toeOut: 0, knee: 6 },
    },
    { pitch: 140, legs: { tilt: 55 }, arms: { elbow: 108 } },
  ),
  'kneeling-pike-push-up': pikePushUp([allFours, { place: { hips: { z: -0.04 } } }], {
    nod: 10,
    place: { hips: { z: 0.05 } },
    arms: { elbow: 118 },
  }),
};
