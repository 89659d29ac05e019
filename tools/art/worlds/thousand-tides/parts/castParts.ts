import { CHARCOAL, IVORY } from '@tokkun/art';

import type { FigurePart } from '../../../parts/figureParts';

export const RIM_COLOR = '#8CF4EC';

/** The crew's badge, a fish skeleton, centred on the origin. */
export const FISHBONE_BADGE: FigurePart[] = [
  { patch: 'M-34 0Q-24 -16 -12 -14L-12 14Q-24 16 -34 0ZM20 0L34 -13L31 0L34 13Z', color: IVORY },
  {
    stripe: 'M-12 0H22M-2 -12Q-7 0 -2 12M7 -10Q2 0 7 10M15 -7Q11 0 15 7',
    width: 3.4,
    color: IVORY,
  },
  { stripe: 'M-21 -3h.1', width: 5.5, color: CHARCOAL },
];
