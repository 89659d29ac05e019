import {
  BACK,
  ELBOW_HEIGHT,
  KNEE_HEIGHT,
  atTheEnd,
  handsOnHips,
  hold,
  mat,
  straightBody,
  type Demo,
  type Demos,
  type Landmark,
  type Pose,
} from '../../language';

/** On the left forearm, `elbowX` along the mat, rising until the body is straight down to `end`. */
function sidePlank(legs: Pose, elbowX: number, end: Landmark): Demo {
  return {
    view: [12, 5],
    workingSide: 'left',
    motion: hold({
      base: [
        {
          roll: 72,
          solve: ['roll'],
          near: [0, 0.35, 0],
          leftArm: { elbowAt: [elbowX, ELBOW_HEIGHT, 0], hand: 'grip' },
          rightArm: handsOnHips,
        },
        legs,
      ],
      from: { bend: -26, place: { hips: { y: 0.17 } }, leftLeg: { knee: undefined } },
      to: { straight: true },
    }),
    props: [mat()],
    form: [atTheEnd(straightBody(end))],
  };
}

export const sidePlanks: Demos = {
  'side-plank': sidePlank(
    {
      leftLeg: { at: [-0.9, 0.02, 0.13], bank: 76, knee: 5 },
      rightLeg: { at: [-0.92, 0.115, 0.13], bank: -76 },
    },
    0.5,
    'ankles',
  ),
  'knee-side-plank': sidePlank(
    {
      leftLeg: { kneeAt: [-0.38, KNEE_HEIGHT, 0], shinTo: BACK, ankle: 30 },
      rightLeg: { kneeAt: [-0.43, 0.16, 0], shinTo: BACK, ankle: 30 },
      place: { hips: { z: 0 } },
    },
    0.53,
    'knees',
  ),
};
