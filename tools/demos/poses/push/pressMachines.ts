import {
  ORIGIN,
  OVERHAND,
  bottoms,
  disc,
  elbowBend,
  equipment,
  frame,
  held,
  lerp,
  lever,
  offset,
  onArc,
  pair,
  reclined,
  seat,
  sweep,
  weightStack,
  type Demos,
  type Vec,
} from '../../language';

/** The levers hang from overhead, so the handles travel on an arc about this point. */
const PIVOT: Vec = [0.3, 1.85, 0.3];

const pressArms = pair((sign, side) => [
  held(side, disc(ORIGIN, 0.017, 0.15)),
  lever([0.46 * sign, PIVOT[1], PIVOT[2]], `${side}Hand`),
]);

export const pressMachines: Demos = {
  'machine-chest-press': {
    view: [34, 8],
    motion: sweep((progress) => [
      reclined(82),
      {
        arms: {
          ...OVERHAND,
          at: onArc(PIVOT, 0.9, lerp(-11, 16.4, progress)),
          elbowTo: [0.8, -0.6, -0.5],
        },
      },
    ]),
    props: [
      equipment(
        'machine',
        seat({ back: 82 }),
        pressArms,
        frame([0, 1.4, -0.5], [0, PIVOT[1], -0.5], [0, PIVOT[1], PIVOT[2]]),
        disc([0, PIVOT[1], PIVOT[2]], 0.025, 0.92, 'frame'),
        weightStack([0, 0, -0.5], offset('z', 'hands')),
      ),
    ],
    form: [bottoms('elbow bend', elbowBend(), [0, 30])],
  },
};
