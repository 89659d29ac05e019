import {
  VIEW,
  band,
  createBarbell,
  cable,
  dumbbells,
  ezBar,
  locksOut,
  pair,
  rep,
  standing,
  staysStill,
  stirrup,
  straightBar,
  type Arm,
  type Demo,
  type Demos,
  type Prop,
  type View,
} from '../../language';

function standingCurl(grip: Arm, props: Prop[], view: View = VIEW.threeQuarter): Demo {
  return {
    view,
    motion: rep({
      base: [standing(), { arms: { hand: 'grip', palm: 90, ...grip } }],
      from: { arms: { forward: 6, elbow: 10 } },
      via: [{ arms: { forward: 8, elbow: 72 } }],
      to: { arms: { forward: 14, elbow: 135 } },
    }),
    props,
    form: [locksOut('elbow'), staysStill('leftElbow', 0.08)],
    poster: 1,
  };
}

export const curls: Demos = {
  'dumbbell-curl': standingCurl({ turn: 8 }, [dumbbells()]),
  'hammer-curl': standingCurl({ palm: 0 }, [dumbbells()]),
  'barbell-curl': standingCurl({ width: 0.23 }, [createBarbell({ plate: 0.13 })], [32, 8]),
  'ez-bar-curl': standingCurl({ palm: 65, width: 0.21 }, [ezBar()], [32, 8]),
  'cable-curl': standingCurl({ width: 0.19 }, [cable([0, 0.15, 0.7], straightBar())], [62, 8]),
  'band-curl': standingCurl({}, [pair((_, side) => band(`${side}Foot`, stirrup(side)))]),
};
