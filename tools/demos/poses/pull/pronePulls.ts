import {
  createTempoRep,
  flatBack,
  mat,
  prone,
  rep,
  staysStill,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { SQUEEZED } from './rowing';

const OVERHEAD: Arm = { forward: 0, out: 165, across: -4, turn: 90, palm: 0, elbow: 5 };
const W_SHAPE: Arm = { ...OVERHEAD, out: 40, elbow: 115 };
const HOVERING: Pose = { curl: -6, arms: OVERHEAD };
const FACE_DOWN: Pose = [prone, { nod: 0 }];
const PRONE_FORM = [flatBack, staysStill('chest', 0.01), staysStill('feet', 0.01)];

function pronePull({ base = {}, ...path }: Parameters<typeof rep>[0]): Demo {
  return {
    view: [42, 32],
    motion: rep({ base: [FACE_DOWN, base], ...path }),
    props: [mat()],
    form: PRONE_FORM,
  };
}

export const pronePulls: Demos = {
  'prone-w-raise': {
    view: [34, 32],
    motion: createTempoRep(
      {
        base: [FACE_DOWN, { arms: { ...W_SHAPE, across: 11 } }],
        to: { arms: { ...SQUEEZED, across: -24 } },
      },
      { moveSeconds: 0.8, holdSeconds: 2, returnSeconds: 1 },
    ),
    props: [mat()],
    form: PRONE_FORM,
  },
  'prone-pulldown': pronePull({
    base: HOVERING,
    to: { arms: { ...W_SHAPE, ...SQUEEZED, out: 26, across: -12, elbow: 132, hand: 'grip' } },
    pause: 0.4,
  }),
  'reverse-snow-angel': {
    ...pronePull({
      base: HOVERING,
      via: [{ arms: { out: 90, forward: -4 } }],
      to: { arms: { out: 10, forward: -10, turn: 0, palm: -90 } },
      seconds: 3,
    }),
    poster: 1,
  },
};
