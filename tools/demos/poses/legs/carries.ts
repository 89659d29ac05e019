import {
  WALK,
  always,
  dumbbells,
  flatBack,
  floorMarks,
  gait,
  kettlebell,
  trunkLean,
  weightsAtSides,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type View,
} from '../../language';

/** The ground that `WALK` covers in one step. */
const STEP_LENGTH = 0.6;

function carry(arms: Pose, load: Prop, view: View): Demo {
  return {
    view,
    motion: gait(WALK, { over: [{ pitch: 0, twist: 0, look: 0, arms: { turn: 0 } }, arms] }),
    props: [load, floorMarks(STEP_LENGTH, (_, phase) => 2 * STEP_LENGTH * phase)],
    form: [flatBack, always('lean of the trunk', trunkLean, [0, 3])],
    poster: 0,
  };
}

export const carries: Demos = {
  'farmers-carry': carry({ arms: weightsAtSides }, dumbbells(), [58, 10]),
  'suitcase-carry': {
    ...carry({ arms: { ...weightsAtSides, out: 12 } }, kettlebell('left', 'plumb'), [40, 10]),
    workingSide: { obliques: 'right', forearms: 'left', traps: 'left' },
    view: [-20, 10],
  },
};
