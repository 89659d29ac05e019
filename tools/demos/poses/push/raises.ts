import {
  VIEW,
  armRaise,
  dumbbells,
  flatBack,
  peaks,
  rep,
  standing,
  type Demos,
} from '../../language';

export const raises: Demos = {
  'dumbbell-lateral-raise': {
    view: VIEW.front,
    motion: rep({
      base: [standing(), { arms: { hand: 'grip', elbow: 15, across: 15 } }],
      from: { arms: { out: 14 } },
      to: { arms: { out: 88 } },
    }),
    props: [dumbbells()],
    form: [flatBack, peaks('arm raise', armRaise(), [80, 95])],
  },
};
