import {
  OVERHAND,
  VIEW,
  bottoms,
  cable,
  hanging,
  locksOut,
  offset,
  peaks,
  post,
  pullUpBar,
  rep,
  roller,
  seat,
  seated,
  straightBar,
  type Demo,
  type Demos,
} from '../../language';

const pullUp: Demo = {
  view: VIEW.rear,
  motion: rep({
    base: hanging(0.32),
    to: {
      pitch: -14,
      nod: -6,
      arms: { elbow: 142 },
      legs: { forward: 0 },
      place: { shoulders: { z: -0.15 } },
    },
  }),
  props: [pullUpBar()],
  form: [
    locksOut('elbow'),
    peaks('height of the chin over the bar', offset('y', 'chin', 'hands'), [0, 0.15]),
  ],
};

const latPulldown: Demo = {
  view: [138, 8],
  motion: rep({
    base: [seated(), { arms: { ...OVERHAND, elbowTo: [0.8, -0.7, 0.3] } }],
    from: { pitch: -4, arms: { at: [0.36, 1.675, 0.08] } },
    to: { pitch: -15, curl: -6, arms: { at: [0.36, 1.06, 0.03] } },
  }),
  props: [
    cable([0, 2, 0.12], straightBar(1.1), { tower: [0, 0, 0.85] }),
    seat(),
    roller([0, 0.635, 0.3], { width: 0.5 }),
    post([0, 0.62, 0.33], 'along'),
  ],
  form: [
    locksOut('elbow'),
    bottoms('height of the bar over the chin', offset('y', 'hands', 'chin'), [-0.2, 0]),
  ],
};

export const pullUps: Demos = { 'pull-up': pullUp, 'lat-pulldown': latPulldown };
