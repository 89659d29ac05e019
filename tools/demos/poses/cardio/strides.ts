import { MARCH, RUN, VIEW, WALK, gait, type Demos } from '../../language';

export const strides: Demos = {
  'brisk-walk': { view: [62, 8], motion: gait({ ...WALK, elbow: 70, seconds: 1 }), poster: 0 },
  'outdoor-run': { view: [62, 8], motion: gait(RUN), poster: 2 },
  'march-in-place': { view: VIEW.threeQuarter, motion: gait(MARCH) },
};
