import {
  always,
  atTheEnd,
  hold,
  locksOut,
  offset,
  palmOnFloor,
  rep,
  straightBody,
  wall,
  type Demo,
  type Demos,
  type Motion,
  type Pose,
} from '../../language';

const ON_THE_HANDS: Pose = {
  nod: -15,
  near: [0, 1.1, 0],
  arms: { ...palmOnFloor([0.27, 0, 0]), elbow: 6, elbowTo: [0.5, -0.3, 1] },
};

/** Upside down with the heels on a wall at `z`. */
function handstand(z: number): Pose {
  return [
    ON_THE_HANDS,
    {
      pitch: 186,
      solve: ['pitch'],
      place: { shoulders: { z: -0.02 }, leftHeel: { z: z - 0.005 } },
      legs: { forward: 0, ankle: 15 },
    },
  ];
}

function againstWall(z: number, motionFrom: (upsideDown: Pose) => Motion): Demo {
  return {
    view: [112, 8],
    motion: motionFrom(handstand(z)),
    props: [wall({ z })],
    form: [
      atTheEnd(straightBody()),
      locksOut('elbow'),
      always('the height of the head', offset('y', 'head'), [0.14, 1]),
    ],
  };
}

const READY_TO_KICK: Pose = {
  pitch: 132,
  place: { shoulders: { z: -0.08 } },
  leftLeg: { at: [0.1, 0, -0.68], tilt: 35 },
  rightLeg: { forward: 35, ankle: 30 },
};

const MID_KICK: Pose = {
  pitch: 168,
  place: { shoulders: { z: -0.02 } },
  leftLeg: { forward: 70, knee: 10, ankle: 30 },
  rightLeg: { forward: -6, ankle: 30 },
};

export const handstands: Demos = {
  'wall-handstand-hold': againstWall(0.21, (upsideDown) =>
    hold({
      base: ON_THE_HANDS,
      from: READY_TO_KICK,
      via: [MID_KICK],
      to: [upsideDown, { arms: { shrug: 12 } }],
      seconds: 1.2,
    }),
  ),
  'wall-handstand-push-up': againstWall(0.32, (base) =>
    rep({
      base,
      to: { nod: 0, place: { shoulders: { z: 0.1 } }, arms: { elbow: 88 } },
      seconds: 1.5,
    }),
  ),
};
