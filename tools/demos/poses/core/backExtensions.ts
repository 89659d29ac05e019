import {
  INSET,
  allFours,
  alternate,
  beam,
  block,
  bottoms,
  createTempoRep,
  equipment,
  flatBack,
  frame,
  hipBend,
  mat,
  offset,
  pad,
  peaks,
  prone,
  rep,
  roller,
  staysStill,
  type Demos,
  type Vec,
} from '../../language';
import { armsCrossed } from '../legs/carrying';

const ANKLE_ROLLER: Vec = [0, 0.42, -0.6];

const angledBench = equipment(
  'machine',
  pad([0, 0.69, -0.09], { width: 0.42, length: 0.26, pitch: -45 }),
  block([0, 0.185, -0.63], [0.44, 0.03, 0.32], 'iron', 45),
  roller(ANKLE_ROLLER),
  frame([0, 0.03, -0.58], [0, 0.62, -0.03], [0, 0.03, 0.1], [0, 0.03, -0.75]),
  beam([0, 0.2, -0.42], ANKLE_ROLLER, 0.035),
  [0.1, -0.75].map((z) => block([0, 0.02, z], [0.56, 0.04, 0.07])),
);

export const backExtensions: Demos = {
  'back-extension': {
    view: [100, 16],
    motion: rep({
      base: [
        armsCrossed,
        {
          pitch: 45,
          legs: { at: [0.11, 0.151, -0.565], tilt: 45, toes: 0 },
          place: { hips: { y: 0.9, z: 0 } },
        },
      ],
      to: { pitch: 118, curl: 6 },
      seconds: 1.5,
    }),
    props: [angledBench],
    form: [flatBack, bottoms('hip bend', hipBend(), [-2, 10])],
    poster: 0,
  },
  superman: {
    view: [66, 28],
    motion: createTempoRep(
      {
        base: [prone, { nod: 0, arms: { forward: 170, out: 10 } }],
        to: { curl: -16, arms: { forward: 174 }, legs: { forward: -12 } },
      },
      { moveSeconds: 0.9, holdSeconds: 2, returnSeconds: 1.1 },
    ),
    props: [mat()],
    form: [flatBack, staysStill('hips')],
  },
  'bird-dog': {
    view: [70, 24],
    inset: INSET.lowerBack,
    workingSide: { glutes: 'right' },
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
