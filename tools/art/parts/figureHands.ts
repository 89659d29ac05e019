import { GRIPPING_HAND, KNUCKLE_GRIP, POINTING_HAND, type Hand, type Point } from '@tokkun/art';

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
