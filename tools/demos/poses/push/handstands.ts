import {
  hold,
  locksOut,
  palmOnFloor,
  straightBody,
  wall,
  type Demos,
  type Pose,
} from '../../language';

const HANDSTAND: Pose = {
  pitch: 186,
  nod: -15,
  near: [0, 1.1, 0],
  place: { shoulders: { z: -0.02 } },
  arms: { ...palmOnFloor([0.25, 0, 0]), elbow: 6, elbowTo: [0.5, 0, 1] },
  legs: { forward: 0, ankle: 30 },
};

export const handstands: Demos = {
  'wall-handstand-hold': {
    view: [125, 8],
    motion: hold({ base: HANDSTAND, to: { arms: { shrug: 9 } } }),
    props: [wall({ z: 0.21 })],
    form: [straightBody(), locksOut('elbow')],
  },
};
