import {
  KNEE_HEIGHT,
  bottoms,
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
} from '../../language';

function pushUp(top: Pose, bottom: Pose, pivot: Landmark): Demo {
  return {
    view: [50, 11],
    motion: rep({ base: [highPlank, top], to: [{ arms: { elbow: 116 } }, bottom] }),
    props: [mat()],
    form: [
      straightBody(pivot),
      locksOut('elbow'),
      bottoms('height of the chest', offset('y', 'chest'), [0.02, 0.16]),
    ],
    poster: 0,
  };
}

export const pushUps: Demos = {
  'push-up': pushUp({ arms: { at: [0.27, 0, 0.5] } }, { legs: { tilt: 82 } }, 'ankles'),
  'knee-push-up': pushUp(
    { pitch: 58, legs: { kneeAt: [0.09, KNEE_HEIGHT, -0.3], shinTo: [0, 0.05, -1], ankle: 66 } },
    {},
    'knees',
  ),
};
