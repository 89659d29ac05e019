import {
  BENCH_TOP,
  createBarbell,
  dumbbells,
  flatBench,
  rack,
  rep,
  seated,
  standing,
  staysStill,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type View,
} from '../../language';

const FOREARMS_ON_THIGHS: Pose = [
  seated(),
  {
    pitch: 45,
    nod: -8,
    solve: ['pitch'],
    arms: { elbowAt: [0.17, 0.62, 0.28], forearmTo: [0.08, -0.15, 1] },
    legs: { at: [0.22, 0, 0.56] },
  },
];
const bench = flatBench([0, BENCH_TOP, -0.02], { yaw: 90 });

function wristCurl(
  stance: Pose,
  palm: number,
  [from, to]: readonly [number, number],
  props: Prop[],
  view: View,
): Demo {
  return {
    view,
    motion: rep({
      base: [stance, { arms: { hand: 'grip', palm, wrist: from } }],
      to: { arms: { wrist: to } },
      seconds: 1,
      pause: 0.3,
    }),
    props,
    form: [staysStill('elbows', 0.01), staysStill('shoulders', 0.01)],
  };
}

export const wristCurls: Demos = {
  'dumbbell-wrist-curl': wristCurl(
    FOREARMS_ON_THIGHS,
    90,
    [-50, 60],
    [dumbbells(), bench],
    [58, 12, 0.4],
  ),
  'barbell-wrist-extension': wristCurl(
    FOREARMS_ON_THIGHS,
    -90,
    [35, -60],
    [createBarbell({ plate: 0.07 }), bench],
    [52, 16],
  ),
  'behind-the-back-wrist-curl': wristCurl(
    [standing(), { arms: { forward: -14, elbow: 3, width: 0.24 } }],
    -90,
    [-5, 70],
    [createBarbell({ plate: 0.11 }), rack({ z: -0.45, hooks: 0.66 })],
    [112, 16, 0.6],
  ),
};
