import {
  OVERHAND,
  cable,
  locksOut,
  rep,
  ropeHandle,
  standing,
  staysStill,
  straightBar,
  type Arm,
  type Attachment,
  type Demo,
  type Demos,
} from '../../language';

function pushdown(grip: Arm, finish: Arm, attachment: Attachment): Demo {
  return {
    view: [118, 8],
    motion: rep({
      base: [
        standing(),
        {
          pitch: 10,
          legs: { knee: 14 },
          place: { hips: { z: -0.04 } },
          arms: { forward: 8, out: 6, plumb: true, hand: 'grip', ...grip },
        },
      ],
      from: { arms: { elbow: 108 } },
      to: { arms: { elbow: 6, ...finish } },
      seconds: 1.1,
    }),
    props: [cable([0, 2, 0.5], attachment)],
    form: [locksOut('elbow'), staysStill('leftElbow', 0.06)],
  };
}

export const triceps: Demos = {
  'triceps-pushdown': pushdown({ ...OVERHAND, width: 0.19 }, {}, straightBar()),
  'rope-pushdown': pushdown({ turn: -24 }, { turn: -10, palm: -35 }, ropeHandle),
};
