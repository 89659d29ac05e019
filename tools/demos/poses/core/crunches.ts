import { handsBehindHead, kneesUp, mat, rep, staysStill, supine, type Demos } from '../../language';

export const crunches: Demos = {
  crunch: {
    view: [72, 24],
    motion: rep({
      base: [supine, kneesUp, { nod: 12, arms: handsBehindHead }],
      to: { curl: 38, nod: 18 },
      seconds: 1,
    }),
    props: [mat()],
    form: [staysStill('hips')],
  },
};
