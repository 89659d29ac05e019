import {
  INSET,
  beam,
  block,
  equipment,
  gap,
  pair,
  peaks,
  reclined,
  rep,
  seat,
  staysStill,
  toWorld,
  weightStack,
  within,
  type Demo,
  type Demos,
  type Prop,
  type Side,
} from '../../language';
import { holdingSideHandles, sideHandles } from './machineGrips';

const kneeGap = gap('leftKnee', 'rightKnee');

/** `push` is 1 when the knees press outward and -1 when they squeeze, and the pads go on that side. */
function hipMachine(push: 1 | -1, from: number, to: number): Demo {
  const swingingArm =
    (sign: number, side: Side): Prop =>
    ({ legs }) => {
      const shin = legs[side].lower;
      const x = 0.075 * push * sign;
      return [
        within(
          shin,
          block([x, -0.04, -0.03], [0.04, 0.2, 0.16], 'pad'),
          beam([x, -0.1, -0.03], [x, -0.51, -0.03], 0.03),
          block([0, -0.512, 0.05], [0.17, 0.024, 0.24], 'iron'),
        ),
        beam([0.06 * sign, 0.36, 0.08], toWorld(shin, [x, -0.24, -0.04]), 0.035),
      ];
    };
  return {
    view: push > 0 ? [-50, 26] : [16, 20],
    motion: rep({
      base: [
        reclined(76, 0.52),
        { nod: 6, arms: holdingSideHandles, legs: { forward: 90, knee: 88, plumb: true } },
      ],
      from: { legs: { out: from } },
      to: { legs: { out: to } },
      pause: 0.3,
    }),
    props: [
      equipment(
        'machine',
        seat({ back: 76, height: 0.52 }),
        sideHandles,
        pair(swingingArm),
        weightStack([0.62 * push, 0, -0.25], (body) => push * kneeGap(body)),
      ),
    ],
    form: [staysStill('hips'), peaks('gap between the knees', kneeGap, [0.6, 0.85])],
    poster: push > 0 ? 1 : 0,
  };
}

export const hipMachines: Demos = {
  'machine-hip-abduction': { ...hipMachine(1, 0, 38), inset: INSET.outerHip },
  'machine-hip-adduction': hipMachine(-1, 36, 1.5),
};
