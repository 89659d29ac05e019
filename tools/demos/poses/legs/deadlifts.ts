import {
  FULL_PLATE,
  INSET,
  VIEW,
  always,
  barHanging,
  barOverMidfoot,
  createBarbell,
  disc,
  elbowBend,
  equipment,
  flatBack,
  frameAt,
  kettlebell,
  lerp,
  locate,
  locksOut,
  pair,
  rep,
  shifted,
  soft,
  standing,
  tube,
  weightsAtSides,
  within,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type View,
} from '../../language';

interface Pull {
  stance: Pose;
  arms: Arm;
  /** Where the hands meet the weight on the floor. */
  handle: { y: number; z: number };
  /** The bend of the knees there, which decides how far the trunk must lean. */
  knee: number;
  /** The hands' z when standing. */
  finish: number;
}

function deadlift({ stance, arms, handle, knee, finish }: Pull, weight: Prop, view: View): Demo {
  const fromTheFloor: Pose = {
    pitch: 62,
    solve: ['pitch'],
    curl: -10,
    nod: -12,
    legs: { knee },
    place: { hands: handle },
  };
  const pastTheKnees: Pose = {
    pitch: 54,
    curl: -8,
    nod: -8,
    legs: { knee: knee * 0.44 },
    place: { hands: { z: lerp(handle.z, finish, 0.3) } },
  };
  return {
    view,
    motion: rep({
      base: [stance, { arms }, { arms: { forward: -6 } }],
      from: fromTheFloor,
      via: [pastTheKnees],
      to: { pitch: 1, arms, legs: { knee: 6 }, place: { hands: { z: finish } } },
      seconds: 1.4,
      pause: 0.25,
    }),
    props: [weight],
    form: [flatBack, barOverMidfoot, locksOut('hip'), always('elbow bend', elbowBend(), [0, 10])],
    poster: 1,
  };
}

const TRAP_BAR_HANDLE = { x: 0.31, rise: 0.09 };

const trapBarHalf = (sign: number): Prop => {
  const x = TRAP_BAR_HANDLE.x * sign;
  const { rise } = TRAP_BAR_HANDLE;
  return [
    tube(
      [
        [0, 0, 0.38],
        [0.2 * sign, 0, 0.38],
        [0.5 * sign, 0, 0],
        [0.2 * sign, 0, -0.38],
        [0, 0, -0.38],
      ],
      0.017,
    ),
    soft(
      tube([
        [x, 0, 0.24],
        [x, rise, 0.12],
        [x, rise, -0.12],
        [x, 0, -0.24],
      ]),
    ),
    disc([0.62 * sign, 0, 0], 0.025, 0.26, 'steel'),
    disc([0.57 * sign, 0, 0], FULL_PLATE, 0.05),
    disc([0.61 * sign, 0, 0], 0.045, 0.03, 'trim'),
  ];
};

const trapBar = equipment('barbell', (body) =>
  within(frameAt(shifted(locate(body, 'hands'), [0, -TRAP_BAR_HANDLE.rise, 0])), pair(trapBarHalf)),
);

const BAR_ON_FLOOR = { y: FULL_PLATE, z: 0.09 };

export const deadlifts: Demos = {
  'barbell-deadlift': deadlift(
    { stance: standing(), arms: barHanging(), handle: BAR_ON_FLOOR, knee: 78, finish: 0.12 },
    createBarbell({ plate: FULL_PLATE }),
    VIEW.rearQuarter,
  ),
  'sumo-deadlift': deadlift(
    {
      stance: standing({ width: 0.46, toeOut: 36 }),
      arms: barHanging(0.18),
      handle: BAR_ON_FLOOR,
      knee: 88,
      finish: 0.13,
    },
    createBarbell({ plate: FULL_PLATE }),
    [138, 12],
  ),
  'trap-bar-deadlift': deadlift(
    {
      stance: standing(),
      arms: { ...weightsAtSides, width: TRAP_BAR_HANDLE.x + 0.012 },
      handle: { y: FULL_PLATE + TRAP_BAR_HANDLE.rise, z: 0.05 },
      knee: 90,
      finish: 0.04,
    },
    trapBar,
    [132, 20],
  ),
  'kettlebell-deadlift': {
    ...deadlift(
      {
        stance: standing({ width: 0.25, toeOut: 15 }),
        arms: { ...barHanging(0.045), forward: 13 },
        handle: { y: 0.24, z: 0.04 },
        knee: 72,
        finish: 0.135,
      },
      kettlebell('both', 'plumb'),
      [78, 5],
    ),
    inset: INSET.backOfThighs,
  },
};
