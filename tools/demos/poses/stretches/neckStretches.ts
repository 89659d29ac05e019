import { hold, standing, staysStill, type Demos } from '../../language';
import { HIP_CROP_HEIGHT, staysUpright } from './shared';

export const neckStretches: Demos = {
  'upper-trap-stretch': {
    view: [14, 12, HIP_CROP_HEIGHT],
    workingSide: 'left',
    motion: hold({
      base: standing(),
      via: [{ headTilt: -4, leftArm: { out: 17, shrug: -6, elbow: 3 } }],
      to: { headTilt: -40, leftArm: { out: 20, shrug: -9, elbow: 3 } },
      seconds: 1.6,
    }),
    form: [staysUpright],
  },
  'neck-rotation-stretch': {
    view: [0, 10, HIP_CROP_HEIGHT],
    workingSide: 'right',
    motion: hold({ base: [standing(), { arms: { shrug: -4 } }], to: { look: 70 }, seconds: 1.6 }),
    form: [staysUpright, staysStill('leftShoulder')],
  },
};
