import {
  box,
  dumbbells,
  flatBack,
  handsOnHips,
  kneesTrackToes,
  locksOut,
  rep,
  weightsAtSides,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
} from '../../language';

/** The left foot stays on a box of the given height and does all the lifting. */
function stepUp(height: number, arms: Arm, ...load: Prop[]): Demo {
  const trailing = (y: number, z: number, tilt = 0): Pose => ({
    rightLeg: { at: [-0.11, y, z], tilt },
  });
  return {
    view: [66, 8],
    workingSide: 'left',
    motion: rep({
      base: { arms, leftLeg: { at: [0.11, height, 0.53], toeOut: 3 } },
      from: [trailing(0, 0.1), { pitch: 12, place: { hips: { y: 0.915, z: 0.06 } } }],
      via: [
        [
          trailing(height * 0.3, 0.1, 28),
          { pitch: 25, nod: -10, place: { hips: { y: 0.93 + height * 0.35, z: 0.23 } } },
        ],
        [
          trailing(height + 0.06, 0.22, 28),
          { pitch: 12, place: { hips: { y: height + 0.89, z: 0.35 } } },
        ],
      ],
      to: [trailing(height, 0.53), { place: { hips: { y: height + 0.927, z: 0.41 } } }],
      seconds: 1.6,
      pause: 0.25,
    }),
    props: [box([0, height, 0.52]), load],
    form: [flatBack, kneesTrackToes, locksOut('knee')],
    poster: 1,
  };
}

export const stepUps: Demos = {
  'step-up': stepUp(0.33, handsOnHips),
  'dumbbell-step-up': stepUp(0.4, weightsAtSides, dumbbells()),
};
