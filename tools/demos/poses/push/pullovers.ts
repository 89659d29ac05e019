import {
  BENCH_TOP,
  OVERHAND,
  armRaise,
  barHanging,
  cable,
  cuppedDumbbell,
  equipment,
  flatBack,
  flatBench,
  frame,
  lever,
  locate,
  offset,
  pair,
  peaks,
  reclined,
  rep,
  roller,
  seat,
  standing,
  staysStill,
  straightBar,
  toWorld,
  tube,
  weightStack,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Vec,
  type View,
} from '../../language';

/** The arms swing from the shoulders between two `forward` angles, with the elbows fixed. */
function pullover(
  view: View,
  stance: Pose,
  [from, to]: readonly [number, number],
  props: Prop[],
): Demo {
  return {
    view,
    motion: rep({
      base: stance,
      from: { arms: { forward: from } },
      to: { arms: { forward: to } },
      seconds: 1.5,
    }),
    props,
    form: [flatBack, staysStill('shoulders'), peaks('arm raise', armRaise(), [135, 175])],
  };
}

/** In line with the shoulders. */
const PIVOT: Vec = [0.4, 1.04, -0.08];
const STACK_Z = -0.62;

/** A yoke turns about the shoulders, with a pad behind each elbow and a bar across the hands. */
const pulloverMachine = equipment(
  'machine',
  seat({ back: 82 }),
  pair((sign, side) => (body) => {
    const [x, y, z] = [PIVOT[0] * sign, PIVOT[1], PIVOT[2]];
    const elbowPad = toWorld(body.arms[side].upper, [0, -0.26, -0.085]);
    const hand = locate(body, `${side}Hand`);
    return [
      frame([x, y, z], [x, y, STACK_Z], [0.18 * sign, y, STACK_Z]),
      lever([x, y, z], elbowPad),
      roller(elbowPad, { width: 0.17, radius: 0.045 }),
      tube([elbowPad.clone().setX(x), hand.clone().setX(x), hand.clone().setX(0)], 0.016),
    ];
  }),
  weightStack([0, 0, STACK_Z], offset('y', 'shoulders', 'elbows')),
);

export const pullovers: Demos = {
  'dumbbell-pullover': pullover(
    [58, 16],
    [reclined(0), { arms: { hand: 'grip', elbow: 22, turn: -30, width: 0.06 } }],
    [82, 163],
    [cuppedDumbbell('plumb'), flatBench([0, BENCH_TOP, -0.28])],
  ),
  'straight-arm-pulldown': pullover(
    [122, 8],
    [
      standing(),
      {
        pitch: 26,
        nod: -10,
        legs: { knee: 20 },
        place: { hips: { z: -0.11 } },
        arms: { ...barHanging(0.21), elbow: 8 },
      },
    ],
    [114, -8],
    [cable([0, 2.1, 1.1], straightBar())],
  ),
  'machine-pullover': pullover(
    [62, 8],
    [reclined(82), { arms: { ...OVERHAND, out: 7, elbow: 80 } }],
    [155, -8],
    [pulloverMachine],
  ),
};
