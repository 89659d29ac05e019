import { KNEE_HEIGHT, allFours, bottoms, hold, mat, offset, type Demos } from '../../language';

export const kneelingStretches: Demos = {
  'childs-pose': {
    view: [72, 20],
    motion: hold({
      base: [
        allFours,
        {
          legs: { kneeAt: [0.17, KNEE_HEIGHT, 0], shinTo: [-0.24, 0.05, -1] },
          arms: { at: [0.22, 0, 0.76] },
        },
      ],
      to: {
        pitch: 76,
        solve: [],
        curl: 36,
        nod: -6,
        arms: { elbow: undefined, elbowTo: [1, 0, 0.3] },
        place: { hips: { z: -0.36 } },
      },
      seconds: 1.6,
    }),
    props: [mat()],
    form: [bottoms('height of the head', offset('y', 'head'), [0.09, 0.18])],
  },
};
