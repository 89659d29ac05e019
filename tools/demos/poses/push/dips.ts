import { DIP_BARS, dipBars, locksOut, rep, type Demos } from '../../language';

export const dips: Demos = {
  'triceps-dip': {
    view: [105, 8],
    motion: rep({
      base: {
        arms: { at: [DIP_BARS.x, DIP_BARS.height, 0], hand: 'grip', elbowTo: [0.15, 0, -1] },
        legs: { forward: 14, knee: 45, ankle: 30 },
      },
      from: { pitch: 6, arms: { elbow: 8 }, place: { shoulders: { z: 0.03 } } },
      to: { pitch: 18, arms: { elbow: 95 }, place: { shoulders: { z: 0.14 } } },
    }),
    props: [dipBars()],
    form: [locksOut('elbow')],
  },
};
