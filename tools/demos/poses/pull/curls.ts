import {
  VIEW,
  band,
  dumbbells,
  ezBar,
  locksOut,
  pair,
  rep,
  standing,
  staysStill,
  stirrup,
  type Arm,
  type Demo,
  type Demos,
  type Prop,
} from '../../language';

function standingCurl(grip: Arm, props: Prop[]): Demo {
  return {
    view: VIEW.threeQuarter,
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
  'ez-bar-curl': standingCurl({ palm: 65, width: 0.21 }, [ezBar()]),
  'band-curl': standingCurl({}, [pair((_, side) => band(`${side}Foot`, stirrup(side)))]),
};
