import type { Vector3 } from 'three';

import type { Body } from './body';
import { SIDES, toWorld, type Frame } from './space';

/** One of the balls that stand in for the figure's flesh in checks, framing and shadows. */
export interface Volume {
  part: string;
  centre: Vector3;
  radius: number;
}

type Ball = readonly [x: number, y: number, z: number, radius: number];

const BALLS = {
  hips: [
    [0.055, 0.01, -0.008, 0.095],
    [-0.055, 0.01, -0.008, 0.095],
  ],
  waist: [
    [0.03, 0.08, 0, 0.09],
    [-0.03, 0.08, 0, 0.09],
  ],
  chest: [
    [0.05, -0.07, 0, 0.103],
    [-0.05, -0.07, 0, 0.103],
    [0, -0.18, 0, 0.097],
  ],
  neck: [[0, 0.03, 0, 0.052]],
  head: [
    [0, 0.1, 0.003, 0.1],
    [0, 0.025, 0.045, 0.05],
  ],
  'upper arm': [
    [0, -0.02, 0, 0.055],
    [0, -0.15, 0, 0.047],
  ],
  forearm: [
    [0, 0, 0, 0.036],
    [0, -0.09, 0, 0.04],
    [0, -0.17, 0, 0.03],
  ],
  hand: [[0, -0.055, 0, 0.02]],
  thigh: [
    [0, -0.12, 0, 0.075],
    [0, -0.21, 0, 0.078],
    [0, -0.31, 0, 0.065],
  ],
  shin: [
    [0, 0, 0, 0.05],
    [0, -0.12, -0.014, 0.053],
    [0, -0.23, -0.005, 0.042],
    [0, -0.34, 0, 0.033],
  ],
  foot: [
    [0, -0.045, -0.02, 0.035],
    [0, -0.045, 0.06, 0.035],
  ],
  toes: [
    [0, 0, 0, 0.022],
    [0, -0.004, 0.055, 0.018],
  ],
} satisfies Record<string, Ball[]>;

function fill(name: keyof typeof BALLS, frame: Frame, prefix = ''): Volume[] {
  return BALLS[name].map(([x, y, z, radius]) => ({
    part: prefix + name,
    centre: toWorld(frame, [x, y, z]),
    radius,
  }));
}

export function volumesOf({ trunk, arms, legs }: Body): Volume[] {
  return [
    fill('hips', trunk.hips),
    fill('waist', trunk.lumbar),
    fill('chest', trunk.chest),
    fill('neck', trunk.neck),
    fill('head', trunk.head),
    ...SIDES.flatMap((side) => [
      fill('upper arm', arms[side].upper, `${side} `),
      fill('forearm', arms[side].lower, `${side} `),
      fill('hand', arms[side].end, `${side} `),
      fill('thigh', legs[side].upper, `${side} `),
      fill('shin', legs[side].lower, `${side} `),
      fill('foot', legs[side].end, `${side} `),
      fill('toes', legs[side].toes, `${side} `),
    ]),
  ].flat();
}
