import {
  bottoms,
  createTranslucentWall,
  highPlank,
  locksOut,
  mat,
  offset,
  palmOnWall,
  rep,
  standing,
  straightBody,
  wall,
  type Demo,
  type Demos,
  type Vec,
} from '../../language';

const ELBOWS_TUCKED: Vec = [0.05, -1, 0.2];
const PUSH_UP_WALL_Z = 0.74;
const RIGID_BODY = [straightBody(), locksOut('elbow')];

/** Leans on a wall ahead, turning at the ankles until the elbows have the given bend. */
function wallPress(palm: Vec, elbowTo: Vec, elbow: number): Demo {
  return {
    view: [98, 8],
    motion: rep({
      base: [
        standing(),
        {
          pitch: 10,
          near: [0, 0.9, 0.15],
          straight: true,
          solve: ['pitch'],
          legs: { knee: 5 },
          arms: { ...palmOnWall(palm), elbowTo, elbow: 8 },
        },
      ],
      to: { arms: { elbow } },
    }),
    props: [wall({ z: palm[2] })],
    form: RIGID_BODY,
  };
}

export const leaningPresses: Demos = {
  'wall-push-up': {
    ...wallPress([0.28, 1.33, PUSH_UP_WALL_Z], [0.6, -1, -0.2], 122),
    view: [64, 4],
    props: [createTranslucentWall(PUSH_UP_WALL_Z)],
  },
  'wall-triceps-extension': wallPress([0.18, 1.6, 0.84], ELBOWS_TUCKED, 92),
  'sphinx-push-up': {
    view: [72, 12],
    motion: rep({
      base: [
        highPlank,
        { legs: { tilt: 78 }, arms: { at: [0.18, 0, 0.98], elbowTo: ELBOWS_TUCKED } },
      ],
      from: { arms: { elbow: 74 } },
      to: { arms: { elbow: 8 } },
    }),
    props: [mat()],
    form: [...RIGID_BODY, bottoms('height of the elbows', offset('y', 'elbows'), [0.02, 0.06])],
    poster: 0,
  },
};
