import {
  OVERHAND,
  bottoms,
  cable,
  disc,
  equipment,
  flatBack,
  handsOnThighs,
  lerp,
  locate,
  locksOut,
  offset,
  onArc,
  post,
  rep,
  roller,
  seat,
  seated,
  standing,
  stirrup,
  straightBar,
  sweep,
  weightStack,
  type Arm,
  type Attachment,
  type Demo,
  type Demos,
  type Motion,
  type Path,
  type Pose,
  type Prop,
  type View,
} from '../../language';
import { bandThrough, handLevers } from '../push/shared';
import { vHandle } from './vHandle';

const WIDE_GRIP: Arm = { ...OVERHAND, elbowTo: [0.8, -0.7, 0.3] };
const NARROW_GRIP: Arm = { hand: 'grip', elbowTo: [0.4, -0.8, 0.5] };
const CHEST_LIFTED: Pose = { pitch: -15, curl: -6 };

const seatWithThighPads = [
  seat(),
  roller([0, 0.635, 0.3], { width: 0.5 }),
  post([0, 0.62, 0.33], 'along'),
];

function pulldown(motion: Motion, props: Prop[], view: View = [138, 8]): Demo {
  return {
    view,
    motion,
    props,
    form: [
      locksOut('elbow'),
      flatBack,
      bottoms('height of the hand over the chin', offset('y', 'leftHand', 'chin'), [-0.22, 0]),
    ],
  };
}

function cablePulldown(attachment: Attachment, path: Path, view?: View): Demo {
  return pulldown(
    rep({ ...path, base: [seated(), { pitch: -4 }, path.base ?? {}] }),
    [cable([0, 2, 0.12], attachment, { tower: [0, 0, 0.85] }), seatWithThighPads],
    view,
  );
}

const [PIVOT_Y, PIVOT_Z] = [1.45, 0.82];

const machinePulldown = pulldown(
  sweep((progress) => [
    seated(),
    {
      pitch: -3,
      curl: -8 * progress,
      arms: { ...WIDE_GRIP, at: onArc([0.35, PIVOT_Y, PIVOT_Z], 0.8, lerp(-107.3, -61, progress)) },
    },
  ]),
  [
    equipment(
      'machine',
      seatWithThighPads,
      handLevers([0.48, PIVOT_Y, PIVOT_Z]),
      disc([0, PIVOT_Y, PIVOT_Z], 0.025, 0.96, 'frame'),
      weightStack([0, 0, PIVOT_Z], (body) => -locate(body, 'hands').y, { height: PIVOT_Y }),
    ),
  ],
  [130, 8],
);

export const pulldowns: Demos = {
  'lat-pulldown': cablePulldown(straightBar(1.1), {
    from: { arms: { ...WIDE_GRIP, at: [0.36, 1.675, 0.08] } },
    to: [
      CHEST_LIFTED,
      { arms: { ...WIDE_GRIP, at: [0.36, 1.06, 0.03], elbowTo: [0.5, -0.8, -0.3] } },
    ],
  }),
  'close-grip-lat-pulldown': cablePulldown(
    vHandle,
    {
      from: { arms: { ...NARROW_GRIP, at: [0.075, 1.68, 0.16] } },
      to: [CHEST_LIFTED, { arms: { ...NARROW_GRIP, at: [0.075, 1, 0.09], elbowTo: [0.3, -1, 0] } }],
    },
    [112, 8],
  ),
  'single-arm-lat-pulldown': {
    ...cablePulldown(
      stirrup('left'),
      {
        base: { rightArm: { ...handsOnThighs, at: [0.02, -0.12, 0.09] } },
        from: { leftArm: { ...NARROW_GRIP, at: [0.16, 1.715, 0.1], palm: -80, shrug: 6 } },
        to: {
          curl: -5,
          leftArm: { ...NARROW_GRIP, at: [0.23, 1.02, 0.15], elbowTo: [0.15, -1, 0], shrug: -4 },
        },
      },
      [124, 8],
    ),
    workingSide: 'left',
  },
  'machine-lat-pulldown': machinePulldown,
  'band-pulldown': pulldown(
    rep({
      base: [standing(), { arms: { ...WIDE_GRIP, on: 'chest', at: [0.29, 0.64, 0.2] } }],
      via: [{ arms: { at: [0.41, 0.3, 0.24] } }],
      to: { arms: { at: [0.46, -0.03, 0.14], elbowTo: [0.2, -1, -0.2], protract: -10 } },
    }),
    [bandThrough('leftHand', 'rightHand')],
    [142, 10],
  ),
};
