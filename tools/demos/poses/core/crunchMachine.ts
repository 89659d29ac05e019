import {
  equipment,
  frame,
  lever,
  offset,
  pad,
  pair,
  roller,
  seat,
  seated,
  shifted,
  soft,
  toWorld,
  tube,
  weightStack,
  within,
  type Pose,
  type Vec,
} from '../../language';

const HANDLE: Vec = [0.2, 0.1, 0.2];
const WAIST_PIVOT: Vec = [-0.3, 0.68, -0.02];
const ANKLE_ROLLER: Vec = [0, 0.2, 0.43];

/** The upper pad and its handles ride on the chest, swinging about a pivot beside the waist. */
export const crunchMachine = equipment(
  'machine',
  seat(),
  pad([0, 0.6, -0.11], { length: 0.2, pitch: 90 }),
  frame([0, 0.6, -0.19], [0, 0.03, -0.19], [0, 0.03, ANKLE_ROLLER[2]], ANKLE_ROLLER),
  roller(ANKLE_ROLLER, { width: 0.5 }),
  lever(WAIST_PIVOT, ({ trunk }) => toWorld(trunk.chest, [0, -0.05, -0.18])),
  frame(WAIST_PIVOT, shifted(WAIST_PIVOT, [-0.25, 0, 0])),
  weightStack([-0.55, 0, -0.2], offset('z', 'shoulders'), { yaw: 90 }),
  ({ trunk }) =>
    within(
      trunk.chest,
      pad([0, -0.05, -0.11], { width: 0.4, length: 0.24, pitch: 90 }),
      pair((sign) => {
        const x = HANDLE[0] * sign;
        return soft(
          tube([
            [x, 0, -0.16],
            [x, 0.15, -0.14],
            [x, 0.15, 0.08],
            [x, 0.07, 0.27],
          ]),
        );
      }),
    ),
);

export const IN_CRUNCH_MACHINE: Pose = [
  seated(),
  {
    legs: { at: [0.16, 0, 0.46] },
    arms: { on: 'chest', at: HANDLE, hand: 'grip', elbowTo: [0.2, -1, 0.5] },
  },
];
