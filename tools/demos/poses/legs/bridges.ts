import {
  OUT,
  atTheEnd,
  flatBack,
  kneesUp,
  mat,
  palmOnFloor,
  rep,
  straightBody,
  supine,
  type Demos,
  type Pose,
} from '../../language';

/** The shoulders stay put, and the trunk tips to whatever height the hips are given. */
const ON_SHOULDERS: Pose = [
  supine,
  kneesUp,
  {
    solve: ['pitch'],
    place: { hips: { z: undefined }, shoulders: { y: 0.1, z: -0.505 } },
    legs: { at: [0.13, 0, 0.53] },
    arms: { ...palmOnFloor([0.28, 0, 0.08]), elbowTo: OUT },
  },
];

export const bridges: Demos = {
  'glute-bridge': {
    view: [68, 10],
    motion: rep({ base: ON_SHOULDERS, to: { nod: 42, place: { hips: { y: 0.32 } } }, pause: 0.3 }),
    props: [mat()],
    form: [flatBack, atTheEnd(straightBody('knees'))],
  },
};
