import {
  always,
  atTheEnd,
  balanced,
  flatBack,
  gap,
  hold,
  palmOnWall,
  standing,
  wall,
  type Demos,
} from '../../language';

export const standingStretches: Demos = {
  'standing-quad-stretch': {
    view: [102, 8],
    motion: hold({
      base: [standing({ width: 0.1 }), { rightArm: palmOnWall([-0.2, 1.38, 0.5]) }],
      via: [
        {
          pitch: 6,
          leftLeg: { forward: 28, knee: 110, ankle: 25 },
          leftArm: { forward: -14 },
          place: { hips: { x: -0.05 } },
        },
      ],
      to: {
        pitch: 4,
        leftLeg: { forward: -8, knee: 148, ankle: 45 },
        leftArm: { on: 'foot', at: [0.035, 0, 0.03], hand: 'grip', elbowTo: [0.4, 0, -1] },
        place: { hips: { x: -0.06 } },
      },
      seconds: 1.4,
    }),
    props: [wall({ z: 0.5 })],
    form: [
      flatBack,
      balanced,
      atTheEnd(always('the gap between the knees', gap('leftKnee', 'rightKnee'), [0, 0.24])),
    ],
  },
};
