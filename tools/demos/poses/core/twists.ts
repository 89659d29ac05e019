import {
  bothSides,
  flatBack,
  handsClasped,
  mat,
  sittingOnFloor,
  stages,
  staysStill,
  type Demos,
} from '../../language';

export const twists: Demos = {
  'russian-twist': {
    view: [52, 20],
    motion: stages(
      [
        sittingOnFloor,
        { pitch: -36, nod: 14, arms: handsClasped, legs: { heelAt: [0.1, 0, 0.7], tilt: -30 } },
      ],
      bothSides([{ pose: { twist: 55, look: 15 }, seconds: 1, pause: 0.1 }]),
    ),
    props: [mat()],
    form: [flatBack, staysStill('knees')],
    poster: 0,
  },
};
