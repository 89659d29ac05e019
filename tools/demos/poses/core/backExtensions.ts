import {
  allFours,
  alternate,
  flatBack,
  mat,
  offset,
  peaks,
  prone,
  rep,
  staysStill,
  type Demos,
} from '../../language';

export const backExtensions: Demos = {
  superman: {
    view: [66, 22],
    motion: rep({
      base: [prone, { arms: { forward: 170, out: 10 } }],
      to: { curl: -20, nod: 0, arms: { forward: 174 }, legs: { forward: -12 } },
      pause: 0.4,
    }),
    props: [mat()],
  },
  'bird-dog': {
    view: [70, 24],
    motion: alternate(
      rep({
        base: allFours,
        to: {
          leftArm: { forward: 168, out: 6, elbow: 4 },
          rightLeg: { forward: -8, knee: 4, ankle: 30 },
        },
        seconds: 1,
        pause: 0.35,
      }),
    ),
    props: [mat()],
    form: [
      flatBack,
      staysStill('hips'),
      peaks('height of the foot over the hips', offset('y', 'rightAnkle', 'hips'), [-0.08, 0.08]),
    ],
  },
};
