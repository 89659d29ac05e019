import {
  ORIGIN,
  balanced,
  beam,
  block,
  disc,
  equipment,
  held,
  kneeBend,
  locate,
  pair,
  peaks,
  rep,
  rod,
  soft,
  standing,
  trunkLean,
  type Demo,
  type Demos,
  type Vec,
} from '../../language';
import { hipsAt } from './footwork';
import { display } from './gymParts';

const MAST = 0.92;

const skiMachine = equipment(
  'machine',
  block([0, 1.08, MAST], [0.14, 2.16, 0.08]),
  block([0, 0.02, MAST - 0.05], [0.6, 0.04, 0.45]),
  rod([0, 0.36, MAST - 0.2], [0, 0.36, MAST - 0.04], 0.25, 'iron'),
  display([0, 1.35, MAST - 0.1], 0.2),
  pair((sign, side) => (body) => {
    const pulley: Vec = [0.24 * sign, 2.18, MAST - 0.1];
    return [
      beam([0, 2, MAST], pulley),
      disc(pulley, 0.05, 0.07),
      soft(
        rod(pulley, locate(body, `${side}Hand`), 0.005),
        held(side, disc(ORIGIN, 0.017, 0.15, 'rubber')),
      ),
    ];
  }),
);

const skiing: Demo = {
  view: [108, 8],
  motion: rep({
    base: [standing(), { arms: { plumb: true, hand: 'grip', out: 9 } }],
    from: [hipsAt([0, 0.92, 0.02]), { pitch: 5, arms: { forward: 112, elbow: 48 } }],
    via: [[hipsAt([0, 0.87, -0.1]), { pitch: 26, curl: 8, arms: { forward: 38, elbow: 72 } }]],
    to: [
      hipsAt([0, 0.81, -0.2]),
      { pitch: 48, curl: 12, nod: -15, arms: { forward: -46, out: 13, elbow: 14 } },
    ],
    seconds: 0.75,
    pause: 0.04,
  }),
  props: [skiMachine],
  form: [
    balanced,
    peaks('knee bend', kneeBend(), [25, 65]),
    peaks('lean of the trunk', trunkLean, [40, 65]),
  ],
  poster: 1,
};

export const skiErg: Demos = { 'ski-erg': skiing };
