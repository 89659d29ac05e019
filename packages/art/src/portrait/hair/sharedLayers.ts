import type { InnerLayer, LockLayer, ShavedLayer } from './hairTypes';

export const TIE_COLOR = '#E2485A';
export const BEAD_COLOR = '#F0BE4C';

export const NAPE: InnerLayer = {
  kind: 'inner',
  shape:
    'M-60 0L-20 90L46 98Q56 106 70 106Q65 94 67 82Q76 90 88 88Q82 74 85 60Q92 64 102 62C98 40 106 20 104 -10Z',
  strands: 'M67 82Q66 70 70 56M85 60Q86 46 92 34',
};

export const SHAVED_SIDES: ShavedLayer = {
  kind: 'shaved',
  shape:
    'M-80 -6C-92 -76 -52 -120 4 -120C56 -120 94 -90 98 -36Q99 -14 93 4Q82 -2 74 14L72 30L65 32Q66 6 62 -10Q52 -20 54 -34Q54 -48 46 -54Q16 -64 -16 -58Q-44 -64 -66 -54Q-76 -36 -80 -6Z',
};

/** Hair that is drawn back from the forehead. */
export const PULLED_BACK: LockLayer = {
  kind: 'locks',
  shape:
    'M-80 4C-100 -70 -60 -128 4 -128C62 -128 102 -92 104 -36Q104 -12 96 8Q84 -4 74 14L66 36C68 0 60 -30 44 -52C26 -66 4 -68 -14 -62C-32 -68 -50 -64 -62 -54Q-76 -30 -80 4Z',
  strands:
    'M-62 -54Q-56 -94 -20 -118M-38 -65Q-30 -98 -2 -120M-14 -62Q-6 -96 14 -122M18 -64Q28 -92 28 -120M44 -52Q56 -84 46 -114M60 -20Q82 -56 68 -102M78 4Q98 -30 88 -72',
  shineOffset: [0, -2],
};

/** A fringe and two loose side locks, for hair that is tied behind. */
export const TIED_FRINGE: LockLayer = {
  kind: 'locks',
  shape:
    'M-72 112C-94 78 -102 30 -100 -24C-100 -92 -58 -134 2 -133C66 -134 108 -92 108 -36Q108 -10 98 12Q92 0 82 2C84 44 78 86 58 120C68 76 68 26 60 -22Q58 -8 52 2C46 -16 40 -34 36 -54C32 -32 22 -12 8 2Q12 -16 10 -34C4 -14 -8 6 -24 18Q-18 -10 -22 -44C-30 -26 -40 -10 -54 0Q-50 -18 -52 -34Q-62 -18 -74 -10C-82 30 -82 72 -72 112Z',
  strands:
    'M-74 -10C-74 -56 -52 -100 -14 -118M-52 -34Q-44 -68 -24 -94M-22 -44C-16 -74 -2 -102 20 -118M10 -34Q14 -60 16 -84M36 -54Q36 -88 30 -116M60 -22C62 -58 56 -92 38 -116M82 2C84 -40 76 -84 50 -114M-86 60Q-94 10 -88 -40',
  shadow: 'M82 2C84 -30 80 -60 70 -84Q86 -72 92 -56Q92 -80 82 -100L130 -70L120 20Z',
  shineOffset: [-2, 4],
  flyaways: 'M-86 -76C-110 -44 -112 10 -104 46',
};
