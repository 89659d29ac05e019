import {
  cable,
  handsBehindHead,
  kneeling,
  kneesUp,
  mat,
  palmOnFloor,
  peaks,
  rep,
  ropeHandle,
  staysStill,
  supine,
  type Arm,
  type Demo,
  type Demos,
  type Path,
  type Prop,
  type View,
} from '../../language';
import { armsCrossed } from '../legs/carrying';
import { HEAD_DOWN, declineBench } from '../stations/declineBench';
import { IN_CRUNCH_MACHINE, crunchMachine } from './crunchMachine';

function crunch(path: Path, props: Prop[], view: View): Demo {
  return {
    view,
    motion: rep(path),
    props,
    form: [
      staysStill('hips'),
      peaks('rounding of the spine', (body) => body.pose.angles.curl, [25, 70]),
    ],
  };
}

const ROPE_AT_TEMPLES: Arm = {
  on: 'head',
  at: [0.125, 0.1, 0.09],
  hand: 'grip',
  elbowTo: [0.2, -1, 0.6],
};

export const crunches: Demos = {
  crunch: crunch(
    {
      base: [supine, kneesUp, { nod: 12, arms: handsBehindHead }],
      to: { curl: 38, nod: 18 },
      seconds: 1,
    },
    [mat()],
    [72, 24],
  ),
  'sit-up': crunch(
    {
      base: [supine, kneesUp, armsCrossed],
      via: [{ pitch: -82, curl: 44, nod: 20 }],
      to: { pitch: -28, curl: 26, nod: 6 },
      seconds: 1.6,
    },
    [mat()],
    [72, 20],
  ),
  'cross-body-crunch': {
    ...crunch(
      {
        base: [
          supine,
          kneesUp,
          {
            nod: 12,
            rightArm: handsBehindHead,
            leftArm: {
              ...palmOnFloor([0.66, 0, -0.16]),
              fingersTo: [1, 0, 0.7],
              elbowTo: [0.6, 1, 0.3],
            },
          },
        ],
        to: { curl: 42, twist: 38, nod: 14, look: 10, rightArm: { elbowTo: [0.6, -0.5, 1] } },
        seconds: 1.1,
      },
      [mat()],
      [-36, 30],
    ),
    workingSide: 'right',
  },
  'decline-crunch': crunch(
    {
      base: [HEAD_DOWN, armsCrossed],
      to: { pitch: -94, curl: 50, nod: 16, legs: { forward: 21 } },
    },
    [declineBench],
    [80, 22],
  ),
  'cable-crunch': crunch(
    {
      base: [kneeling, { pitch: 18, arms: ROPE_AT_TEMPLES, place: { hips: { z: -0.07 } } }],
      to: { pitch: 40, curl: 62, nod: 12 },
    },
    [cable([0, 2, 0.75], ropeHandle), mat()],
    [72, 6],
  ),
  'machine-crunch': crunch(
    {
      base: IN_CRUNCH_MACHINE,
      to: { pitch: 4, curl: 52, nod: 6 },
    },
    [crunchMachine],
    [58, 6],
  ),
};
