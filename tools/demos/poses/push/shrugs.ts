import {
  VIEW,
  always,
  barHanging,
  barbell,
  dumbbells,
  elbowBend,
  flatBack,
  rep,
  standing,
  staysStill,
  weightsAtSides,
  type Arm,
  type Demo,
  type Demos,
  type Prop,
  type View,
} from '../../language';

function shrug(arms: Arm, weight: Prop, view: View): Demo {
  return {
    view,
    motion: rep({
      base: [standing(), { arms }],
      from: { arms: { shrug: -6 } },
      to: { arms: { shrug: 28 } },
      seconds: 0.9,
      pause: 0.6,
    }),
    props: [weight],
    form: [flatBack, staysStill('head'), always('elbow bend', elbowBend(), [0, 10])],
  };
}

export const shrugs: Demos = {
  'dumbbell-shrug': shrug(weightsAtSides, dumbbells(), VIEW.rear),
  'barbell-shrug': shrug(barHanging(), barbell(), [26, 16]),
};
