import type { Point } from '../../paths';
import type { Piece } from '../piece';

/** The origin is the middle of the hand. A prop is drawn between `palm` and `fingers`. */
export interface Hand {
  palm: Piece;
  fingers: Piece[];
}

/** Posed as the far arm, in the body's coordinates. The near arm is its reflection. */
export interface RaisedArm {
  hand: Hand;
  position: Point;
  angle: number;
  /** Places the forearm at the wrist, in the hand's coordinates. The default aims it at the elbow. */
  forearmTransform?: string;
  /** The prop is drawn behind the whole arm, and not inside the hand. */
  isPropBehind?: boolean;
}

const CLOSED_PALM: Piece = {
  shape: 'M-22 62C-22 42 -38 30 -40 8L-38 -22L30 -34C40 -16 47 2 42 16C38 30 23 42 23 62',
  shadow:
    'M-39 2L22 -6L22 14Q8 14 2 30Q-4 16 -37 18ZM42 16C38 30 23 42 23 62L6 62Q10 44 22 36Q36 28 42 16Z',
  lines: 'M4 14Q-4 26 0 40M-14 48Q0 52 14 47',
};

const FOLDED_THUMB: Piece = {
  shape:
    'M41 19C49 6 50 -8 43 -16C33 -23 15 -23 2 -18C-5 -14 -3 -3 5 -1C12 0 18 0 22 3Q20 10 22 18',
  shadow: 'M43 -16C50 -8 49 6 41 19L34 22C42 8 43 -4 38 -18Z',
  lines: 'M22 -19Q25 -13 23 -7',
};

export const FIST: Hand = {
  palm: CLOSED_PALM,
  fingers: [
    {
      shape:
        'M-42 0C-46 -10 -47 -24 -43 -31Q-36 -37 -27 -34Q-22 -45 -8 -42Q0 -51 13 -45Q25 -50 34 -41C38 -32 37 -20 34 -10L14 0Q7 11 -4 5Q-14 13 -23 5Q-35 11 -42 0Z',
      shadow: 'M-45 -12Q-10 -16 36 -30L34 -10L14 0Q7 11 -4 5Q-14 13 -23 5Q-35 11 -42 0Z',
      lines: 'M-27 -36C-28 -22 -26 -8 -23 7M-8 -44C-9 -28 -7 -10 -4 7M13 -47C13 -36 14 -26 15 -14',
    },
    FOLDED_THUMB,
  ],
};

export const POINTING_HAND: Hand = {
  palm: CLOSED_PALM,
  fingers: [
    {
      shape:
        'M-42 0C-46 -10 -47 -22 -43 -29Q-36 -35 -27 -32Q-22 -43 -8 -40Q0 -48 12 -42C13 -60 14 -80 17 -98C19 -108 31 -108 32 -97C34 -76 34 -54 35 -34L34 -10L14 0Q7 11 -4 5Q-14 13 -23 5Q-35 11 -42 0Z',
      shadow:
        'M-45 -12Q-10 -16 26 -28Q29 -66 27 -104Q32 -102 32 -97L35 -34L34 -10L14 0Q7 11 -4 5Q-14 13 -23 5Q-35 11 -42 0Z',
      lines:
        'M-27 -34C-28 -22 -26 -8 -23 7M-8 -42C-9 -28 -7 -10 -4 7M12 -46C13 -36 14 -26 15 -14M17 -60Q23 -62 29 -60',
    },
    FOLDED_THUMB,
  ],
};

export const GRIPPING_HAND: Hand = {
  palm: {
    shape: 'M16 64C10 52 -4 46 -14 38L-10 -36C8 -44 30 -38 38 -18C44 -2 42 20 54 42',
    shadow: 'M8 -30L22 -14C30 6 28 28 16 44L26 58L16 64C10 52 -4 46 -14 38Z',
    lines: 'M24 0Q30 18 24 34',
  },
  fingers: [
    {
      shape:
        'M-30 -37C-18 -42 2 -40 10 -35Q18 -27 12 -19Q23 -10 15 1Q22 11 13 19Q17 31 7 36C-3 39 -17 40 -26 36Q-34 30 -31 20Q-40 12 -35 1Q-42 -9 -36 -18Q-39 -31 -30 -37Z',
      shadow:
        'M-2 -39L10 -35Q18 -27 12 -19Q23 -10 15 1Q22 11 13 19Q17 31 7 36C-3 39 -17 40 -26 36Q0 32 2 20Q8 10 3 1Q9 -10 1 -19Z',
      lines: 'M-38 -18C-22 -22 -2 -22 14 -18M-37 1C-20 -2 0 -2 17 1M-33 20C-18 18 0 17 15 19',
    },
    {
      shape:
        'M39 -14C38 -32 29 -48 15 -53C3 -55 -11 -50 -18 -42C-21 -34 -13 -28 -5 -30C3 -33 10 -32 14 -27Q16 -17 22 -9',
      lines: 'M9 -49Q6 -44 7 -38',
    },
  ],
};

export const OPEN_HAND: Hand = {
  palm: {
    shape:
      'M-22 62C-22 44 -34 30 -37 6C-39 -8 -50 -30 -57 -50C-60 -60 -49 -64 -44 -55L-28 -24C-31 -42 -35 -62 -36 -78C-36 -89 -23 -90 -21 -79L-10 -32C-9 -52 -8 -74 -6 -90C-4 -100 9 -99 9 -88L10 -32C15 -48 19 -66 24 -78C28 -87 40 -83 38 -73C35 -52 30 -30 31 -10Q33 2 38 2C46 -6 54 -16 64 -18C72 -18 73 -11 68 -6C60 4 56 18 46 30C38 40 24 46 23 62',
    shadow:
      'M-26 -8Q0 -20 26 -12Q8 0 4 30Q-6 6 -26 -8ZM68 -6C60 4 56 18 46 30C38 40 24 46 23 62L6 62Q12 42 30 32Q50 18 68 -6Z',
    lines:
      'M26 -4C10 4 2 20 4 38M-30 2Q-8 -2 12 -14M-14 49Q0 53 14 48M-29 -52L-23 -54L-18 -54M-5 -60L1 -61L7 -60M21 -53L26 -52L31 -50',
  },
  fingers: [],
};

/** A grip seen from the knuckles. Only the thumb is behind the prop. */
export const KNUCKLE_GRIP: Hand = {
  palm: {
    shape: 'M-36 -26C-26 -50 4 -58 20 -52C31 -46 29 -33 18 -28Z',
    shadow: 'M-32 -36Q0 -50 27 -40L18 -28L-36 -26Z',
  },
  fingers: [
    {
      shape:
        'M-74 34C-62 16 -58 -12 -38 -34C-22 -43 8 -42 22 -36Q32 -28 25 -19Q35 -10 27 0Q34 10 24 18Q28 31 16 35C2 40 -12 41 -22 44Q-32 50 -39 61',
      shadow:
        'M12 -39L22 -36Q32 -28 25 -19Q35 -10 27 0Q34 10 24 18Q28 31 16 35C2 40 -12 41 -22 44Q-32 50 -39 61L-50 52Q-30 28 6 26Q16 10 14 0Q20 -12 12 -20Z',
      lines:
        'M-24 -19C-10 -23 10 -23 27 -19M-22 1C-8 -2 12 -2 29 0M-18 20C-4 18 10 17 26 18M-36 -26Q-40 -20 -38 -14M-36 -8Q-39 -2 -36 4',
    },
  ],
};
