import range from 'lodash/range';

/** Centred on the origin, in percent of the boss's size. */
export interface Shape {
  path: string;
  width: number;
  height: number;
  /** The scale of the white copy inside a filled shape. A shape without it is stroked. */
  coreScale?: [number, number];
}

function createStarPath(radii: readonly number[]): string {
  const points = radii.map((radius, index) => {
    const angle = (index / radii.length) * 2 * Math.PI;
    return `${(Math.cos(angle) * radius).toFixed(1)} ${(Math.sin(angle) * radius).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const createCirclePath = (radius: number): string =>
  `M${-radius} 0A${radius} ${radius} 0 1 0 ${radius} 0A${radius} ${radius} 0 1 0 ${-radius} 0Z`;

export const BLADE: Shape = {
  path: 'M-75 0Q10 -15 75 0Q10 9 -75 0Z',
  width: 150,
  height: 16,
  coreScale: [0.96, 0.4],
};

export const EXPLOSION: Shape = {
  path: createStarPath(range(26).map((index) => (index % 2 ? 15 : 28 + ((index * 7) % 17)))),
  width: 92,
  height: 92,
  coreScale: [0.55, 0.55],
};

export const RING: Shape = { path: createCirclePath(36), width: 80, height: 80 };

export const BEAM: Shape = {
  path: 'M-90 -5L-16 -11Q-6 -24 8 -17L34 -22L20 -9L52 0L20 9L34 22L8 17Q-6 24 -16 11L-90 5Z',
  width: 180,
  height: 48,
  coreScale: [0.92, 0.5],
};

export const FLAME: Shape = {
  path: 'M0 50C-20 46 -19 20 -12 2C-11 9 -8 12 -6 13C-12 -10 -2 -28 3 -50C4 -30 14 -20 10 2C13 0 15 -5 15 -10C21 14 20 46 0 50Z',
  width: 42,
  height: 102,
  coreScale: [0.42, 0.66],
};

export const SEAL: Shape = {
  path: `${createCirclePath(42)}${createCirclePath(35)}${createCirclePath(14)}M0 -35L35 0L0 35L-35 0ZM-25 -25H25V25H-25Z`,
  width: 92,
  height: 92,
};

export const BOLT: Shape = {
  path: 'M-2 -60L12 -60L3 -26L13 -29L1 12L9 10L-5 60L-2 21L-11 24L-1 -16L-11 -13Z',
  width: 28,
  height: 120,
  coreScale: [0.45, 0.96],
};
