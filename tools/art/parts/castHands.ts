import { GRIPPING_HAND, KNUCKLE_GRIP, POINTING_HAND, type Hand, type Point } from '@tokkun/art';

import { createLimb } from './spines';

/** Holds a round prop whose centre is (0, -20) and whose radius is about 40. */
export const CLASPING_HAND: Hand = {
  palm: {
    shape:
      'M-22 62C-22 44 -42 30 -46 4L-40 -40L28 -46Q26 -58 8 -62C-2 -66 0 -80 12 -79C30 -78 46 -68 50 -50C54 -28 56 -4 46 18C40 32 23 42 23 62',
    shadow: 'M-38 14Q0 44 40 4L50 -40Q56 -4 46 18C40 32 23 42 23 62L6 62Q8 46 16 36Q-16 40 -38 14Z',
  },
  fingers: [
    '-44 18 15 -36 10 17 -20 10 15',
    '-53 2 16 -46 -8 18 -28 -7 16',
    '-56 -17 16 -49 -27 18 -31 -25 16',
    '-51 -36 16 -43 -47 18 -27 -43 16',
  ].map((spine) => ({ shape: createLimb(spine) })),
};

/** Carries a bowl whose foot is at (0, 10). */
export const CUPPED_HAND: Hand = {
  palm: {
    shape:
      'M-22 62C-24 48 -44 40 -58 22C-66 12 -76 -4 -74 -16Q-66 -24 -58 -14L34 -14C46 0 42 26 30 40Q23 48 23 62',
    shadow: 'M-58 0L38 0Q42 26 30 40Q23 48 23 62L8 62Q8 40 14 28Q-30 30 -58 0Z',
    lines: 'M-62 0Q-50 20 -32 28M-48 2Q-38 16 -22 21',
  },
  fingers: [
    {
      shape: 'M32 38C46 22 50 0 42 -20C38 -32 22 -32 22 -18C24 -4 18 6 8 16',
      lines: 'M28 -8Q34 -6 40 -9',
    },
  ],
};

/** The back of a hand that lies flat on something. */
export const RESTING_HAND: Hand = {
  palm: {
    shape:
      'M-22 62C-24 46 -36 38 -44 22C-50 10 -56 0 -62 -10C-64 -20 -52 -22 -46 -14L-32 4C-32 -20 -32 -50 -30 -72C-29 -83 -15 -83 -14 -72C-15 -94 3 -94 4 -76C6 -88 21 -86 21 -72L22 -54C26 -66 38 -62 37 -50C36 -26 37 -6 35 12C33 30 23 44 23 62',
    shadow: 'M34 -60Q38 -56 37 -50L35 12C33 30 23 44 23 62L8 62Q30 10 34 -60Z',
    lines:
      'M-14 -76Q-14 -46 -14 -16M4 -80Q4 -48 3 -18M22 -58Q21 -34 19 -14M-10 8Q-9 20 -6 30M10 8Q9 20 6 30',
  },
  fingers: [],
};

export const BACK_OF_FIST: Hand = {
  palm: {
    shape:
      'M-22 62C-22 44 -38 30 -40 6L-40 -24Q-36 -38 -22 -34Q-14 -46 -2 -38Q10 -46 19 -34Q34 -38 37 -22L38 10C36 30 23 42 23 62',
    shadow: 'M24 -34Q34 -36 37 -22L38 10C36 30 23 42 23 62L8 62Q28 14 24 -34Z',
    lines:
      'M-22 -36Q-21 -24 -20 -12M-2 -40Q-2 -26 -1 -14M19 -36Q18 -24 17 -12M-14 6Q-12 20 -8 32M8 6Q8 20 5 32',
  },
  fingers: [],
};

export const THUMB_HAND: Hand = {
  palm: {
    shape: 'M-46 -22C-42 -44 -30 -52 -29 -68C-30 -82 -34 -98 -20 -100C-6 -98 -1 -82 -3 -66L0 -34Z',
    shadow: 'M-10 -94Q-1 -82 -3 -66L0 -34L-14 -34Q-8 -64 -10 -94Z',
    lines: 'M-26 -64Q-20 -62 -14 -65',
  },
  fingers: KNUCKLE_GRIP.fingers,
};

/** Holds a flat prop whose lower edge is at y = -24. */
export const PINCHING_HAND: Hand = {
  palm: {
    shape:
      'M-22 62C-22 48 -32 40 -36 26Q-47 18 -41 7Q-51 -2 -42 -13Q-48 -26 -34 -34Q-28 -58 -4 -58L22 -46C34 -20 42 4 38 22C34 36 23 44 23 62',
    shadow: 'M-40 -28L10 -28L8 30Q20 36 34 30Q23 44 23 62L6 62Q4 40 -10 28Q0 0 -14 -14Z',
    lines:
      'M-43 -13Q-24 -18 -8 -8M-42 7Q-24 2 -8 10M-37 26Q-24 22 -12 27M-9 -9Q-2 2 -9 10M-9 10Q-4 20 -13 27',
  },
  fingers: [
    {
      shape: 'M36 27C45 6 38 -18 24 -38C18 -54 -1 -56 -2 -42C-2 -30 8 -20 9 -6Q2 8 4 22',
      shadow: 'M24 -38C38 -18 45 6 36 27L26 30Q36 0 24 -38Z',
      lines: 'M12 -22Q18 -24 22 -28',
    },
  ],
};

export const VICTORY_HAND: Hand = {
  palm: POINTING_HAND.palm,
  fingers: [
    ...POINTING_HAND.fingers,
    { shape: 'M-8 -30L-26 -96C-28 -109 -12 -113 -8 -101L12 -40' },
  ],
};

const WRIST_POSITIONS = new Map<Hand, Point>([
  [GRIPPING_HAND, [33, 49]],
  [KNUCKLE_GRIP, [-54, 44]],
  [THUMB_HAND, [-54, 44]],
]);

/** In the hand's coordinates. */
export function getWristPosition(hand: Hand): Point {
  return WRIST_POSITIONS.get(hand) ?? [0, 54];
}
