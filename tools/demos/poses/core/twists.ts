import {
  alternate,
  always,
  balanced,
  bothSides,
  cable,
  createTempoRep,
  elbowBend,
  flatBack,
  handsBehindHead,
  handsClasped,
  locksOut,
  mat,
  rep,
  sittingOnFloor,
  stages,
  standing,
  staysStill,
  stirrup,
  trunkLean,
  type Demo,
  type Demos,
} from '../../language';
import { TABLETOP } from './lyingLegRaises';

const windshieldWiper: Demo = {
  view: [146, 20],
  motion: alternate(
    rep({
      base: [
        TABLETOP,
        { place: { hips: { x: 0 } }, legs: { out: -3 }, arms: { forward: 0, out: 85, across: -8 } },
      ],
      to: { spin: 45, twist: -45, place: { hips: { y: 0.128 } } },
      seconds: 1.1,
      pause: 0.1,
    }),
  ),
  props: [mat()],
  form: [staysStill('leftShoulder'), staysStill('rightShoulder')],
};

const pallofPress: Demo = {
  view: [-42, 12],
  workingSide: 'right',
  motion: createTempoRep(
    {
      base: [
        standing({ width: 0.22 }),
        { pitch: 3, legs: { knee: 22 }, arms: { ...handsClasped, at: [0.015, -0.13, 0.19] } },
      ],
      to: { arms: { at: [0.015, -0.1, 0.625] } },
    },
    { moveSeconds: 1, holdSeconds: 2, returnSeconds: 1 },
  ),
  props: [cable([-1.05, 1.3, 0.35], stirrup('right'))],
  form: [
    locksOut('elbow'),
    staysStill('shoulders'),
    always('lean of the trunk', trunkLean, [0, 6]),
  ],
};

const woodchop: Demo = {
  view: [-10, 8],
  workingSide: { obliques: 'right' },
  motion: rep({
    base: [standing({ width: 0.32, toeOut: 14 }), { arms: handsClasped }],
    from: {
      yaw: -14,
      twist: -38,
      nod: -10,
      arms: { at: [0.015, 0.3, 0.55] },
      place: { hips: { x: -0.05, y: 0.85, z: 0 } },
    },
    via: [
      { pitch: 6, arms: { at: [0.015, -0.1, 0.61] }, place: { hips: { x: 0, y: 0.85, z: 0 } } },
    ],
    to: {
      yaw: 30,
      twist: 30,
      pitch: 12,
      nod: 10,
      arms: { at: [0.015, -0.4, 0.43] },
      rightLeg: { tilt: 35, toeOut: -35 },
      place: { hips: { x: 0.07, y: 0.83, z: 0 } },
    },
    seconds: 1.4,
  }),
  props: [cable([-1.1, 2.05, 0.75], stirrup('right'))],
  form: [flatBack, balanced, always('elbow bend', elbowBend(), [0, 50])],
  poster: 2,
};

export const twists: Demos = {
  'bent-knee-windshield-wiper': windshieldWiper,
  'pallof-press': pallofPress,
  'cable-woodchop': woodchop,
  'bicycle-crunch': {
    view: [66, 28],
    motion: stages(
      [TABLETOP, { curl: 38, nod: 14, arms: handsBehindHead }],
      bothSides([
        {
          pose: {
            twist: 40,
            leftLeg: { forward: 112, knee: 105 },
            rightLeg: { forward: 22, knee: 5 },
          },
          seconds: 1,
          pause: 0.15,
        },
      ]),
    ),
    props: [mat()],
    form: [staysStill('hips'), locksOut('knee')],
    poster: 0,
  },
  'russian-twist': {
    view: [52, 20],
    motion: stages(
      [
        sittingOnFloor,
        { pitch: -36, nod: 14, arms: handsClasped, legs: { heelAt: [0.1, 0, 0.7], tilt: -30 } },
      ],
      bothSides([{ pose: { twist: 55, look: 15 }, seconds: 1, pause: 0.1 }]),
    ),
    props: [mat()],
    form: [flatBack, staysStill('knees')],
    poster: 0,
  },
};
