import {
  always,
  barHanging,
  createBarbell,
  createTempoRep,
  dumbbells,
  elbowBend,
  flatBack,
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
    motion: createTempoRep(
      {
        base: [standing(), { arms }],
        from: { arms: { shrug: -6 } },
        to: { arms: { shrug: 28 } },
      },
      { moveSeconds: 0.9, holdSeconds: 1, returnSeconds: 1.1 },
    ),
    props: [weight],
    form: [flatBack, staysStill('head'), always('elbow bend', elbowBend(), [0, 10])],
  };
}

export const shrugs: Demos = {
  'dumbbell-shrug': shrug(weightsAtSides, dumbbells(), [155, 8, 0.55]),
  'barbell-shrug': shrug(barHanging(), createBarbell(), [142, 14, 0.55]),
};
